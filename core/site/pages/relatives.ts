import flatMap from 'lodash/flatMap';
import { getMemberIds, getPartnerIds } from '../../model/family';
import type { SiteReader } from '../site-reader';
import type { SiteFamily, SitePerson } from '../site-records';

/** A person's unions, parents, siblings and grandparents. */
export interface Relatives {
  unions: SiteFamily[];
  parentFamilies: SiteFamily[];
  /** The parents' other unions, for half-siblings. */
  parentUnions: SiteFamily[];
  grandparentFamilies: SiteFamily[];
  personsById: Map<string, SitePerson>;
}

export async function loadRelatives(reader: SiteReader, person: SitePerson): Promise<Relatives> {
  const unions = await reader.getRecords('family', person.unionIds ?? []);
  const parentFamilies = await reader.getRecords('family', person.parentFamilyIds ?? []);
  const parents = await reader.getRecords('person', flatMap(parentFamilies, getPartnerIds));
  const parentUnions = await reader.getRecords(
    'family',
    flatMap(parents, ({ unionIds = [] }) => unionIds).filter(
      (id) => !person.parentFamilyIds?.includes(id),
    ),
  );
  const grandparentFamilies = await reader.getRecords(
    'family',
    flatMap(parents, ({ parentFamilyIds = [] }) => parentFamilyIds),
  );
  const personIds = new Set([
    ...flatMap([...unions, ...parentFamilies, ...parentUnions], getMemberIds),
    ...flatMap(grandparentFamilies, getPartnerIds),
  ]);
  const personsById = new Map<string, SitePerson>();
  for (const relative of await reader.getRecords('person', [...personIds]))
    personsById.set(relative.id, relative);
  return { unions, parentFamilies, parentUnions, grandparentFamilies, personsById };
}
