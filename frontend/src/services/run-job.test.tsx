import { beforeEach, expect, it, jest } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { runJob } from './run-job';

const mockWakeLocks = new Set();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async (tag) => mockWakeLocks.add(tag)),
  deactivateKeepAwake: async (tag) => mockWakeLocks.delete(tag),
}));

beforeEach(() => mockWakeLocks.clear());

it('keeps the screen awake during a job', async () => {
  expect(await runJob('Importing', async () => mockWakeLocks.size)).toBe(1);
});

it('releases the wake lock after a failed job', async () => {
  await runJob('Importing', () => Promise.reject(new Error('disk is full')));
  await waitFor(() => expect(mockWakeLocks.size).toBe(0));
});

it('runs the job when the wake lock is refused', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('NotAllowedError'));
  expect(await runJob('Importing', async () => 'done')).toBe('done');
});
