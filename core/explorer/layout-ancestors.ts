import type { FamilyNode } from '../graph/nodes';
import type { TreeGraph } from '../graph/tree-graph';
import { getPartnerIds } from '../model/family';
import {
  arrangePartners,
  createCard,
  getCenterX,
  packBlocks,
  shiftBlock,
  type CardBlock,
  type CardUnion,
  type TreeCard,
} from './card-block';
import { ANCESTOR_GENERATIONS } from './neighborhood';

function createParentUnion(
  graph: TreeGraph,
  family: FamilyNode,
  child: TreeCard,
  lane: number,
): CardUnion {
  const partnerIds = getPartnerIds(family).filter((id) => graph.persons.has(id));
  const partners = partnerIds.map((id) => createCard(id, child.generation - 1));
  return { familyId: family.id, partners, children: [child], lane };
}

/** Works outward by generation, so that a repeated ancestor continues at the nearest appearance. */
function createAncestorUnions(graph: TreeGraph, focus: TreeCard): CardUnion[] {
  const unions: CardUnion[] = [];
  const expandedIds = new Set<string>();
  const queue = [focus];
  for (let index = 0; index < queue.length; index++) {
    const card = queue[index];
    card.isRepeat = expandedIds.has(card.personId);
    expandedIds.add(card.personId);
    if (card.isRepeat || card.generation === -ANCESTOR_GENERATIONS) continue;
    const parentUnions = graph
      .getParentFamilies(card.personId)
      .map((family, lane) => createParentUnion(graph, family, card, lane));
    unions.push(...parentUnions);
    queue.push(...parentUnions.flatMap(({ partners }) => partners));
  }
  return unions;
}

/** Positions all ancestors of `cards` above them, without moving `cards`. */
function positionParents(cards: TreeCard[], unions: CardUnion[]): CardBlock {
  const parentUnions = unions.filter(
    ({ partners, children }) => partners.length > 0 && cards.includes(children[0]),
  );
  if (parentUnions.length === 0) return [];
  const block = packBlocks(
    parentUnions.map(({ partners }) => {
      arrangePartners(partners);
      return [...partners, ...positionParents(partners, unions)];
    }),
  );
  const childrenX = getCenterX(parentUnions.flatMap(({ children }) => children));
  shiftBlock(block, childrenX - getCenterX(parentUnions.flatMap(({ partners }) => partners)));
  return block;
}

/** Lays out every set of parents, birth or not, above `focus`. */
export function layOutAncestors(
  graph: TreeGraph,
  focus: TreeCard,
): { cards: CardBlock; unions: CardUnion[] } {
  const unions = createAncestorUnions(graph, focus);
  return { cards: positionParents([focus], unions), unions };
}
