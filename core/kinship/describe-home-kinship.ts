import upperFirst from 'lodash/upperFirst';
import type { Locale } from '../i18n/locale';
import type { Job } from '../jobs/job';
import type { PartialGraph } from '../store/partial-graph';
import type { Tree } from '../store/tree';
import { getHomePerson } from '../store/tree-reader';
import { findDirectKinships, findKinships, searchChainKinships } from './find-kinships';
import { formatKinshipToUser } from './format-kinship';
import type { Kinship } from './kinship';

/** A longer chain of possessives cannot be taken in at a glance. */
const MAX_NAMED_STEPS = 4;

/** Finds the kinships of two different persons, and reads only the part of the graph that the search visits. */
async function loadKinships(
  partialGraph: PartialGraph,
  fromId: string,
  toId: string,
  job: Job,
): Promise<Kinship[]> {
  const { graph } = partialGraph;
  await partialGraph.loadAncestors([fromId, toId]);
  const directKinships = findDirectKinships(graph, fromId, toId);
  if (directKinships.length > 0) return directKinships;
  const search = searchChainKinships(graph, fromId, toId);
  let step = search.next();
  while (!step.done) {
    await partialGraph.loadRelatives(step.value, job);
    step = search.next();
  }
  return step.value;
}

/** Returns what `personId` is to the home person, and a second line when there is another route. */
export async function describeHomeKinship(
  tree: Tree,
  personId: string,
  { t, language }: Locale,
  job: Job,
): Promise<string[]> {
  const homePerson = await getHomePerson(tree);
  if (!homePerson) return [];
  if (homePerson.id === personId) return [t('kinship:homePerson')];
  const wholeGraph = tree.getLoadedGraph();
  const kinships = wholeGraph
    ? findKinships(wholeGraph, homePerson.id, personId)
    : await loadKinships(tree.getPartialGraph(), homePerson.id, personId, job);
  if (kinships.length === 0) return [t('kinship:unrelated')];
  if (kinships[0].steps.length > MAX_NAMED_STEPS) return [t('kinship:throughPartners')];
  const [closest, second] = new Set(
    kinships.map((kinship) => formatKinshipToUser(kinship, language)),
  );
  return [upperFirst(closest), ...(second ? [t('kinship:also', { kinship: second })] : [])];
}
