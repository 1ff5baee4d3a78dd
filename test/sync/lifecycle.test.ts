import { createJob } from '@kinbough/core/jobs/job';
import { SIGN_OUT_DEVICE } from '@kinbough/core/protocol/account';
import { Handoff } from '@kinbough/core/sync/handoff';
import {
  detachTree,
  downloadWholeTree,
  moveTreeToCloud,
  moveTreeToDevice,
  removeCloudTree,
} from '@kinbough/core/sync/storage-mode';
import { openSeededAccount, seedUser } from '@kinbough/dev/server/seeded-accounts';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  Device,
  openMember,
  openOwner,
  openSecondDevice,
  POLL_OPTIONS,
  setUpServer,
  syncInTurn,
} from './device';

const server = setUpServer();

function setSwitch(name, value) {
  const previousValue = server.switches[name];
  server.switches[name] = value;
  onTestFinished(() => void (server.switches[name] = previousValue));
}

describe('live sync', () => {
  it('delivers an edit without being asked', async () => {
    const owner = await openOwner(server);
    const viewer = await openMember(server, owner, 'viewer');
    for (const device of [owner, viewer]) device.startScheduler(server);
    for (const given of ['Anna', 'Anita']) {
      await owner.editName('given', given);
      await expect.poll(() => viewer.getName(), POLL_OPTIONS).toBe(`${given} Silva`);
    }
  });

  it('goes offline with the server, and sends the waiting edit on a retry', async () => {
    const owner = await openOwner(server);
    setSwitch('isOffline', true);
    owner.startScheduler(server);
    await owner.editName('given', 'Anna');
    await expect
      .poll(() => [owner.engine.isOffline, owner.status.phase], POLL_OPTIONS)
      .toEqual([true, 'waiting']);
    server.switches.isOffline = false;
    await expect
      .poll(() => [owner.engine.isOffline, owner.status.phase], POLL_OPTIONS)
      .toEqual([false, 'synced']);
  });

  it('reverts an edit that gets 403', async () => {
    const owner = await openOwner(server);
    setSwitch('isRefusingWrites', true);
    await owner.editName('given', 'Anna');
    await owner.sync();
    expect([await owner.getName(), owner.notices]).toEqual(['Ana Silva', ['refused']]);
  });
});

describe('the session', () => {
  it('is renewed once for concurrent calls', async () => {
    const { account } = await openOwner(server);
    setSwitch('clockOffsetMs', 16 * 60_000);
    await Promise.all([account.fetchKeys(), account.fetchKeys(), account.fetchKeys()]);
    expect(await account.fetchKeys()).toBeDefined();
  });

  it('ends on 401 with the tree and its unsent edit kept', async () => {
    const phone = await openOwner(server);
    const tablet = await openSecondDevice(server, phone);
    await phone.editName('given', 'Anna');
    await tablet.account.backend.callEndpoint(SIGN_OUT_DEVICE, {
      sessionId: phone.account.getSession().sessionId,
    });
    await expect(phone.sync()).rejects.toMatchObject({ status: 401 });
    expect(phone.account.getState()).toMatchObject({ isSignedIn: false, email: phone.user.email });
    await phone.account.logIn({ email: phone.user.email, password: '' });
    phone.restartEngine();
    await syncInTurn(phone, tablet);
    expect(await tablet.getName()).toBe('Anna Silva');
  });

  it("hides one account's cloud trees from the next, and keeps their unsent work", async () => {
    const device = await openOwner(server);
    const treeId = device.tree.id;
    const switchAccount = async (user) => {
      await device.account.signOut();
      device.account = await openSeededAccount(server, user, server.transport);
      device.restartEngine();
      await device.sync();
    };
    await device.editName('given', 'Anna');
    await switchAccount(await seedUser(server));
    expect([await device.store.listTrees(), device.store.findTree(treeId)]).toEqual([
      [],
      undefined,
    ]);
    await switchAccount(device.user);
    expect(await (await openSecondDevice(server, device)).getName()).toBe('Anna Silva');
  });
});

describe('a tree that leaves the cloud', () => {
  it("takes other members' edits and photos to the owner's device", async () => {
    const owner = await openOwner(server);
    const editor = await openMember(server, owner, 'editor');
    const fileKey = await editor.addPhoto(Uint8Array.of(1, 2, 3));
    await editor.sync();
    const { tree, cloudTree } = owner;
    await downloadWholeTree(cloudTree, createJob());
    await moveTreeToDevice(cloudTree);
    expect(await owner.store.listTrees()).toMatchObject([{ storageMode: 'local' }]);
    expect(await tree.readMediaFile(fileKey)).toEqual(Uint8Array.of(1, 2, 3));
  });

  it("stays on members' devices with their unsent edits, and they are told", async () => {
    const owner = await openOwner(server);
    const editor = await openMember(server, owner, 'editor');
    await editor.editName('given', 'Anna');
    await removeCloudTree(owner.cloudTree, 'delete');
    await syncInTurn(editor, editor);
    expect([await editor.getName(), editor.notices]).toEqual(['Anna Silva', ['deleted']]);
  });

  it('can return, beside the copy that another device kept', async () => {
    const phone = await openOwner(server);
    const tablet = await openSecondDevice(server, phone);
    const { tree } = phone;
    await moveTreeToDevice(phone.cloudTree);
    await detachTree(tablet.store, tablet.tree);
    await moveTreeToCloud(phone.store, tree, phone.user.email);
    await syncInTurn(phone, tablet);
    expect(await tablet.store.listTrees()).toMatchObject([
      { storageMode: 'cloud', personCount: 1 },
      { storageMode: 'local', personCount: 1 },
    ]);
  });
});

it('a removed member who is invited again catches up, without the edit that was refused', async () => {
  const owner = await openOwner(server);
  const editor = await openMember(server, owner, 'editor');
  await owner.sharing.removeMember(await owner.findMember(editor));
  await owner.editName('given', 'Anna');
  await editor.editName('surname', 'Costa');
  await syncInTurn(owner, editor);
  expect(editor.notices).toEqual(['refused', 'removed']);
  await owner.sharing.inviteMember(editor.user.email, 'editor');
  await editor.acceptInvite();
  await editor.sync();
  expect([await editor.getName(), editor.status.phase]).toEqual(['Anna Silva', 'synced']);
});

it('handoff offers the last position in a cloud tree, and never one in a local tree', async () => {
  const phone = await openOwner(server);
  const tablet = await openSecondDevice(server, phone);
  const position = {
    treeId: phone.tree.id,
    screen: 'Person',
    params: { personId: 'ana' },
    screenTitle: 'Ana',
  };
  const localTree = await phone.store.createTree({ name: 'Private' });
  await new Handoff(phone.engine.context).savePosition(position);
  await new Handoff(phone.engine.context).savePosition({ ...position, treeId: localTree.id });
  expect(await new Handoff(tablet.engine.context).fetchOffer()).toMatchObject(position);
});

it('the store reports a cloud tree before any of it is downloaded', async () => {
  const { user, tree } = await openOwner(server);
  const tablet = await Device.open(server, { user });
  const changedTreeIds = [];
  tablet.store.changes.subscribe((treeId) => changedTreeIds.push(treeId));
  await tablet.engine.syncAccount();
  expect(changedTreeIds).toEqual([tree.id]);
});
