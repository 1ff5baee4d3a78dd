import { stampChildOrder } from '@kinbough/core/editing/reorder-children';
import { ConnectionError } from '@kinbough/core/protocol/api-error';
import {
  createRecord,
  deleteRecord,
  restoreRecord,
  updateRecord,
} from '@kinbough/core/store/changes';
import { getRecord, readAllRecords } from '@kinbough/core/store/tree-reader';
import { Random } from '@kinbough/dev/bench/make-tree/random';
import sortBy from 'lodash/sortBy';
import { createPerson, openMember, openOwner, openSecondDevice, syncInTurn } from './device';
import { UnreliableNetwork } from './unreliable-network';

const STEP_COUNT = 160;
const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_SKEWS_MS = [0, 60_000, -3 * DAY_MS, 400 * DAY_MS];
const CHILD_IDS = ['a', 'b', 'c', 'd'];

const INITIAL_RECORDS = [
  ...CHILD_IDS.map((id) => createPerson(id, id)),
  {
    kind: 'family',
    id: 'family',
    type: 'married',
    events: [],
    children: CHILD_IDS.map((id) => ({ id, childId: id })),
  },
];

export async function getChildOrder(tree) {
  return (await getRecord(tree, 'family', 'family')).children.map(({ id }) => id).join('');
}

/** Four devices of three users edit one tree over an unreliable network. One editor is demoted while offline. */
export class Simulation {
  /** Each edit that a device reported as saved. */
  savedEdits = [];
  /** Each order of the children that some user chose. */
  chosenOrders = [CHILD_IDS.join('')];
  stepIndex = 0;
  skewsMs = [...CLOCK_SKEWS_MS];
  offlineDevices = new Set();
  syncingDevices = new Set();

  constructor(server, seed) {
    this.server = server;
    this.random = new Random(seed);
    this.network = new UnreliableNetwork(server.transport, this.random);
    this.network.overtakePush = () => this.trySync(this.random.pickItem(this.devices));
  }

  async run() {
    const owner = await openOwner(this.server, this.getDeviceOptions(0), INITIAL_RECORDS);
    const tablet = await openSecondDevice(this.server, owner, this.getDeviceOptions(1));
    const editor = await openMember(this.server, owner, 'editor', this.getDeviceOptions(2));
    const demoted = await openMember(this.server, owner, 'editor', this.getDeviceOptions(3));
    this.devices = [owner, tablet, editor, demoted];

    await this.runSteps([tablet]);
    await this.runSteps([demoted]);
    await owner.sharing.changeRole(await owner.findMember(demoted), 'viewer');
    await this.runSteps([demoted, editor]);
    await this.runSteps([editor]);
    this.offlineDevices.clear();
    await this.network.deliverDelayedCalls();
    await syncInTurn(...this.devices, ...this.devices);
  }

  /** Time advances with the steps alone, so that a seed always gives the same stamps. */
  getTime() {
    return Date.UTC(2027, 0, 1) + this.stepIndex * 1000;
  }

  getDeviceOptions(index) {
    return {
      storeOptions: {
        deviceId: `device${index}`,
        getTime: () => this.getTime() + this.skewsMs[index],
      },
      transport: async (...args) => {
        const output = await this.network.transport(...args);
        return output?.serverTime ? { ...output, serverTime: this.getTime() } : output;
      },
    };
  }

  async runSteps(offlineDevices) {
    const { random } = this;
    this.offlineDevices = new Set(offlineDevices);
    this.network.isReliable = false;
    for (let count = 0; count < STEP_COUNT / 4; count++, this.stepIndex++) {
      const device = random.pickItem(this.devices);
      const roll = random.getFraction();
      if (roll < 0.55) await this.makeEdit(device);
      else if (roll < 0.9) await this.trySync(device);
      else if (roll < 0.95) await this.network.deliverDelayedCalls();
      else this.skewsMs[this.devices.indexOf(device)] = random.pickItem(CLOCK_SKEWS_MS);
    }
    this.network.isReliable = true;
  }

  async trySync(device) {
    if (this.offlineDevices.has(device) || this.syncingDevices.has(device)) return;
    this.syncingDevices.add(device);
    try {
      await device.sync();
    } catch (error) {
      if (!(error instanceof ConnectionError)) throw error;
    } finally {
      this.syncingDevices.delete(device);
    }
  }

  async makeEdit(device) {
    if (device.cloudTree.getLink().role === 'viewer') return;
    const change = await this.createChange(device.tree);
    const editId = await device.commitChanges(change);
    if (editId) this.savedEdits.push({ device, editId, change });
  }

  async createChange(tree) {
    const { random } = this;
    const marker = `marker-${this.stepIndex}`;
    const persons = await readAllRecords(tree, 'person');
    if (persons.length === 0) return createRecord(createPerson(marker, marker));
    // Few records are in play, so that edits collide.
    const person = random.pickItem(persons.slice(0, 3));
    const editPerson = (fields) => updateRecord(person, { ...person, ...fields });
    const family = await getRecord(tree, 'family', 'family');
    return random.pickItem([
      () => editPerson({ names: [{ ...person.names[0], given: marker }] }),
      () => editPerson({ names: [{ ...person.names[0], surname: marker }] }),
      () => editPerson({ events: [...person.events, { id: marker, type: 'residence' }] }),
      () =>
        editPerson({ events: person.events.map((event) => ({ ...event, description: marker })) }),
      () => editPerson({ events: person.events.slice(1) }),
      () => createRecord(createPerson(marker, marker)),
      () => deleteRecord(person),
      () => restoreRecord({ kind: 'person', id: random.pickItem(CHILD_IDS) }),
      () => {
        const children = stampChildOrder(sortBy(family.children, () => random.getFraction()));
        this.chosenOrders.push(children.map(({ id }) => id).join(''));
        return updateRecord(family, { ...family, children });
      },
    ])();
  }
}
