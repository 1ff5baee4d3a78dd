import { openNodeAccount } from '@kinbough/dev/node/node-account';
import { openNodeStore } from '@kinbough/dev/node/node-store';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { ConnectionError } from '../protocol/api-error';
import { LOG_IN } from '../protocol/auth';
import { SyncEngine } from './sync-engine';
import { SyncScheduler } from './sync-scheduler';

const HOUR_MS = 60 * 60 * 1000;

let attemptTimes;
let scheduler;

beforeEach(async () => {
  attemptTimes = [];
  const account = await openNodeAccount(async (endpoint) => {
    if (endpoint === LOG_IN) return { email: 'ana@example.com' };
    attemptTimes.push(Date.now());
    throw new ConnectionError();
  });
  await account.logIn({});
  scheduler = new SyncScheduler({ engine: new SyncEngine(await openNodeStore(), account) });
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(0);
  scheduler.start();
  await vi.advanceTimersByTimeAsync(HOUR_MS);
});

afterEach(() => {
  scheduler.stop();
  vi.useRealTimers();
  vi.restoreAllMocks();
});

it('backs off to five minutes while the server is unreachable', () => {
  const delaySeconds = attemptTimes
    .slice(1, 12)
    .map((time, index) => (time - attemptTimes[index]) / 1000);
  expect(delaySeconds).toEqual([1, 2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

it('skips the back-off on request', async () => {
  attemptTimes = [];
  scheduler.retryNow();
  await vi.advanceTimersByTimeAsync(0);
  expect(attemptTimes).toHaveLength(1);
});

it('makes no call after it has stopped', async () => {
  attemptTimes = [];
  scheduler.stop();
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(attemptTimes).toEqual([]);
});
