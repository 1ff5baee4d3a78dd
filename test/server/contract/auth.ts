import { randomUUID } from 'node:crypto';
import { LIST_DEVICES } from '@kinbough/core/protocol/account';
import { REFRESH_SESSION } from '@kinbough/core/protocol/auth';
import { describe, expect, it } from 'vitest';
import { createClient, getOutcome, logIn, requestCode } from '../api-client';

const MINUTE_MS = 60_000;

export function describeAuthContract(server) {
  const createEmail = () => `${randomUUID()}@example.com`;
  const tryToken = ({ accessToken }) =>
    getOutcome(server.transport(LIST_DEVICES, {}, { accessToken }));
  const refreshSession = ({ sessionId, refreshToken }) =>
    server.transport(REFRESH_SESSION, { sessionId, refreshToken });

  describe('signing in', () => {
    it('sets a password with a mailed code, whatever the case of the address', async () => {
      const email = createEmail();
      const code = await requestCode(server, email, 'register');
      await logIn(server, { email, code, newPassword: 'first password' });
      const session = await logIn(server, {
        email: ` ${email.toUpperCase()}`,
        password: 'first password',
      });
      expect(session.email).toBe(email);
    });

    it('accepts a code once, even when it arrives twice at the same time', async () => {
      const email = createEmail();
      const code = await requestCode(server, email);
      const outcomes = await Promise.all(
        [1, 2].map(() => getOutcome(logIn(server, { email, code }))),
      );
      expect(outcomes.sort()).toEqual(['ok', 'wrongCode']);
    });

    it('refuses an expired code', async () => {
      const email = createEmail();
      const code = await requestCode(server, email);
      server.switches.clockOffsetMs = 16 * MINUTE_MS;
      expect(await getOutcome(logIn(server, { email, code }))).toBe('wrongCode');
    });

    it("refuses another address's code", async () => {
      const code = await requestCode(server, createEmail());
      expect(await getOutcome(logIn(server, { email: createEmail(), code }))).toBe('wrongCode');
    });

    it('refuses even the right code after ten wrong ones', async () => {
      const email = createEmail();
      const code = await requestCode(server, email);
      const wrongCode = code === '00000000' ? '11111111' : '00000000';
      await Promise.allSettled(
        Array.from({ length: 10 }, () => logIn(server, { email, code: wrongCode })),
      );
      expect(await getOutcome(logIn(server, { email, code }))).toBe('rateLimited');
    });

    it('mails an address at most five codes in a quarter of an hour', async () => {
      const email = createEmail();
      await Promise.all(Array.from({ length: 5 }, () => requestCode(server, email)));
      expect(await getOutcome(requestCode(server, email))).toBe('rateLimited');
      server.switches.clockOffsetMs = 16 * MINUTE_MS;
      expect(await getOutcome(requestCode(server, email))).toBe('ok');
    });

    it('answers alike for an address with an account and one without', async () => {
      for (const email of [(await createClient(server)).email, createEmail()]) {
        expect(await getOutcome(logIn(server, { email, password: 'a guess' }))).toBe(
          'wrongPassword',
        );
        expect(await getOutcome(requestCode(server, email, 'resetPassword'))).toBe('ok');
      }
    });

    it('signs out every other device when the password is reset', async () => {
      const client = await createClient(server);
      const code = await requestCode(server, client.email, 'resetPassword');
      await logIn(server, { email: client.email, code, newPassword: 'second password' });
      expect(await tryToken(client)).toBe('unauthorized');
    });

    it.each([
      ['a second recipient', { email: 'a@example.com, b@example.com' }],
      ['a line break', { email: 'a@example.com\r\nBcc: b@example.com' }],
      ['an object as the password', { email: 'a@example.com', password: {} }],
      ['a short new password', { email: 'a@example.com', code: '12345678', newPassword: 'short' }],
    ])('refuses a request with %s', async (_name, credentials) => {
      expect(await getOutcome(logIn(server, credentials))).toBe('invalidRequest');
    });
  });

  describe('sessions', () => {
    it('expire their access token, and issue a new one for the refresh token', async () => {
      const client = await createClient(server);
      server.switches.clockOffsetMs = 16 * MINUTE_MS;
      expect(await tryToken(client)).toBe('unauthorized');
      expect(await tryToken(await refreshSession(client))).toBe('ok');
    });

    it('survive a lost reply to a refresh', async () => {
      const client = await createClient(server);
      await refreshSession(client);
      expect(await tryToken(await refreshSession(client))).toBe('ok');
    });

    it('end when a replaced refresh token is used again', async () => {
      const client = await createClient(server);
      const renewedSession = await refreshSession(client);
      await tryToken(renewedSession);
      expect(await getOutcome(refreshSession(client))).toBe('unauthorized');
      expect(await tryToken(renewedSession)).toBe('unauthorized');
    });
  });
}
