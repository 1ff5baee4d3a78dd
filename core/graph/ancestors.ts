import uniqBy from 'lodash/uniqBy';
import { getOtherPartnerId, type ChildRelation } from '../model/family';
import type { FamilyNode, PersonNode } from './nodes';
import { getLineParents, type ParentLine } from './parent-line';
import type { ParentEdge, TreeGraph } from './tree-graph';

/** Ahnentafel numbers of later generations exceed `Number.MAX_SAFE_INTEGER`. */
export const MAX_ANCESTOR_GENERATIONS = 52;

/** One appearance of a person in a pedigree. */
export interface Ancestor {
  person: PersonNode;
  /** The ahnentafel number: the root is 1, the father of n is 2n and the mother 2n + 1. */
  number: number;
  /** The root is generation 1. */
  generation: number;
  /** The appearance that this one is a parent of. The root has no `child`, `family` or `relation`. */
  child?: Ancestor;
  family?: FamilyNode;
  relation?: ChildRelation;
  /** Only on the first root: the union with the second root, or without one, the first dated marriage. */
  rootUnion?: FamilyNode;
  /** Father before mother, additional parents last. Empty for a repeat and in the last generation. */
  parents: Ancestor[];
  /** Marks a second father or mother, and their ancestors. They share numbers with the first ones. */
  isAdditional: boolean;
  /** The first appearance of the same person. */
  repeatOf?: Ancestor;
}

export interface AncestorOptions {
  /** Counts the root. */
  generations: number;
  line: ParentLine;
  /** Keeps one father and one mother a person, so that numbers are unique. */
  omitsAdditionalParents?: boolean;
  /** Follows a repeated branch again. The result can then grow as 2 to the power of `generations`. */
  expandsRepeats?: boolean;
}

/** Returns 0 for the father's position and 1 for the mother's. Partner order decides where sex does not. */
export function getParentSlot(
  graph: TreeGraph,
  { parent, family }: Omit<ParentEdge, 'relation'>,
): 0 | 1 {
  const otherSex = graph.getPerson(getOtherPartnerId(family, parent.id))?.sex;
  if (parent.sex !== otherSex) {
    if (parent.sex === 'm' || otherSex === 'f') return 0;
    if (parent.sex === 'f' || otherSex === 'm') return 1;
  }
  return family.partner1Id === parent.id ? 0 : 1;
}

const RELATION_PRIORITY: Record<ChildRelation, number> = {
  birth: 0,
  adopted: 1,
  foster: 2,
  step: 3,
  other: 4,
};

function compareNumbers(a: Ancestor, b: Ancestor): number {
  return a.number - b.number;
}

/** Lists each parent once, by the closest relation. */
function listDistinctParents(edges: ParentEdge[]): ParentEdge[] {
  const isOrdinaryCouple =
    edges.length === 2 &&
    edges[0].relation === edges[1].relation &&
    edges[0].parent !== edges[1].parent;
  if (edges.length < 2 || isOrdinaryCouple) return edges;
  return uniqBy(
    edges.sort((a, b) => RELATION_PRIORITY[a.relation] - RELATION_PRIORITY[b.relation]),
    ({ parent }) => parent,
  );
}

function createParents(graph: TreeGraph, child: Ancestor, options: AncestorOptions): Ancestor[] {
  const parents: Ancestor[] = [];
  const additionalParents: Ancestor[] = [];
  for (const edge of listDistinctParents(getLineParents(graph, child.person.id, options.line))) {
    const slot = getParentSlot(graph, edge);
    const number = 2 * child.number + slot;
    const isSlotTaken = parents.length === 2 || parents[0]?.number === number;
    const parent: Ancestor = {
      person: edge.parent,
      number,
      generation: child.generation + 1,
      child,
      family: edge.family,
      relation: edge.relation,
      parents: [],
      isAdditional: isSlotTaken || child.isAdditional,
      repeatOf: undefined,
    };
    if (isSlotTaken) additionalParents.push(parent);
    else if (slot === 0 && parents.length > 0) parents.unshift(parent);
    else parents.push(parent);
  }
  if (additionalParents.length === 0 || options.omitsAdditionalParents) return parents;
  return parents.concat(additionalParents.sort(compareNumbers));
}

function findRootUnion(graph: TreeGraph, [rootId, partnerId]: string[]): FamilyNode | undefined {
  return graph
    .getPartnerFamilies(rootId)
    .find((family) =>
      partnerId ? getOtherPartnerId(family, rootId) === partnerId : family.marriage,
    );
}

function expandRoots(
  graph: TreeGraph,
  rootIds: string[],
  firstNumber: number,
  options: AncestorOptions,
): Ancestor[] {
  const generations = Math.min(options.generations, MAX_ANCESTOR_GENERATIONS);
  const ancestors = rootIds.flatMap((rootId, index): Ancestor[] => {
    const person = graph.getPerson(rootId);
    return person
      ? [{ person, number: firstNumber + index, generation: 1, parents: [], isAdditional: false }]
      : [];
  });
  if (ancestors.length > 0) ancestors[0].rootUnion = findRootUnion(graph, rootIds);
  const firstAppearances = new Map<PersonNode, Ancestor>();
  // The loop also visits the entries that it appends.
  for (const ancestor of ancestors) {
    ancestor.repeatOf = firstAppearances.get(ancestor.person);
    if (!ancestor.repeatOf) firstAppearances.set(ancestor.person, ancestor);
    if (ancestor.generation >= generations || (ancestor.repeatOf && !options.expandsRepeats))
      continue;
    ancestor.parents = createParents(graph, ancestor, options);
    ancestors.push(...ancestor.parents);
  }
  return ancestors;
}

/**
 * Lists the root and its ancestors, generation by generation in ahnentafel order. The result is
 * empty when `rootId` is not in `graph`.
 */
export function listAncestors(
  graph: TreeGraph,
  rootId: string,
  options: AncestorOptions,
): Ancestor[] {
  return expandRoots(graph, [rootId], 1, options);
}

/** Lists a couple and their ancestors. The partners are generation 1, with the numbers 2 and 3. */
export function listCoupleAncestors(
  graph: TreeGraph,
  partnerIds: [string, string],
  options: AncestorOptions,
): Ancestor[] {
  return expandRoots(graph, partnerIds, 2, options);
}
