import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { getButton, getField, openPerson } from './app';
import { saveForm } from './editors';
import { expect } from './fixtures';
import { chooseFile } from './import';

async function createScreenBackup() {
  const scriptPath = fileURLToPath(new URL('print-screen-backup.ts', import.meta.url));
  const { stdout } = await promisify(execFile)(process.execPath, ['--import', 'tsx', scriptPath]);
  const { ids, base64 } = JSON.parse(stdout);
  return { ids, file: { name: 'Alder.zip', buffer: Buffer.from(base64, 'base64') } };
}

async function dismissToast(page) {
  await page.getByRole('status').getByRole('button').first().click();
}

/** Restores the tree that fills every screen from the Trees screen. Returns the ids for `getScreenPaths`. */
export async function restoreScreenTree(page) {
  const { ids, file } = await createScreenBackup();
  await chooseFile(page, 'Restore a backup', file);
  await dismissToast(page);
  // A restored tree has a new id and none of the old history, so the edit is made here.
  const treeId = /\/tree\/([^/]+)/.exec(page.url())[1];
  await openPerson(page, 'Clara Alder');
  await getButton(page, 'Edit').click();
  await getField(page, 'Given names').fill('Clara Maria');
  await saveForm(page);
  await dismissToast(page);
  await openPath(page, `tree/${treeId}/history`);
  await page
    .getByRole('button', { name: /^Edited Clara/ })
    .first()
    .click();
  await page.waitForURL(/\/history\/./);
  return { ...ids, treeId, editId: page.url().split('/').pop() };
}

/** Opens `path` as the browser's history buttons do, without a reload, and waits until it has loaded. */
export async function openPath(page, path) {
  const title = page.getByRole('heading').first();
  const previousTitle = await title.elementHandle();
  await page.evaluate((path) => {
    history.pushState(null, '', `/${path}`);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await previousTitle.waitForElementState('hidden');
  await title.waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}
