import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { KEY_BYTES } from '../crypto/cipher';
import { openLinkRing, sealLinkRing, type KeyRing } from '../crypto/key-ring';
import type { Language } from '../i18n/languages';
import {
  CREATE_INVITE,
  GET_INVITEE_KEY,
  LIST_INVITES,
  type CollaboratorRole,
  type Invite,
} from '../protocol/sharing';
import { getTreeSettings } from '../store/tree-reader';
import type { CloudTree, SyncContext } from './cloud-tree';
import { sealRingFromAccount, tryOpenRing } from './tree-keys';

export interface SentInvite {
  /** Opens the invite's ring. It belongs in a link's fragment and never reaches the server. */
  linkSecret: string;
  isMailSent: boolean;
}

export interface ReceivedInvite extends Invite {
  /** Known once either ring opens. */
  treeName?: string;
  /** The ring that the link's secret opened, when the account's own key opens none. */
  ringFromLink?: KeyRing;
}

/** The owner cannot tell whether the invitee has a key, so every invite carries the ring both ways. */
export async function sendInvite(
  { context, tree, cloudId: treeId }: CloudTree,
  ring: KeyRing,
  email: string,
  role: CollaboratorRole,
  language?: Language,
): Promise<SentInvite> {
  const namedRing = { ...ring, treeName: (await getTreeSettings(tree)).name };
  const { publicKey } = await context.callEndpoint(GET_INVITEE_KEY, { treeId, email });
  const secret = context.getRandomBytes(KEY_BYTES);
  const { isMailSent } = await context.callEndpoint(CREATE_INVITE, {
    treeId,
    email,
    role,
    language,
    sealedRing: await sealRingFromAccount(context, namedRing, publicKey),
    linkRing: await sealLinkRing(context.cipher, namedRing, secret),
  });
  return { linkSecret: bytesToHex(secret), isMailSent };
}

async function tryOpenLinkRing(
  { cipher }: SyncContext,
  { treeId, linkRing }: Invite,
  linkSecret: string | undefined,
): Promise<KeyRing | undefined> {
  if (!linkRing || !linkSecret) return undefined;
  try {
    return await openLinkRing(cipher, treeId, linkRing, hexToBytes(linkSecret));
  } catch {
    // The secret is that of another invite.
    return undefined;
  }
}

export async function listInvites(
  context: SyncContext,
  linkSecret?: string,
): Promise<ReceivedInvite[]> {
  const invites = await context.callEndpoint(LIST_INVITES, {});
  return Promise.all(
    invites.map(async (invite) => {
      const ring = await tryOpenRing(context, invite.treeId, invite.sealedRing);
      if (ring) return { ...invite, treeName: ring.treeName };
      const ringFromLink = await tryOpenLinkRing(context, invite, linkSecret);
      return { ...invite, ringFromLink, treeName: ringFromLink?.treeName };
    }),
  );
}
