import { randomBytes } from 'node:crypto';
import { createKeyPair } from '@kinbough/core/crypto/key-pair';
import { addRingKey, sealRing } from '@kinbough/core/crypto/key-ring';
import { createJob } from '@kinbough/core/jobs/job';
import { PUSH_BATCH } from '@kinbough/core/protocol/sync';
import { nodeCipher } from '@kinbough/dev/node/node-cipher';
import { seedUser } from '@kinbough/dev/server/seeded-accounts';
import { describe, expect, it } from 'vitest';
import { Device, openMember, openOwner, setUpServer, syncInTurn } from './device';

const server = setUpServer();

/** Gives the account a new key pair without the cost of a passphrase. */
async function replaceKeyPair(device) {
  const keyPair = createKeyPair(new Uint8Array(randomBytes(32)));
  const keys = {
    version: 1,
    publicKey: keyPair.publicKey,
    salt: 'AAAA',
    wrappedPrivateKey: 'AAAA',
  };
  await server.database
    .updateTable('users')
    .set({ keys })
    .where('id', '=', device.user.userId)
    .execute();
  await device.account.storeKeyPair(keyPair);
  device.restartEngine();
}

describe('the passphrase', () => {
  it('can be changed on an unlocked device, and then unlocks the same key elsewhere', async () => {
    const phone = await Device.open(server);
    await phone.account.changePassphrase('a new passphrase', createJob());
    const { account } = await Device.open(server, { user: { ...phone.user, keyPair: undefined } });
    await account.unlockKeys(await account.fetchKeys(), 'a new passphrase', createJob());
    expect(account.getKeyPair()).toEqual(phone.user.keyPair);
  });

  it("locks the account's other devices when it is reset", async () => {
    const phone = await Device.open(server);
    const { account } = await Device.open(server, { user: phone.user });
    await account.createKeys('a new passphrase', createJob(), await account.fetchKeys());
    await phone.sync();
    expect(phone.account.getState().isUnlocked).toBe(false);
  });
});

describe('an invitee without a key', () => {
  async function inviteNewUser() {
    const owner = await openOwner(server);
    const invitee = await Device.open(server, {
      user: await seedUser(server, { hasKeys: false }),
    });
    const { linkSecret } = await owner.sharing.inviteMember(invitee.user.email, 'editor');
    await replaceKeyPair(invitee);
    return { owner, invitee, linkSecret };
  }

  it('opens the tree at once with the shared link', async () => {
    const { invitee, linkSecret } = await inviteNewUser();
    await invitee.acceptInvite(linkSecret);
    await invitee.sync();
    expect(await invitee.getName()).toBe('Ana Silva');
  });

  it('with only the e-mail waits until the owner is next online', async () => {
    const { owner, invitee } = await inviteNewUser();
    await invitee.acceptInvite();
    await invitee.sync();
    expect(invitee.status.phase).toBe('waitingForKey');
    await syncInTurn(owner, invitee);
    expect(await invitee.getName()).toBe('Ana Silva');
  });
});

describe('removing a member', () => {
  it('adds a key that the remaining members get and the removed one lacks', async () => {
    const owner = await openOwner(server);
    const viewer = await openMember(server, owner, 'viewer');
    const removed = await openMember(server, owner, 'editor');
    await owner.sharing.removeMember(await owner.findMember(removed));
    await owner.editName('given', 'Anna');
    await syncInTurn(owner, viewer, removed);
    expect(await viewer.getName()).toBe('Anna Silva');
    expect(removed.cloudTree.ring.keys).not.toHaveProperty(owner.cloudTree.ring.currentKeyId);
  });

  it('makes an editor seal a batch again if it was under way', async () => {
    const owner = await openOwner(server);
    const editor = await openMember(server, owner, 'editor');
    const removed = await openMember(server, owner, 'viewer');
    await editor.editName('given', 'Anna');
    editor.transport = async (endpoint, ...args) => {
      if (endpoint === PUSH_BATCH) {
        editor.transport = server.transport;
        await owner.sharing.removeMember(await owner.findMember(removed));
        await owner.sync();
      }
      return server.transport(endpoint, ...args);
    };
    await syncInTurn(editor, owner);
    expect(await owner.getName()).toBe('Anna Silva');
  });

  it('works after a handover, also for a member who missed the handover', async () => {
    const founder = await openOwner(server);
    const viewer = await openMember(server, founder, 'viewer');
    const successor = await openMember(server, founder, 'editor');
    await founder.sharing.transferOwnership(await founder.findMember(successor));
    await syncInTurn(founder, successor);
    await successor.sharing.removeMember(await successor.findMember(founder));
    await successor.editName('given', 'Anna');
    await syncInTurn(successor, viewer);
    expect(await viewer.getName()).toBe('Anna Silva');
  });
});

describe('trust', () => {
  it("gives a member's changed key the ring only with the owner's consent", async () => {
    const owner = await openOwner(server);
    const editor = await openMember(server, owner, 'editor');
    await replaceKeyPair(editor);
    await syncInTurn(owner, editor);
    expect(editor.status.phase).toBe('waitingForKey');
    const member = await owner.findMember(editor);
    expect(member).toMatchObject({
      hasUnapprovedKey: true,
      safetyCode: (await editor.findMember(editor)).safetyCode,
    });
    await owner.sharing.approveKey(member);
    await syncInTurn(owner, editor);
    expect(editor.status.phase).toBe('synced');
  });

  it("tells the owner once that a member's changed key needs approval", async () => {
    const owner = await openOwner(server);
    await replaceKeyPair(await openMember(server, owner, 'editor'));
    await syncInTurn(owner, owner);
    expect(owner.notices).toEqual(['keyChanged']);
  });

  it('gives no ring to a member whom only the server lists', async () => {
    const owner = await openOwner(server);
    const nonMember = await Device.open(server);
    const row = {
      treeId: owner.tree.id,
      email: nonMember.user.email,
      role: 'viewer',
      status: 'active',
    };
    await server.database.insertInto('members').values(row).execute();
    await syncInTurn(owner, nonMember);
    expect(nonMember.status.phase).toBe('waitingForKey');
  });

  it('sends nothing under a ring from an unknown sender', async () => {
    const owner = await openOwner(server);
    const treeId = owner.tree.id;
    const ring = addRingKey(
      { treeId, treeName: '', keys: {} },
      (count) => new Uint8Array(randomBytes(count)),
    );
    const sender = createKeyPair(new Uint8Array(randomBytes(32)));
    const sealedRing = await sealRing(nodeCipher, ring, sender, owner.user.keyPair.publicKey);
    await server.database
      .updateTable('members')
      .set({ sealedRing })
      .where('treeId', '=', treeId)
      .execute();
    await server.database
      .updateTable('trees')
      .set({ keyId: ring.currentKeyId })
      .where('id', '=', treeId)
      .execute();
    const editId = await owner.editName('given', 'Anna');
    await owner.sync();
    expect((await owner.tree.history.getEdit(editId)).status).toBe('pending');
  });
});
