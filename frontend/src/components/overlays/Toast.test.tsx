import { expect, it, jest } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { AppThemeProvider } from '@/theme/AppThemeProvider';
import { Toast } from './Toast';

function renderToast({ isKeyboardVisible = false, isInSheet = false }) {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);
  render(<Toast toast={{ message: 'Saved' }} isInSheet={isInSheet} />, {
    wrapper: AppThemeProvider,
  });
}

it('sits above the tab bar and the floating button', () => {
  renderToast({});
  expect(screen.root).toHaveStyle({ bottom: 140 });
});

it('moves to the top while the keyboard is open', () => {
  renderToast({ isKeyboardVisible: true });
  expect(screen.root).toHaveStyle({ top: 66 });
});

it('moves to the top while a sheet is open', () => {
  renderToast({ isInSheet: true });
  expect(screen.root).toHaveStyle({ top: 66 });
});
