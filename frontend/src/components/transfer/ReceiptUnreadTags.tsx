import type { ImportReceipt } from '@kinbough/core/gedcom/import-receipt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { ExpandableList } from './ExpandableList';

export function ReceiptUnreadTags({
  receipt: { unreadTags },
}: {
  receipt: ImportReceipt;
}): ReactElement | null {
  const { t } = useTranslation();
  if (unreadTags.length === 0) return null;
  return (
    <Section title={t('transfer:receipt.unread.title')}>
      <Text variant="label" color="secondary">
        {t('transfer:receipt.unread.message')}
      </Text>
      <Card $gap="sm">
        <ExpandableList
          items={unreadTags}
          renderItem={({ tag, count }) => (
            <Row>
              <Text variant="strongLabel" style={{ flex: 1 }}>
                {tag}
              </Text>
              <Text variant="label" color="muted">
                {t('transfer:receipt.unread.times', { count })}
              </Text>
            </Row>
          )}
        />
      </Card>
    </Section>
  );
}
