import { getAgeFromRanges } from '../../../dates/age';
import { formatVitalDate } from '../../../dates/format-years';
import type { PersonNode } from '../../../graph/nodes';
import { getBirthOrBaptism, getDeathOrBurial, type EventOwner } from '../../../model/event';
import { getBoundingRect } from '../../../paper/geometry';
import type { PageSize } from '../../../paper/page-sizes';
import type { Rect, Shape } from '../../../paper/scene';
import type { ChartContext, ChartElement } from '../../chart';
import type { PersonLabel } from '../../data/person-label';
import { inflateRect, type Point } from '../../draw/paths';
import { countDetailLines, fitName, listDetails } from '../../draw/person-text';
import {
  fitLine,
  getLineHeight,
  getLineOffsets,
  getTextBounds,
  placeLine,
  stackLines,
} from '../../draw/text';
import type { BoxColors } from '../../style/chart-style';
import { drawSymbol } from './symbols';

export interface GenogramPerson {
  node: PersonNode;
  record: EventOwner;
  label: PersonLabel;
  isDead: boolean;
  colors: BoxColors;
}

const SYMBOL_SIZE = 38;
const YEARS_HEIGHT = 14;

export function getCellSize({ settings, style }: ChartContext): PageSize {
  const nameHeight = getLineHeight(style.nameFont);
  const detailCount = countDetailLines(settings.fields);
  return {
    width: Math.ceil(nameHeight * (detailCount > 0 ? 9 : 7)),
    height: Math.ceil(
      YEARS_HEIGHT +
        SYMBOL_SIZE +
        8 +
        2 * nameHeight +
        detailCount * getLineHeight(style.detailFont),
    ),
  };
}

/** Lines run to the centre of the symbol, which covers their ends. */
export function getSymbolCenter({ x, y, width }: Rect): Point {
  return { x: x + width / 2, y: y + YEARS_HEIGHT + SYMBOL_SIZE / 2 };
}

/** Returns the age today or at death, with a tilde when the dates leave it open. */
function getAgeText({ node, isDead }: GenogramPerson, today: number): string {
  const age = getAgeFromRanges(node.birth, isDead ? node.death : [today, today]);
  if (age?.years === undefined) return '';
  return age.minYears === age.maxYears ? String(age.years) : `~${age.years}`;
}

function drawText(
  { settings, style, locale, today }: ChartContext,
  person: GenogramPerson,
  cell: Rect,
  isStillborn: boolean,
): Shape[] {
  const { label, record, colors } = person;
  const center = getSymbolCenter(cell);
  const lines = [
    ...fitName(label, 2, style.nameFont, style.text, cell.width - 4),
    ...listDetails(label, settings.fields).map((wordings) =>
      fitLine(wordings, style.detailFont, style.mutedText, cell.width - 4),
    ),
  ];
  const textTop = center.y + SYMBOL_SIZE / 2 + 6 + getLineHeight(style.nameFont) / 2;
  const name = stackLines(lines, { x: center.x, y: textTop - getLineOffsets(lines)[0] });
  const [birth, death] = [getBirthOrBaptism(record), getDeathOrBurial(record)].map((event) =>
    formatVitalDate(event, locale),
  );
  const years = isStillborn || !death ? birth : `${birth || '?'} – ${death}`;
  const yearsShape = placeLine(
    fitLine([years], style.getFont(8), style.mutedText, cell.width - 4),
    { x: center.x, y: cell.y + 5.5 },
  );
  const inside = isStillborn
    ? ''
    : [label.sex === 'u' && '?', getAgeText(person, today)].filter(Boolean).join(' ');
  const insideShape = placeLine(
    fitLine([inside], style.getFont(10, { bold: true }), colors.text, SYMBOL_SIZE - 10),
    center,
  );
  // Each text has a plate that interrupts the line or the cross behind it.
  return [
    { shapes: name, fill: style.background },
    { shapes: years ? [yearsShape] : [], fill: style.background },
    { shapes: inside ? [insideShape] : [], fill: colors.fill },
  ].flatMap(({ shapes, fill }): Shape[] =>
    shapes.length > 0
      ? [
          {
            type: 'rect',
            ...inflateRect(getBoundingRect(shapes.map(getTextBounds)), 0.5),
            radius: 5,
            fill,
          },
          ...shapes,
        ]
      : [],
  );
}

export function createPersonSymbol(
  context: ChartContext,
  person: GenogramPerson,
  { x, y }: Point,
): ChartElement {
  const { node, record, isDead, colors } = person;
  const [dx, dy] = context.settings.nudges[node.id] ?? [0, 0];
  const cell = { x: x + dx, y: y + dy, ...getCellSize(context) };
  const isStillborn = record.events.some(({ type }) => type === 'stillbirth');
  return {
    ...cell,
    overviewColor: colors.stroke,
    target: { kind: 'person', personId: node.id, boxKey: node.id },
    drawShapes: () =>
      drawSymbol(
        { sex: node.sex, isDead, isFocus: node.id === context.rootId },
        getSymbolCenter(cell),
        SYMBOL_SIZE / (isStillborn ? 2 : 1),
        colors,
      ),
    drawDetails: () => drawText(context, person, cell, isStillborn),
  };
}
