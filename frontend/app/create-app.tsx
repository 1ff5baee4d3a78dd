import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { CrashMessage } from '@/components/screen/CrashMessage';
import { FullScreenMessage } from '@/components/screen/FullScreenMessage';
import { LoadingState } from '@/components/screen/QueryContent';
import { Button } from '@/components/ui/Button';
import { i18n } from '@/i18n';
import type { Platform } from '@/platform/platform';
import {
  ServicesContext,
  startServices,
  stopServices,
  type AppServices,
} from '@/services/app-services';
import { describeError } from '@/services/errors';
import { applyPreferredLanguage, subscribeToPreferredLanguage } from '@/services/language';
import { useSettings } from '@/state/settings';
import { AppThemeProvider } from '@/theme/AppThemeProvider';
import { RootNavigator } from './root-navigator';

type StartupState =
  | { status: 'starting' }
  | { status: 'suspended' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; services: AppServices };

function useStartup(platform: Platform): StartupState {
  const [state, setState] = useState<StartupState>({ status: 'starting' });
  useEffect(() => {
    let services: AppServices | undefined;
    const startApp = async (): Promise<void> => {
      await useSettings.persist.rehydrate();
      [services] = await Promise.all([
        startServices(platform, () => setState({ status: 'suspended' })),
        applyPreferredLanguage(),
      ]);
      setState({ status: 'ready', services });
    };
    startApp().catch((error: unknown) => setState({ status: 'failed', error }));
    // Android unmounts the root when it destroys the activity, but can keep the JavaScript running.
    return () => services && stopServices(services);
  }, [platform]);
  return state;
}

function AppContent({ platform }: { platform: Platform }): ReactElement {
  const { t } = useTranslation();
  const state = useStartup(platform);
  useEffect(subscribeToPreferredLanguage, []);
  switch (state.status) {
    case 'starting':
      return <LoadingState />;
    case 'suspended':
      return (
        <FullScreenMessage
          icon="albums-outline"
          title={t('common:otherTab.title')}
          message={t('common:otherTab.message')}
        >
          <Button label={t('common:otherTab.useHere')} onPress={platform.restartApp} />
        </FullScreenMessage>
      );
    case 'failed':
      return (
        <FullScreenMessage
          icon="alert-circle-outline"
          title={t('common:errors.startup')}
          message={describeError(state.error)}
        >
          <Button label={t('common:retry')} onPress={platform.restartApp} />
        </FullScreenMessage>
      );
    case 'ready':
      return (
        <ServicesContext value={state.services}>
          <QueryClientProvider client={state.services.queryClient}>
            {/* Catches crashes in dialogs and navigation, which lie outside every screen's boundary. */}
            <ErrorBoundary FallbackComponent={CrashMessage} onReset={() => platform.restartApp()}>
              <OverlayHost>
                <RootNavigator />
              </OverlayHost>
            </ErrorBoundary>
          </QueryClientProvider>
        </ServicesContext>
      );
  }
}

/** Builds the app's root component on `platform`. */
export function createApp(platform: Platform): ComponentType {
  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <AppThemeProvider>
            <I18nextProvider i18n={i18n}>
              <AppContent platform={platform} />
            </I18nextProvider>
          </AppThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
