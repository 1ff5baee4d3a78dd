import { randomUUID } from 'node:crypto';
import { createAssociatedData } from '@kinbough/core/crypto/cipher';
import { createJob } from '@kinbough/core/jobs/job';
import { ConnectionError } from '@kinbough/core/protocol/api-error';
import { PULL_BATCHES, PUSH_BATCH, PUT_MEDIA } from '@kinbough/core/protocol/sync';
import { createRecord } from '@kinbough/core/store/changes';
import { getRecord } from '@kinbough/core/store/tree-reader';
import { BATCH_FORMAT_VERSION, sealBatch } from '@kinbough/core/sync/batch-codec';
import { nodeCipher } from '@kinbough/dev/node/node-cipher';
import { describe, expect, it } from 'vitest';
import { createPayload } from '../server/api-client';
import {
  createPerson,
  Device,
  openMember,
  openOwner,
  openSecondDevice,
  setUpServer,
  syncInTurn,
} from './device';

const server = setUpServer();

/** Lets `allowedCount` calls to `failingEndpoint` through, then fails them. */
function failAfter(device, failingEndpoint, allowedCount) {
  let callCount = 0;
  device.transport = async (endpoint, ...args) => {
    if (endpoint === failingEndpoint && callCount++ >= allowedCount) throw new ConnectionError();
    return server.transport(endpoint, ...args);
  };
}

function pushRawBatch({ account, cloudTree }, batch) {
  const { treeId, currentKeyId: keyId } = cloudTree.ring;
  return account.backend.callEndpoint(PUSH_BATCH, {
    treeId,
    keyId,
    since: 0,
    batchId: randomUUID(),
    ...batch,
  });
}

describe('concurrent edits', () => {
  it('to different fields both survive', async () => {
    const owner = await openOwner(server);
    const editor = await openMember(server, owner, 'editor');
    await owner.editName('given', 'Anna');
    await editor.editName('surname', 'Costa');
    await syncInTurn(owner, editor, owner);
    expect([await owner.getName(), await editor.getName()]).toEqual(['Anna Costa', 'Anna Costa']);
  });

  it('to one field keep the later value, and History names its author and the replaced value', async () => {
    const owner = await openOwner(server);
    const editor = await openMember(server, owner, 'editor');
    await owner.editName('given', 'Anna');
    editor.store.context.clock.setServerTime(Date.now() + 60_000);
    const editId = await editor.editName('given', 'Anita');
    await syncInTurn(editor, owner);
    expect(await owner.getName()).toBe('Anita Silva');
    expect(await owner.tree.history.getEdit(editId)).toMatchObject({
      author: editor.user.email,
      entries: [{ replaced: { 'names/1/given': 'Anna' } }],
    });
  });

  it('to one field are a conflict in the History of the author who lost, and of the one who won', async () => {
    const owner = await openOwner(server);
    const editor = await openMember(server, owner, 'editor');
    const losingEditId = await owner.editName('given', 'Anna');
    editor.store.context.clock.setServerTime(Date.now() + 60_000);
    await editor.editName('given', 'Anita');
    await syncInTurn(editor, owner, editor);
    for (const { tree } of [owner, editor]) {
      expect(await tree.history.listEntries(losingEditId)).toMatchObject([
        { superseded: { 'names/1/given': 'Anna' } },
      ]);
    }
  });
});

it("a device's own edit is no conflict when it comes back after a lost reply", async () => {
  const owner = await openOwner(server);
  owner.transport = async (endpoint, ...args) => {
    const output = await server.transport(endpoint, ...args);
    if (endpoint === PUSH_BATCH) throw new ConnectionError();
    return output;
  };
  await owner.editName('given', 'Anna');
  await expect(owner.sync()).rejects.toThrow(ConnectionError);
  const editId = await owner.editName('given', 'Anita');
  owner.transport = server.transport;
  await owner.sync();
  expect(await owner.tree.history.getEditSummary(editId)).not.toHaveProperty('hasSupersededValues');
});

describe('an editor who was demoted while offline', () => {
  async function demoteAfterEdits() {
    const owner = await openOwner(server);
    const editor = await openMember(server, owner, 'editor');
    await owner.editName('given', 'Anna');
    editor.store.context.clock.setServerTime(Date.now() + 60_000);
    const editId = await editor.editName('given', 'Anita');
    await editor.commitChanges(createRecord(createPerson('rui', 'Rui')));
    await owner.sharing.changeRole(await owner.findMember(editor), 'viewer');
    await syncInTurn(owner, editor);
    return { editor, editId };
  }

  it("ends with the server's tree, including the edit that had lost to a refused one", async () => {
    const { editor } = await demoteAfterEdits();
    expect(await editor.getName()).toBe('Anna Silva');
    expect(await editor.tree.countRecords('person')).toBe(1);
  });

  it('is told, and finds the refused edits in History', async () => {
    const { editor, editId } = await demoteAfterEdits();
    expect(editor.notices).toEqual(['refused']);
    expect(await editor.tree.history.getEdit(editId)).toMatchObject({
      status: 'refused',
      entries: [{ payload: { 'names/1/given': 'Anita' } }],
    });
  });
});

describe('a batch', () => {
  const sealMalformedPerson = ({ cloudTree }) => {
    const state = {
      kind: 'person',
      id: 'x',
      stamp: '1',
      record: { kind: 'person', id: 'x', names: 7 },
    };
    const edit = { id: randomUUID(), stamp: '1', clientTime: 0, states: [state] };
    return sealBatch(nodeCipher, cloudTree.ring, randomUUID(), [edit], createJob());
  };

  it.each([
    ['that does not decrypt', () => ({ payload: createPayload(80) })],
    ['with a malformed record', sealMalformedPerson],
  ])('%s is reported and does not stop the rest', async (_name, createBatch) => {
    const owner = await openOwner(server);
    await pushRawBatch(owner, await createBatch(owner));
    await owner.editName('given', 'Anna');
    await owner.sync();
    const tablet = await openSecondDevice(server, owner);
    expect(await tablet.getName()).toBe('Anna Silva');
    expect(tablet.notices).toEqual(['unreadable']);
    expect(tablet.status).toMatchObject({ phase: 'synced', unreadableCount: 1 });
  });

  it('in a newer format pauses sync without being skipped', async () => {
    const owner = await openOwner(server);
    const { treeId, keys, currentKeyId } = owner.cloudTree.ring;
    const { cursor } = owner.cloudTree.state;
    const batchId = randomUUID();
    const sealed = await nodeCipher.sealBytes(
      Buffer.from(keys[currentKeyId], 'base64'),
      Uint8Array.of(BATCH_FORMAT_VERSION + 1),
      createAssociatedData('batch', treeId, batchId),
    );
    await pushRawBatch(owner, { batchId, payload: Buffer.from(sealed).toString('base64') });
    await owner.sync();
    expect(owner.status.phase).toBe('needsUpdate');
    expect(owner.cloudTree.state.cursor).toEqual(cursor);
  });

  it('keeps fields that this version does not know', async () => {
    const owner = await openOwner(server);
    await owner.commitChanges({ kind: 'person', id: 'ana', fields: { futureField: { a: 1 } } });
    await owner.sync();
    const tablet = await openSecondDevice(server, owner);
    await tablet.editName('given', 'Anna');
    expect((await getRecord(tablet.tree, 'person', 'ana')).futureField).toEqual({ a: 1 });
  });
});

describe('a large tree', () => {
  // Random names do not compress, so the log takes more than one page.
  const records = Array.from({ length: 1600 }, (_, index) =>
    createPerson(`${index}`, createPayload(600)),
  );

  it('resumes an interrupted upload after a restart', async () => {
    const owner = await Device.open(server);
    await owner.createCloudTree(records);
    failAfter(owner, PUSH_BATCH, 3);
    await expect(owner.sync()).rejects.toThrow(ConnectionError);
    owner.restartEngine();
    // The tree takes eight batches, so starting over would exceed this.
    failAfter(owner, PUSH_BATCH, 5);
    await owner.sync();
    const tablet = await openSecondDevice(server, owner);
    expect(await tablet.tree.countRecords('person')).toBe(records.length);
  });

  it('stays hidden during an interrupted download, then resumes it', async () => {
    const owner = await openOwner(server, {}, records);
    const tablet = await Device.open(server, { user: owner.user });
    failAfter(tablet, PULL_BATCHES, 1);
    await expect(tablet.sync()).rejects.toThrow(ConnectionError);
    expect(await tablet.store.listTrees()).toEqual([]);
    expect(tablet.cloudTree.state.cursor.since).toBeGreaterThan(0);
    tablet.transport = server.transport;
    await tablet.sync();
    expect(await tablet.store.listTrees()).toMatchObject([{ personCount: records.length }]);
  });
});

describe('a photo', () => {
  const bytes = Uint8Array.of(255, 216, 0, 1, 2);

  it('is fetched by another device on demand', async () => {
    const owner = await openOwner(server);
    const fileKey = await owner.addPhoto(bytes);
    const viewer = await openMember(server, owner, 'viewer');
    expect(await viewer.store.context.mediaFiles.listFileKeys(viewer.tree.id)).toEqual([]);
    expect(await viewer.tree.readMediaFile(fileKey)).toEqual(bytes);
  });

  it('stays queued across a restart until its upload succeeds', async () => {
    const owner = await openOwner(server);
    const fileKey = await owner.addPhoto(bytes);
    failAfter(owner, PUT_MEDIA, 0);
    await expect(owner.sync()).rejects.toThrow(ConnectionError);
    expect(owner.status.phase).toBe('waiting');
    const tablet = await openSecondDevice(server, owner);
    expect(await tablet.tree.readMediaFile(fileKey)).toBeUndefined();
    owner.transport = server.transport;
    owner.restartEngine();
    await owner.sync();
    expect(await tablet.tree.readMediaFile(fileKey)).toEqual(bytes);
  });
});
