import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { useSettings } from '@/state/settings';
import { DARK_THEME, LIGHT_THEME } from './theme';

export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  const preference = useSettings((settings) => settings.theme);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  // The keyboard, text menus, pickers and the share sheet follow the native appearance.
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
