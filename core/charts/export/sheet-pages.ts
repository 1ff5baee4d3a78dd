import type { Locale } from '../../i18n/locale';
import type { Job } from '../../jobs/job';
import { getBoundingRect } from '../../paper/geometry';
import { wrapText } from '../../paper/measure-text';
import type { Rect, Scene, Shape } from '../../paper/scene';
import type { Chart, Sheet } from '../chart';
import { formatPath, getCenter, inflateRect } from '../draw/paths';
import { fitLine, placeLine, stackLines } from '../draw/text';
import { drawOverview } from '../overview';
import { TILE_MARGIN, TILE_OVERLAP } from '../poster/choose-paper';
import { createScene, drawElements, fitShapes } from '../scenes';

const PAPER_COLOR = '#FFFFFF';
const MARK_COLOR = '#333333';
const GUIDE_COLOR = '#C62828';
const LABEL_FONT = { family: 'sans', size: 7 } as const;

/** The resolution of the miniature on the assembly map, in pixels along its longer side. */
const MAP_PIXELS = 1600;

/** Outlines and numbers the sheets of a tiled chart. `lineWidth` is in chart units. */
export function drawSheetGuides(
  sheets: readonly Sheet[],
  lineWidth: number,
  isShown: (sheet: Sheet) => boolean = () => true,
): Shape[] {
  return sheets.flatMap((sheet, index): Shape[] => {
    if (!isShown(sheet)) return [];
    const { bounds } = sheet;
    const size = Math.min(lineWidth * 11, bounds.width / 7);
    const label = {
      text: String(index + 1),
      font: { family: 'sans', size, bold: true },
      fill: PAPER_COLOR,
    } as const;
    const plate = {
      x: bounds.x,
      y: bounds.y,
      width: size * (0.9 + 0.65 * label.text.length),
      height: size * 1.5,
    };
    return [
      { type: 'rect', ...bounds, stroke: GUIDE_COLOR, strokeWidth: lineWidth },
      { type: 'rect', ...plate, fill: GUIDE_COLOR },
      placeLine(label, getCenter(plate)),
    ];
  });
}

/** Marks the corners to trim at, and where the edges of the next sheets go. */
function drawTrimMarks({ x, y, width, height }: Rect): Shape {
  const [right, bottom] = [x + width, y + height];
  const d = [
    ...[x, right - TILE_OVERLAP].map(
      (markX) => formatPath`M${markX} ${y - 2}v-10M${markX} ${bottom + 2}v10`,
    ),
    ...[y, bottom - TILE_OVERLAP].map(
      (markY) => formatPath`M${x - 2} ${markY}h-10M${right + 2} ${markY}h10`,
    ),
  ].join('');
  return { type: 'path', d, stroke: MARK_COLOR, strokeWidth: 0.4 };
}

/** Returns the page for one of the chart's sheets. */
export async function drawSheetPage(
  { paper, sheets, title, background }: Chart,
  sheetIndex: number,
  { t }: Locale,
  job: Job,
): Promise<Scene> {
  const { bounds, elements, row, column } = sheets[sheetIndex];
  const shapes = await drawElements(elements, job);
  if (!paper.isTiled) return createScene(shapes, bounds, paper.size, background);
  const area = inflateRect({ x: 0, y: 0, ...paper.size }, -TILE_MARGIN);
  const label = t('charts:sheets.label', {
    number: sheetIndex + 1,
    total: sheets.length,
    row: row + 1,
    column: column + 1,
  });
  return {
    ...paper.size,
    background: PAPER_COLOR,
    shapes: [
      { type: 'rect', ...area, fill: background },
      { ...fitShapes(shapes, bounds, area), clip: area },
      drawTrimMarks(area),
      placeLine(
        fitLine([`${label} · ${title}`, label], LABEL_FONT, MARK_COLOR, area.width - 40),
        { x: area.x + 6, y: area.y - 7 },
        'start',
      ),
    ],
  };
}

/** Returns the page that shows how the sheets of a tiled chart fit together. */
export function drawAssemblyMap(
  { paper, sheets, elements, title, bounds }: Chart,
  { t }: Locale,
): Scene {
  const { width, height } = paper.size;
  const unit = Math.min(width, height) / 595;
  const textWidth = width - 80 * unit;
  const font = { family: 'sans', size: 10 * unit } as const;
  const lines = [
    fitLine([title], { ...font, size: 16 * unit, bold: true }, MARK_COLOR, textWidth),
    ...wrapText(t('charts:sheets.instructions', { count: sheets.length }), font, textWidth).map(
      (text) => ({ text, font, fill: MARK_COLOR }),
    ),
  ];
  const source = getBoundingRect([bounds, ...sheets.map((sheet) => sheet.bounds)]);
  const longSide = Math.max(source.width, source.height);
  const miniature = drawOverview(elements, source, MAP_PIXELS / longSide).concat(
    drawSheetGuides(sheets, longSide / 900),
  );
  return {
    width,
    height,
    background: PAPER_COLOR,
    shapes: [
      ...stackLines(lines, { x: width / 2, y: 66 * unit }),
      fitShapes(miniature, source, {
        x: 40 * unit,
        y: 116 * unit,
        width: textWidth,
        height: height - 156 * unit,
      }),
    ],
  };
}
