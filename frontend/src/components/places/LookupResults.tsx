import { isTown, type Region } from '@kinbough/core/places/gazetteer';
import {
  getLocationNames,
  setPlaceLocation,
  type PlaceLookup,
} from '@kinbough/core/places/locate-places';
import { formatPlaceName, splitPlaceName } from '@kinbough/core/places/place-names';
import type { RecordChange } from '@kinbough/core/store/changes';
import groupBy from 'lodash/groupBy';
import xor from 'lodash/xor';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { ListToolbar } from '@/components/records/RecordList';
import {
  CONTENT_COLUMN_STYLE,
  useBottomInset,
  useContentStyle,
} from '@/components/screen/content-style';
import { Button } from '@/components/ui/Button';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useCommitEdit } from '@/hooks/use-commit-edit';
import { useLocale } from '@/hooks/use-locale';
import { useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { SPACING } from '@/theme/theme';
import { CandidateSheet } from './CandidateSheet';

const OUTCOMES = ['certain', 'ambiguous', 'notFound'] as const;

type Outcome = (typeof OUTCOMES)[number];

function getOutcome({ place, certainTown, candidates }: PlaceLookup): Outcome {
  if (certainTown) return 'certain';
  // Knowing only the state or country of a long name does not count as finding it.
  const mayBeState = splitPlaceName(place.name).length <= 2;
  const isFound = candidates.some((location) => isTown(location) || location.county || mayBeState);
  return isFound ? 'ambiguous' : 'notFound';
}

/** Lets the user review what the gazetteer found. Nothing is saved without their tap. */
export function LookupResults({ lookups }: { lookups: PlaceLookup[] }): ReactElement {
  const { t, language } = useLocale();
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const commitEdit = useCommitEdit();
  const contentStyle = useContentStyle();
  const bottomInset = useBottomInset();
  const groups: Partial<Record<Outcome, PlaceLookup[]>> = useMemo(
    () => groupBy(lookups, getOutcome),
    [lookups],
  );
  const [chosenOutcome, setChosenOutcome] = useState<Outcome>();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [openLookup, setOpenLookup] = useState<PlaceLookup>();
  const outcome = chosenOutcome ?? OUTCOMES.find((name) => groups[name]) ?? 'certain';
  const acceptedLookups = (groups.certain ?? []).filter(
    ({ place }) => !excludedIds.includes(place.id),
  );

  const saveLocations = (changes: RecordChange[]): Promise<boolean> =>
    commitEdit({
      label: { textKey: 'places:lookup.applied', params: { count: changes.length } },
      changes,
    });
  const editPlace = (placeId: string | undefined): void => {
    setOpenLookup(undefined);
    navigation.navigate('PlaceEditor', { treeId, placeId });
  };
  const describeLocation = (location: Region): string =>
    getLocationNames(location, language).join(', ');

  const renderRow = (lookup: PlaceLookup): ReactElement => {
    const { place, certainTown, candidates } = lookup;
    const title = formatPlaceName(place.name);
    if (outcome === 'notFound')
      return <ListRow title={title} onPress={() => setOpenLookup(lookup)} />;
    if (!certainTown)
      return (
        <ListRow
          title={title}
          detail={t('places:lookup.perhaps', { name: describeLocation(candidates[0]) })}
          onPress={() => setOpenLookup(lookup)}
        />
      );
    const isAccepted = !excludedIds.includes(place.id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isAccepted}
        title={title}
        detail={describeLocation(certainTown)}
        trailing={<Icon name={isAccepted ? 'checkbox' : 'square-outline'} color="accent" />}
        onPress={() => setExcludedIds(xor(excludedIds, [place.id]))}
      />
    );
  };

  return (
    <>
      <ListToolbar>
        <ChoiceTiles
          isLabelHidden
          label={t('places:lookup.results')}
          choices={OUTCOMES.map((value) => ({
            value,
            label: t(`places:lookup.groups.${value}`),
            detail: t('places:count', { count: groups[value]?.length ?? 0 }),
          }))}
          value={outcome}
          onChange={setChosenOutcome}
        />
      </ListToolbar>
      <FlatList
        key={outcome}
        data={groups[outcome]}
        keyExtractor={({ place }) => place.id}
        renderItem={({ item }) => renderRow(item)}
        contentContainerStyle={[contentStyle, { gap: SPACING.sm }]}
        ListHeaderComponent={
          <Text variant="label" color="secondary">
            {t(groups[outcome] ? `places:lookup.hints.${outcome}` : 'places:lookup.emptyGroup')}
          </Text>
        }
        ListFooterComponent={
          <Text variant="caption" color="muted">
            {t('places:lookup.credit')}
          </Text>
        }
      />
      {outcome === 'certain' && acceptedLookups.length > 0 && (
        <View
          style={[
            CONTENT_COLUMN_STYLE,
            { paddingTop: SPACING.md, paddingBottom: SPACING.md + bottomInset },
          ]}
        >
          <Button
            label={t('places:lookup.apply', { count: acceptedLookups.length })}
            onPress={() =>
              saveLocations(
                acceptedLookups.map(({ place, candidates }) =>
                  setPlaceLocation(place, candidates[0]),
                ),
              )
            }
          />
        </View>
      )}
      <CandidateSheet
        placeName={openLookup?.place.name}
        candidates={openLookup?.candidates}
        footer={
          <Button
            variant="secondary"
            label={t('places:lookup.typeCoordinates')}
            onPress={() => editPlace(openLookup?.place.id)}
          />
        }
        onPick={(location) =>
          openLookup && saveLocations([setPlaceLocation(openLookup.place, location)])
        }
        onClose={() => setOpenLookup(undefined)}
      />
    </>
  );
}
