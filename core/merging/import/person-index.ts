import { createBasis } from '../../gedcom/mapping/basis';
import type { Job } from '../../jobs/job';
import { mapInJob } from '../../jobs/job-collections';
import { loadProfiles } from '../../matching/load-profiles';
import { RELATIVE_KINDS, type MatchProfile } from '../../matching/match-profile';
import type { MatchSubject } from '../../matching/match-subject';
import { formatName } from '../../model/names';
import type { Tree } from '../../store/tree';
import { getDateKey } from '../equal-facts';
import { findPlaceholder } from './blanked-text';
import type { KeyedRecord } from './pair-by-content';

/** `contentKey` covers the person's facts and those of their parents, partners and children. */
export interface IndexedPerson extends KeyedRecord {
  profile: MatchProfile;
  /** One checksum for each name and event without blanked text, joined by spaces. */
  factKey: string;
}

function getFactKey({ person, placeNames }: MatchSubject): string {
  const facts = [
    ...person.names.map(formatName),
    ...person.events.map(({ type, date, placeId, description }) =>
      [type, getDateKey(date), placeId && placeNames[placeId], description].join('|'),
    ),
  ];
  return facts
    .filter((fact) => !findPlaceholder(fact))
    .map((fact) => createBasis('', fact.toLowerCase()))
    .sort()
    .join(' ');
}

/** Returns the share, from 0 to 1, of the names and events of `incoming` that `existing` already has. */
export function getKnownFactShare(existing: IndexedPerson, incoming: IndexedPerson): number {
  if (incoming.factKey === '') return 1;
  const knownChecksums = existing.factKey.split(' ');
  const checksums = incoming.factKey.split(' ');
  return (
    checksums.filter((checksum) => knownChecksums.includes(checksum)).length / checksums.length
  );
}

/** Reads all persons of `tree` in the form that an import matches. */
export async function indexPersons(tree: Tree, job: Job): Promise<IndexedPerson[]> {
  const detailsById = new Map<string, { importedId?: string; factKey: string }>();
  const profilesById = await loadProfiles(tree, job.createSubJob(0, 0.9), (subject) =>
    detailsById.set(subject.person.id, {
      importedId: subject.person.importedId,
      factKey: getFactKey(subject),
    }),
  );
  return mapInJob([...profilesById.values()], job.createSubJob(0.9, 1), (profile) => {
    const { importedId, factKey = '' } = detailsById.get(profile.id) ?? {};
    const relativeKeys = RELATIVE_KINDS.map((kind) =>
      createBasis(
        '',
        profile[kind]
          .map(({ id }) => `(${detailsById.get(id)?.factKey})`)
          .sort()
          .join(),
      ),
    );
    return {
      id: profile.id,
      importedId,
      profile,
      factKey,
      contentKey: [profile.sex, factKey, ...relativeKeys].join('|'),
    };
  });
}
