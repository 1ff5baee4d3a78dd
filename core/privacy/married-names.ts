import type { TreeGraph } from '../graph/tree-graph';
import type { Job } from '../jobs/job';
import { getOtherPartnerId } from '../model/family';
import type { PersonName } from '../model/person';
import type { Tree } from '../store/tree';
import { readRecordsInPages } from '../store/tree-reader';
import { isPlaceholderName } from '../text/placeholder-name';

/** Lists the partners whose surname `personId` may bear: all of a woman's, and the male ones of anyone else. */
function listNameGivingPartnerIds(graph: TreeGraph, personId: string): string[] {
  const isWoman = graph.getPerson(personId)?.sex === 'f';
  return graph
    .getPartnerFamilies(personId)
    .flatMap((family) => getOtherPartnerId(family, personId) ?? [])
    .filter((partnerId) => isWoman || graph.getPerson(partnerId)?.sex === 'm');
}

function combineNames(names: PersonName[], partnerNames: PersonName[]): PersonName[] {
  return partnerNames
    .flatMap(({ surnamePrefix, surname }) =>
      names.map(({ id, given, nickname }) => ({ id, given, nickname, surnamePrefix, surname })),
    )
    .filter(({ given = '', surname = '' }) => ![given, surname].some(isPlaceholderName));
}

/** Yields the given names in `namesByPersonId` joined to the surnames of each person's partners. */
export async function* readMarriedNamePages(
  tree: Tree,
  graph: TreeGraph,
  namesByPersonId: ReadonlyMap<string, PersonName[]>,
  job: Job,
): AsyncIterable<PersonName[]> {
  const namesByPartnerId = new Map<string, PersonName[]>();
  for (const [personId, names] of namesByPersonId) {
    for (const partnerId of listNameGivingPartnerIds(graph, personId))
      namesByPartnerId.set(partnerId, [...(namesByPartnerId.get(partnerId) ?? []), ...names]);
    if (job.shouldYield()) await job.reportProgress(0);
  }
  for await (const page of readRecordsInPages(tree, 'person', [...namesByPartnerId.keys()], job))
    yield page.flatMap(({ id, names }) => combineNames(namesByPartnerId.get(id) ?? [], names));
}
