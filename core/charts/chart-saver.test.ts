import { createAwkwardTree, ROOT_ID } from '@kinbough/test/support/awkward-families';
import { beforeEach, expect, test } from 'vitest';
import { createChartDoc } from './catalogue';
import { ChartSaver } from './chart-saver';
import { listCharts, openChart, storeDraft } from './chart-storage';

const doc = createChartDoc('fan', {
  id: 'chart',
  rootPersonId: ROOT_ID,
  layout: { fields: [], nudges: { root: [3, 4] } },
  items: [{ id: '1', text: 'Hello', x: 0, y: 0.5, width: 0.2 }],
});
let tree;

beforeEach(async () => {
  tree = await createAwkwardTree('a lone person');
});

test("a saved chart reopens with the user's changes", async () => {
  const saver = new ChartSaver(tree, undefined);
  void saver.saveDraft(doc);
  await saver.saveToTree(doc, 'Title');
  expect(await openChart(tree, doc.id)).toEqual({ doc, base: doc, status: 'saved' });
});

test('a draft is listed without entering the tree', async () => {
  await new ChartSaver(tree, undefined).saveDraft(doc);
  expect(await listCharts(tree)).toEqual([{ doc, status: 'draft' }]);
  expect(await tree.countRecords('chart')).toBe(0);
});

test('a chart that was only looked at is not listed', async () => {
  await storeDraft(tree, { doc, status: 'new' });
  expect(await listCharts(tree)).toEqual([]);
});

test('two editors who change different fields both keep their change', async () => {
  await new ChartSaver(tree, undefined).saveToTree(doc, 'Title');
  await new ChartSaver(tree, doc).saveToTree({ ...doc, generations: 9 }, 'Title');
  await new ChartSaver(tree, doc).saveToTree({ ...doc, templateId: 'ink' }, 'Title');
  expect((await openChart(tree, doc.id)).doc).toMatchObject({ generations: 9, templateId: 'ink' });
});

test('a chart from a newer version is refused', async () => {
  await new ChartSaver(tree, undefined).saveToTree({ ...doc, layout: { version: 2 } }, 'Title');
  await expect(openChart(tree, doc.id)).rejects.toThrow('newerVersion');
});
