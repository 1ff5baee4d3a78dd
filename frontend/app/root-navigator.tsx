import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { LazyScreen } from '@/components/screen/LazyScreen';
import { ScreenBoundary } from '@/components/screen/ScreenBoundary';
import { TreeScope } from '@/components/screen/TreeScope';
import type { StackParamList } from '@/navigation/routes';
import { useServices } from '@/services/app-services';
import { showError } from '@/services/errors';
import { cancelConfirmations } from '@/state/overlays';
import type { Theme } from '@/theme/theme';
import { useSignInRedirect } from './auth/use-sign-in-redirect';
import { createLinkingOptions } from './linking';
import { resumePhotoRequest } from './media/resume-photo-request';
import { SCREENS } from './screens';
import { TreeTabs } from './tabs/tree-tabs';

const Stack = createNativeStackNavigator<StackParamList>();

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.page,
      text: colors.text,
      border: colors.divider,
      notification: colors.destructive,
    },
  };
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const services = useServices();
  const [linking] = useState(() => createLinkingOptions(services.platform.network.appUrl));
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const isMotionReduced = useReducedMotion();
  const editorAnimation = isMotionReduced ? 'fade' : 'slide_from_bottom';
  useSignInRedirect(navigationRef);
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => void resumePhotoRequest(services, navigationRef).catch(showError)}
    >
      <Stack.Navigator
        initialRouteName="Trees"
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        // The browser's back button and deep links navigate while a dialog is open.
        screenListeners={{ focus: cancelConfirmations }}
        screenLayout={({ route, children }) => (
          <LazyScreen>
            <TreeScope params={route.params}>
              <ScreenBoundary>{children}</ScreenBoundary>
            </TreeScope>
          </LazyScreen>
        )}
      >
        <Stack.Screen name="TreeTabs" getComponent={() => TreeTabs} />
        {SCREENS.map(([name, { getComponent, isEditor }]) => (
          // Editors are not native modals, which would cover the app's toasts and dialogs on iOS.
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={isEditor ? { animation: editorAnimation, gestureEnabled: false } : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
