import { BACKUP_EXTENSION } from '@kinbough/core/backup/backup-format';
import { writeBackup, type BackupResult } from '@kinbough/core/backup/write-backup';
import type { Job } from '@kinbough/core/jobs/job';
import type { Tree } from '@kinbough/core/store/tree';
import { getTreeSettings } from '@kinbough/core/store/tree-reader';
import { formatISO } from 'date-fns/formatISO';
import type { Files, OutputFile } from '@/platform/platform';

export interface BackupFile extends BackupResult {
  file: OutputFile;
  /** Epoch milliseconds. */
  createdAt: number;
  personCount: number;
}

export async function createBackupFile(files: Files, tree: Tree, job: Job): Promise<BackupFile> {
  const createdAt = Date.now();
  const { name } = await getTreeSettings(tree);
  const fileName = `${name} ${formatISO(createdAt, { representation: 'date' })}${BACKUP_EXTENSION}`;
  let result: BackupResult = { mediaFileCount: 0, missingMediaCount: 0 };
  // Safari unpacks a download of type application/zip, after which it cannot be restored.
  const file = await files.createOutputFile(fileName, 'application/octet-stream', async (sink) => {
    result = await writeBackup(tree, sink, job, createdAt);
  });
  return { ...result, file, createdAt, personCount: await tree.countRecords('person') };
}
