import { expect, it, jest } from '@jest/globals';
import { createChartDoc } from '@kinbough/core/charts/catalogue';
import { openChart, storeDraft } from '@kinbough/core/charts/chart-storage';
import { getHomePerson } from '@kinbough/core/store/tree-reader';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import Svg from 'react-native-svg';
import { rasterizer } from '@/platform/native/rasterizer';
import { updateSettings } from '@/state/settings';
import { createSampleDevice, renderApp } from './render-app';

const WAIT_OPTIONS = { timeout: 30_000 };

it('captures a scene at its size in pixels', async () => {
  const toDataURL = jest.fn((callback) => callback('AQID'));
  const request = {
    scene: { width: 1200, height: 600, shapes: [] },
    readImage: async () => undefined,
    onDone: jest.fn(),
    onError: jest.fn(),
  };
  render(<rasterizer.Surface request={request} />);

  const surface = await screen.findByTestId('raster-surface', { includeHiddenElements: true });
  screen.UNSAFE_getByType(Svg).instance.toDataURL = toDataURL;
  fireEvent(surface, 'layout');

  await waitFor(() => expect(request.onDone).toHaveBeenCalledWith(new Uint8Array([1, 2, 3])));
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  expect(toDataURL.mock.calls[0][1]).toEqual({
    width: 1200 / pixelsPerUnit,
    height: 600 / pixelsPerUnit,
  });
});

it('saves an edited chart into the tree on leaving the editor', async () => {
  const { platform, tree } = await createSampleDevice();
  const doc = createChartDoc('ahnentafel', {
    id: 'chart',
    rootPersonId: (await getHomePerson(tree)).id,
  });
  await storeDraft(tree, { doc, status: 'new' });
  updateSettings({ hasSeenWelcome: true });
  renderApp(platform, `tree/${tree.id}/chart/${doc.id}`);

  fireEvent.press(await screen.findByText('Colours', {}, WAIT_OPTIONS));
  fireEvent.press(screen.getByLabelText('Burgundy'));
  fireEvent.press(screen.getByLabelText('Back'));

  await screen.findByText(/^Saved the chart/, {}, WAIT_OPTIONS);
  expect(await openChart(tree, doc.id)).toMatchObject({
    status: 'saved',
    doc: { layout: { backgroundColor: '#4E1622' } },
  });
});
