import maxBy from 'lodash/maxBy';
import { getPartnerIds, getRelationToParent, type Family } from '../model/family';
import type { Person } from '../model/person';
import { identifyRelative } from './identify-person';
import type { RecordsImporter } from './records-importer';
import type { RemoteParent } from './remote-records';
import { convertParents, createRemoteSubject } from './remote-subject';

interface PairedParent extends RemoteParent {
  /** The child's parent in the tree who is this person. */
  stored?: Person;
}

export interface ParentPairing {
  /** The child's family that corresponds to the remote parents. */
  family?: Family;
  parents: PairedParent[];
  /** The family names someone else in place of an unpaired remote parent. */
  hasConflict: boolean;
}

function countPaired({ parents }: ParentPairing): number {
  return parents.filter(({ stored }) => stored).length;
}

async function pairWithFamily(
  importer: RecordsImporter,
  child: Person,
  remoteParents: RemoteParent[],
  family: Family,
): Promise<ParentPairing> {
  const partnerIds = getPartnerIds(family);
  const partners = [...(await importer.records.getRecords('person', partnerIds)).values()];
  let unpaired = partners;
  const parents = remoteParents.map((parent) => {
    const candidates = unpaired.map((person) => ({
      person,
      placeNames: {},
      partners: partners.filter((partner) => partner !== person),
    }));
    const remote = {
      ...createRemoteSubject(parent.person),
      partners: convertParents(remoteParents.filter((other) => other !== parent)),
    };
    const stored = identifyRelative(importer.provider, remote, candidates, {
      children: [child],
    });
    unpaired = unpaired.filter((person) => person !== stored);
    return { ...parent, stored };
  });
  const newParents = parents.filter(({ stored }) => !stored);
  const hasConflict =
    partnerIds.length + newParents.length > 2 ||
    unpaired.some(({ sex }) => newParents.some(({ person }) => person.sex === sex));
  return { family, parents, hasConflict };
}

/** Birth parents and adoptive parents can both be right, so only families of one kind compete. */
function isSameKindOfFamily(family: Family, child: Person, remoteParents: RemoteParent[]): boolean {
  const link = family.children.find(({ childId }) => childId === child.id) ?? {};
  const relations = getPartnerIds(family).map((id) => getRelationToParent(family, link, id));
  const isBirthFamily = relations.length === 0 || relations.includes('birth');
  return isBirthFamily === remoteParents.some(({ relation = 'birth' }) => relation === 'birth');
}

/** Pairs a child's parents in the records database with those that the tree already gives it. */
export async function pairParents(
  importer: RecordsImporter,
  child: Person,
  remoteParents: RemoteParent[],
): Promise<ParentPairing> {
  const pairings: ParentPairing[] = [];
  for (const family of await importer.records.getFamilies([child.id], 'child')) {
    const pairing = await pairWithFamily(importer, child, remoteParents, family);
    if (countPaired(pairing) > 0 || isSameKindOfFamily(family, child, remoteParents))
      pairings.push(pairing);
  }
  return maxBy(pairings, countPaired) ?? { parents: remoteParents, hasConflict: false };
}
