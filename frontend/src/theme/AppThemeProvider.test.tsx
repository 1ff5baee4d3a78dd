import { expect, it, jest } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { updateSettings } from '@/state/settings';
import { AppThemeProvider } from './AppThemeProvider';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the %s theme to native controls', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  updateSettings({ theme });
  render(<AppThemeProvider />);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
