import { createRecord } from '@kinbough/core/store/changes';
import { getRecord } from '@kinbough/core/store/tree-reader';
import { listInvites } from '@kinbough/core/sync/invites';
import { acceptInvite, TreeSharing } from '@kinbough/core/sync/sharing';
import { moveTreeToCloud } from '@kinbough/core/sync/storage-mode';
import { SyncEngine } from '@kinbough/core/sync/sync-engine';
import { startNodeScheduler } from '@kinbough/dev/node/node-account';
import { openNodeStore } from '@kinbough/dev/node/node-store';
import { openSeededAccount, seedUser } from '@kinbough/dev/server/seeded-accounts';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { startPostgresServer } from '../server/test-server';

export const POLL_OPTIONS = { timeout: 20_000, interval: 20 };

export function createPerson(id, given) {
  return {
    kind: 'person',
    id,
    sex: 'u',
    names: [{ id: '1', given, surname: 'Silva' }],
    events: [],
  };
}

/** Starts one backend for the calling test file. The result is filled in before its first test. */
export function setUpServer() {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startPostgresServer()));
  afterAll(() => server.close());
  return server;
}

/** The app's store, account and sync engine, for one cloud tree with the person `ana`. */
export class Device {
  notices = [];
  status;

  /** Signs in `user`, by default a new one, on a new device. */
  static async open(server, { user, transport = server.transport, storeOptions } = {}) {
    const device = new Device();
    device.user = user ?? (await seedUser(server));
    device.transport = transport;
    device.store = await openNodeStore(storeOptions);
    device.account = await openSeededAccount(server, device.user, (...args) =>
      device.transport(...args),
    );
    device.restartEngine();
    return device;
  }

  get tree() {
    return this.store.listCloudTrees()[0].tree;
  }

  get cloudTree() {
    return this.engine.getCloudTree(this.tree.id);
  }

  get sharing() {
    return new TreeSharing(this.engine, this.tree.id);
  }

  /** Drops what the engine holds in memory, as a restart of the app does. */
  restartEngine() {
    this.engine?.stop();
    this.engine = new SyncEngine(this.store, this.account);
    this.engine.notices.subscribe(({ type }) => this.notices.push(type));
    this.engine.statusChanges.subscribe(({ status }) => (this.status = status));
  }

  sync() {
    return this.engine.syncAll();
  }

  /** Syncs by itself until the end of the test. */
  startScheduler(server) {
    const scheduler = startNodeScheduler(this.engine, this.account, server.url);
    onTestFinished(() => scheduler.stop());
    return scheduler;
  }

  /** Creates the tree and marks it for upload. */
  async createCloudTree(records = [createPerson('ana', 'Ana')]) {
    const tree = await this.store.createTree({ name: 'Silva family' });
    await tree.commitEdit({ label: { textKey: 'test' }, changes: records.map(createRecord) });
    await moveTreeToCloud(this.store, tree, this.user.email);
  }

  commitChanges(...changes) {
    return this.tree.commitEdit({ label: { textKey: 'test' }, changes });
  }

  editName(part, value) {
    return this.commitChanges({
      kind: 'person',
      id: 'ana',
      fields: { [`names/1/${part}`]: value },
    });
  }

  async getName() {
    const [{ given, surname }] = (await getRecord(this.tree, 'person', 'ana')).names;
    return `${given} ${surname}`;
  }

  async addPhoto(bytes) {
    const id = this.tree.ids.createUuid();
    const fileKey = `${id}.jpg`;
    await this.tree.writeMediaFile(fileKey, bytes);
    await this.commitChanges(createRecord({ kind: 'media', id, mediaKind: 'photo', fileKey }));
    return fileKey;
  }

  async findMember(device) {
    return (await this.sharing.listMembers()).find(({ email }) => email === device.user.email);
  }

  async acceptInvite(linkSecret) {
    const [invite] = await listInvites(this.engine.context, linkSecret);
    await acceptInvite(this.engine, invite);
  }
}

export async function syncInTurn(...devices) {
  for (const device of devices) await device.sync();
}

export async function openOwner(server, options, records) {
  const owner = await Device.open(server, options);
  await owner.createCloudTree(records);
  await owner.sync();
  return owner;
}

export async function openSecondDevice(server, { user }, options) {
  const device = await Device.open(server, { ...options, user });
  await device.sync();
  return device;
}

export async function openMember(server, owner, role, options) {
  const member = await Device.open(server, options);
  await owner.sharing.inviteMember(member.user.email, role);
  await member.acceptInvite();
  await syncInTurn(owner, member);
  return member;
}
