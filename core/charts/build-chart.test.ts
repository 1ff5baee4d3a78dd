import { buildPerson, createTreeOf } from '@kinbough/test/support/awkward-families';
import { CHART_OPTIONS } from '@kinbough/test/support/charts';
import { expect, it, vi } from 'vitest';
import { buildChart } from './build-chart';
import { createChartDoc } from './catalogue';

it.each(['statistic-map', 'name-distribution'])('builds %s without the graph', async (type) => {
  const tree = await createTreeOf([buildPerson('ana', 'Ana/Test', 'f')]);
  const getGraph = vi.spyOn(tree, 'getGraph');
  await buildChart(tree, createChartDoc(type, { id: 'chart' }), CHART_OPTIONS);
  expect(getGraph).not.toHaveBeenCalled();
});
