import type { BuildOptions } from '@kinbough/core/charts/build-chart';
import type { Chart } from '@kinbough/core/charts/chart';
import { ChartCache } from '@kinbough/core/charts/chart-cache';
import { createJob } from '@kinbough/core/jobs/job';
import type { RecordKind } from '@kinbough/core/model/record';
import type { Tree } from '@kinbough/core/store/tree';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';
import { useGeoData } from '@/components/places/use-geo-data';
import { useLocale } from '@/hooks/use-locale';
import { useTree } from '@/hooks/use-tree';

export interface ChartQuery<Result> {
  query: UseQueryResult<Result>;
  /** Absent until a layout has run long enough to be worth showing. */
  progress?: number;
}

const CHARTED_KINDS: RecordKind[] = ['person', 'family', 'place', 'media', 'settings'];
const PROGRESS_DELAY_MS = 300;

/**
 * Lays out a chart for each `key`, and again when the data that charts show changes. Unlike
 * `useTreeQuery` it keeps no earlier results, since one chart can hold the whole tree.
 */
export function useChartQuery<Result extends Chart>(
  key: unknown[],
  build: (tree: Tree, options: BuildOptions) => Promise<Result>,
): ChartQuery<Result> {
  const tree = useTree();
  const locale = useLocale();
  const geoData = useGeoData();
  const [progress, setProgress] = useState<number>();
  const [{ revision, cache }, setData] = useState(() => ({ revision: 0, cache: new ChartCache() }));
  useEffect(
    () =>
      tree.changes.subscribe((transitions) => {
        if (transitions.some(({ kind }) => CHARTED_KINDS.includes(kind)))
          setData((previous) => ({ revision: previous.revision + 1, cache: new ChartCache() }));
      }),
    [tree],
  );
  const query = useQuery({
    queryKey: ['chart', useId(), revision, ...key],
    queryFn: ({ signal }) => {
      const startTime = Date.now();
      const onProgress = (fraction: number): void => {
        if (Date.now() - startTime >= PROGRESS_DELAY_MS)
          setProgress(Math.round(fraction * 50) / 50);
      };
      return build(tree, {
        locale,
        geoData,
        cache,
        job: createJob({ signal, onProgress }),
      }).finally(() => setProgress(undefined));
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
    enabled: useIsFocused(),
  });
  return { query, progress };
}
