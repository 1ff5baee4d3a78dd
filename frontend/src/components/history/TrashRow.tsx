import { formatLifeYears } from '@kinbough/core/dates/format-years';
import { createRestoreEdit, type TitledTrashItem } from '@kinbough/core/history/trash';
import { useMutation } from '@tanstack/react-query';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/people/Avatar';
import { Button } from '@/components/ui/Button';
import { FigureRow } from '@/components/ui/FigureRow';
import { IconDisc } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useCommitEdit } from '@/hooks/use-commit-edit';
import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { useLocale } from '@/hooks/use-locale';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { showError } from '@/services/errors';
import { RECORD_ICONS } from './record-icons';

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
  const isTextLarge = useIsTextLarge();
  const restoration = useMutation({
    mutationFn: async () => commitEdit(await createRestoreEdit(tree, record.id, title)),
    onError: (error) => showError(error),
  });
  const lifeYears = record.kind === 'person' ? formatLifeYears(record, locale) : '';
  const daysLeft = differenceInCalendarDays(expiresAt, new Date());
  const restoreButton = canEdit && (
    <Button
      isPill
      variant="secondary"
      disabled={restoration.isPending}
      label={t('history:trash.restore')}
      aria-label={t('history:trash.restoreNamed', { name: title })}
      onPress={() => restoration.mutate()}
    />
  );
  return (
    <Card>
      <FigureRow
        leading={
          record.kind === 'person' ? (
            <Avatar person={record} />
          ) : (
            <IconDisc name={RECORD_ICONS[record.kind]} size={48} color="muted" />
          )
        }
        trailing={!isTextLarge && restoreButton}
      >
        <Text variant="heading">{title}</Text>
        <Text variant="detail" color="muted">
          {lifeYears || t(`model:kind.${record.kind}`)}
        </Text>
        <Text variant="detail" color="muted">
          {t('history:trash.daysLeft', { count: daysLeft })}
        </Text>
      </FigureRow>
      {isTextLarge && restoreButton}
    </Card>
  );
}
