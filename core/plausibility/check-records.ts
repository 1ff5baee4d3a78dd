import { convertTimeToDay } from '../dates/day-range';
import { getMemberIds, getPartnerIds, type Family } from '../model/family';
import type { Person } from '../model/person';
import type { Tree } from '../store/tree';
import { checkFamily, checkPerson } from './apply-rules';
import { partitionFindings } from './dismissals';
import { FactIndex } from './facts';
import { compareFindings, involvesAnyRecord, type Finding } from './finding';

export interface PartialCheck {
  /** The persons and families that were checked, whether or not they still exist. */
  ownerIds: Set<string>;
  /** All findings of `ownerIds` except loops, dismissed ones included. */
  findings: Finding[];
}

/** Of several families with one id, keeps the last. */
function deduplicateFamilies(families: Family[]): Family[] {
  return [...new Map(families.map((family) => [family.id, family])).values()];
}

/**
 * Checks everything that the dates of the persons and families in `recordIds` can affect, reading
 * only their close relatives. `unsavedRecords` take the place of their stored versions.
 */
export async function checkRecords(
  tree: Tree,
  recordIds: string[],
  unsavedRecords: (Person | Family)[] = [],
): Promise<PartialCheck> {
  const unsavedFamilies = unsavedRecords.filter((record) => record.kind === 'family');
  const affectedFamilies = deduplicateFamilies([
    ...(await tree.getRecords('family', recordIds)).values(),
    ...(await tree.queries.getFamilies(recordIds)),
    ...unsavedFamilies,
  ]);
  const partnerIds = affectedFamilies.flatMap(getPartnerIds);
  const families = deduplicateFamilies([
    ...(await tree.queries.getFamilies(partnerIds, ['partner'])),
    ...affectedFamilies,
  ]);
  const persons = await tree.getRecords('person', [
    ...recordIds,
    ...families.flatMap(getMemberIds),
  ]);

  const index = new FactIndex(convertTimeToDay(Date.now()));
  for (const record of [...persons.values(), ...unsavedRecords]) {
    if (record.kind === 'person') index.addPerson(record);
  }
  for (const family of families) index.addFamily(family);

  const ownerIds = new Set([...recordIds, ...partnerIds, ...affectedFamilies.map(({ id }) => id)]);
  const findings = [...ownerIds].flatMap((id) => {
    const person = index.persons.get(id);
    if (person) return checkPerson(person, index.today);
    const family = index.families.get(id);
    return family ? checkFamily(family) : [];
  });
  return { ownerIds, findings };
}

/** Returns the open findings that would involve `records` if they were saved, for an editor. */
export async function checkUnsavedRecords(
  tree: Tree,
  records: (Person | Family)[],
): Promise<Finding[]> {
  const recordIds = new Set(records.map(({ id }) => id));
  const { findings } = await checkRecords(tree, [...recordIds], records);
  const ownFindings = findings.filter((finding) => involvesAnyRecord(finding, recordIds));
  return (await partitionFindings(tree, ownFindings.sort(compareFindings))).open;
}
