import { readAllRecords } from '@kinbough/core/store/tree-reader';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceRow } from '@/components/places/PlaceRow';
import { PlacesMap } from '@/components/places/PlacesMap';
import {
  ListToolbar,
  RecordList,
  RecordListScreen,
  useRecordCount,
} from '@/components/records/RecordList';
import { QueryContent } from '@/components/screen/QueryContent';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCanEdit } from '@/hooks/use-tree';
import { useTreeQuery } from '@/hooks/use-tree-query';
import type { ScreenProps } from '@/navigation/routes';
import { SPACING } from '@/theme/theme';

export function PlacesScreen({ navigation, route }: ScreenProps<'Places'>): ReactElement {
  const { t } = useTranslation();
  const { treeId } = route.params;
  const canEdit = useCanEdit();
  const hasPlaces = Boolean(useRecordCount('place'));
  const [view, setView] = useState<'list' | 'map'>('list');
  const allPlaces = useTreeQuery(['allPlaces'], (tree) => readAllRecords(tree, 'place'));
  const missingCount = allPlaces.data?.filter(({ coordinates }) => !coordinates).length ?? 0;
  const openPlace = (placeId: string): void => navigation.navigate('Place', { treeId, placeId });
  const lookupButton = (
    <Button
      isPill
      variant="link"
      label={t('places:lookup.short')}
      onPress={() => navigation.navigate('PlaceLookup', { treeId })}
    />
  );

  return (
    <RecordListScreen kind="place">
      {missingCount > 0 && (
        <Banner
          isFullWidth
          icon="location-outline"
          message={t('places:map.missing', { count: missingCount })}
          action={canEdit && lookupButton}
        />
      )}
      {hasPlaces && (
        <ListToolbar>
          <SegmentedControl<typeof view>
            label={t('places:view')}
            choices={[
              { value: 'list', label: t('places:views.list'), icon: 'list-outline' },
              { value: 'map', label: t('places:views.map'), icon: 'map-outline' },
            ]}
            value={view}
            onChange={setView}
          />
        </ListToolbar>
      )}
      {view === 'map' && hasPlaces ? (
        <Column $fill $gap="none" style={{ marginTop: SPACING.md }}>
          <QueryContent query={allPlaces}>
            {(places) => <PlacesMap places={places} onOpen={openPlace} />}
          </QueryContent>
        </Column>
      ) : (
        <RecordList
          kind="place"
          emptyIcon="location-outline"
          renderItem={({ item }) => <PlaceRow place={item} onPress={() => openPlace(item.id)} />}
          onAdd={() => navigation.navigate('PlaceEditor', { treeId })}
        />
      )}
    </RecordListScreen>
  );
}
