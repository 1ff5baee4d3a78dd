import { createFamilyNode, createPersonNode } from '../graph/nodes';
import { TreeGraph } from '../graph/tree-graph';
import { getChildIds, getPartnerIds } from '../model/family';
import type { Person } from '../model/person';
import type { Tree } from '../store/tree';

export const ANCESTOR_GENERATIONS = 4;

const MAX_DESCENDANT_GENERATIONS = 3;

/** A larger generation below the children is left out, as its width would spread them beyond the view. */
const MAX_GENERATION_SIZE = 20;

/** The close relatives of one person, read without loading the tree's graph. */
export interface Neighborhood {
  focusId: string;
  descendantGenerations: number;
  persons: Map<string, Person>;
  /** Holds all families of `persons`, so families at the edge point to persons who are not loaded. */
  graph: TreeGraph;
}

async function findAncestorsAndSiblings(tree: Tree, focusId: string): Promise<string[]> {
  const personIds: string[] = [];
  let generationIds = [focusId];
  for (let generation = 1; generation <= ANCESTOR_GENERATIONS; generation++) {
    const families = await tree.queries.getFamilies(generationIds, ['child']);
    generationIds = families.flatMap(getPartnerIds);
    personIds.push(...generationIds);
    if (generation === 1) {
      const parentUnions = await tree.queries.getFamilies(generationIds, ['partner']);
      personIds.push(...[...families, ...parentUnions].flatMap(getChildIds));
    }
  }
  return personIds;
}

async function findDescendantsAndPartners(
  tree: Tree,
  focusId: string,
): Promise<{ personIds: string[]; generationCount: number }> {
  const personIds: string[] = [];
  let generationIds = [focusId];
  for (let generationCount = 0; ; generationCount++) {
    const families = await tree.queries.getFamilies(generationIds, ['partner']);
    personIds.push(...generationIds, ...families.flatMap(getPartnerIds));
    generationIds = families.flatMap(getChildIds);
    const isTooLarge = generationCount > 0 && generationIds.length > MAX_GENERATION_SIZE;
    if (isTooLarge || generationCount === MAX_DESCENDANT_GENERATIONS)
      return { personIds, generationCount };
  }
}

/** Returns undefined when the person `focusId` does not exist. */
export async function loadNeighborhood(
  tree: Tree,
  focusId: string,
): Promise<Neighborhood | undefined> {
  const { personIds, generationCount } = await findDescendantsAndPartners(tree, focusId);
  const persons = await tree.getRecords('person', [
    ...personIds,
    ...(await findAncestorsAndSiblings(tree, focusId)),
  ]);
  if (!persons.has(focusId)) return undefined;
  const graph = new TreeGraph();
  for (const person of persons.values()) graph.setPerson(createPersonNode(person));
  for (const family of await tree.queries.getFamilies([...persons.keys()]))
    graph.setFamily(createFamilyNode(family));
  return { focusId, descendantGenerations: generationCount, persons, graph };
}
