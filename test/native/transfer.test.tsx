import { expect, it } from '@jest/globals';
import { collectBytes, createMemoryFile } from '@kinbough/core/files/byte-streams';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { updateSettings } from '@/state/settings';
import { createSampleDevice, renderApp } from './render-app';

const QUERY_OPTIONS = { timeout: 20_000 };

/** Returns a device whose file picker offers the files that went to its share sheet. */
async function createDeviceWithShareSheet() {
  const { platform, tree } = await createSampleDevice();
  const sharedFiles = [];
  const files = {
    ...platform.files,
    pickFiles: async () => sharedFiles,
    async createOutputFile(name, _mimeType, write) {
      const file = createMemoryFile(name, await collectBytes(write));
      return { name, size: file.size, shareFile: async () => sharedFiles.push(file) };
    },
  };
  return { platform: { ...platform, files }, tree, sharedFiles };
}

async function pressButton(label) {
  fireEvent.press(await screen.findByText(label, {}, QUERY_OPTIONS));
}

it.each([
  ['backup', 'Save a backup', 'Restore a backup', /Restored a tree with \d+ persons/],
  ['export', 'Export', 'Import GEDCOM', /\d+ persons imported/],
])(
  'reads back the file that the %s screen shares',
  async (path, saveLabel, openLabel, expectedText) => {
    const { platform, tree, sharedFiles } = await createDeviceWithShareSheet();
    updateSettings({ hasSeenWelcome: true });
    renderApp(platform, `tree/${tree.id}/${path}`);
    await pressButton(saveLabel);
    await waitFor(() => expect(sharedFiles).toHaveLength(1), QUERY_OPTIONS);
    screen.unmount();

    renderApp(platform, '');
    await pressButton(openLabel);
    expect(await screen.findByText(expectedText, {}, QUERY_OPTIONS)).toBeTruthy();
  },
);
