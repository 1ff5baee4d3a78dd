import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useReadOnlyMessage } from './use-read-only-message';

/** Replaces an editor for a user who cannot edit the tree. */
export function ReadOnlyState(): ReactElement {
  const { t } = useTranslation();
  const message = useReadOnlyMessage();
  return <EmptyState icon="eye-outline" title={t('common:viewOnly')} message={message} />;
}
