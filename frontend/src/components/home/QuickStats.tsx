import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { useTreeQuery } from '@/hooks/use-tree-query';

const COUNTED_KINDS = ['person', 'family', 'place', 'source'] as const;

export function QuickStats(): ReactElement {
  const { t } = useTranslation();
  const { data: counts } = useTreeQuery(['quickStats'], (tree) =>
    Promise.all(COUNTED_KINDS.map((kind) => tree.countRecords(kind))),
  );
  const minWidth = useIsTextLarge() ? '45%' : 0;
  return (
    <Card>
      <Row $gap="sm" $wrap>
        {COUNTED_KINDS.map((kind, index) => (
          <Column key={kind} accessible $gap="none" style={{ flexGrow: 1, minWidth }}>
            <Text variant="title" align="center">
              {counts ? t('common:number', { value: counts[index] }) : '…'}
            </Text>
            <Text variant="detail" color="muted" align="center">
              {t(`home:stats.${kind}`, { count: counts?.[index] ?? 0 })}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
