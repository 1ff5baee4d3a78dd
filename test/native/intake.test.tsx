import { expect, it } from '@jest/globals';
import { createMemoryFile } from '@kinbough/core/files/byte-streams';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { updateSettings } from '@/state/settings';
import { createSampleDevice, renderApp } from './render-app';

const findText = (text) => screen.findByText(text, {}, { timeout: 30_000 });

it('adds a household row once the role sheet has closed', async () => {
  const { platform, tree } = await createSampleDevice();
  updateSettings({ hasSeenWelcome: true });
  renderApp(platform, `tree/${tree.id}/household`);

  fireEvent.press(await findText('Someone else'));
  const [sheet] = screen.getAllByLabelText('Relation to head');
  const dismissSheet = sheet.props.onDismiss;
  fireEvent.press(screen.getByText('Lodger'));
  if (Platform.OS === 'ios') await act(async () => dismissSheet());

  expect(await screen.findByLabelText('Relation to head: Lodger')).toBeOnTheScreen();
});

it('imports a spreadsheet that was picked as a GEDCOM file', async () => {
  const { platform } = await createSampleDevice();
  const bytes = new TextEncoder().encode('Prénom;Nom;Père\nZoé;Roux;Léon Roux');
  platform.files = {
    ...platform.files,
    pickFiles: async () => [createMemoryFile('Roux.csv', bytes)],
  };
  updateSettings({ hasSeenWelcome: true });
  renderApp(platform, '');

  fireEvent.press(await findText('Import GEDCOM'));
  await findText('Child of Léon Roux');
  fireEvent.press(screen.getByText('Import as a new tree'));

  expect(await findText('2 persons imported')).toBeOnTheScreen();
});
