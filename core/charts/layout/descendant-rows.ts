import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import type { Descendant } from '../../graph/descendants';
import type { Job } from '../../jobs/job';
import type { Rect } from '../../paper/scene';
import type { ChartElement } from '../chart';
import { createFamilyLines, type PlacedUnion } from '../draw/family-lines';
import type { ChartStyle } from '../style/chart-style';
import {
  addCouples,
  countBoxes,
  getJunctionIndex,
  getOwnIndex,
  type CoupleOptions,
} from './descendant-couples';
import { FAMILY_GAP, PARTNER_GAP, ROW_GAP, SIBLING_GAP, STACKED_PARTNER_GAP } from './gaps';
import { layOutTidyTree, type TidyNode } from './tidy-tree';

const STACK_GAP = 20;
const STACK_INDENT = 12;
const MAX_ROW_GAP = 140;

/**
 * With more boxes than this in one generation, the chart becomes compact: partners stand below each
 * other, and so do the siblings of the youngest generation.
 */
const MAX_SPREAD_BOX_COUNT = 11;

/** One descendant with their partners, or several such siblings stacked in a column. */
interface DescendantNode extends TidyNode {
  members: Descendant[];
  isVertical: boolean;
  children: DescendantNode[];
}

interface TreeFormat {
  boxWidth: number;
  isCompact: boolean;
  lastGeneration: number;
}

export interface DescendantRows {
  lines: ChartElement[];
  /** The root's box, then those of the root's partners. */
  rootBoxes: Rect[];
}

function createNode(descendant: Descendant, format: TreeFormat): DescendantNode {
  const { boxWidth, isCompact, lastGeneration } = format;
  const { generation } = descendant;
  const unions = sortBy(
    descendant.unions.filter(({ children }) => children.length > 0),
    (union) => getJunctionIndex(descendant, union),
  );
  const stacksChildren = isCompact && generation > 1 && generation === lastGeneration - 1;
  const children = unions.flatMap(({ children: members }): DescendantNode[] =>
    stacksChildren && members.length > 1
      ? [
          {
            members,
            isVertical: true,
            start: 0,
            breadth: STACK_INDENT + boxWidth,
            entry: STACK_INDENT + boxWidth / 2,
            children: [],
          },
        ]
      : members.map((member) => createNode(member, format)),
  );
  const isVertical =
    isCompact &&
    generation > 1 &&
    (generation === lastGeneration || descendant.unions.length === 1);
  const pitch = isVertical ? 0 : boxWidth + PARTNER_GAP;
  const junctions = unions.map((union) => getJunctionIndex(descendant, union));
  return {
    members: [descendant],
    isVertical,
    start: 0,
    breadth: (countBoxes(descendant) - 1) * pitch + boxWidth,
    entry: getOwnIndex(descendant) * pitch + boxWidth / 2,
    exit: ((junctions[0] + junctions[junctions.length - 1]) / 2) * pitch + boxWidth / 2,
    children,
  };
}

function countWidestGeneration(descendants: Descendant[]): number {
  const boxCounts: number[] = [];
  for (const descendant of descendants)
    boxCounts[descendant.generation - 1] =
      (boxCounts[descendant.generation - 1] ?? 0) + countBoxes(descendant);
  return Math.max(...boxCounts);
}

/** Draws `descendants`, as listed by `listDescendants`, with the root's box at the origin. */
export async function drawDescendantRows(
  descendants: Descendant[],
  options: CoupleOptions & { style: ChartStyle },
  job: Job,
): Promise<DescendantRows> {
  const { width, height } = options.cards.size;
  const root = createNode(descendants[0], {
    boxWidth: width,
    isCompact: countWidestGeneration(descendants) > MAX_SPREAD_BOX_COUNT,
    lastGeneration: descendants[descendants.length - 1].generation,
  });
  root.start = -getOwnIndex(descendants[0]) * (width + PARTNER_GAP);
  await job.reportProgress(0);
  const { low, high } = layOutTidyTree(root, { sibling: SIBLING_GAP, cousin: FAMILY_GAP });
  const rowGap = clamp((high - low) / 30, ROW_GAP, MAX_ROW_GAP);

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
