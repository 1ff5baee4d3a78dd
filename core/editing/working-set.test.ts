import { expect, test, vi } from 'vitest';
import { WorkingSet } from './working-set';

test('collectChanges yields between records once the time slice is used up', async () => {
  const records = new WorkingSet({});
  for (const id of ['a', 'b']) records.createRecord({ kind: 'place', id, name: id });
  const job = { shouldYield: () => true, reportProgress: vi.fn() };
  expect(await records.collectChanges(job)).toMatchObject([{ id: 'a' }, { id: 'b' }]);
  expect(job.reportProgress).toHaveBeenCalledTimes(2);
});
