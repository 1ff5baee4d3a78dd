import { getButton, getField, openSampleTree } from './support/app';
import { fillFields, saveForm } from './support/editors';
import { expect, test } from './support/fixtures';

const getCanvas = (page, name = '') => page.getByLabel(`family tree around ${name}`);

/** Returns the middle of a card's text once the camera has stopped. The canvas takes all pointer events. */
async function getCardCenter(page, text) {
  const card = getCanvas(page).getByText(text, { exact: true });
  await (await card.elementHandle()).waitForElementState('stable');
  const { x, y, width, height } = await card.boundingBox();
  return { x: x + width / 2, y: y + height / 2, width };
}

const getCardButton = (page, name) => page.getByRole('button', { name });

async function dragCanvas(page, distance) {
  await page.mouse.move(20, 600);
  await page.mouse.down();
  await page.mouse.move(20 + distance, 600, { steps: 8 });
  await page.mouse.up();
}

/** Spreads two fingers to both sides of the point `{ x, y }`. */
async function pinchOut(page, { x, y }) {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: x + offset, y })),
    });
  await sendTouches('touchStart', [-30, 30]);
  for (let offset = 40; offset <= 120; offset += 10)
    await sendTouches('touchMove', [-offset, offset]);
  await sendTouches('touchEnd', []);
}

test.beforeEach(({ page }) => openSampleTree(page));

test('tapping a card refocuses the tree', async ({ page }) => {
  const { x, y } = await getCardCenter(page, 'Thomas');
  await page.mouse.click(x, y);
  await expect(getCanvas(page, 'Thomas Alder')).toContainText('Margaret');
});

test('holding a card opens the person', async ({ page }) => {
  const { x, y } = await getCardCenter(page, 'Thomas');
  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect(page.getByRole('heading', { name: 'Thomas Alder' }).first()).toBeVisible();
});

test('the Tab key reaches the focus card first', async ({ page }) => {
  await getCanvas(page).waitFor();
  await page.getByRole('radio', { name: '3D' }).press('Tab');
  await expect(getCardButton(page, 'Clara Alder')).toBeFocused();
});

test('Enter on a card refocuses the tree', async ({ page }) => {
  await getCardButton(page, 'Thomas Alder, father').press('Enter');
  await expect(getCanvas(page, 'Thomas Alder')).toBeVisible();
  await expect(getCardButton(page, 'Thomas Alder')).toBeFocused();
});

test('Enter on the focus card opens the person', async ({ page }) => {
  await getCardButton(page, 'Clara Alder').press('Enter');
  await expect(page).toHaveURL(/\/person\//);
});

test('the camera follows the keyboard focus', async ({ page }) => {
  await getCardButton(page, 'Arthur Alder').focus();
  await expect.poll(async () => (await getCardCenter(page, 'Arthur')).x).toBeCloseTo(195, -1);
});

test('the focus card stays centred when the window is resized', async ({ page }) => {
  await getCanvas(page).waitFor();
  await page.setViewportSize({ width: 1000, height: 700 });
  await expect.poll(async () => (await getCardCenter(page, 'Clara')).x).toBeCloseTo(500, -1);
});

test('dragging pans the tree', async ({ page }) => {
  const before = await getCardCenter(page, 'Clara');
  await dragCanvas(page, 120);
  await expect
    .poll(async () => (await getCardCenter(page, 'Clara')).x)
    .toBeGreaterThan(before.x + 60);
});

test('the wheel zooms the tree', async ({ page }) => {
  const before = await getCardCenter(page, 'Clara');
  await page.mouse.move(before.x, before.y);
  await page.mouse.wheel(0, -300);
  await expect
    .poll(async () => (await getCardCenter(page, 'Clara')).width)
    .toBeGreaterThan(before.width * 1.5);
});

test('a pinch zooms around the fingers', async ({ page }) => {
  const before = await getCardCenter(page, 'Clara');
  await pinchOut(page, before);
  await expect
    .poll(async () => (await getCardCenter(page, 'Clara')).width)
    .toBeGreaterThan(before.width * 1.5);
  expect((await getCardCenter(page, 'Clara')).y).toBeCloseTo(before.y, -1);
});

test('the plus on the focus card adds a relative', async ({ page }) => {
  const canvas = getCanvas(page, 'Clara Alder');
  await canvas.locator('circle').last().click({ force: true });
  await fillFields(page, { 'Given names': 'Nora' });
  await saveForm(page);
  await expect(canvas).toContainText('Nora');
});

test('finding a person centres the tree on them', async ({ page }) => {
  await getButton(page, 'Find in the tree').click();
  await getField(page, 'Search').fill('helene');
  await page.getByRole('dialog').getByRole('button', { name: 'Hélène Dufresne' }).click();
  await expect(getCanvas(page, 'Hélène Dufresne')).toBeVisible();
});

test('dragging rotates the 3D view', async ({ page }) => {
  await page.getByRole('radio', { name: '3D' }).click();
  const before = await getCardCenter(page, 'Thomas Alder');
  await dragCanvas(page, 300);
  await expect
    .poll(async () => (await getCardCenter(page, 'Thomas Alder')).x)
    .toBeGreaterThan(before.x + 60);
});

test('tapping a person refocuses the 3D view', async ({ page }) => {
  await page.getByRole('radio', { name: '3D' }).click();
  const { x, y } = await getCardCenter(page, 'Thomas Alder');
  await page.mouse.click(x, y);
  await expect(getCanvas(page, 'Thomas Alder')).toContainText('Margaret Alder');
});
