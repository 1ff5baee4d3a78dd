import {
  createFamilyNode,
  createPersonNode,
  type FamilyNode,
  type PersonNode,
} from '../graph/nodes';
import { TreeGraph } from '../graph/tree-graph';
import type { Job } from '../jobs/job';
import { readRecordsInPages, type TreeReader } from '../store/tree-reader';
import type { FilterContext } from './filter-context';
import { removeExcludedPartners } from './filter-links';

function filterPersonNode(person: PersonNode, { exclusions }: FilterContext): PersonNode {
  return exclusions.isMasked(person.id) ? { id: person.id, sex: 'u' } : person;
}

function filterFamilyNode(
  stored: FamilyNode,
  { exclusions, includeHidden }: FilterContext,
): FamilyNode {
  const { id, partner1Id, partner2Id } = stored;
  const children = stored.children
    .filter(({ childId, hidden }) => (includeHidden || !hidden) && !exclusions.isRemoved(childId))
    .map((edge) =>
      exclusions.isMasked(edge.childId)
        ? { childId: edge.childId, order: edge.order }
        : { ...edge },
    );
  const family: FamilyNode = exclusions.hasPrivateUnion(stored)
    ? { id, type: 'unknown', partner1Id, partner2Id, children }
    : { ...stored, children };
  removeExcludedPartners(family, exclusions);
  return family;
}

/** Returns the graph of the records that `filteredReader` yields, without reading them all. */
export async function filterGraph(
  storedGraph: TreeGraph,
  filteredReader: TreeReader,
  context: FilterContext,
  job: Job,
): Promise<TreeGraph> {
  const { exclusions } = context;
  if (!exclusions.isRestricted) return storedGraph;
  const graph = new TreeGraph();
  for (const person of storedGraph.persons.values()) {
    if (!exclusions.isRemoved(person.id)) graph.setPerson(filterPersonNode(person, context));
    if (job.shouldYield()) await job.reportProgress(0);
  }
  for (const family of storedGraph.families.values()) {
    if (!exclusions.isRemoved(family.id)) graph.setFamily(filterFamilyNode(family, context));
    if (job.shouldYield())
      await job.reportProgress(graph.families.size / storedGraph.families.size);
  }

  const staleIds = [...exclusions.idsWithHiddenEvents];
  const rebuildJob = job.createSubJob(1, 1);
  for await (const page of readRecordsInPages(filteredReader, 'person', staleIds, rebuildJob)) {
    for (const person of page) graph.setPerson(createPersonNode(person));
  }
  for await (const page of readRecordsInPages(filteredReader, 'family', staleIds, rebuildJob)) {
    for (const family of page) graph.setFamily(createFamilyNode(family));
  }
  return graph;
}
