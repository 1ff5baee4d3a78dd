import type { Job } from '../jobs/job';
import { getChildIds, getPartnerIds, type Family } from '../model/family';
import { scanEventOwners } from '../store/scan-event-owners';
import type { TreeReader } from '../store/tree-reader';
import { ProfileBuilder, type MatchProfile } from './match-profile';
import type { MatchSubject } from './match-subject';

export type ProfilesById = Map<string, MatchProfile>;

function addRelative(relatives: MatchProfile[], relative: MatchProfile): void {
  if (!relatives.includes(relative)) relatives.push(relative);
}

function linkFamily(profilesById: ProfilesById, family: Family): void {
  const getProfiles = (ids: string[]): MatchProfile[] =>
    ids.flatMap((id) => profilesById.get(id) ?? []);
  const partners = getProfiles(getPartnerIds(family));
  const children = getProfiles(getChildIds(family));
  for (const partner of partners) {
    for (const other of partners) if (other !== partner) addRelative(partner.partners, other);
    for (const child of children) {
      addRelative(partner.children, child);
      addRelative(child.parents, partner);
    }
  }
}

/** Reads the linked profiles of all persons, in the order of their ids. `visitPerson` sees each record. */
export async function loadProfiles(
  reader: TreeReader,
  job: Job,
  visitPerson?: (subject: MatchSubject) => void,
): Promise<ProfilesById> {
  const placeNames: MatchSubject['placeNames'] = {};
  for await (const places of reader.readPages('place')) {
    for (const { id, name } of places) placeNames[id] = name;
    await job.reportProgress(0);
  }
  const builder = new ProfileBuilder();
  const profilesById: ProfilesById = new Map();
  await scanEventOwners(reader, job, (record) => {
    if (record.kind === 'family') return linkFamily(profilesById, record);
    profilesById.set(record.id, builder.buildProfile(record, placeNames));
    visitPerson?.({ person: record, placeNames });
  });
  return profilesById;
}
