import type { RecordBase } from './entry';

/** A member's public key, pinned in the encrypted log on first use. */
export interface MemberKey extends RecordBase<'memberKey'> {
  userId: string;
  publicKey: string;
}
