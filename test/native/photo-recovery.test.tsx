import { describe, expect, it, jest } from '@jest/globals';
import { createMemoryFile } from '@kinbough/core/files/byte-streams';
import { readAllRecords } from '@kinbough/core/store/tree-reader';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { takeInterruptedRequest } from '@/services/photo-request';
import { useOverlays } from '@/state/overlays';
import { updateSettings } from '@/state/settings';
import { createSampleDevice, launchApp, renderApp } from './render-app';

const WAIT_OPTIONS = { timeout: 30_000 };

const findText = (text) => screen.findByText(text, {}, WAIT_OPTIONS);

/** Types a title into a new source and opens the camera, which answers with `cameraResult`. */
async function openCameraFromForm(cameraResult, pendingPhotos = []) {
  const { platform, tree } = await createSampleDevice();
  const pickPhotos = jest.fn(() => cameraResult);
  platform.images = {
    ...platform.images,
    pickPhotos,
    takePendingPhotos: async () => pendingPhotos,
  };
  updateSettings({ hasSeenWelcome: true });
  useOverlays.setState({ dialogs: [] });
  renderApp(platform, `tree/${tree.id}/edit-source`);

  const addButton = await findText('Add a photo or document');
  fireEvent.changeText(screen.getByLabelText('Source title'), 'Parish register');
  fireEvent.press(addButton);
  const dismissSheet = screen.getByLabelText('Add a photo or document').props.onDismiss;
  fireEvent.press(screen.getByText('Take a photo'));
  act(dismissSheet);
  await waitFor(() => expect(pickPhotos).toHaveBeenCalled(), WAIT_OPTIONS);
  return { platform, tree };
}

describe('when the system closes the app while the camera is open', () => {
  async function restartWithPhotos(pendingPhotos) {
    const device = await openCameraFromForm(new Promise(() => {}), pendingPhotos);
    screen.unmount();
    launchApp(device.platform);
    await findText('Your phone restarted Kinbough');
    return device;
  }

  it('the photo is stored in the tree', async () => {
    const bytes = Uint8Array.of(1, 2, 3);
    const { platform, tree } = await restartWithPhotos([createMemoryFile('Ana.jpg', bytes)]);
    const [{ fileKey }] = await readAllRecords(tree, 'media');
    expect(await platform.mediaFiles.readFile(tree.id, fileKey)).toEqual(bytes);
  });

  it('the form reopens with its typed text', async () => {
    await restartWithPhotos([]);
    fireEvent.press(screen.getByText('OK'));
    expect(await screen.findByDisplayValue('Parish register', {}, WAIT_OPTIONS)).toBeOnTheScreen();
  });

  it('the user is told if no photo arrived', async () => {
    await restartWithPhotos([]);
    expect(screen.getByText(/^No photo arrived/)).toBeOnTheScreen();
  });
});

it('leaves no request to resume after the camera returns', async () => {
  await openCameraFromForm(Promise.resolve([createMemoryFile('Ana.jpg', new Uint8Array(4))]));
  await screen.findByLabelText('Remove Ana.jpg', {}, WAIT_OPTIONS);
  expect(await takeInterruptedRequest()).toBeUndefined();
});
