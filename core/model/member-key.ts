import type { RecordBase } from './entry';

/** The owner's record of a member, kept in the encrypted log where the server cannot alter it. */
export interface MemberKey extends RecordBase<'memberKey'> {
  email: string;
  role: 'owner' | 'editor' | 'viewer';
  /** Pinned on first use. Absent until the owner's device has seen the invite accepted. */
  publicKey?: string;
}
