import { expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { updateSettings } from '@/state/settings';
import { SCREENS } from '../../frontend/app/screens';
import { TAB_DEFINITIONS } from '../../frontend/app/tabs/tab-definitions';
import { createSampleDevice, renderApp } from './render-app';

const WAIT_OPTIONS = { timeout: 30_000 };

const PATHS = [
  ...SCREENS.map(([, { path }]) => path),
  ...Object.values(TAB_DEFINITIONS).map(({ path }) => `tree/:treeId/${path}`),
  'tree/:treeId/view?view=tree',
  'tree/:treeId/view?view=3d',
];

/** Replaces each parameter such as `:personId` with the id of the tree's first record of that kind. */
async function fillPath(pathPattern, tree) {
  let path = pathPattern.replace(':treeId', tree.id);
  for (const [parameter, kind] of path.matchAll(/:(\w+)Id\??/g)) {
    const [record] = await tree.queries.listRecords(kind, { limit: 1 });
    path = path.replace(parameter, record?.id ?? 'missing');
  }
  return path;
}

it.each(PATHS)('renders /%s with its help', async (pathPattern) => {
  const { platform, tree } = await createSampleDevice();
  updateSettings({ hasSeenWelcome: true });
  renderApp(platform, await fillPath(pathPattern, tree));
  await screen.findByLabelText('Help', {}, WAIT_OPTIONS);
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0), WAIT_OPTIONS);
  expect(screen.queryByText('That did not work')).toBeNull();
});

it('leads from Welcome to Trees', async () => {
  const { platform } = await createSampleDevice();
  updateSettings({ hasSeenWelcome: false });
  renderApp(platform, '');
  fireEvent.press(await screen.findByText('Use offline only', {}, WAIT_OPTIONS));
  expect(await screen.findByText('The Alder family', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});
