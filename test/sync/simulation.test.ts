import { getStateFields } from '@kinbough/core/store/record-state';
import { beforeAll, describe, expect, it } from 'vitest';
import { openSecondDevice, setUpServer } from './device';
import { getChildOrder, Simulation } from './simulation';

const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? 3);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

const server = setUpServer();

/** Returns every field of every record with its stamp, deleted records included. */
async function readStampedFields(tree) {
  const fields = {};
  for await (const page of tree.readStatePages()) {
    for (const state of page) {
      for (const [path, value] of Object.entries(getStateFields(state)))
        fields[`${state.id}:${path}`] = [value, state.stamps?.[path] ?? state.stamp];
    }
  }
  return fields;
}

describe.each(SEEDS)('the simulation with seed %i', (seed) => {
  let simulation;
  const acceptedEdits = [];
  const refusedEdits = [];

  beforeAll(async () => {
    simulation = new Simulation(server, seed);
    await simulation.run();
    for (const { device, editId, change } of simulation.savedEdits) {
      const edit = { ...(await device.tree.history.getEdit(editId)), device, change };
      (edit.status === 'refused' ? refusedEdits : acceptedEdits).push(edit);
    }
  });

  it('converges on every device to what a new device downloads', async () => {
    const newDevice = await openSecondDevice(server, simulation.devices[0]);
    const expectedFields = await readStampedFields(newDevice.tree);
    for (const { tree } of simulation.devices) {
      expect(await readStampedFields(tree)).toEqual(expectedFields);
      expect(await tree.countRecords('person')).toBe(await newDevice.tree.countRecords('person'));
    }
  });

  it("keeps each value of each accepted edit in every device's History", async () => {
    for (const { id, change } of acceptedEdits) {
      const typedValues = Object.entries(change.fields).filter(([, value]) =>
        String(value).startsWith('marker'),
      );
      for (const { tree } of simulation.devices) {
        const { status, label, entries } = await tree.history.getEdit(id);
        expect([status, label.textKey]).toEqual(['synced', 'test']);
        expect({ ...entries[0]?.payload, ...entries[0]?.superseded }).toMatchObject(
          Object.fromEntries(typedValues),
        );
      }
    }
  });

  it("refuses edits of the demoted editor only, and keeps them in that device's History", () => {
    expect(refusedEdits.length).toBeGreaterThan(0);
    for (const { device, entries, change } of refusedEdits) {
      expect(simulation.devices.indexOf(device)).toBe(3);
      expect(change.fields).toMatchObject(entries[0].payload);
    }
  });

  it('ends with an order of children that one user chose', async () => {
    expect(simulation.chosenOrders).toContain(await getChildOrder(simulation.devices[0].tree));
  });
});
