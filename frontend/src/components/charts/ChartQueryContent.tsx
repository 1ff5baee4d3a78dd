import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryContent } from '@/components/screen/QueryContent';
import { Button } from '@/components/ui/Button';
import { Card, Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { usePaperFonts } from '@/hooks/use-paper-fonts';
import { SPACING } from '@/theme/theme';
import type { ChartQuery } from './use-chart-query';

interface ChartQueryContentProps<Result> extends ChartQuery<Result> {
  onCancel: () => void;
  children: (chart: NonNullable<Result>) => ReactNode;
}

/** Fills its parent with a chart once it and its fonts are ready, and shows the progress of a long layout. */
export function ChartQueryContent<Result>({
  query,
  progress,
  onCancel,
  children,
}: ChartQueryContentProps<Result>): ReactElement {
  const { t } = useTranslation();
  const areFontsReady = usePaperFonts();
  return (
    <Column $fill $gap="none">
      <QueryContent
        query={{
          data: areFontsReady ? query.data : undefined,
          error: query.error,
          refetch: query.refetch,
        }}
      >
        {children}
      </QueryContent>
      {progress !== undefined && (
        <Card style={styles.progress}>
          <Row>
            <Column $fill $gap="xs">
              <Text variant="label">{t('chartEditor:drawing')}</Text>
              <ProgressBar label={t('chartEditor:drawing')} fraction={progress} />
            </Column>
            <Button isPill variant="neutral" label={t('common:cancel')} onPress={onCancel} />
          </Row>
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  progress: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.lg,
    maxWidth: 420,
    paddingVertical: SPACING.sm,
  },
});
