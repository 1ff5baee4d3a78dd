import { linkPartners } from '../editing/link-relatives';
import { pickFacts } from '../matching/compare-persons';
import { foldEntry } from '../merging/fold-entries';
import type { Citation } from '../model/entry';
import type { Person } from '../model/person';
import type { Edit } from '../store/changes';
import { createResearchLabel } from './external-links';
import { findStoredPerson } from './identify-person';
import type { RecordsImporter } from './records-importer';
import type { RemotePerson } from './remote-records';
import { convertToPerson } from './remote-subject';
import { getSourceRowKey, type RecordReview, type ReviewedUnion } from './review-record';

function pickRemoteFacts(remote: RemotePerson, selectedKeys: ReadonlySet<string>): RemotePerson {
  const { sex, names, events } = pickFacts(convertToPerson(remote), selectedKeys);
  const eventIds = new Set(events.map(({ id }) => id));
  return { ...remote, sex, names, events: remote.events.filter(({ id }) => eventIds.has(id)) };
}

async function resolvePartnerId(
  importer: RecordsImporter,
  person: Person,
  { partner, storedPartnerId }: ReviewedUnion,
): Promise<string> {
  if (storedPartnerId) return storedPartnerId;
  const storedPerson = await findStoredPerson(importer, partner, { partners: [person] });
  return (storedPerson ?? (await importer.createPerson(partner))).id;
}

/** Builds the one edit that links the person to the record and takes the rows of `selectedKeys`. */
export async function buildMergeEdit(
  importer: RecordsImporter,
  { person: { id: personId }, record, unions }: RecordReview,
  selectedKeys: ReadonlySet<string>,
): Promise<Edit> {
  const facts = pickRemoteFacts(record.person, selectedKeys);
  const person = await importer.mergePerson(personId, facts);

  const citations: Citation[] = [];
  for (const [index, source] of record.sources.entries()) {
    if (selectedKeys.has(getSourceRowKey(index))) citations.push(await importer.citeSource(source));
  }
  importer.records.updateRecord(person, {
    ...foldEntry(person, { ...person, citations }, personId),
    // A person has one sex, so a selected one replaces it.
    sex: facts.sex === 'u' ? person.sex : facts.sex,
  });

  for (const union of unions.filter(({ rowKey }) => selectedKeys.has(rowKey))) {
    const partnerId = await resolvePartnerId(importer, person, union);
    const family = await linkPartners(importer.records, { personId, partnerId });
    await importer.mergeFamilyEvents(family, union.events, record.person);
  }
  return {
    label: createResearchLabel('merged', person, importer.provider),
    changes: await importer.collectChanges(),
  };
}
