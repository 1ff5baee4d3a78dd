import {
  ACCEPT_INVITE,
  CREATE_INVITE,
  DECLINE_INVITE,
  GET_INVITEE_KEY,
  LIST_INVITES,
  LIST_MEMBERS,
  REMOVE_MEMBER,
  TRANSFER_OWNERSHIP,
} from '@kinbough/core/protocol/sharing';
import { DELETE_TREE, LIST_MEMBERSHIPS } from '@kinbough/core/protocol/trees';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  addMember,
  createClient,
  createInvite,
  createOwnedTree,
  getOutcome,
  inviteClient,
  openStream,
} from '../api-client';

export function describeSharingContract(server) {
  describe('sharing', () => {
    let tree;
    beforeEach(async () => {
      tree = await createOwnedTree(server);
    });

    const callAsOwner = (endpoint, input) =>
      tree.owner.call(endpoint, { treeId: tree.treeId, ...input });
    const acceptInvite = (client) =>
      getOutcome(client.call(ACCEPT_INVITE, { inviteId: client.memberId }));
    const getMembership = async (client) => (await client.call(LIST_MEMBERSHIPS)).memberships[0];

    it('mails an invite and lists it with its sealed ring', async () => {
      const invitee = await inviteClient(server, tree, 'viewer');
      expect(server.mails.at(-1).to).toBe(invitee.email);
      expect(await invitee.call(LIST_INVITES)).toMatchObject([
        { role: 'viewer', ownerEmail: tree.owner.email, sealedRing: { keyId: tree.keyId } },
      ]);
    });

    it('mails an invite in the language of the request', async () => {
      const invite = createInvite(tree, await createClient(server), 'viewer');
      await callAsOwner(CREATE_INVITE, { ...invite, language: 'de' });
      expect(server.mails.at(-1).subject).toBe('Einladung zu einem Stammbaum');
    });

    it('does not let a removed member use the invite again', async () => {
      const member = await addMember(server, tree, 'editor');
      await callAsOwner(REMOVE_MEMBER, { memberId: member.memberId });
      expect(await acceptInvite(member)).toBe('inviteUnavailable');
    });

    it('ends an invite that was declined', async () => {
      const invitee = await inviteClient(server, tree, 'editor');
      await invitee.call(DECLINE_INVITE, { inviteId: invitee.memberId });
      expect(await acceptInvite(invitee)).toBe('inviteUnavailable');
    });

    it('ends an invite after 14 days', async () => {
      const invitee = await inviteClient(server, tree, 'editor');
      server.switches.clockOffsetMs = 14 * 24 * 60 * 60_000 + 1;
      expect(await acceptInvite(await createClient(server, invitee))).toBe('inviteUnavailable');
    });

    it('does not let an invite replace a membership', async () => {
      expect(await getOutcome(callAsOwner(CREATE_INVITE, createInvite(tree, tree.owner)))).toBe(
        'alreadyMember',
      );
    });

    it('gives each address without an account a stable key of its own', async () => {
      const getKey = async (email) => (await callAsOwner(GET_INVITEE_KEY, { email })).publicKey;
      const publicKey = await getKey('nobody@example.com');
      expect(publicKey).toHaveLength(tree.owner.keyPair.publicKey.length);
      expect(await getKey('nobody@example.com')).toBe(publicKey);
      expect(await getKey('other@example.com')).not.toBe(publicKey);
    });

    it("closes a removed member's stream", async () => {
      const member = await addMember(server, tree, 'viewer');
      const stream = await openStream(server, member);
      await callAsOwner(REMOVE_MEMBER, { memberId: member.memberId });
      expect(await stream.closeCode).toBe(4403);
    });

    it('asks for a new key after a member has left', async () => {
      const member = await addMember(server, tree, 'viewer');
      await member.call(REMOVE_MEMBER, { treeId: tree.treeId, memberId: member.memberId });
      expect((await callAsOwner(LIST_MEMBERS)).needsRotation).toBe(true);
    });

    it('does not let the owner leave', async () => {
      const { memberId } = await getMembership(tree.owner);
      expect(await getOutcome(callAsOwner(REMOVE_MEMBER, { memberId }))).toBe('ownsTrees');
    });

    it('makes the previous owner an editor on handover', async () => {
      const member = await addMember(server, tree, 'viewer');
      await callAsOwner(TRANSFER_OWNERSHIP, { memberId: member.memberId });
      expect((await getMembership(member)).role).toBe('owner');
      expect((await getMembership(tree.owner)).role).toBe('editor');
    });

    it('does not hand a tree to someone who has not accepted', async () => {
      const { memberId } = await inviteClient(server, tree, 'editor');
      expect(await getOutcome(callAsOwner(TRANSFER_OWNERSHIP, { memberId }))).toBe(
        'memberNotReady',
      );
    });

    it('tells members when the tree is deleted', async () => {
      const member = await addMember(server, tree, 'viewer');
      await callAsOwner(DELETE_TREE);
      expect((await getMembership(member)).status).toBe('deleted');
      expect(server.mails.at(-1)).toMatchObject({
        to: member.email,
        subject: 'A family tree is no longer shared',
      });
    });
  });
}
