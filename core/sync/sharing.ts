import { getSafetyCode } from '../crypto/key-pair';
import type { Language } from '../i18n/languages';
import { createApiError } from '../protocol/api-error';
import {
  ACCEPT_INVITE,
  CHANGE_ROLE,
  LIST_MEMBERS,
  REMOVE_MEMBER,
  TRANSFER_OWNERSHIP,
  type CollaboratorRole,
  type Member,
} from '../protocol/sharing';
import type { RecordChange } from '../store/changes';
import { readAllRecords } from '../store/tree-reader';
import { requireKeyPair, type CloudTree } from './cloud-tree';
import { sendInvite, type ReceivedInvite, type SentInvite } from './invites';
import { commitMemberChanges, deleteMemberRecord, upsertMemberRecord } from './member-records';
import { pullBatches } from './pull';
import type { SyncEngine } from './sync-engine';
import { getWritableRing, sealRingFromAccount } from './tree-keys';

export interface VerifiedMember extends Member {
  safetyCode?: string;
  /** The server's key for this member is not the pinned one, so the owner must approve it. */
  hasUnapprovedKey: boolean;
}

/** The members of one cloud tree. Each change goes to the server and into the encrypted log. */
export class TreeSharing {
  private readonly cloudTree: CloudTree;

  constructor(
    private readonly engine: SyncEngine,
    treeId: string,
  ) {
    this.cloudTree = engine.getCloudTree(treeId);
  }

  async listMembers(): Promise<VerifiedMember[]> {
    const { context, tree, cloudId: treeId } = this.cloudTree;
    const { members } = await context.callEndpoint(LIST_MEMBERS, { treeId });
    const records = await readAllRecords(tree, 'memberKey');
    return members
      .filter(({ status }) => status !== 'removed')
      .map((member) => {
        // One's own code comes from the device's key, or comparing codes would prove nothing.
        const isSelf = member.email === context.email;
        const publicKey = isSelf ? context.keyPair?.publicKey : member.publicKey;
        if (!publicKey) return { ...member, hasUnapprovedKey: false };
        const record = records.find(({ email }) => email === member.email);
        const isApproved = record !== undefined && (record.publicKey ?? publicKey) === publicKey;
        const safetyCode = getSafetyCode(publicKey);
        return { ...member, safetyCode, hasUnapprovedKey: !isSelf && !isApproved };
      });
  }

  /** `email` must be in the form that `EMAIL_FIELD` casts to. */
  async inviteMember(
    email: string,
    role: CollaboratorRole,
    language?: Language,
  ): Promise<SentInvite> {
    const { cloudTree } = this;
    requireKeyPair(cloudTree.context);
    return cloudTree.runExclusive(async () => {
      const ring = await getWritableRing(cloudTree, await pullBatches(cloudTree));
      const invite = await sendInvite(cloudTree, ring, email, role, language);
      await this.recordChanges([upsertMemberRecord(email, { role, publicKey: null })]);
      return invite;
    });
  }

  changeRole({ memberId, email }: Member, role: CollaboratorRole): Promise<void> {
    const { context, cloudId: treeId } = this.cloudTree;
    return this.cloudTree.runExclusive(async () => {
      await context.callEndpoint(CHANGE_ROLE, { treeId, memberId, role });
      await this.recordChanges([upsertMemberRecord(email, { role })]);
    });
  }

  /** The next sync step adds a key that the member never gets. */
  removeMember({ memberId, email }: Member): Promise<void> {
    const { context, cloudId: treeId } = this.cloudTree;
    return this.cloudTree.runExclusive(async () => {
      await context.callEndpoint(REMOVE_MEMBER, { treeId, memberId });
      await this.recordChanges([deleteMemberRecord(email)]);
    });
  }

  transferOwnership({ memberId, email }: Member): Promise<void> {
    const { context, cloudId: treeId } = this.cloudTree;
    return this.cloudTree.runExclusive(async () => {
      await context.callEndpoint(TRANSFER_OWNERSHIP, { treeId, memberId });
      await this.recordChanges([
        upsertMemberRecord(email, { role: 'owner' }),
        upsertMemberRecord(context.email, { role: 'editor' }),
      ]);
      await this.cloudTree.updateLink({ role: 'editor' });
    });
  }

  /** Pins the key that the owner was shown. The next sync step seals the ring to it. */
  async approveKey({ email, role, publicKey }: Member): Promise<void> {
    if (!publicKey) throw createApiError('memberNotReady');
    await this.recordChanges([upsertMemberRecord(email, { role, publicKey })]);
  }

  private recordChanges(changes: RecordChange[]): Promise<void> {
    this.cloudTree.needsMemberCheck = true;
    return commitMemberChanges(this.engine.context.store, this.cloudTree.tree, changes);
  }
}

/** Accepts `invite` and adds its tree to this device, where sync then downloads it. */
export async function acceptInvite(engine: SyncEngine, invite: ReceivedInvite): Promise<void> {
  const { context } = engine;
  requireKeyPair(context);
  const sealedRing =
    invite.ringFromLink && (await sealRingFromAccount(context, invite.ringFromLink));
  await context.callEndpoint(ACCEPT_INVITE, { inviteId: invite.inviteId, sealedRing });
  // A returning member may be invited by an owner whom this device's copy of the log does not know.
  const known = context.store.listCloudTrees().find(({ link }) => link.cloudId === invite.treeId);
  if (known) {
    const cloudTree = engine.getCloudTree(known.tree.id);
    await cloudTree.runExclusive(async () => {
      await cloudTree.commitState({ sealedRing: undefined });
      cloudTree.ring = undefined;
    });
  }
  await engine.syncAccount();
}
