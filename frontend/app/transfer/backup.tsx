import { setLastBackupTime } from '@kinbough/core/backup/last-backup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { FileResult } from '@/components/transfer/FileResult';
import { ResultHeader } from '@/components/transfer/ResultHeader';
import { LAST_BACKUP_QUERY_KEY, useBackupStatus } from '@/components/transfer/use-backup-status';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Card, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTree } from '@/hooks/use-tree';
import { getTreeQueryKey, useServices } from '@/services/app-services';
import { createBackupFile, type BackupFile } from '@/services/backup-file';
import { showError } from '@/services/errors';
import { runJob } from '@/services/run-job';

const CONTENTS = [
  { icon: 'people-outline', textKey: 'transfer:backup.contents.records' },
  { icon: 'images-outline', textKey: 'transfer:backup.contents.media' },
  { icon: 'book-outline', textKey: 'transfer:backup.contents.documents' },
  { icon: 'eye-off-outline', textKey: 'transfer:backup.contents.private' },
] as const;

function BackupOverview({ onSave }: { onSave: () => void }): ReactElement {
  const { t } = useTranslation();
  const status = useBackupStatus();
  return (
    <ScrollContent>
      {status && <ResultHeader {...status} />}
      <Section title={t('transfer:backup.contents.title')}>
        <Card>
          {CONTENTS.map(({ icon, textKey }) => (
            <Row key={textKey}>
              <Icon name={icon} color="accent" />
              <Text>{t(textKey)}</Text>
            </Row>
          ))}
        </Card>
        <Banner icon="lock-open-outline" message={t('transfer:backup.notEncrypted')} />
      </Section>
      <Button icon="archive-outline" label={t('transfer:backup.action')} onPress={onSave} />
    </ScrollContent>
  );
}

function BackupResult({ backup }: { backup: BackupFile }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <FileResult
        title={t('transfer:backup.done')}
        file={backup.file}
        missingMediaCount={backup.missingMediaCount}
        counts={[
          { labelKey: 'transfer:counts.persons', count: backup.personCount, color: 'accent' },
          { labelKey: 'transfer:counts.media', count: backup.mediaFileCount },
        ]}
      >
        <Banner message={t('transfer:backup.keepElsewhere')} />
      </FileResult>
    </ScrollContent>
  );
}

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { platform, queryClient } = useServices();
  const tree = useTree();
  const [backup, setBackup] = useState<BackupFile>();

  /** A backup counts only once it has been handed to the share sheet. */
  const shareBackup = async ({ file, createdAt }: BackupFile): Promise<void> => {
    await file.shareFile();
    await setLastBackupTime(tree, createdAt);
    await queryClient.invalidateQueries({
      queryKey: [...getTreeQueryKey(tree.id), ...LAST_BACKUP_QUERY_KEY],
    });
  };

  const saveBackup = async (): Promise<void> => {
    const created = await runJob(t('transfer:backup.progress'), (job) =>
      createBackupFile(platform.files, tree, job),
    );
    if (!created) return;
    setBackup({ ...created, file: { ...created.file, shareFile: () => shareBackup(created) } });
    await shareBackup(created).catch(showError);
  };

  return (
    <Screen title={t('transfer:backup.title')} helpKey="transfer:backup.help">
      {backup ? <BackupResult backup={backup} /> : <BackupOverview onSave={saveBackup} />}
    </Screen>
  );
}
