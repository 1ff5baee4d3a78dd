import { expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { MeasuredView } from '@/components/canvas/MeasuredView';
import { updateSettings } from '@/state/settings';
import { createSampleDevice, renderApp } from './render-app';

const WAIT_OPTIONS = { timeout: 30_000 };

async function renderTreeView(view) {
  const { platform, tree } = await createSampleDevice();
  updateSettings({ hasSeenWelcome: true });
  renderApp(platform, `tree/${tree.id}/view?view=${view}`);
  await screen.findByText('Open', {}, WAIT_OPTIONS);
  fireEvent(screen.UNSAFE_getByType(MeasuredView).children[0], 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });
}

it.each(['tree', '3d'])('lets a screen reader refocus the %s view', async (view) => {
  await renderTreeView(view);
  fireEvent(screen.getByLabelText(/^Thomas Alder, father/), 'accessibilityTap');
  expect(
    await screen.findByLabelText(/^Clara Alder, daughter/, {}, WAIT_OPTIONS),
  ).toBeOnTheScreen();
});
