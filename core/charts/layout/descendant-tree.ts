import type { Descendant } from '../../graph/descendants';
import { countBoxes, getJunctionIndex, getOwnIndex } from './descendant-couples';
import { FAMILY_GAP, PARTNER_GAP, SIBLING_GAP } from './gaps';
import { layOutTidyTree, type TidyNode } from './tidy-tree';

export const STACK_INDENT = 12;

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

function createStack(members: Descendant[], boxWidth: number): DescendantNode {
  return {
    members,
    isVertical: true,
    start: 0,
    breadth: STACK_INDENT + boxWidth,
    entry: STACK_INDENT + boxWidth / 2,
    exit: undefined,
    children: [],
  };
}

function createNode(descendant: Descendant, format: TreeFormat): DescendantNode {
  const { boxWidth, isCompact, lastGeneration } = format;
  const { generation } = descendant;
  const unions = descendant.unions.filter(({ children }) => children.length > 0);
  unions.sort((a, b) => getJunctionIndex(descendant, a) - getJunctionIndex(descendant, b));
  const stacksChildren = isCompact && generation > 1 && generation === lastGeneration - 1;
  const children: DescendantNode[] = [];
  for (const { children: members } of unions) {
    if (stacksChildren && members.length > 1) children.push(createStack(members, boxWidth));
    else for (const member of members) children.push(createNode(member, format));
  }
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
    exit:
      junctions.length > 0
        ? ((junctions[0] + junctions[junctions.length - 1]) / 2) * pitch + boxWidth / 2
        : undefined,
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

/** Positions `descendants`, as listed by `listDescendants`, along their rows, with the root's box at 0. */
export function positionDescendants(
  descendants: Descendant[],
  boxWidth: number,
): { root: DescendantNode; totalWidth: number } {
  const root = createNode(descendants[0], {
    boxWidth,
    isCompact: countWidestGeneration(descendants) > MAX_SPREAD_BOX_COUNT,
    lastGeneration: descendants[descendants.length - 1].generation,
  });
  root.start = -getOwnIndex(descendants[0]) * (boxWidth + PARTNER_GAP);
  const { low, high } = layOutTidyTree(root, { sibling: SIBLING_GAP, cousin: FAMILY_GAP });
  return { root, totalWidth: high - low };
}
