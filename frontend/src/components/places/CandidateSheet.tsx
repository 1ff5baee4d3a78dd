import { isTown, type Region, type Town } from '@kinbough/core/places/gazetteer';
import { getLocationNames } from '@kinbough/core/places/locate-places';
import { PlaceMatcher } from '@kinbough/core/places/match-place';
import { formatPlaceName } from '@kinbough/core/places/place-names';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Sheet } from '@/components/overlays/Sheet';
import { QueryContent } from '@/components/screen/QueryContent';
import { IconDisc } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';
import { useGeoData } from './use-geo-data';

interface CandidateListProps {
  candidates: (Town | Region)[];
  onPick: (location: Region) => void;
}

interface CandidateSheetProps {
  placeName?: string;
  /** The sheet is open while this is set. */
  candidates?: (Town | Region)[];
  footer?: ReactNode;
  onPick: (location: Region) => void;
  onClose: () => void;
}

function CandidateList({ candidates, onPick }: CandidateListProps): ReactElement {
  const { t, language } = useLocale();
  if (candidates.length === 0)
    return <Text color="secondary">{t('places:lookup.notFoundMessage')}</Text>;
  const describeSize = (location: Town | Region): string => {
    if (!isTown(location)) return t('places:lookup.regionCenter');
    return location.population > 0
      ? t('places:lookup.population', { count: location.population })
      : '';
  };
  return (
    <Column $gap="sm">
      {candidates.map((location, index) => {
        const [title, ...regionNames] = getLocationNames(location, language);
        return (
          <ListRow
            key={index}
            leading={
              <IconDisc name={isTown(location) ? 'location-outline' : 'map-outline'} size={40} />
            }
            title={title}
            detail={[regionNames.join(', '), describeSize(location)].filter(Boolean).join('\n')}
            trailing={null}
            onPress={() => onPick(location)}
          />
        );
      })}
    </Column>
  );
}

/** Shows `candidates` until the user searches the gazetteer for another name. */
function CandidateSearch({ candidates, onPick }: CandidateListProps): ReactElement {
  const { t } = useLocale();
  const geoData = useGeoData();
  const [search, setSearch] = useState('');
  const isSearching = search.trim() !== '';
  const matcherQuery = useQuery({
    queryKey: ['placeMatcher'],
    queryFn: async () => new PlaceMatcher(await geoData.loadGazetteer()),
    enabled: isSearching,
  });
  return (
    <>
      <SearchField label={t('places:lookup.searchOther')} value={search} onChangeText={setSearch} />
      {isSearching ? (
        <QueryContent query={matcherQuery}>
          {(matcher) => (
            <CandidateList
              candidates={matcher.matchPlace({ name: search }).candidates}
              onPick={onPick}
            />
          )}
        </QueryContent>
      ) : (
        <CandidateList candidates={candidates} onPick={onPick} />
      )}
    </>
  );
}

/** Asks which gazetteer entry a place name means. */
export function CandidateSheet({
  placeName = '',
  candidates,
  footer,
  onPick,
  onClose,
}: CandidateSheetProps): ReactElement {
  const { t } = useLocale();
  const pickLocation = (location: Region): void => {
    onClose();
    onPick(location);
  };
  return (
    <Sheet
      title={t('places:lookup.choose')}
      isOpen={candidates !== undefined}
      footer={footer}
      onClose={onClose}
    >
      <Text variant="strong">{formatPlaceName(placeName)}</Text>
      <CandidateSearch candidates={candidates ?? []} onPick={pickLocation} />
      <Text variant="caption" color="muted">
        {t('places:lookup.credit')}
      </Text>
    </Sheet>
  );
}
