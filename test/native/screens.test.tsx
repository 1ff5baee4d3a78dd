import { expect, it, jest } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import * as personHeader from '@/components/person/PersonHeader';
import { updateSettings } from '@/state/settings';
import { createLinkingOptions } from '../../frontend/app/linking';
import { SCREENS } from '../../frontend/app/screens';
import { TAB_DEFINITIONS } from '../../frontend/app/tabs/tab-definitions';
import { getScreenPaths, SIGN_IN_PATHS } from '../support/screen-paths';
import { addScreenRecords } from '../support/screen-records';
import { createSampleDevice, renderApp } from './render-app';

const WAIT_OPTIONS = { timeout: 30_000 };

function getAllPaths(ids = {}) {
  return { ...SIGN_IN_PATHS, ...getScreenPaths(ids) };
}

async function renderScreen(name) {
  const { platform, tree } = await createSampleDevice();
  const paths = getAllPaths(await addScreenRecords(tree));
  updateSettings({ hasSeenWelcome: true });
  renderApp(platform, paths[name]);
}

it('has a test address for every registered route', () => {
  const { config } = createLinkingOptions();
  const routeNames = Object.values(getAllPaths()).map(
    (path) => findFocusedRoute(getStateFromPath(path, config)).name,
  );
  const expectedNames = [...SCREENS.map(([name]) => name), ...Object.keys(TAB_DEFINITIONS)];
  expect(new Set(routeNames)).toEqual(new Set(expectedNames));
});

it.each(Object.keys(getAllPaths()))('renders %s with its content and help', async (name) => {
  await renderScreen(name);
  await screen.findByLabelText('Help', {}, WAIT_OPTIONS);
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0), WAIT_OPTIONS);
  expect(screen.queryByText(/^(That did not work|This entry is gone)$/)).toBeNull();
});

it('leads from Welcome to Trees', async () => {
  const { platform } = await createSampleDevice();
  updateSettings({ hasSeenWelcome: false });
  renderApp(platform, '');
  fireEvent.press(await screen.findByText('Use offline only', {}, WAIT_OPTIONS));
  expect(await screen.findByText('The Alder family', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

it('leads back to the parent of a screen that crashed', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const headerSpy = jest.spyOn(personHeader, 'PersonHeader').mockImplementation(() => {
    throw new Error('Render failed');
  });
  await renderScreen('Person');
  await screen.findByText('This screen stopped working', {}, WAIT_OPTIONS);
  headerSpy.mockRestore();

  fireEvent.press(screen.getByText('Back'));

  expect(await screen.findByLabelText('Search names', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});
