import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { findFreePort } from '@kinbough/dev/server/ports';
import { getButton, getField, getText, openMenuItem } from './app';
import { test as baseTest, collectPageErrors, expect } from './fixtures';

export const PASSWORD = 'a long test password';
const PASSPHRASE = 'oak river lantern seven bells';

/** The `test` of specs that need the backend. `openDevice()` gives a page with storage of its own. */
export const test = baseTest.extend({
  // With APP_URL there is no web server, so each worker puts a backend in front of that app.
  backendUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
    async ({}, runTests, { project }) => {
      if (!process.env.APP_URL) return runTests(project.use.baseURL);
      const port = await findFreePort();
      const server = fork(new URL('serve.ts', import.meta.url), [String(port)], {
        execArgv: ['--import', 'tsx'],
      });
      await once(server, 'message');
      await runTests(`http://127.0.0.1:${port}`);
      server.kill();
      await once(server, 'exit');
    },
    { scope: 'worker' },
  ],
  baseURL: ({ backendUrl }, runTest) => runTest(backendUrl),
  openDevice: async ({ browser }, runTest) => {
    const devices = [];
    await runTest(async () => {
      const page = await (await browser.newContext()).newPage();
      devices.push({ page, errors: collectPageErrors(page) });
      return page;
    });
    for (const { page } of devices) await page.context().close();
    expect(devices.flatMap(({ errors }) => errors)).toEqual([]);
  },
});

export { expect };

export function createEmail(name = 'user') {
  return `${name}-${randomUUID().slice(0, 6)}@example.com`;
}

/** Returns the text of the latest mail to `email`, with its code and link. */
export async function readLatestMail(page, email) {
  const response = await page.request.get('/test/mails', { params: { to: email } });
  const { text } = (await response.json()).at(-1);
  return { text, code: /^\d{8}$/m.exec(text)?.[0], link: /^http\S+$/m.exec(text)?.[0] };
}

/** Creates an account with `PASSWORD` through the API, and returns its session. */
export async function createAccount(page, email = createEmail()) {
  await page.request.post('/auth/email-link', {
    data: { email, purpose: 'register', language: 'en' },
  });
  const { code } = await readLatestMail(page, email);
  const response = await page.request.post('/auth/login', {
    data: { email, code, newPassword: PASSWORD, deviceName: 'API' },
  });
  return response.json();
}

/** Fills in the sign-in screen, which must be open, and waits until it has closed. */
export async function submitSignIn(page, email) {
  await getField(page, 'E-mail address').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Sign in').click();
  await getField(page, 'Password').waitFor({ state: 'detached' });
}

/** Opens the app and signs in, by default to a new account. Returns the address. */
export async function signIn(page, existingEmail) {
  const email = existingEmail ?? (await createAccount(page)).email;
  await page.goto('/sign-in');
  await submitSignIn(page, email);
  return email;
}

/** Fills in the form for a new passphrase, which must be open. */
export async function submitNewPassphrase(page) {
  await getField(page, 'New passphrase').fill(PASSPHRASE);
  await getField(page, 'Repeat the passphrase').fill(PASSPHRASE);
  await getButton(page, 'Set passphrase').click();
  await getButton(page, 'I understand').click();
  await getButton(page, 'I have written it down').click();
  await getText(page, 'Passphrase saved').click();
}

/** Signs in to an account that has a passphrase, and unlocks the device. */
export async function signInAndUnlock(page, email) {
  await signIn(page, email);
  await getField(page, 'Passphrase').fill(PASSPHRASE);
  await getButton(page, 'Unlock').click();
  await getField(page, 'Passphrase').waitFor({ state: 'detached' });
}

/** From the tabs of a signed-in user's first tree: sets the passphrase and uploads the tree. Ends on Sharing. */
export async function moveTreeToCloud(page) {
  await openMenuItem(page, 'Sharing');
  await getButton(page, 'Start with your passphrase').click();
  await submitNewPassphrase(page);
  await getButton(page, 'Move to the cloud').click();
  await getButton(page, 'Encrypt and upload').click();
  await getText(page, 'Synced').waitFor();
}
