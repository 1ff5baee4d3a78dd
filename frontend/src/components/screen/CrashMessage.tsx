import type { PropsWithChildren, ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FullScreenMessage } from './FullScreenMessage';

/** The fallback of an error boundary. `children` are further buttons. */
export function CrashMessage({
  resetErrorBoundary,
  children,
}: PropsWithChildren<FallbackProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <FullScreenMessage
      icon="bandage-outline"
      title={t('common:crash.title')}
      message={t('common:crash.message')}
    >
      <Button label={t('common:retry')} onPress={() => resetErrorBoundary()} />
      {children}
    </FullScreenMessage>
  );
}
