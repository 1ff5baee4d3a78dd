import upperFirst from 'lodash/upperFirst';
import type { Locale } from '../i18n/locale';
import type { Job } from '../jobs/job';
import type { Tree } from '../store/tree';
import { getHomePerson } from '../store/tree-reader';
import { findChainKinships, findDirectKinships } from './find-kinships';
import { formatKinshipToUser } from './format-kinship';

/** A longer chain of possessives cannot be taken in at a glance. */
const MAX_NAMED_STEPS = 4;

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
  const ancestryGraph = await tree.getAncestryGraph([homePerson.id, personId]);
  let kinships = findDirectKinships(ancestryGraph, homePerson.id, personId);
  if (kinships.length === 0)
    kinships = findChainKinships(await tree.getGraph(job), homePerson.id, personId);
  if (kinships.length === 0) return [t('kinship:unrelated')];
  if (kinships[0].steps.length > MAX_NAMED_STEPS) return [t('kinship:throughPartners')];
  const [closest, second] = new Set(
    kinships.map((kinship) => formatKinshipToUser(kinship, language)),
  );
  return [upperFirst(closest), ...(second ? [t('kinship:also', { kinship: second })] : [])];
}
