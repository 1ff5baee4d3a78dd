import { HIDDEN_PERSON } from '@kinbough/test/support/awkward-families';
import { buildTestChart, CHART_OPTIONS, listTexts } from '@kinbough/test/support/charts';
import { readPdfPages } from '@kinbough/test/support/read-pdf';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createJob, JobCancelledError } from '../../jobs/job';
import { containsPoint } from '../../paper/geometry';
import { TILE_OVERLAP } from '../poster/choose-paper';
import { getRasterSize, writeChartPdf } from './write-chart';

const SPLIT = { pageSize: 'a4', split: 'manual', sheetsAcross: 3 };

test('a split PDF has an assembly map, then one labelled page a sheet', async () => {
  const chart = await buildTestChart('eight unions', 'descendants', SPLIT);
  const [map, ...sheets] = await readPdfPages(await writeChartPdf(chart, CHART_OPTIONS));
  expect(map.text).toContain(`Assembly map for ${sheets.length} sheets`);
  sheets.forEach(({ text }, index) =>
    expect(text).toContain(`Sheet ${index + 1} of ${sheets.length}`),
  );
});

test('a PDF can be cancelled in the middle of drawing a sheet', async () => {
  const chart = await buildTestChart('eight unions', 'descendants', { split: 'single' });
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => vi.useRealTimers());
  const controller = new AbortController();
  const [first, second] = chart.sheets[0].elements;
  first.drawShapes = () => {
    controller.abort();
    vi.advanceTimersByTime(1000);
    return [];
  };
  second.drawShapes = vi.fn(() => []);
  const job = createJob({ signal: controller.signal });
  await expect(writeChartPdf(chart, { ...CHART_OPTIONS, job })).rejects.toThrow(JobCancelledError);
  expect(second.drawShapes).not.toHaveBeenCalled();
});

test('neighbouring sheets overlap', async () => {
  const { sheets, paper } = await buildTestChart('eight unions', 'descendants', SPLIT);
  const [first, second] = sheets.map(({ bounds }) => bounds);
  expect((first.x + first.width - second.x) * paper.scale).toBeCloseTo(TILE_OVERLAP);
});

test('empty sheets are dropped, and no box is lost with them', async () => {
  const { sheets, elements } = await buildTestChart('eight unions', 'descendants', {
    ...SPLIT,
    sheetsAcross: 12,
  });
  expect(sheets.some(({ row, column }) => row === 0 && column === 0)).toBe(false);
  const corners = elements
    .filter(({ target }) => target)
    .flatMap(({ x, y, width, height }) => [
      { x, y },
      { x: x + width, y: y + height },
    ]);
  expect(
    corners.filter((corner) => !sheets.some(({ bounds }) => containsPoint(bounds, corner))),
  ).toEqual([]);
});

test.each([
  ['auto', { isTiled: true, isLegible: true }],
  ['single', { isTiled: false, isLegible: false }],
])('a chart too large for its paper, with split %s, is %j', async (split, expected) => {
  expect(
    (await buildTestChart('eight unions', 'descendants', { pageSize: 'a5', split })).paper,
  ).toMatchObject(expected);
});

test('a picture beyond the limits is reduced in proportion', async () => {
  const chart = await buildTestChart('a lone person', 'fan', {
    pageSize: 'a0',
    orientation: 'landscape',
  });
  expect(getRasterSize(chart, 600, { maxSide: 3370, maxPixelCount: Infinity })).toMatchObject({
    width: 3370,
    dpi: 72,
    isReduced: true,
  });
});

test("a hidden name is blanked in the user's title and inserted text", async () => {
  const text = `For ${HIDDEN_PERSON.given} ${HIDDEN_PERSON.surname}`;
  const chart = await buildTestChart('a lone person', 'fan', {
    title: text,
    subtitle: text,
    items: [{ id: '1', text, x: 0.5, y: 0.5, width: 0.3 }],
  });
  expect([chart.title, ...listTexts(chart)].join()).not.toContain(HIDDEN_PERSON.surname);
});

test('masking the living also masks the generated title and legend', async () => {
  const chart = await buildTestChart('a same-sex couple', 'descendants', { maskLiving: true });
  expect([chart.title, ...listTexts(chart)].join()).not.toMatch(/Robert|Clara|1985/);
});

test('a hidden root is refused', async () => {
  await expect(
    buildTestChart('a lone person', 'fan', { rootPersonId: HIDDEN_PERSON.id }),
  ).rejects.toThrow('rootMissing');
});
