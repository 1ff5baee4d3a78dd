import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';

export function SafetyCodeCard({ safetyCode }: { safetyCode: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card $gap="sm">
      <Text variant="label" color="secondary">
        {t('sharing:member.safetyCode')}
      </Text>
      <Text selectable variant="title" style={{ maxWidth: 220, fontVariant: ['tabular-nums'] }}>
        {safetyCode}
      </Text>
      <Text variant="detail" color="muted">
        {t('sharing:member.safetyCodeHint')}
      </Text>
    </Card>
  );
}
