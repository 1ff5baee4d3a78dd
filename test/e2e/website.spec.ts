import { AxeBuilder } from '@axe-core/playwright';
import { strToU8, zipSync } from 'fflate';
import { getButton, getField, getText, openMenuItem } from './support/app';
import { expect, signIn, test } from './support/cloud';
import { importFile } from './support/import';
import { createPhoto } from './support/pictures';

const SITE_PASSWORD = 'acorns and oaks';
const LOCATION = 'GPS 53.9591N 1.0815W';

const GEDCOM = `0 HEAD | 1 CHAR UTF-8
  0 @I1@ INDI | 1 NAME Ada /Oakley/ | 1 SEX F | 1 BIRT | 2 DATE 1900 | 2 PLAC York | 1 DEAT | 2 DATE 1995
  1 OBJE | 2 FILE ada.jpg
  0 @I2@ INDI | 1 NAME Basil /Oakley/ | 1 SEX M | 1 BIRT | 2 DATE 1870 | 1 DEAT | 2 DATE 1940
  0 @I3@ INDI | 1 NAME Lively /Youngster/ | 1 BIRT | 2 DATE 2020
  0 @F1@ FAM | 1 HUSB @I2@ | 1 CHIL @I1@
  0 @F2@ FAM | 1 WIFE @I1@ | 1 CHIL @I3@
  0 TRLR`.replace(/ \| |\n +/g, '\n');

/** Inserts an APP1 segment, which is where cameras record the location. */
function addLocation(jpeg) {
  const payload = Buffer.from(`http://ns.adobe.com/xap/1.0/\0${LOCATION}`);
  const header = Buffer.of(0xff, 0xe1, 0, payload.length + 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, payload, jpeg.subarray(2)]);
}

/** Opens the publisher of a new local tree, and returns the path of its site. */
async function openPublisher(page) {
  const [slug] = (await signIn(page)).split('@');
  const photo = await createPhoto(page, 'ada.jpg');
  const archive = zipSync({ 'gedcom.ged': strToU8(GEDCOM), 'ada.jpg': addLocation(photo.buffer) });
  await importFile(page, { name: 'Oakley.gdz', buffer: Buffer.from(archive) });
  await openMenuItem(page, 'Website');
  await getField(page, 'Address').fill(slug);
  return `/sites/${slug}/`;
}

async function publishSite(page, buttonName = 'Publish') {
  await getButton(page, buttonName).click();
  await getText(page, 'Your website is online').click();
}

async function submitPassword(visitor, password) {
  await visitor.getByLabel('Password').fill(password);
  await getButton(visitor, 'Open the website').click();
}

async function startTreeDeletion(page) {
  await getButton(page, 'Options for Oakley').click();
  await getButton(page, 'Delete tree').click();
  await getButton(page, 'Delete for good').click();
}

async function getStatus(page, path) {
  return (await page.request.get(path)).status();
}

test('publishes with a password, republishes and unpublishes', async ({ page, openDevice }) => {
  const path = await openPublisher(page);
  const visitor = await openDevice();
  const heading = visitor.getByRole('heading', { level: 1 });

  await test.step('refuses a short password', async () => {
    await page.getByRole('switch', { name: 'Ask for a password' }).click();
    await getField(page, 'Website password').fill('acorns');
    await getButton(page, 'Publish').click();
    await expect(getText(page, 'Use at least 8 characters.')).toBeVisible();
  });

  await test.step('admits only the visitor with the password', async () => {
    await getField(page, 'Website password').fill(SITE_PASSWORD);
    await publishSite(page);
    expect((await visitor.goto(path)).status()).toBe(403);
    await submitPassword(visitor, 'a wrong password');
    await expect(visitor.getByRole('alert')).toContainText('That is not the password');
    await submitPassword(visitor, SITE_PASSWORD);
    await expect(heading).toHaveText('Oakley');
  });

  await test.step('finds a person, with a portrait that has no location', async () => {
    await visitor.getByLabel('Find a person').fill('ada');
    await getButton(visitor, 'Search').click();
    await visitor.getByRole('link', { name: 'Ada Oakley' }).click();
    await expect(heading).toHaveText('Ada Oakley');
    await expect(visitor.getByRole('link', { name: 'Living' })).toBeVisible();
    const portrait = visitor.locator('.profile img');
    await expect(portrait).toHaveJSProperty('naturalWidth', 400);
    const fileName = (await portrait.getAttribute('src')).replace('-small', '');
    const response = await visitor.request.get(path + fileName);
    expect(response.headers()['content-type']).toBe('image/jpeg');
    expect((await response.body()).includes(LOCATION)).toBe(false);
  });

  await test.step('is accessible in light and dark', async () => {
    for (const colorScheme of ['light', 'dark']) {
      await visitor.emulateMedia({ colorScheme });
      const builder = new AxeBuilder({ page: visitor }).options({ preload: false });
      expect((await builder.analyze()).violations).toEqual([]);
    }
  });

  await test.step('republishes without signing the visitor out', async () => {
    await getField(page, 'Website title').fill('The Oakleys of York');
    await publishSite(page, 'Publish again');
    await visitor.goto(path);
    await expect(heading).toHaveText('The Oakleys of York');
  });

  await test.step('unpublishes', async () => {
    await getButton(page, 'Unpublish').click();
    await getButton(page, 'Take it down').click();
    await expect(getText(page, 'Not published')).toBeVisible();
    await visitor.reload();
    await expect(heading).toHaveText('There is no website here');
  });
});

test('takes the website down with its local tree', async ({ page }) => {
  const path = await openPublisher(page);
  await publishSite(page);
  expect(await getStatus(page, path)).toBe(200);
  await page.goto('/');
  await startTreeDeletion(page);
  await expect.poll(() => getStatus(page, path)).toBe(404);
});

test('lists the website of a tree that was deleted offline under the account', async ({ page }) => {
  const path = await openPublisher(page);
  await publishSite(page);
  await page.goto('/');
  await page.route('**/publish', (route) => route.abort());
  await startTreeDeletion(page);
  await getButton(page, 'Delete the tree anyway').click();
  await getText(page, 'Create your first tree').waitFor();
  await page.goto('/settings/account');
  await getButton(page, 'Delete the website “Oakley”').click();
  await getButton(page, 'Delete website').click();
  await expect.poll(() => getStatus(page, path)).toBe(404);
});
