import type { TreeGraph } from '../graph/tree-graph';
import { getPartnerIds } from '../model/family';
import { shiftBlock, createCard, type CardUnion, type TreeCard } from './card-block';
import { layOutAncestors } from './layout-ancestors';
import { layOutDescendants } from './layout-descendants';
import { layOutSiblings } from './layout-siblings';
import type { Neighborhood } from './neighborhood';

export interface TreeLayout {
  /** Its top left corner is the origin. */
  focus: TreeCard;
  cards: TreeCard[];
  unions: CardUnion[];
}

/** Lays out the interactive tree around the neighbourhood's focus person. */
export function layOutTree(neighborhood: Neighborhood): TreeLayout {
  const { graph, focusId } = neighborhood;
  const focus = createCard(focusId, 0);
  const descendants = layOutDescendants(neighborhood, focus);
  shiftBlock(descendants.cards, -focus.x);
  const ancestors = layOutAncestors(graph, focus);
  const focusRow = descendants.cards.filter(({ generation }) => generation === 0);
  const parentUnions = ancestors.unions.filter(({ children }) => children[0] === focus);
  const parts = [descendants, ancestors, layOutSiblings(graph, focus, focusRow, parentUnions)];
  return {
    focus,
    cards: parts.flatMap(({ cards }) => cards),
    unions: parts.flatMap(({ unions }) => unions),
  };
}

/** Tells on which sides of a person the tree goes on beyond the loaded neighbourhood. */
export function findContinuations(
  graph: TreeGraph,
  personId: string,
): { above: boolean; below: boolean } {
  const isUnloaded = (id: string): boolean => !graph.persons.has(id);
  return {
    above: graph
      .getParentFamilies(personId)
      .some((family) => getPartnerIds(family).some(isUnloaded)),
    below: graph
      .getPartnerFamilies(personId)
      .some(({ children }) => children.some(({ childId }) => isUnloaded(childId))),
  };
}
