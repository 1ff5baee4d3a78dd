import differenceBy from 'lodash/differenceBy';
import { getOtherPartnerId, getRelationToParent, type ChildRelation } from '../model/family';
import type { FamilyNode, PersonNode } from './nodes';
import { getLineParents, type ParentLine } from './parent-line';
import type { TreeGraph } from './tree-graph';

/** One appearance of a person among the descendants of a root. */
export interface Descendant {
  person: PersonNode;
  /** The root is generation 1. */
  generation: number;
  /** The root has no `parent` or `relation`. */
  parent?: Descendant;
  relation?: ChildRelation;
  /** The birth rank from 1, running on across the parent's unions. */
  rank: number;
  /** Earliest first. Empty for a repeat. In the last generation their `children` are empty. */
  unions: DescendantUnion[];
  /** The first appearance of the same person. */
  repeatOf?: Descendant;
}

export interface DescendantUnion {
  family: FamilyNode;
  partner?: PersonNode;
  children: Descendant[];
  /** When both partners descend from the root: the one under whom the children are listed. */
  repeatOf?: Descendant;
}

export interface DescendantOptions {
  /** Counts the root. */
  generations: number;
  line: ParentLine;
}

export interface LineChild {
  person: PersonNode;
  relation: ChildRelation;
}

/** Returns the children that `parentId` has in `family` on `line`, in birth order. */
export function getLineChildren(
  graph: TreeGraph,
  family: FamilyNode,
  parentId: string,
  line: ParentLine,
): LineChild[] {
  const children: LineChild[] = [];
  for (const link of graph.getChildren(family)) {
    const person = graph.getPerson(link.childId);
    const isOnLine =
      line === 'both' ||
      getLineParents(graph, link.childId, line).some(
        (edge) => edge.family === family && edge.parent.id === parentId,
      );
    if (person && isOnLine)
      children.push({ person, relation: getRelationToParent(family, link, parentId) });
  }
  return children;
}

/**
 * Lists the root and its descendants, generation by generation. The first entry is the root of the
 * nested tree. The result is empty when `rootId` is not in `graph`.
 */
export function listDescendants(
  graph: TreeGraph,
  rootId: string,
  { generations, line }: DescendantOptions,
): Descendant[] {
  const root = graph.getPerson(rootId);
  if (!root) return [];
  const descendants: Descendant[] = [{ person: root, generation: 1, rank: 1, unions: [] }];
  const firstAppearances = new Map<PersonNode | FamilyNode, Descendant>();
  // The loop also visits the entries that it appends.
  for (const parent of descendants) {
    const parentId = parent.person.id;
    parent.repeatOf = firstAppearances.get(parent.person);
    if (parent.repeatOf) continue;
    firstAppearances.set(parent.person, parent);
    let rank = 0;
    for (const family of graph.getPartnerFamilies(parentId)) {
      const lineChildren = getLineChildren(graph, family, parentId, line);
      const firstParent = firstAppearances.get(family);
      // A child who is on the line of this partner only has not been listed under the other one.
      const isRepeat =
        firstParent &&
        differenceBy(
          lineChildren,
          getLineChildren(graph, family, firstParent.person.id, line),
          'person',
        ).length === 0;
      const union: DescendantUnion = {
        family,
        partner: graph.getPerson(getOtherPartnerId(family, parentId)),
        children: [],
        repeatOf: isRepeat ? firstParent : undefined,
      };
      parent.unions.push(union);
      if (isRepeat) continue;
      firstAppearances.set(family, parent);
      if (parent.generation >= generations) continue;
      for (const { person, relation } of lineChildren) {
        const child = {
          person,
          relation,
          parent,
          generation: parent.generation + 1,
          rank: ++rank,
          unions: [],
        };
        union.children.push(child);
        descendants.push(child);
      }
    }
  }
  return descendants;
}
