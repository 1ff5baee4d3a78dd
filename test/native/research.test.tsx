import { expect, it, jest } from '@jest/globals';
import { NATIVE_RETURN_URL } from '@kinbough/core/protocol/research';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { updateSettings } from '@/state/settings';
import { createLinkingOptions } from '../../frontend/app/linking';
import { createSampleDevice, renderApp } from './render-app';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

it('opens a portal in the in-app browser', async () => {
  const { platform, tree } = await createSampleDevice();
  const [nora] = await tree.queries.listRecords('person', { search: 'Nora' });
  updateSettings({ hasSeenWelcome: true });
  renderApp(platform, `tree/${tree.id}/research?personId=${nora.id}`);
  fireEvent.press(await screen.findByText('WikiTree', {}, { timeout: 30_000 }));
  await waitFor(() =>
    expect(openBrowserAsync).toHaveBeenCalledWith('https://www.wikitree.com/genealogy/Quinlan'),
  );
});

// Android delivers this address to the navigator as well as to the sign-in session.
it('does not navigate on the address that ends a sign-in', () => {
  const { getStateFromPath, config } = createLinkingOptions();
  const path = `${NATIVE_RETURN_URL.replace('kinbough://', '')}?code=c`;
  expect(getStateFromPath(path, config)).toBeUndefined();
});
