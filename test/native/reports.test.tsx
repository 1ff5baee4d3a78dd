import { expect, it, jest } from '@jest/globals';
import { collectBytes } from '@kinbough/core/files/byte-streams';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { readFileSync } from 'node:fs';
import { PDFDocument } from 'pdf-lib';
import { files } from '@/platform/native/files';
import { updateSettings } from '@/state/settings';
import { createSampleDevice, renderApp } from './render-app';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const QUERY_OPTIONS = { timeout: 30_000 };
const FONT_PATH = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');

/** Stands in for the system's print engine with blank pages of the requested size. */
async function printBlankPages({ html, width, height }) {
  const document = await PDFDocument.create();
  html.match(/<section>/g).forEach(() => document.addPage([width, height]));
  const file = new File(Paths.cache, 'printed.pdf');
  file.write(await document.save());
  return { uri: file.uri };
}

it('lets a viewer print a report through expo-print, but not save it', async () => {
  const { platform, tree } = await createSampleDevice();
  const connection = await platform.openDatabase();
  await connection.executeStatement("UPDATE trees SET role = 'viewer'", []);
  const sharedFiles = [];
  printToFileAsync.mockImplementation(printBlankPages);
  jest.spyOn(files, 'readAsset').mockResolvedValue(new Uint8Array(readFileSync(FONT_PATH)));
  jest.spyOn(files, 'createOutputFile').mockImplementation(async (_name, _mimeType, write) => {
    const bytes = await collectBytes(write);
    return { shareFile: async () => sharedFiles.push(bytes) };
  });
  updateSettings({ hasSeenWelcome: true });

  renderApp(platform, `tree/${tree.id}/report?type=person`);
  await screen.findByText('Life events', {}, QUERY_OPTIONS);
  expect(screen.queryByText('Save')).toBeNull();
  fireEvent.press(screen.getByText('Export'));
  fireEvent.press(await screen.findByText('Export PDF'));

  await waitFor(() => expect(sharedFiles).toHaveLength(1), QUERY_OPTIONS);
  expect(printToFileAsync.mock.calls[0][0].html).toContain('Clara Alder');
  expect((await PDFDocument.load(sharedFiles[0])).getTitle()).toBe('Clara Alder');
});
