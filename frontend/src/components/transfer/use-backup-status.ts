import { getLastBackupTime } from '@kinbough/core/backup/last-backup';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { useTreeSummary } from '@/hooks/use-tree';
import { useTreeQuery } from '@/hooks/use-tree-query';
import type { ColorName } from '@/theme/theme';

export const LAST_BACKUP_QUERY_KEY = ['lastBackup'];

/** A changed tree is due for a backup after this many days. */
const REMINDER_AGE_DAYS = 14;

export interface BackupStatus {
  title: string;
  detail: string;
  icon: IconName;
  color: ColorName;
}

/** Describes the age of the current tree's last backup. It is undefined while loading. */
export function useBackupStatus(): BackupStatus | undefined {
  const { t } = useTranslation();
  const updatedAt = useTreeSummary('updatedAt') ?? 0;
  const { data: lastBackup } = useTreeQuery(LAST_BACKUP_QUERY_KEY, async (tree) => {
    const time = await getLastBackupTime(tree);
    return time === undefined
      ? null
      : { time, ageDays: differenceInCalendarDays(Date.now(), time) };
  });
  if (lastBackup === undefined) return undefined;

  const dueStatus = {
    detail: t('transfer:backup.due'),
    icon: 'archive-outline',
    color: 'warning',
  } as const;
  if (lastBackup === null) return { ...dueStatus, title: t('transfer:backup.never') };
  const { time, ageDays } = lastBackup;
  const title =
    ageDays > 0 ? t('transfer:backup.daysAgo', { count: ageDays }) : t('transfer:backup.today');
  if (updatedAt > time && ageDays >= REMINDER_AGE_DAYS) return { ...dueStatus, title };
  return {
    title,
    detail: t('transfer:backup.recent'),
    icon: 'shield-checkmark-outline',
    color: 'success',
  };
}
