import isEmpty from 'lodash/isEmpty';
import { UserError } from '../i18n/user-error';
import type { Job } from '../jobs/job';
import { mapInJob } from '../jobs/job-collections';
import type { IdGenerator } from '../model/ids';
import { getChildIds, getMemberIds, getPartnerIds, type Family } from '../model/family';
import type { RecordKind, RecordOfKind, TreeRecord } from '../model/record';
import { createRecord, deleteRecord, updateRecord, type RecordChange } from '../store/changes';
import type { Tree } from '../store/tree';

export type FamilyRole = 'partner' | 'child';

/** `before` is absent for a new record, `after` for a deleted one. */
interface PendingRecord {
  before?: TreeRecord;
  after?: TreeRecord;
}

/** Returns the record's change, or none when it has stayed the same. */
function listChanges({ before, after }: PendingRecord): RecordChange[] {
  if (!after) return before ? [deleteRecord(before)] : [];
  const change = before ? updateRecord(before, after) : createRecord(after);
  return isEmpty(change.fields) ? [] : [change];
}

/**
 * A tree with uncommitted changes laid over it. Edit builders read and write through it, so that
 * any number of them compose into one edit.
 */
export class WorkingSet {
  readonly ids: IdGenerator;
  private readonly pendingRecords = new Map<string, PendingRecord>();
  /** The pending families that each person has been in. A large edit would otherwise scan them all for each link. */
  private readonly familyIdsByMemberId = new Map<string, Set<string>>();

  constructor(readonly tree: Tree) {
    this.ids = tree.ids;
  }

  /** Returns the existing records among `ids`, by id. */
  async getRecords<Kind extends RecordKind>(
    kind: Kind,
    ids: readonly string[],
  ): Promise<Map<string, RecordOfKind<Kind>>> {
    const storedIds = ids.filter((id) => !this.pendingRecords.has(id));
    const records = await this.tree.getRecords(kind, storedIds);
    for (const id of ids) {
      const record = this.pendingRecords.get(id)?.after;
      if (record?.kind === kind) records.set(id, record as RecordOfKind<Kind>);
    }
    return records;
  }

  /** Throws a `UserError` when the record does not exist. */
  async requireRecord<Kind extends RecordKind>(
    kind: Kind,
    id: string,
  ): Promise<RecordOfKind<Kind>> {
    const record = (await this.getRecords(kind, [id])).get(id);
    if (!record) throw new UserError('editing:errors.missingRecord');
    return record;
  }

  /** Returns the families in which any of `personIds` has `role`. */
  async getFamilies(personIds: readonly string[], role: FamilyRole): Promise<Family[]> {
    const storedFamilies = await this.tree.queries.getFamilies(personIds, [role]);
    const families = storedFamilies.filter(({ id }) => !this.pendingRecords.has(id));
    const pendingIds = personIds.flatMap((id) => [...(this.familyIdsByMemberId.get(id) ?? [])]);
    for (const familyId of new Set(pendingIds)) {
      const after = this.pendingRecords.get(familyId)?.after;
      if (after?.kind !== 'family') continue;
      const memberIds = role === 'partner' ? getPartnerIds(after) : getChildIds(after);
      if (memberIds.some((id) => personIds.includes(id))) families.push(after);
    }
    return families;
  }

  createRecord<Value extends TreeRecord>(record: Value): Value {
    this.pendingRecords.set(record.id, { after: record });
    this.indexMembers(record);
    return record;
  }

  /** Only the fields in which the last `after` differs from the first `before` are written. */
  updateRecord<Value extends TreeRecord>(before: Value, after: Value): Value {
    this.pendingRecords.set(after.id, { ...this.getPendingRecord(before), after });
    this.indexMembers(after);
    return after;
  }

  deleteRecord(record: TreeRecord): void {
    this.pendingRecords.set(record.id, { before: this.getPendingRecord(record).before });
  }

  /** Returns the `changes` of the edit. */
  getChanges(): RecordChange[] {
    return [...this.pendingRecords.values()].flatMap(listChanges);
  }

  /** Does what `getChanges` does, for an edit of thousands of records. */
  async collectChanges(job: Job): Promise<RecordChange[]> {
    return (await mapInJob([...this.pendingRecords.values()], job, listChanges)).flat();
  }

  private indexMembers(record: TreeRecord): void {
    if (record.kind !== 'family') return;
    for (const memberId of getMemberIds(record)) {
      const familyIds = this.familyIdsByMemberId.get(memberId) ?? new Set();
      this.familyIdsByMemberId.set(memberId, familyIds.add(record.id));
    }
  }

  private getPendingRecord(record: TreeRecord): PendingRecord {
    return this.pendingRecords.get(record.id) ?? { before: record };
  }
}
