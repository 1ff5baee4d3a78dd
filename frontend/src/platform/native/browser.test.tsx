import { expect, it, jest } from '@jest/globals';
import { openAuthSessionAsync } from 'expo-web-browser';
import { browser } from './browser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const REQUEST = { getUrl: async (clientKind) => `https://records.invalid/${clientKind}` };

it('returns the parameters that reopen the app', async () => {
  const url = 'kinbough://records-authorized?state=s&code=a%2Bb#';
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url });
  const result = await browser.openAuthSession(REQUEST);
  expect(Object.fromEntries(result)).toEqual({ state: 's', code: 'a+b' });
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://records.invalid/native',
    'kinbough://records-authorized',
  );
});

it('returns undefined when the user closes the sign-in page', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await browser.openAuthSession(REQUEST)).toBeUndefined();
});
