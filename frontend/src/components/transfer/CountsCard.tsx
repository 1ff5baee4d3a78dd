import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useIsTextLarge } from '@/hooks/use-is-text-large';
import type { ColorName } from '@/theme/theme';

export interface LabelledCount {
  /** A text key with `count` plurals. */
  labelKey: string;
  /** Undefined while it is being counted. */
  count: number | undefined;
  color?: ColorName;
}

/** Shows a few large numbers side by side, each above its label. */
export function CountsCard({ counts }: { counts: LabelledCount[] }): ReactElement {
  const { t } = useTranslation();
  const cellStyle = { flexGrow: 1, flexBasis: useIsTextLarge() ? '45%' : '28%' } as const;
  return (
    <Card>
      <Row $wrap $align="flex-start">
        {counts.map(({ labelKey, count, color = 'text' }) => {
          const label = t(labelKey, { count: count ?? 0 });
          const valueText = count === undefined ? '…' : t('common:number', { value: count });
          return (
            <View
              key={labelKey}
              accessible
              role="group"
              aria-label={`${valueText} ${label}`}
              style={cellStyle}
            >
              <Text variant="title" color={color} align="center">
                {valueText}
              </Text>
              <Text variant="detail" color="muted" align="center">
                {label}
              </Text>
            </View>
          );
        })}
      </Row>
    </Card>
  );
}
