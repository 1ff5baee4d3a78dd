import upperFirst from 'lodash/upperFirst';
import type { Locale } from '../i18n/locale';
import type { Job } from '../jobs/job';
import { getHomePerson, type TreeReader } from '../store/tree-reader';
import { findKinships } from './find-kinships';
import { formatKinshipToUser } from './format-kinship';

/** A longer chain of possessives cannot be taken in at a glance. */
const MAX_NAMED_STEPS = 4;

/** Returns what `personId` is to the home person, and a second line when there is another route. */
export async function describeHomeKinship(
  reader: TreeReader,
  personId: string,
  { t, language }: Locale,
  job: Job,
): Promise<string[]> {
  const homePerson = await getHomePerson(reader);
  if (!homePerson) return [];
  if (homePerson.id === personId) return [t('kinship:homePerson')];
  const kinships = findKinships(await reader.getGraph(job), homePerson.id, personId);
  if (kinships.length === 0) return [t('kinship:unrelated')];
  if (kinships[0].steps.length > MAX_NAMED_STEPS) return [t('kinship:throughPartners')];
  const [closest, second] = new Set(
    kinships.map((kinship) => formatKinshipToUser(kinship, language)),
  );
  return [upperFirst(closest), ...(second ? [t('kinship:also', { kinship: second })] : [])];
}
