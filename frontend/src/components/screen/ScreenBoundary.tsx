import { Suspense, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useGoBack } from '@/navigation/use-go-back';
import { FullScreenMessage } from './FullScreenMessage';
import { LoadingState } from './QueryContent';

function CrashMessage({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <FullScreenMessage
      icon="bandage-outline"
      title={t('common:crash.title')}
      message={t('common:crash.message')}
    >
      <Button label={t('common:retry')} onPress={() => resetErrorBoundary()} />
      <Button variant="secondary" label={t('common:back')} onPress={goBack} />
    </FullScreenMessage>
  );
}

/** Confines a crash to one screen, and shows a spinner while a lazily loaded screen arrives. */
export function ScreenBoundary({ children }: PropsWithChildren): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={CrashMessage}>
      <Suspense fallback={<LoadingState />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
