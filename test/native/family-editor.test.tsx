import { expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getChildIds } from '@kinbough/core/model/family';
import { getRecord } from '@kinbough/core/store/tree-reader';
import { updateSettings } from '@/state/settings';
import { createSampleDevice, renderApp } from './render-app';

const WAIT_OPTIONS = { timeout: 30_000 };

it('reorders children through a screen reader action', async () => {
  const { platform, tree } = await createSampleDevice();
  const [hugo] = await tree.queries.listRecords('person', { search: 'Hugo' });
  const [family] = await tree.queries.getFamilies([hugo.id], ['child']);
  updateSettings({ hasSeenWelcome: true });
  renderApp(platform, `tree/${tree.id}/edit-family/${family.id}`);

  const handle = await screen.findByLabelText('Drag to reorder: Hugo Alder', {}, WAIT_OPTIONS);
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });
  fireEvent.press(screen.getByText('Save'));
  await waitFor(() => expect(screen.queryAllByText('Save').length).toBe(0), WAIT_OPTIONS);

  const savedFamily = await getRecord(tree, 'family', family.id);
  expect(getChildIds(savedFamily)).toEqual(getChildIds(family).reverse());
});
