import type { Place } from '@kinbough/core/model/place';
import { splitPlaceName } from '@kinbough/core/places/place-names';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Sheet } from '@/components/overlays/Sheet';
import { EmptyState } from '@/components/ui/EmptyState';
import type { MapMarker } from '@/platform/map';
import { useServices } from '@/services/app-services';
import { useIsSignedIn } from '@/state/cloud';
import { SPACING } from '@/theme/theme';
import { OutlineMap } from './OutlineMap';
import { PlaceRow } from './PlaceRow';

function createMarkers(places: Place[]): MapMarker[] {
  return places.flatMap(({ id, name, coordinates }) =>
    coordinates ? { id, coordinates, label: splitPlaceName(name).at(0) ?? '' } : [],
  );
}

/** Shows the places that have coordinates. Google's map needs the network, so it is for signed-in users only. */
export function PlacesMap({
  places,
  onOpen,
}: {
  places: Place[];
  onOpen: (placeId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { StreetMap } = useServices().platform;
  const MapView = useIsSignedIn() && StreetMap ? StreetMap : OutlineMap;
  const markers = useMemo(() => createMarkers(places), [places]);
  const [selectedIds, setSelectedIds] = useState<Set<string>>();

  if (markers.length === 0)
    return (
      <EmptyState
        icon="map-outline"
        title={t('places:map.emptyTitle')}
        message={t('places:map.emptyMessage')}
      />
    );

  const openPlace = (placeId: string): void => {
    setSelectedIds(undefined);
    onOpen(placeId);
  };
  return (
    <>
      <MapView
        markers={markers}
        onSelect={(ids) => (ids.length === 1 ? onOpen(ids[0]) : setSelectedIds(new Set(ids)))}
      />
      <Sheet
        hasList
        title={t('places:map.clusterTitle')}
        isOpen={selectedIds !== undefined}
        onClose={() => setSelectedIds(undefined)}
      >
        <FlatList
          data={places.filter(({ id }) => selectedIds?.has(id))}
          renderItem={({ item }) => <PlaceRow place={item} onPress={() => openPlace(item.id)} />}
          contentContainerStyle={{ padding: SPACING.gutter, paddingTop: 0, gap: SPACING.sm }}
        />
      </Sheet>
    </>
  );
}
