import { createTree, getButton, getField, openPerson, openTab, startOffline } from './app';

/** `textsByLabel` maps the labels of text fields to what to type into them. */
export async function fillFields(scope, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await getField(scope, label).fill(text);
}

/** Saves the open editor and waits until it has closed. */
export async function saveForm(page) {
  await getButton(page, 'Save').click();
  await getButton(page, 'Save').waitFor({ state: 'hidden' });
}

/** Starts offline with an empty tree and opens the form for its first person. */
export async function openFirstPersonForm(page) {
  await startOffline(page);
  await createTree(page, 'Test family');
  await openTab(page, 'People');
  await getButton(page, 'Add the first person').click();
}

/** Starts offline with a tree that holds only Ana Test, and opens her page. */
export async function startWithPerson(page, textsByLabel = {}) {
  await openFirstPersonForm(page);
  await fillFields(page, { 'Given names': 'Ana', Surname: 'Test', ...textsByLabel });
  await saveForm(page);
  await openPerson(page, 'Ana');
}

/** Adds a new relative through a button of the open Person page, such as "Add father". */
export async function addRelative(page, buttonName, givenName) {
  await getButton(page, buttonName).click();
  await fillFields(page, { 'Given names': givenName, Surname: 'Test' });
  await saveForm(page);
}
