import { randomBytes } from 'node:crypto';
import { openSecret, sealSecret } from '@kinbough/backend/research/sealed-secret';
import {
  CONNECT_RECORDS_ACCOUNT,
  DISCONNECT_RECORDS_ACCOUNT,
  GET_RECORD,
  GET_RECORDS_ACCOUNT,
  START_AUTHORIZATION,
} from '@kinbough/core/protocol/research';
import { authorizeAccount, connectAccount } from '@kinbough/dev/records/connect-account';
import { ARTHUR_ID } from '@kinbough/dev/records/sample-population';
import { expect, it, onTestFinished } from 'vitest';
import { startPostgresServer } from '../server/test-server';
import { createBackendClient, PROVIDER, setUpRecordsFixture } from './fixture';

const fixture = setUpRecordsFixture();

const getAccount = (backend = fixture.backend) => backend.callEndpoint(GET_RECORDS_ACCOUNT, {});
const getArthur = (backend = fixture.backend) =>
  backend.callEndpoint(GET_RECORD, { externalId: ARTHUR_ID });
const getGrant = async (backend) =>
  Object.fromEntries((await authorizeAccount(backend)).searchParams);

it('tells the device who is connected, and nothing else', async () => {
  expect(await getAccount()).toEqual({
    provider: PROVIDER,
    status: 'connected',
    displayName: 'Test Researcher',
  });
});

it('keeps the plain token out of the database and the log', async () => {
  await getArthur();
  const [accessToken] = fixture.state.accessTokens;
  const rows = await fixture.server.database.selectFrom('recordsAccounts').selectAll().execute();
  expect(rows).not.toEqual([]);
  expect(JSON.stringify([rows, fixture.server.logLines])).not.toContain(accessToken);
});

it.each([
  ['key', { tokenKey: randomBytes(32) }, 'user'],
  ['service', { apiUrl: 'https://other.invalid' }, 'user'],
  ['user', {}, 'other user'],
])('does not open a token under another %s', (_subject, overrides, userId) => {
  const { settings } = fixture.standIn;
  const sealedToken = sealSecret(settings, 'user', 'token');
  expect(openSecret({ ...settings, ...overrides }, userId, sealedToken)).toBeUndefined();
});

it('does not lend a connection to another user', async () => {
  const otherUser = await createBackendClient(fixture.server);
  await expect(getArthur(otherUser)).rejects.toThrow('research:errors.reconnect');
});

it('refuses a grant from a flow that another user started', async () => {
  const otherUser = await createBackendClient(fixture.server);
  await expect(
    otherUser.callEndpoint(CONNECT_RECORDS_ACCOUNT, await getGrant(fixture.backend)),
  ).rejects.toThrow('authorizationFailed');
});

it('refuses a code that was issued for another PKCE verifier', async () => {
  const { code } = await getGrant(fixture.backend);
  const { state } = await getGrant(fixture.backend);
  await expect(
    fixture.backend.callEndpoint(CONNECT_RECORDS_ACCOUNT, { code, state }),
  ).rejects.toThrow('authorizationFailed');
});

it('asks to reconnect after the token expires, without ending the Kinbough session', async () => {
  fixture.state.accessTokens.clear();
  await expect(getArthur()).rejects.toMatchObject({
    status: 409,
    textKey: 'research:errors.reconnect',
  });
  expect((await getAccount()).status).toBe('expired');
  await connectAccount(fixture.backend);
  expect((await getArthur()).person.externalId).toBe(ARTHUR_ID);
});

it('revokes the token on disconnecting', async () => {
  await fixture.backend.callEndpoint(DISCONNECT_RECORDS_ACCOUNT, {});
  expect(fixture.state.accessTokens.size).toBe(0);
});

it('disconnects while the service is down', async () => {
  fixture.state.scriptedReplies.push({ status: 500 });
  await fixture.backend.callEndpoint(DISCONNECT_RECORDS_ACCOUNT, {});
  expect((await getAccount()).status).toBe('disconnected');
});

it('has no records database unless the settings name one', async () => {
  const server = await startPostgresServer();
  onTestFinished(server.close);
  const backend = await createBackendClient(server);
  expect(await getAccount(backend)).toEqual({ status: 'disconnected' });
  await expect(backend.callEndpoint(START_AUTHORIZATION, { clientKind: 'web' })).rejects.toThrow(
    'noDatabase',
  );
});
