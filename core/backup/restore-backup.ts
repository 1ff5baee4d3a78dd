import chunk from 'lodash/chunk';
import type { InputFile } from '../files/byte-streams';
import type { Translate } from '../i18n/locale';
import { UserError } from '../i18n/user-error';
import type { Job } from '../jobs/job';
import { TREE_SETTINGS_ID } from '../model/tree-settings';
import type { BulkWriter } from '../store/bulk-write';
import type { Store } from '../store/store';
import type { Tree } from '../store/tree';
import { getRecord } from '../store/tree-reader';
import { BackupReader } from './backup-reader';
import { setLastBackupTime } from './last-backup';

export interface RestoreOptions {
  store: Store;
  file: InputFile;
  t: Translate;
  job: Job;
}

const STATES_PER_WRITE = 500;

async function copyEntries(backup: BackupReader, writer: BulkWriter, job: Job): Promise<void> {
  const { pageCount, fileKeys } = backup.manifest;
  const entryCount = pageCount + fileKeys.length;
  const createEntryJob = (index: number): Job =>
    job.createSubJob(index / entryCount, (index + 1) / entryCount);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const pageJob = createEntryJob(pageIndex);
    for (const states of chunk(await backup.readPage(pageIndex, pageJob), STATES_PER_WRITE)) {
      await pageJob.reportProgress(1);
      await writer.writeStates(states);
    }
  }
  await writer.writeDeletions(await backup.readDeletions());
  for (const [index, fileKey] of fileKeys.entries()) {
    const bytes = await backup.readMediaFile(fileKey, createEntryJob(pageCount + index));
    await writer.tree.writeMediaFile(fileKey, bytes);
  }
}

/**
 * Restores `file` as a new local tree, renamed only when another tree has its name.
 * A damaged file, a failure or a cancellation leaves nothing behind.
 */
export async function restoreBackup({ store, file, t, job }: RestoreOptions): Promise<Tree> {
  const backup = await BackupReader.open(file);
  return store.buildTree(
    { textKey: 'backup:restored', params: { fileName: file.name } },
    async (writer) => {
      await copyEntries(backup, writer, job);
      const settings = await getRecord(writer.tree, 'settings', TREE_SETTINGS_ID);
      if (!settings) throw new UserError('backup:damaged');
      if ((await store.listTrees()).some(({ name }) => name === settings.name))
        await writer.writeRecords([
          { ...settings, name: t('backup:restoredName', { name: settings.name }) },
        ]);
      await setLastBackupTime(writer.tree, backup.manifest.createdAt);
      await job.reportProgress(1);
    },
  );
}
