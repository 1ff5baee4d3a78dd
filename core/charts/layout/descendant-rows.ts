import clamp from 'lodash/clamp';
import type { Descendant } from '../../graph/descendants';
import type { Job } from '../../jobs/job';
import type { Rect } from '../../paper/scene';
import type { ChartElement } from '../chart';
import { createFamilyLines, type PlacedUnion } from '../draw/family-lines';
import type { ChartStyle } from '../style/chart-style';
import { addCouples, countBoxes, type CoupleOptions } from './descendant-couples';
import { positionDescendants, STACK_INDENT } from './descendant-tree';
import { ROW_GAP, STACKED_PARTNER_GAP } from './gaps';

const STACK_GAP = 20;
const MAX_ROW_GAP = 140;

export interface DescendantRows {
  lines: ChartElement[];
  /** The root's box, then those of the root's partners. */
  rootBoxes: Rect[];
}

/** Draws `descendants`, as listed by `listDescendants`, with the root's box at the origin. */
export async function drawDescendantRows(
  descendants: Descendant[],
  options: CoupleOptions & { style: ChartStyle },
  job: Job,
): Promise<DescendantRows> {
  const { width, height } = options.cards.size;
  const { root, totalWidth } = positionDescendants(descendants, width);
  const rowGap = clamp(totalWidth / 30, ROW_GAP, MAX_ROW_GAP);

  const unionsByRow: PlacedUnion[][] = [];
  const parentUnions = new Map<Descendant, PlacedUnion>();
  let rootBoxes: Rect[] = [];
  let bottom = -rowGap;
  for (let nodes = [root]; nodes.length > 0; nodes = nodes.flatMap(({ children }) => children)) {
    const top = bottom + rowGap;
    const rowUnions: PlacedUnion[] = [];
    unionsByRow.push(rowUnions);
    for (const { members, isVertical, start } of nodes) {
      const isStack = members.length > 1;
      let y = top;
      for (const member of members) {
        const { box, unions } = addCouples(
          member,
          { x: start + (isStack ? STACK_INDENT : 0), y },
          isVertical,
          options,
        );
        parentUnions.get(member)?.children.push({
          box,
          isDashed: member.relation !== 'birth',
          spineX: isStack ? start : undefined,
        });
        unions.forEach((union, index) =>
          member.unions[index].children.forEach((child) => parentUnions.set(child, union)),
        );
        rowUnions.push(...unions);
        if (!member.parent)
          rootBoxes = [box, ...unions.flatMap(({ partners }) => partners.slice(1))];
        y += height + (isVertical ? (countBoxes(member) - 1) * (height + STACKED_PARTNER_GAP) : 0);
        bottom = Math.max(bottom, y);
        y += STACK_GAP;
      }
      if (job.shouldYield()) await job.reportProgress(parentUnions.size / descendants.length);
    }
  }
  const lines: ChartElement[][] = [];
  for (const unions of unionsByRow) {
    lines.push(createFamilyLines(unions, options.style));
    await job.reportProgress(1);
  }
  return { lines: lines.flat(), rootBoxes };
}
