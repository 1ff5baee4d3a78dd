import meanBy from 'lodash/meanBy';
import { formatYear } from '../../../dates/format-years';
import { getPreferredEvent, type EventOwner } from '../../../model/event';
import type { ChildRelation } from '../../../model/family';
import type { Shape } from '../../../paper/scene';
import type { ChartContext, ChartElement } from '../../chart';
import { getPointBounds } from '../../draw/connectors';
import { buildPolylinePath, NON_BIRTH_DASH, type Point } from '../../draw/paths';
import { createTextElement, fitLine, placeLine } from '../../draw/text';
import { assignLanes, createSpan } from '../../layout/lanes';
import { isDirectLink } from '../../layout/rows/assign-rows';
import { getBracketLevel, type Link, type Slot, type Union } from '../../layout/rows/blocks';
import type { SlotBoxes } from '../../layout/rows/slot-boxes';
import { getSymbolCenter } from './person-symbol';
import { drawSlashes } from './symbols';

export const DROP_DASHES: Partial<Record<ChildRelation, number[]>> = {
  adopted: NON_BIRTH_DASH,
  foster: [1, 2.5],
  step: [6, 2, 1, 2],
  other: [6, 2, 1, 2],
};

/** The distance between the lines of successive unions of one person. */
export const UNION_STEP = 15;
export const LANE_STEP = 8;

/** The height of the lowest sibling line above the children. */
const DROP_HEIGHT = 12;

/** Twins are birth siblings whose exact birth dates are at most a day apart. */
function areTwins(a: Link, b: Link): boolean {
  const [first, second] = [a, b].map(({ child, relation }) => {
    const birth = child.person?.birth;
    return relation === 'birth' && birth && birth[0] === birth[1] ? birth[0] : NaN;
  });
  return Math.abs(first - second) <= 1;
}

function countSlashes({ events }: EventOwner): number {
  if (events.some(({ type }) => type === 'divorce' || type === 'annulment')) return 2;
  return events.some(({ type }) => type === 'separation') ? 1 : 0;
}

/** Draws couple lines and the drops to their children. */
export class UnionLines {
  readonly elements: ChartElement[] = [];

  constructor(
    private readonly context: ChartContext,
    private readonly boxes: SlotBoxes,
    private readonly families: ReadonlyMap<string, EventOwner>,
  ) {}

  addRow(unions: readonly Union[]): void {
    const spans = unions.map((union) =>
      createSpan(
        this.getJunction(union).x,
        union.links.filter(isDirectLink).map(({ child }) => this.getEnd(child).x),
      ),
    );
    const lanes = assignLanes(spans.filter((_, index) => unions[index].links.length > 0));
    unions.forEach((union, unionIndex) => {
      const { index, count } = lanes.get(spans[unionIndex]) ?? { index: 0, count: 1 };
      this.addCoupleLine(union);
      this.addDrops(union, count - 1 - index);
    });
  }

  /** Returns the point of the couple's line from which the children hang, beside the outer partner. */
  getJunction(union: Union): Point {
    const { partners, skippedSlotCount, block } = union;
    const boxes = partners.map((slot) => this.boxes.getBox(slot));
    const [inner, outer = inner] = boxes.map(getSymbolCenter);
    const level = partners.length === 1 ? block.unions.length - 1 : getBracketLevel(union);
    return {
      x: outer.x + (inner.x - outer.x) / (2 * (skippedSlotCount + 1)),
      y: Math.max(...boxes.map(({ y, height }) => y + height)) + UNION_STEP * (level + 1),
    };
  }

  private getEnd(slot: Slot): Point {
    return getSymbolCenter(this.boxes.getBox(slot));
  }

  private addLine(points: Point[], dash?: number[], marks: Shape[] = []): void {
    const { line, lineWidth } = this.context.style;
    this.elements.push({
      ...getPointBounds(points, 6),
      drawShapes: () => [
        { type: 'path', d: buildPolylinePath(points), stroke: line, strokeWidth: lineWidth, dash },
        ...marks,
      ],
    });
  }

  private addCoupleLine(union: Union): void {
    const { style, locale } = this.context;
    const junction = this.getJunction(union);
    const [inner, outer] = union.partners.map((slot) => this.getEnd(slot));
    if (!outer) {
      if (union.partners[0].person ? union.links.length > 0 : union.block.parentLinks.length > 0)
        this.addLine([inner, junction]);
      return;
    }
    const family = this.families.get(union.family.id) ?? { events: [] };
    const slashes = drawSlashes(
      { x: (junction.x + 3 * outer.x) / 4, y: junction.y },
      countSlashes(family),
      style.text,
    );
    const points = [inner, { x: inner.x, y: junction.y }, { x: outer.x, y: junction.y }, outer];
    this.addLine(points, union.family.type === 'partners' ? NON_BIRTH_DASH : undefined, slashes);
    const year = formatYear(getPreferredEvent(family, 'marriage')?.date, locale);
    if (!year) return;
    const label = fitLine(
      [`${locale.t('charts:eventAbbreviation.marriage')} ${year}`, year],
      style.getFont(8),
      style.mutedText,
      60,
    );
    this.elements.push(createTextElement(placeLine(label, { x: junction.x, y: junction.y - 6.5 })));
  }

  private addDrops(union: Union, laneLevel: number): void {
    const links = union.links.filter(isDirectLink);
    if (links.length === 0) return;
    const junction = this.getJunction(union);
    const y =
      Math.min(...links.map(({ child }) => this.boxes.getBox(child).y)) -
      DROP_HEIGHT -
      laneLevel * LANE_STEP;
    const starts = links.map((link) => {
      const end = this.getEnd(link.child);
      const x = meanBy(
        links.filter((other) => other === link || areTwins(link, other)),
        ({ child }) => this.getEnd(child).x,
      );
      this.addLine([{ x, y }, end], DROP_DASHES[link.relation]);
      return x;
    });
    const { left, right } = createSpan(junction.x, starts);
    this.addLine(
      [junction, { x: junction.x, y }],
      links.length === 1 ? DROP_DASHES[links[0].relation] : undefined,
    );
    this.addLine([
      { x: left, y },
      { x: right, y },
    ]);
  }
}
