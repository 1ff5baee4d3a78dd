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

  // The stored node of a record with a hidden event can hold that event's date.
  const staleIds = [...exclusions.idsWithHiddenEvents];
  const readJob = job.createSubJob(0, 0);
  const rebuiltPersons = new Map<string, PersonNode>();
  for await (const page of readRecordsInPages(filteredReader, 'person', staleIds, readJob)) {
    for (const person of page) rebuiltPersons.set(person.id, createPersonNode(person));
  }
  const rebuiltFamilies = new Map<string, FamilyNode>();
  for await (const page of readRecordsInPages(filteredReader, 'family', staleIds, readJob)) {
    for (const family of page) rebuiltFamilies.set(family.id, createFamilyNode(family));
  }

  const graph = new TreeGraph();
  for (const [id, person] of storedGraph.persons) {
    if (!exclusions.isRemoved(id))
      graph.setPerson(rebuiltPersons.get(id) ?? filterPersonNode(person, context));
    if (job.shouldYield()) await job.reportProgress(0);
  }
  for (const [id, family] of storedGraph.families) {
    if (!exclusions.isRemoved(id))
      graph.setFamily(rebuiltFamilies.get(id) ?? filterFamilyNode(family, context));
    if (job.shouldYield())
      await job.reportProgress(graph.families.size / storedGraph.families.size);
  }
  return graph;
}
