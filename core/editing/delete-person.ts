import type { LifeEvent } from '../model/event';
import { getMemberIds, getPartnerIds } from '../model/family';
import { TREE_SETTINGS_ID } from '../model/tree-settings';
import { removeMember, saveFamily } from './family-members';
import type { WorkingSet } from './working-set';

/** The events that deleting a person affects. */
export interface DeletionImpact {
  /** The events that go to the trash with the person, since nobody else has a part in them. */
  ownEvents: LifeEvent[];
  /** The events of the person's unions, which can stay with the remaining members. */
  orphanedEvents: LifeEvent[];
}

export async function getDeletionImpact(
  records: WorkingSet,
  personId: string,
): Promise<DeletionImpact> {
  const person = await records.requireRecord('person', personId);
  const impact: DeletionImpact = { ownEvents: [...person.events], orphanedEvents: [] };
  for (const union of await records.getFamilies([personId], 'partner')) {
    const hasOtherMembers = getMemberIds(removeMember(union, personId)).length > 0;
    (hasOtherMembers ? impact.orphanedEvents : impact.ownEvents).push(...union.events);
  }
  return impact;
}

async function removePointers(records: WorkingSet, personId: string): Promise<void> {
  for (const { kind, id } of await records.tree.queries.getLinkedRecords(
    [personId],
    ['participant', 'todo'],
  )) {
    const record = (await records.getRecords(kind, [id])).get(id);
    if (record?.kind === 'todo') records.updateRecord(record, { ...record, personId: undefined });
    if (record?.kind === 'person' || record?.kind === 'family') {
      const events = record.events.map((event) => ({
        ...event,
        participants: event.participants?.filter(
          (participant) => participant.personId !== personId,
        ),
      }));
      records.updateRecord(record, { ...record, events });
    }
  }
  const settings = await records.requireRecord('settings', TREE_SETTINGS_ID);
  if (settings.homePersonId === personId)
    records.updateRecord(settings, { ...settings, homePersonId: undefined });
}

/** Moves a person to the trash and removes their family links and other pointers. Their to-dos stay. */
export async function deletePerson(
  records: WorkingSet,
  personId: string,
  { deleteOrphanedEvents = false } = {},
): Promise<void> {
  records.deleteRecord(await records.requireRecord('person', personId));
  for (const role of ['partner', 'child'] as const) {
    for (const family of await records.getFamilies([personId], role)) {
      const losesEvents = deleteOrphanedEvents && getPartnerIds(family).includes(personId);
      const events = losesEvents ? [] : family.events;
      await saveFamily(records, family, { ...removeMember(family, personId), events });
    }
  }
  await removePointers(records, personId);
}
