import { openChart, type OpenChart } from '@kinbough/core/charts/chart-storage';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTreeSnapshot } from '@/hooks/use-tree-query';

/** Reads a chart once, with any unsaved edits. The data is null when the chart no longer exists. */
export function useOpenChart(chartId: string): UseQueryResult<OpenChart | null> {
  return useTreeSnapshot(
    ['chart', chartId],
    async (tree) => (await openChart(tree, chartId)) ?? null,
  );
}
