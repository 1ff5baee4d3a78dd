import { getButton, getField, getText, openPerson, openSampleTree, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { interceptOutsideRequests, researchPerson } from './support/research';

/** Leaves the Person editor open with an unsaved change. */
async function editArthursName(page) {
  await openSampleTree(page);
  await openPerson(page, 'Arthur Alder');
  await getButton(page, 'Edit').click();
  await getField(page, 'Given names').fill('Artie');
}

test('Space operates switches and radio buttons', async ({ page }) => {
  await page.goto('/settings');
  const controls = [page.getByRole('radio', { name: 'Dark' }), page.getByRole('switch').first()];
  for (const control of controls) {
    await expect(control).not.toBeChecked();
    await control.press('Space');
    await expect(control).toBeChecked();
  }
});

test('Enter follows a link', async ({ page, context }) => {
  const urls = await interceptOutsideRequests(context);
  await openSampleTree(page);
  await researchPerson(page, 'Arthur Alder');
  await page.getByRole('link').first().press('Enter');
  await expect.poll(() => urls).toHaveLength(1);
});

test('Escape closes a sheet and returns the focus', async ({ page }) => {
  await page.goto('/settings');
  await getButton(page, 'Help').press('Enter');
  await expect(getButton(page, 'Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Help')).toBeFocused();
});

test('the Tab key skips the controls of a covered tab', async ({ page }) => {
  await openSampleTree(page);
  await openTab(page, 'People');
  await getButton(page, 'Help').press('Shift+Tab');
  await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
});

test('the focus returns to the row that opened a screen', async ({ page }) => {
  await openSampleTree(page);
  await openTab(page, 'More');
  await getButton(page, 'Sources').press('Enter');
  await getButton(page, 'Back').press('Enter');
  await expect(getButton(page, 'Sources')).toBeFocused();
});

test('a second Enter does not confirm a destructive dialog', async ({ page }) => {
  await editArthursName(page);
  await getButton(page, 'Close').press('Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Enter');
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Given names')).toHaveValue('Artie');
});

test("the document's language follows the app's", async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'English').click();
  await getText(page, 'Deutsch').click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});

test('the back button retraces tabs and screens', async ({ page }) => {
  await openSampleTree(page);
  await openTab(page, 'Charts');
  await openPerson(page, 'Arthur Alder');
  await expect(page).toHaveURL(/\/person\//);
  for (const name of ['People', 'Charts', 'Tree']) {
    await page.goBack();
    await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
  }
});

test('the back button closes the sheet of the tab that it leaves', async ({ page }) => {
  await openSampleTree(page);
  await openTab(page, 'Charts');
  await getButton(page, 'Fan chart').click();
  await page.getByRole('dialog').waitFor();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the back button cancels the confirmation of the screen that it leaves', async ({ page }) => {
  await openSampleTree(page);
  await openPerson(page, 'Arthur Alder');
  await getButton(page, 'Delete person').click();
  await page.getByRole('dialog').waitFor();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the back button asks before it discards changes', async ({ page }) => {
  await editArthursName(page);

  await page.goBack();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Given names')).toHaveValue('Artie');
  await expect(page).toHaveURL(/\/edit-person\//);

  await page.goBack();
  await getButton(page, 'Discard').click();
  await expect(page).toHaveURL(/\/person\//);
});

test("after a reload, the header's back button leads through the parent screens", async ({
  page,
}) => {
  await openSampleTree(page);
  await openPerson(page, 'Arthur Alder');
  await getButton(page, 'Edit').click();
  await expect(page).toHaveURL(/\/edit-person\//);
  await page.reload();

  await getButton(page, 'Close').click();
  await expect(page).toHaveURL(/\/person\/[\w-]+$/);
  await getButton(page, 'Back').click();
  await expect(page).toHaveURL(/\/people$/);
});

test("a dialog's panel takes the focus without a focus ring", async ({ page }) => {
  await editArthursName(page);
  await getButton(page, 'Close').press('Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCSS('outline-style', 'none');
});

test('the tab labels use the font of the other text', async ({ page }) => {
  await openSampleTree(page);
  const expectedFont = await getText(page, 'Home').evaluate(
    (element) => getComputedStyle(element).fontFamily,
  );
  await expect(getText(page, 'More')).toHaveCSS('font-family', expectedFont);
});
