import { describe, expect, it } from '@jest/globals';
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

describe('a UTF-8 file that is labelled ANSI', () => {
  const text = '0 HEAD\n1 CHAR ANSI\n0 @I1@ INDI\n1 NAME José /Müller/\n0 TRLR\n';

  async function createDeviceWithFile() {
    const device = await createDeviceWithShareSheet();
    device.sharedFiles.push(createMemoryFile('family.ged', new TextEncoder().encode(text)));
    updateSettings({ hasSeenWelcome: true });
    return device;
  }

  it.each([
    ['its receipt', () => '', 'Import GEDCOM'],
    ['the review before a merge', (treeId) => `tree/${treeId}/import`, 'Choose a file'],
  ])('is read again from %s', async (_title, getPath, pickLabel) => {
    const { platform, tree } = await createDeviceWithFile();
    renderApp(platform, getPath(tree.id));
    await pressButton(pickLabel);
    await screen.findByText('JosÃ© MÃ¼ller', {}, QUERY_OPTIONS);
    await pressButton('Read in another encoding');
    await pressButton('Unicode (UTF-8)');
    await screen.findByText('Encoding used: Unicode (UTF-8)', {}, QUERY_OPTIONS);
    expect(screen.getByText('José Müller')).toBeTruthy();
  });
});
