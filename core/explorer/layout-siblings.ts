import type { TreeGraph } from '../graph/tree-graph';
import { CARD_WIDTH, createCard, SIBLING_GAP, type CardUnion, type TreeCard } from './card-block';

const SIBLING_PITCH = CARD_WIDTH + SIBLING_GAP;

function createChildCards(graph: TreeGraph, familyId: string, focus: TreeCard): TreeCard[] {
  const family = graph.families.get(familyId);
  const children = family ? graph.getChildren(family) : [];
  return children.map(({ childId }) =>
    childId === focus.personId ? focus : createCard(childId, 0),
  );
}

/**
 * Adds the siblings to `parentUnions`, older ones left of `focusRow` and younger ones right.
 * Half-siblings stand further out, on the side of the shared parent, in the unions returned.
 */
export function layOutSiblings(
  graph: TreeGraph,
  focus: TreeCard,
  focusRow: TreeCard[],
  parentUnions: CardUnion[],
): { cards: TreeCard[]; unions: CardUnion[] } {
  const leftCards: TreeCard[] = [];
  const rightCards: TreeCard[] = [];
  for (const union of parentUnions) {
    union.children = createChildCards(graph, union.familyId, focus);
    const olderCount = union === parentUnions[0] ? union.children.indexOf(focus) : 0;
    leftCards.push(...union.children.slice(0, olderCount));
    rightCards.push(...union.children.slice(olderCount).filter((card) => card !== focus));
  }

  const halfUnions: CardUnion[] = [];
  const drawnFamilyIds = new Set(parentUnions.map(({ familyId }) => familyId));
  for (const [parentIndex, parent] of parentUnions.flatMap(({ partners }) => partners).entries()) {
    let lane = parentUnions.length;
    for (const { id: familyId } of graph.getPartnerFamilies(parent.personId)) {
      const children = drawnFamilyIds.has(familyId) ? [] : createChildCards(graph, familyId, focus);
      if (children.length === 0) continue;
      drawnFamilyIds.add(familyId);
      halfUnions.push({ familyId, partners: [parent], children, lane: lane++ });
      if (parentIndex === 0) leftCards.unshift(...children);
      else rightCards.push(...children);
    }
  }

  const positions = focusRow.map(({ x }) => x);
  leftCards.forEach(
    (card, index) => (card.x = Math.min(...positions) - (leftCards.length - index) * SIBLING_PITCH),
  );
  rightCards.forEach(
    (card, index) => (card.x = Math.max(...positions) + (index + 1) * SIBLING_PITCH),
  );
  return { cards: [...leftCards, ...rightCards], unions: halfUnions };
}
