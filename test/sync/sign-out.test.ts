import { ACCESS_TOKEN_LIFETIME_MS } from '@kinbough/backend/auth/sessions';
import { LIST_DEVICES } from '@kinbough/core/protocol/account';
import { ConnectionError } from '@kinbough/core/protocol/api-error';
import { LOG_OUT, REFRESH_SESSION } from '@kinbough/core/protocol/auth';
import { Account } from '@kinbough/core/sync/account';
import { openSeededAccount, seedUser } from '@kinbough/dev/server/seeded-accounts';
import { afterEach, expect, it } from 'vitest';
import { setUpServer } from './device';

const server = setUpServer();

afterEach(() => void Object.assign(server.switches, { isOffline: false, clockOffsetMs: 0 }));

async function openTwoDevices() {
  const user = await seedUser(server);
  const openAccount = () => openSeededAccount(server, user, server.transport);
  return { phone: await openAccount(), tablet: await openAccount() };
}

async function countDevices(account) {
  return (await account.backend.callEndpoint(LIST_DEVICES, {})).length;
}

it('sends an offline sign-out after a restart, when the access token has expired', async () => {
  const { phone, tablet } = await openTwoDevices();
  server.switches.isOffline = true;
  await phone.signOut();
  await expect(phone.sendPendingSignOuts()).rejects.toThrow(ConnectionError);

  Object.assign(server.switches, { isOffline: false, clockOffsetMs: ACCESS_TOKEN_LIFETIME_MS });
  const restartedPhone = await Account.open(phone.options);
  await restartedPhone.sendPendingSignOuts();

  expect(await countDevices(tablet)).toBe(1);
});

it('sends a sign-out only once', async () => {
  const { phone } = await openTwoDevices();
  await phone.signOut();
  await phone.sendPendingSignOuts();
  server.switches.isOffline = true;
  await expect(phone.sendPendingSignOuts()).resolves.toBeUndefined();
});

it('stores no token while a sign-out is pending', async () => {
  const { phone } = await openTwoDevices();
  const { sessionId, accessToken, refreshToken } = phone.getSession();
  await phone.signOut();
  const storedJson = await phone.options.secrets.readSecret('kinbough.account.v1');
  const storedValues = [sessionId, accessToken, refreshToken].filter((value) =>
    storedJson.includes(value),
  );
  expect(storedValues).toEqual([sessionId]);
});

it('ends a session whose last refresh reply was lost', async () => {
  const { phone, tablet } = await openTwoDevices();
  await server.transport(REFRESH_SESSION, phone.getSession());
  await phone.signOut();
  await phone.sendPendingSignOuts();
  expect(await countDevices(tablet)).toBe(1);
});

it('ends the previous session of a device that signs in again', async () => {
  const { phone, tablet } = await openTwoDevices();
  await phone.logIn({ email: phone.getState().email, password: '' });
  await phone.sendPendingSignOuts();
  expect(await countDevices(tablet)).toBe(2);
});

it('keeps a session when the hash is wrong', async () => {
  const { phone, tablet } = await openTwoDevices();
  const { sessionId } = phone.getSession();
  await server.transport(LOG_OUT, { sessionId, refreshHash: '0'.repeat(64) });
  expect(await countDevices(tablet)).toBe(2);
});
