import { expect, onTestFinished, test, vi } from 'vitest';
import { createJob, JobCancelledError } from '../jobs/job';
import { scanEventOwners } from './scan-event-owners';

test('a scan can be cancelled in the middle of a page', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => vi.useRealTimers());
  const reader = { countRecords: async () => 2, readPages: () => [[{ id: 'a' }, { id: 'b' }]] };
  const controller = new AbortController();
  const visitRecord = vi.fn(() => {
    controller.abort();
    vi.advanceTimersByTime(1000);
  });
  const job = createJob({ signal: controller.signal });
  await expect(scanEventOwners(reader, job, visitRecord)).rejects.toThrow(JobCancelledError);
  expect(visitRecord).toHaveBeenCalledOnce();
});
