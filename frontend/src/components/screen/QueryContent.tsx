import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { describeError } from '@/services/errors';
import { SPACING } from '@/theme/theme';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: NonNullable<Data>) => ReactNode;
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common:loading')}
      size="large"
      color={colors.accent}
      style={{ flexGrow: 1, padding: SPACING.xl }}
    />
  );
}

/** Renders a query's data, or its loading or error state. Null data means the record no longer exists. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common:errors.title')}
        message={describeError(query.error)}
      >
        <Button label={t('common:retry')} onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  if (query.data === undefined) return <LoadingState />;
  if (query.data === null)
    return (
      <EmptyState
        icon="trash-outline"
        title={t('common:missing.title')}
        message={t('common:missing.message')}
      />
    );
  return children(query.data);
}
