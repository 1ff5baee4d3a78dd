import { lookUpPlaces } from '@kinbough/core/places/locate-places';
import type { PlaceMatch } from '@kinbough/core/places/match-place';
import { readAllRecords } from '@kinbough/core/store/tree-reader';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LookupResults } from '@/components/places/LookupResults';
import { useGeoData } from '@/components/places/use-geo-data';
import { ListToolbar } from '@/components/records/RecordList';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { ReadOnlyState } from '@/components/sync/ReadOnlyState';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useTreeSummary } from '@/hooks/use-tree';
import { useTreeQuery } from '@/hooks/use-tree-query';

function LookupContent(): ReactElement {
  const { t } = useTranslation();
  const geoData = useGeoData();
  const [progress, setProgress] = useState(0);
  // Every choice changes the tree and reruns the query, which then matches only renamed places.
  const [matchCache] = useState(() => new Map<string, PlaceMatch>());
  const query = useTreeQuery(
    ['placeLookups'],
    async (tree, job) =>
      lookUpPlaces(await readAllRecords(tree, 'place'), geoData, job, matchCache),
    { onProgress: setProgress },
  );
  return (
    <>
      {query.isPending && (
        <ListToolbar>
          <ProgressBar label={t('places:lookup.title')} fraction={progress} />
        </ListToolbar>
      )}
      <QueryContent query={query}>
        {(lookups) =>
          lookups.length > 0 ? (
            <LookupResults lookups={lookups} />
          ) : (
            <EmptyState
              icon="checkmark-circle-outline"
              title={t('places:lookup.doneTitle')}
              message={t('places:lookup.doneMessage')}
            />
          )
        }
      </QueryContent>
    </>
  );
}

export function PlaceLookupScreen(): ReactElement {
  const { t } = useTranslation();
  const isViewer = useTreeSummary('role') === 'viewer';
  return (
    <Screen title={t('places:lookup.title')} helpKey="places:lookup.help">
      {isViewer ? <ReadOnlyState /> : <LookupContent />}
    </Screen>
  );
}
