import { beforeEach, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { updateSettings } from '@/state/settings';
import { createSampleDevice, renderApp } from './render-app';

const WAIT_OPTIONS = { timeout: 30_000 };

/** Leaves the form for a new person filled in and unsaved, and returns the database connection. */
async function fillPersonForm() {
  const { platform, tree } = await createSampleDevice();
  renderApp(platform, `tree/${tree.id}/edit-person`);
  fireEvent.changeText(await screen.findByLabelText('Given names', {}, WAIT_OPTIONS), 'Rosa');
  return platform.openDatabase();
}

function waitUntilEditorCloses() {
  return waitFor(() => expect(screen.queryAllByText('Save').length).toBe(0), WAIT_OPTIONS);
}

/** Presses Save and runs `action` while the edit's transaction is blocked. */
async function runDuringSave(connection, action) {
  const { executeScript } = connection;
  let resumeSave;
  jest.spyOn(connection, 'executeScript').mockImplementationOnce(async (sql) => {
    await new Promise((resolve) => (resumeSave = resolve));
    return executeScript(sql);
  });
  fireEvent.press(screen.getByText('Save'));
  await waitFor(() => expect(resumeSave).toBeDefined(), WAIT_OPTIONS);
  await action();
  resumeSave();
  await waitUntilEditorCloses();
}

beforeEach(() => updateSettings({ hasSeenWelcome: true }));

it('saves once when two presses of Save arrive before a render', async () => {
  const { platform, tree } = await createSampleDevice();
  const personCount = await tree.countRecords('person');
  const [source] = await tree.queries.listRecords('source', {});
  renderApp(platform, `tree/${tree.id}/household`);
  fireEvent.changeText(await screen.findByLabelText('Given names', {}, WAIT_OPTIONS), 'Rosa');
  fireEvent.press(screen.getByText('Choose or add a source'));
  fireEvent.press(await screen.findByText(source.title, {}, WAIT_OPTIONS));
  fireEvent.changeText(screen.getByLabelText(/^Date/), '1881');

  await act(async () => {
    fireEvent.press(screen.getByText('Save'));
    fireEvent.press(screen.getByText('Save'));
  });
  await waitUntilEditorCloses();
  expect(await tree.countRecords('person')).toBe(personCount + 1);
});

it('closes the keyboard when a save starts', async () => {
  const connection = await fillPersonForm();
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await runDuringSave(connection, () => expect(dismiss).toHaveBeenCalled());
});

it('accepts no text during a save', async () => {
  const connection = await fillPersonForm();
  await runDuringSave(connection, async () => {
    await userEvent.type(screen.getByLabelText('Given names'), 'x');
    expect(screen.getByLabelText('Given names').props.value).toBe('Rosa');
  });
});

it('does not offer to discard a form that is being saved', async () => {
  const connection = await fillPersonForm();
  await runDuringSave(connection, async () => {
    await userEvent.press(screen.getByLabelText('Close'));
    expect(screen.queryAllByText('Keep editing').length).toBe(0);
  });
});
