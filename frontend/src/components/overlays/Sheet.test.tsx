import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import '@/i18n';
import { showDialog, useOverlays } from '@/state/overlays';
import { AppThemeProvider } from '@/theme/AppThemeProvider';
import { Sheet } from './Sheet';

function renderSheet() {
  const onClose = jest.fn();
  render(<Sheet isOpen title="Export" onClose={onClose} />, { wrapper: AppThemeProvider });
  return onClose;
}

function pressBackButton() {
  fireEvent(screen.getByLabelText('Export'), 'requestClose');
}

beforeEach(() => useOverlays.setState({ dialogs: [], progress: undefined }));

describe('the back button', () => {
  it('closes the sheet', () => {
    const onClose = renderSheet();
    pressBackButton();
    expect(onClose).toHaveBeenCalled();
  });

  it('cancels a dialog instead of closing the sheet below it', async () => {
    const answer = showDialog({ title: 'Remove Ada?', actions: [] });
    const onClose = renderSheet();
    pressBackButton();
    expect(onClose).not.toHaveBeenCalled();
    expect(await answer).toBeUndefined();
  });

  it('cancels a job instead of closing the sheet below it', () => {
    const cancel = jest.fn();
    useOverlays.setState({ progress: { title: 'Writing', fraction: 0, cancel } });
    const onClose = renderSheet();
    pressBackButton();
    expect(onClose).not.toHaveBeenCalled();
    expect(cancel).toHaveBeenCalled();
  });
});
