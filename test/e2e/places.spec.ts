import {
  createTree,
  getButton,
  getField,
  getText,
  openMenuItem,
  startOffline,
} from './support/app';
import { expect, test } from './support/fixtures';

async function startPlace(page, name) {
  await getButton(page, 'Add a place').click();
  await getField(page, 'Place name').fill(name);
}

test.beforeEach(async ({ page }) => {
  await startOffline(page);
  await createTree(page, 'Test');
  await openMenuItem(page, 'Places');
});

test('a place found by its historic name opens from the map', async ({ page }) => {
  await startPlace(page, 'Breslau, Prussia');
  await getButton(page, 'Look up coordinates').click();
  await expect(page.getByText(/^Found Wrocław/)).toBeVisible();
  await getButton(page, 'Save').click();
  await getText(page, 'Added the place “Breslau, Prussia”').click();

  await page.getByRole('radio', { name: 'Map' }).click();
  await page.getByRole('img', { name: 'Map of 1 place' }).click();

  await expect(getText(page, '51.1° N, 17.03° E')).toBeVisible();
});

test('looking up all places asks about the ambiguous one', async ({ page }) => {
  for (const name of ['Oslo, Norway', 'Springfield, USA']) {
    await startPlace(page, name);
    await getButton(page, 'Save').click();
  }
  await getText(page, 'Added the place “Springfield, USA”').click();
  await getButton(page, 'Look up').click();

  await getButton(page, 'Put 1 place on the map').click();
  await page.getByRole('button', { name: 'Springfield, USA' }).click();
  await page.getByRole('button', { name: 'Sangamon County, Illinois' }).click();

  await expect(getText(page, 'Every place is on the map')).toBeVisible();
});
