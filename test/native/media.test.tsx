import { expect, it } from '@jest/globals';
import { createMemoryFile } from '@kinbough/core/files/byte-streams';
import { fireEvent, screen } from '@testing-library/react-native';
import { updateSettings } from '@/state/settings';
import { createSampleDevice, renderApp } from './render-app';

const findText = (text) => screen.findByText(text, {}, { timeout: 30_000 });

it('offers the file picker when camera access is denied', async () => {
  const { platform, tree } = await createSampleDevice();
  platform.images = { ...platform.images, pickPhotos: async () => 'denied' };
  platform.files = {
    ...platform.files,
    pickFiles: async () => [createMemoryFile('Ana.jpg', new Uint8Array(4))],
  };
  updateSettings({ hasSeenWelcome: true });
  renderApp(platform, `tree/${tree.id}/edit-source`);

  fireEvent.press(await findText('Add a photo or document'));
  const dismissSheet = screen.getByLabelText('Add a photo or document').props.onDismiss;
  fireEvent.press(screen.getByText('Take a photo'));
  dismissSheet();
  await findText('Kinbough has no access');
  fireEvent.press(screen.getByText('Choose a file'));

  expect(await screen.findByLabelText('Remove Ana.jpg')).toBeOnTheScreen();
});
