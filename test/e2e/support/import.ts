import { readFile } from 'node:fs/promises';
import { getButton, openMenuItem } from './app';

/** Presses a button that opens the file picker. `file` is a path or `{ name, buffer }`. */
export async function chooseFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  const payload =
    typeof file === 'string' ? file : { mimeType: 'application/octet-stream', ...file };
  await (await fileChooser).setFiles(payload);
}

/** Imports `file` from the Trees screen and opens the new tree. */
export async function importFile(page, file) {
  await chooseFile(page, 'Import GEDCOM', file);
  await getButton(page, 'Open the tree').click({ timeout: 120_000 });
  await page.getByRole('tab', { name: 'More' }).waitFor();
}

/** Presses a button that downloads a file, and returns `{ name, buffer }`. */
export async function downloadFile(page, buttonName) {
  const pendingDownload = page.waitForEvent('download', { timeout: 120_000 });
  await getButton(page, buttonName).click();
  const download = await pendingDownload;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Exports the open tree with the default options, returns to the tabs and returns the GEDCOM text. */
export async function exportGedcomText(page) {
  await openMenuItem(page, 'Export GEDCOM');
  const { buffer } = await downloadFile(page, 'Export');
  await getButton(page, 'Done').click();
  return buffer.toString();
}
