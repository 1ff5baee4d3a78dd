import { getButton, getField, getText, openMenuItem, openSampleTree } from './support/app';
import { expect, test } from './support/fixtures';
import { chooseFile, downloadFile } from './support/import';
import { createPhoto } from './support/pictures';

/** A JPEG APP1 segment whose only EXIF tag says to turn the picture a quarter clockwise. */
const EXIF_QUARTER_TURN = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

async function addToGallery(page, file) {
  await openMenuItem(page, 'Photos and documents');
  await getButton(page, 'Add a photo or document').click();
  const source = file.mimeType === 'image/jpeg' ? 'Choose from photos' : 'Choose a file';
  await chooseFile(page, source, file);
}

test.beforeEach(({ page }) => openSampleTree(page));

test('a thumbnail is small and upright', async ({ page }) => {
  const photo = await createPhoto(page, 'Pier.jpg', { width: 1600, height: 800 });
  const buffer = Buffer.concat([
    photo.buffer.subarray(0, 2),
    EXIF_QUARTER_TURN,
    photo.buffer.subarray(2),
  ]);
  await addToGallery(page, { ...photo, buffer });

  const thumbnail = getButton(page, 'Pier.jpg').locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 200);
  await expect(thumbnail).toHaveJSProperty('naturalHeight', 400);
});

test('a linked photo is the person’s portrait after a restart', async ({ page }) => {
  await addToGallery(page, await createPhoto(page, 'Pier.jpg'));
  await getButton(page, 'Pier.jpg').click();
  await getButton(page, 'Edit details').click();
  await getField(page, 'Caption').fill('On the pier');
  await getButton(page, 'Link a person').click();
  await page.getByRole('button', { name: 'Arthur Alder' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'On the pier' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Arthur Alder' }).locator('img')).toBeVisible();
});

test('the viewer enlarges a photo beyond the screen', async ({ page }) => {
  await addToGallery(page, await createPhoto(page, 'Pier.jpg'));
  await getButton(page, 'Pier.jpg').click();
  await getButton(page, 'Enlarge').click();
  await page.getByRole('img', { name: 'Pier.jpg' }).hover();
  const picture = page.locator('img').filter({ visible: true });
  const getWidth = async () => (await picture.boundingBox()).width;
  await expect.poll(getWidth).toBeLessThan(page.viewportSize().width);

  await page.mouse.wheel(0, -300);

  await expect.poll(getWidth).toBeGreaterThan(page.viewportSize().width);
});

test('a document is handed back unchanged', async ({ page }) => {
  const buffer = Buffer.from('%PDF-1.4 will');
  await addToGallery(page, { name: 'Will.pdf', mimeType: 'application/pdf', buffer });
  await getButton(page, 'Will.pdf').click();

  const download = await downloadFile(page, 'Open or share');

  expect(download.buffer).toEqual(buffer);
});

test('a crest chosen in a discarded form leaves no record', async ({ page }) => {
  await openMenuItem(page, 'Tree details');
  await getButton(page, 'Choose a crest').click();
  await chooseFile(page, 'Choose a file', await createPhoto(page, 'Crest.jpg'));
  await expect(getButton(page, 'Remove crest')).toBeVisible();

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();

  await openMenuItem(page, 'Photos and documents');
  await expect(getText(page, 'No photos or documents yet')).toBeVisible();
});

test('closing the picker of existing photos returns the focus', async ({ page }) => {
  await openMenuItem(page, 'Tree details');
  await getButton(page, 'Choose a crest').press('Enter');
  await getButton(page, 'Use one from this tree').press('Enter');
  await getField(page, 'Search').press('Escape');
  await expect(getButton(page, 'Choose a crest')).toBeFocused();
});
