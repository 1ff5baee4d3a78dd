import { Suspense, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useGoBack } from '@/navigation/use-go-back';
import { CrashMessage } from './CrashMessage';
import { FocusScope } from './FocusScope';
import { LoadingState } from './QueryContent';

function ScreenCrashMessage(props: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <CrashMessage {...props}>
      <Button variant="secondary" label={t('common:back')} onPress={goBack} />
    </CrashMessage>
  );
}

/** Confines a crash to one screen, and shows a spinner while a lazily loaded screen arrives. */
export function ScreenBoundary({ children }: PropsWithChildren): ReactElement {
  return (
    <FocusScope>
      <ErrorBoundary FallbackComponent={ScreenCrashMessage}>
        <Suspense fallback={<LoadingState />}>{children}</Suspense>
      </ErrorBoundary>
    </FocusScope>
  );
}
