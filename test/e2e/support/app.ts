// Screens lower in the stack stay in the document, so these locators match visible elements only.

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export async function startOffline(page) {
  await page.goto('/');
  await getButton(page, 'Use offline only').click();
}

/** Creates an empty tree from the Trees screen and opens it. */
export async function createTree(page, name) {
  await getButton(page, 'New tree').click();
  await getField(page, 'Tree name').fill(name);
  await getButton(page, 'Create tree').click();
  await page.getByRole('tab', { name: 'More' }).waitFor();
}

export async function openSampleTree(page) {
  await page.goto('/');
  await getButton(page, 'Explore a sample family').click();
  await page.getByRole('tab', { name: 'More' }).waitFor();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export async function openMenuItem(page, name) {
  await openTab(page, 'More');
  await getButton(page, name).click();
}

/** Opens a person's page through the People tab. */
export async function openPerson(page, name) {
  await openTab(page, 'People');
  await getField(page, 'Search names').fill(name);
  await page.getByRole('button', { name }).first().click();
}
