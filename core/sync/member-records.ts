import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';
import type { MemberKey } from '../model/member-key';
import { deleteRecord, type RecordChange } from '../store/changes';
import { readRows } from '../store/record-rows';
import { stampChanges } from '../store/stamp-changes';
import type { Store } from '../store/store';
import type { Tree } from '../store/tree';
import type { Role } from '../store/tree-rows';

function getMemberRecordId(email: string): string {
  return `member-${bytesToHex(sha256(strToU8(email))).slice(0, 32)}`;
}

/** Creates, restores or updates a member's record. A null `publicKey` removes the pin. */
export function upsertMemberRecord(
  email: string,
  fields: { role: Role; publicKey?: string | null },
): RecordChange {
  const ref = { kind: 'memberKey' as const, id: getMemberRecordId(email) };
  return { ...ref, fields: { ...ref, ...fields, email, deleted: null } };
}

export function deleteMemberRecord(email: string): RecordChange {
  return deleteRecord({ kind: 'memberKey', id: getMemberRecordId(email) });
}

/** Finds a deleted record too, which shows that the owner removed that member. */
export async function findMemberRecord(
  store: Store,
  tree: Tree,
  email: string,
): Promise<MemberKey | undefined> {
  const id = getMemberRecordId(email);
  const record = (await readRows(store.context.database, tree.key, [id])).get(id)?.state.record;
  return record?.kind === 'memberKey' ? record : undefined;
}

/** Commits `changes` without a label, so that History does not offer to undo them. */
export async function commitMemberChanges(
  store: Store,
  tree: Tree,
  changes: RecordChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const { clock, ids, getTime } = store.context;
  await tree.applyEdits(async (connection) => {
    const stamp = clock.createStamp();
    const states = await stampChanges(connection, tree.key, changes, stamp);
    if (states.length === 0) return [];
    return [{ id: ids.createUuid(), stamp, states, clientTime: getTime(), status: 'pending' }];
  });
}
