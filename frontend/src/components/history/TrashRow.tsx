import { formatLifeYears } from '@kinbough/core/dates/format-years';
import { createRestoreEdit, type TitledTrashItem } from '@kinbough/core/history/trash';
import { useMutation } from '@tanstack/react-query';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Avatar } from '@/components/people/Avatar';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/Icon';
import { Card, Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useCommitEdit } from '@/hooks/use-commit-edit';
import { useLocale } from '@/hooks/use-locale';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { showError } from '@/services/errors';
import { RECORD_ICONS } from './record-icons';

/** The button moves to its own line when less than this is left for the name. */
const MIN_NAME_WIDTH = 100;

export function TrashRow({
  item: { record, title, expiresAt },
}: {
  item: TitledTrashItem;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const tree = useTree();
  const canEdit = useCanEdit();
  const commitEdit = useCommitEdit();
  const { fontScale } = useWindowDimensions();
  const restoration = useMutation({
    mutationFn: async () => commitEdit(await createRestoreEdit(tree, record.id, title)),
    onError: (error) => showError(error),
  });
  const lifeYears = record.kind === 'person' ? formatLifeYears(record, locale) : '';
  const daysLeft = differenceInCalendarDays(expiresAt, new Date());
  return (
    <Card>
      <Row $wrap style={{ justifyContent: 'flex-end' }}>
        {record.kind === 'person' ? (
          <Avatar person={record} />
        ) : (
          <IconDisc name={RECORD_ICONS[record.kind]} size={48} color="muted" />
        )}
        <Column
          $gap="none"
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_NAME_WIDTH * fontScale }}
        >
          <Text variant="heading">{title}</Text>
          <Text variant="detail" color="muted">
            {lifeYears || t(`model:kind.${record.kind}`)}
          </Text>
          <Text variant="detail" color="muted">
            {t('history:trash.daysLeft', { count: daysLeft })}
          </Text>
        </Column>
        {canEdit && (
          <Button
            isPill
            variant="secondary"
            disabled={restoration.isPending}
            label={t('history:trash.restore')}
            aria-label={t('history:trash.restoreNamed', { name: title })}
            onPress={() => restoration.mutate()}
          />
        )}
      </Row>
    </Card>
  );
}
