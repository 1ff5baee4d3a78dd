import { buildFamily, buildPerson, createTreeOf } from '@kinbough/test/support/awkward-families';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { getLocalDay } from '../anniversaries/upcoming';
import { createJob } from '../jobs/job';
import { createRecord, deleteRecord, restoreRecord, updateRecord } from '../store/changes';
import { OVERVIEW_LIFETIME_DAYS, scanOverview } from './overview';
import { OverviewCache } from './overview-cache';

const TODAY = getLocalDay(new Date(2024, 0, 1));
const label = { textKey: 'edit' };
const buildAna = (death) => buildPerson('ana', 'Ana/Test', 'f', { birth: '1950', death });

async function createScannedTree() {
  const tree = await createTreeOf([buildAna('2000')]);
  const cache = new OverviewCache(tree);
  await cache.getOverview(TODAY);
  await tree.commitEdit({ label, changes: [updateRecord(buildAna('2000'), buildAna('1940'))] });
  return { tree, cache, readPages: vi.spyOn(tree, 'readPages') };
}

it('finds a new warning after an edit without scanning the tree', async () => {
  const { cache, readPages } = await createScannedTree();
  expect((await cache.getOverview(TODAY)).findings).toHaveLength(1);
  expect(readPages).not.toHaveBeenCalled();
});

it('catches up from the ChangeLog after a restart without scanning the tree', async () => {
  const { tree, readPages } = await createScannedTree();
  expect((await new OverviewCache(tree).getOverview(TODAY)).findings).toHaveLength(1);
  expect(readPages).not.toHaveBeenCalled();
});

it.each([-1, OVERVIEW_LIFETIME_DAYS + 1])(
  'scans again %i days after the last scan',
  async (dayCount) => {
    const { cache } = await createScannedTree();
    expect((await cache.getOverview(TODAY + dayCount)).scanDay).toBe(TODAY + dayCount);
  },
);

it('rechecks the records of a refused edit after a restart, however old the edit', async () => {
  const { tree } = await createScannedTree();
  const states = [{ kind: 'person', id: 'ana', stamp: '0', fields: { sex: 'x' } }];
  await tree.applyEdits(async () => [
    { id: 'refused', label, stamp: '0', states, clientTime: 0, status: 'refused' },
  ]);
  expect(await tree.history.listChangedRecordIds(await tree.history.getLastSequence())).toEqual([
    'ana',
  ]);
});

it('equals a fresh scan after any run of edits', async () => {
  const personIds = [...'abcde'];
  const personId = fc.constantFrom(...personIds);
  const date = fc.constantFrom('5 JAN 1900', '9 FEB 1900', '20 JAN 1925', '3 FEB 1925', '1990');
  const person = fc
    .tuple(personId, fc.constantFrom('f', 'm'), fc.record({ birth: date, death: date }))
    .map(([id, sex, dates]) => buildPerson(id, '', sex, dates));
  const family = fc
    .tuple(
      fc.nat(2),
      fc.shuffledSubarray(personIds, { maxLength: 2 }),
      fc.subarray(personIds),
      date,
    )
    .map(([index, partners, children, marriage]) => ({
      ...buildFamily(partners, children, { marriage }),
      id: `family-${index}`,
    }));
  const step = fc.record({
    record: fc.oneof(person, family),
    isDeletion: fc.nat(4).map((value) => value === 4),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 30 }), async (steps) => {
      const tree = await createTreeOf([]);
      const cache = new OverviewCache(tree);
      for (const { record, isDeletion } of steps) {
        const stored = (await tree.history.getStates([record.id])).get(record.id)?.record;
        const upsert = stored ? updateRecord(stored, record) : createRecord(record);
        await tree.commitEdit({
          label,
          changes: [upsert, (isDeletion ? deleteRecord : restoreRecord)(record)],
        });
        expect(await cache.getOverview(TODAY)).toEqual(
          await scanOverview(tree, TODAY, createJob()),
        );
      }
    }),
    { numRuns: 12 },
  );
});
