import { expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { getRecord } from '@kinbough/core/store/tree-reader';
import { updateSettings } from '@/state/settings';
import { createSampleDevice, renderApp } from './render-app';

const WAIT_OPTIONS = { timeout: 30_000 };

/** Opens `getPath(id)` within the sample tree, for the first record of `kind` that matches `search`. */
async function renderRecordScreen(kind, search, getPath) {
  const { platform, tree } = await createSampleDevice();
  const [{ id }] = await tree.queries.listRecords(kind, { search });
  updateSettings({ hasSeenWelcome: true });
  renderApp(platform, `tree/${tree.id}/${getPath(id)}`);
  return { tree, id };
}

it('saves the markers and the match of an mtDNA test', async () => {
  const { tree, id } = await renderRecordScreen('person', 'Hugo', (id) => `edit-person/${id}`);
  fireEvent.press(await screen.findByText('DNA', {}, WAIT_OPTIONS));
  fireEvent.press(screen.getByText('Add a DNA test'));
  fireEvent.press(await screen.findByText('mtDNA'));
  fireEvent.changeText(await screen.findByLabelText('Markers'), 'HVR1: 16129A, 16223T');
  fireEvent.changeText(await screen.findByLabelText('Match'), 'Ana Test');
  fireEvent.press(await screen.findByText('Save'));
  await screen.findByText('Undo', {}, WAIT_OPTIONS);

  expect((await getRecord(tree, 'person', id)).dnaTests).toMatchObject([
    { kind: 'mtDNA', matchName: 'Ana Test', markers: [{ name: 'HVR1', value: '16129A, 16223T' }] },
  ]);
});

it("shows a place's country on its page", async () => {
  await renderRecordScreen('place', 'Whitby', (id) => `place/${id}`);
  expect(await screen.findByText('United Kingdom', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

it('ignores an unknown relation and sex in the address of a new relative', async () => {
  await renderRecordScreen(
    'person',
    'Arthur',
    (id) => `person/${id}/add-relative?relation=par&sex=q`,
  );
  expect(await screen.findByRole('radio', { name: 'Parent' }, WAIT_OPTIONS)).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Unknown' })).toBeChecked();
});

it("offers an editor the crest on a book's title page", async () => {
  const { platform, tree } = await createSampleDevice();
  const connection = await platform.openDatabase();
  await connection.executeStatement("UPDATE trees SET role = 'editor'", []);
  updateSettings({ hasSeenWelcome: true });
  renderApp(platform, `tree/${tree.id}/edit-book`);
  expect(await screen.findByText('Choose a crest', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

it('shows in Tree details when the tree was created', async () => {
  const { platform, tree } = await createSampleDevice();
  const connection = await platform.openDatabase();
  await connection.executeStatement('UPDATE trees SET created_at = ?', [
    new Date(2020, 2, 3, 9, 30).getTime(),
  ]);
  updateSettings({ hasSeenWelcome: true });
  renderApp(platform, `tree/${tree.id}/details`);
  expect(
    await screen.findByText(/^Added to this device: .*2020, 09:30$/, {}, WAIT_OPTIONS),
  ).toBeOnTheScreen();
});
