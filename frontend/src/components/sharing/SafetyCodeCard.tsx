import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Card } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';

/** Fits three groups of digits at the regular text size. */
const LINE_WIDTH = 220;

export function SafetyCodeCard({ safetyCode }: { safetyCode: string }): ReactElement {
  const { t } = useTranslation();
  const maxWidth = LINE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card $gap="sm">
      <Text variant="label" color="secondary">
        {t('sharing:member.safetyCode')}
      </Text>
      <Text selectable variant="title" style={{ maxWidth, fontVariant: ['tabular-nums'] }}>
        {safetyCode}
      </Text>
      <Text variant="detail" color="muted">
        {t('sharing:member.safetyCodeHint')}
      </Text>
    </Card>
  );
}
