import { NewerFormatError } from '../crypto/cipher';
import { openRing, sealRing, type KeyRing } from '../crypto/key-ring';
import { UserError } from '../i18n/user-error';
import type { Membership, SealedRing } from '../protocol/trees';
import { readAllRecords } from '../store/tree-reader';
import { requireKeyPair, type CloudTree, type SyncContext } from './cloud-tree';

/** Sync must wait until the owner's device has sealed a usable ring for this account. */
export class KeyUnavailableError extends UserError {
  constructor() {
    super('sync:errors.keyUnavailable');
    this.name = 'KeyUnavailableError';
  }
}

/** Seals `ring` to `recipientPublicKey`, by default the account's own. */
export function sealRingFromAccount(
  context: SyncContext,
  ring: KeyRing,
  recipientPublicKey?: string,
): Promise<SealedRing> {
  const keyPair = requireKeyPair(context);
  return sealRing(context.cipher, ring, keyPair, recipientPublicKey ?? keyPair.publicKey);
}

/** Returns undefined unless `sealedRing` opens with the account's present key. */
export async function tryOpenRing(
  { cipher, keyPair }: SyncContext,
  treeId: string,
  sealedRing: SealedRing | undefined,
): Promise<KeyRing | undefined> {
  if (!keyPair || sealedRing?.recipientPublicKey !== keyPair.publicKey) return undefined;
  try {
    return await openRing(cipher, treeId, sealedRing, keyPair);
  } catch (error) {
    if (error instanceof NewerFormatError) throw error;
    return undefined;
  }
}

export async function getTrustedRing(cloudTree: CloudTree): Promise<KeyRing | undefined> {
  const { context, cloudId, state } = cloudTree;
  cloudTree.ring ??= await tryOpenRing(context, cloudId, state.sealedRing);
  return cloudTree.ring;
}

/** The first ring is trusted as it comes. Later ones must be from the same sender or a pinned member. */
async function isTrustedSender(
  { context, state, tree }: CloudTree,
  senderPublicKey: string,
): Promise<boolean> {
  if (!state.sealedRing) return true;
  const members = await readAllRecords(tree, 'memberKey');
  return [
    state.sealedRing.senderPublicKey,
    context.keyPair?.publicKey,
    ...members.map(({ publicKey }) => publicKey),
  ].includes(senderPublicKey);
}

/**
 * Returns a ring that holds `keyId`, adopting the server's if the trusted one lacks it.
 * If no member has that key, the result lacks it too.
 */
export async function getRingWithKey(
  cloudTree: CloudTree,
  { sealedRing, keyId: currentKeyId }: Membership,
  keyId: string,
): Promise<KeyRing> {
  const hasKey = (ring?: KeyRing): ring is KeyRing =>
    ring !== undefined && (keyId in ring.keys || currentKeyId in ring.keys);
  const trustedRing = await getTrustedRing(cloudTree);
  if (hasKey(trustedRing)) return trustedRing;
  if (!sealedRing || !(await isTrustedSender(cloudTree, sealedRing.senderPublicKey)))
    throw new KeyUnavailableError();
  const offeredRing = await tryOpenRing(cloudTree.context, cloudTree.cloudId, sealedRing);
  if (!hasKey(offeredRing)) throw new KeyUnavailableError();
  await cloudTree.commitState({ sealedRing });
  cloudTree.ring = offeredRing;
  return offeredRing;
}

/** Returns the ring to seal with. A restored server can ask for a retired key, which a removed member holds. */
export async function getWritableRing(
  cloudTree: CloudTree,
  membership: Membership,
): Promise<KeyRing> {
  const ring = await getRingWithKey(cloudTree, membership, membership.keyId);
  if (ring.currentKeyId !== membership.keyId) throw new KeyUnavailableError();
  return ring;
}
