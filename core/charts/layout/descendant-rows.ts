import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { Descendant, DescendantUnion } from '../../graph/descendants';
import type { Job } from '../../jobs/job';
import type { Rect } from '../../paper/scene';
import type { ChartElement } from '../chart';
import type { CrossReferences } from '../data/cross-references';
import type { CardLayer } from '../draw/card-layer';
import { createFamilyLines, type PlacedUnion } from '../draw/family-lines';
import type { Point } from '../draw/paths';
import type { ChartStyle } from '../style/chart-style';
import type { Lineage } from '../style/color-scheme';
import { layOutTidyTree, type TidyNode } from './tidy-tree';

export const PARTNER_GAP = 14;
export const SIBLING_GAP = 18;
export const FAMILY_GAP = 26;
export const ROW_GAP = 48;

const STACK_GAP = 14;
const STACK_INDENT = 12;

/** The youngest generation is stacked in columns when it has more boxes than this. */
const MAX_UNSTACKED_BOX_COUNT = 10;

/** One descendant beside their partners, or several such siblings stacked in a column. */
interface DescendantNode extends TidyNode {
  members: Descendant[];
  isStack: boolean;
  children: DescendantNode[];
}

export interface DescendantRowOptions {
  cards: CardLayer;
  style: ChartStyle;
  references: CrossReferences;
  getLineage: (descendant: Descendant) => Lineage;
}

export interface DescendantRows {
  lines: ChartElement[];
  /** The root's box, then those of the root's partners. */
  rootBoxes: Rect[];
}

function countBoxes({ unions }: Descendant): number {
  return 1 + unions.filter(({ partner }) => partner).length;
}

/** The descendant stands first, except that a parent with several partners stands after the first one. */
function getOwnColumn(descendant: Descendant): number {
  const isParent = descendant.unions.some(({ children }) => children.length > 0);
  return isParent && countBoxes(descendant) > 2 ? 1 : 0;
}

function getPartnerColumn(descendant: Descendant, union: DescendantUnion): number {
  const ownColumn = getOwnColumn(descendant);
  const index = descendant.unions.filter(({ partner }) => partner).indexOf(union);
  if (index === -1) return ownColumn;
  return index < ownColumn ? index : index + 1;
}

/** Returns the column, possibly between two boxes, from which the children of `union` hang. */
function getJunctionColumn(descendant: Descendant, union: DescendantUnion): number {
  const [own, partner] = [getOwnColumn(descendant), getPartnerColumn(descendant, union)];
  return Math.abs(own - partner) > 1 ? partner : (own + partner) / 2;
}

function createNode(
  descendant: Descendant,
  boxWidth: number,
  stackedGeneration: number,
): DescendantNode {
  const pitch = boxWidth + PARTNER_GAP;
  const getBreadth = (member: Descendant): number => countBoxes(member) * pitch - PARTNER_GAP;
  const unions = sortBy(
    descendant.unions.filter(({ children }) => children.length > 0),
    (union) => getJunctionColumn(descendant, union),
  );
  const junctions = unions.map((union) => getJunctionColumn(descendant, union));
  return {
    members: [descendant],
    isStack: false,
    start: 0,
    breadth: getBreadth(descendant),
    entry: getOwnColumn(descendant) * pitch + boxWidth / 2,
    exit: ((junctions[0] + junctions[junctions.length - 1]) / 2) * pitch + boxWidth / 2,
    children: unions.flatMap(({ children }): DescendantNode[] => {
      if (descendant.generation + 1 !== stackedGeneration || children.length === 1)
        return children.map((child) => createNode(child, boxWidth, stackedGeneration));
      const breadth = STACK_INDENT + Math.max(...children.map(getBreadth));
      return [{ members: children, isStack: true, start: 0, breadth, children: [] }];
    }),
  };
}

/** Adds the cards of `descendant` and their partners. The returned unions have no children yet. */
function addCouples(
  descendant: Descendant,
  { x, y }: Point,
  { cards, references, getLineage }: DescendantRowOptions,
): { box: Rect; unions: PlacedUnion[] } {
  const pitch = cards.size.width + PARTNER_GAP;
  const ownColumn = getOwnColumn(descendant);
  const lineage = getLineage(descendant);
  const box = cards.addCard({
    personId: descendant.person.id,
    x: x + ownColumn * pitch,
    y,
    lineage,
    number: references.getNumber(descendant),
    marker: references.getMarker(descendant),
    isEmphasized: !descendant.parent,
  });
  const unions = descendant.unions.map((union): PlacedUnion => {
    if (!union.partner) return { partners: [box], children: [] };
    const column = getPartnerColumn(descendant, union);
    const partnerBox = cards.addCard({
      personId: union.partner.id,
      x: x + column * pitch,
      y,
      lineage,
      familyId: union.family.id,
      marker: references.getMarker(union),
      isPartner: true,
    });
    return {
      partners: [box, partnerBox],
      skippedBoxCount: Math.abs(column - ownColumn) - 1,
      children: [],
    };
  });
  return { box, unions };
}

/** Draws `descendants`, as listed by `listDescendants`, with the root's box at the origin. */
export async function drawDescendantRows(
  descendants: Descendant[],
  options: DescendantRowOptions,
  job: Job,
): Promise<DescendantRows> {
  const { cards, style } = options;
  const { width, height } = cards.size;
  const lastGeneration = descendants[descendants.length - 1].generation;
  const lastBoxCount = sumBy(descendants, (descendant) =>
    descendant.generation === lastGeneration ? countBoxes(descendant) : 0,
  );
  const isStacked = lastGeneration > 2 && lastBoxCount > MAX_UNSTACKED_BOX_COUNT;
  const nodes = [createNode(descendants[0], width, isStacked ? lastGeneration : 0)];
  nodes[0].start = -getOwnColumn(descendants[0]) * (width + PARTNER_GAP);
  layOutTidyTree(nodes[0], { sibling: SIBLING_GAP, cousin: FAMILY_GAP });

  const unionsByRow: PlacedUnion[][] = [];
  const parentUnions = new Map<Descendant, PlacedUnion>();
  let rootBoxes: Rect[] = [];
  // The loop also visits the nodes that it appends.
  for (const { members, isStack, start, children } of nodes) {
    members.forEach((descendant, stackIndex) => {
      const row = descendant.generation - 1;
      const origin = {
        x: start + (isStack ? STACK_INDENT : 0),
        y: row * (height + ROW_GAP) + stackIndex * (height + STACK_GAP),
      };
      const { box, unions } = addCouples(descendant, origin, options);
      parentUnions
        .get(descendant)
        ?.children.push({
          box,
          isDashed: descendant.relation !== 'birth',
          spineX: isStack ? start : undefined,
        });
      unions.forEach((union, index) =>
        descendant.unions[index].children.forEach((child) => parentUnions.set(child, union)),
      );
      (unionsByRow[row] ??= []).push(...unions);
      if (row === 0) rootBoxes = [box, ...unions.flatMap(({ partners }) => partners.slice(1))];
    });
    nodes.push(...children);
    if (job.shouldYield()) await job.reportProgress(parentUnions.size / descendants.length);
  }
  const lines: ChartElement[][] = [];
  for (const unions of unionsByRow) {
    lines.push(createFamilyLines(unions, style));
    await job.reportProgress(1);
  }
  return { lines: lines.flat(), rootBoxes };
}
