import { strFromU8 } from 'fflate';
import type { InputFile } from '../files/byte-streams';
import { isSafeFileKey } from '../files/media-files';
import { isZipFile, listZipEntries, readZipEntry, type ZipEntry } from '../files/zip-reader';
import { UserError } from '../i18n/user-error';
import type { Job } from '../jobs/job';
import type { Deletion } from '../store/history';
import { isRecordState, type RecordState } from '../store/record-state';
import {
  BACKUP_VERSION,
  DELETIONS_PATH,
  deletionsSchema,
  getMediaPath,
  getPagePath,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  type BackupManifest,
} from './backup-format';

type EntriesByPath = ReadonlyMap<string, ZipEntry>;

async function listEntries(file: InputFile): Promise<EntriesByPath> {
  const entries = (await isZipFile(file)) ? await listZipEntries(file) : [];
  return new Map(entries.map((entry) => [entry.path, entry]));
}

function getEntry(entries: EntriesByPath, path: string): ZipEntry {
  const entry = entries.get(path);
  if (!entry) throw new UserError('backup:damaged');
  return entry;
}

async function readJson(entry: ZipEntry, job?: Job): Promise<unknown> {
  const bytes = await readZipEntry(entry, job);
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    throw new UserError('backup:damaged');
  }
}

/** Tells whether `file` is a backup, of any version. */
export async function isBackupFile(file: InputFile): Promise<boolean> {
  return (await listEntries(file)).has(MANIFEST_PATH);
}

/** Reads a backup one entry at a time. Every method throws a `UserError` on a damaged entry. */
export class BackupReader {
  private constructor(
    private readonly entries: EntriesByPath,
    readonly manifest: BackupManifest,
  ) {}

  static async open(file: InputFile): Promise<BackupReader> {
    const entries = await listEntries(file);
    if (!entries.has(MANIFEST_PATH)) throw new UserError('backup:notBackup');
    const manifest = await readJson(getEntry(entries, MANIFEST_PATH));
    if (
      manifestHeaderSchema.isValidSync(manifest, { strict: true }) &&
      manifest.version > BACKUP_VERSION
    )
      throw new UserError('backup:newerVersion');
    if (
      !manifestSchema.isValidSync(manifest, { strict: true }) ||
      !manifest.fileKeys.every(isSafeFileKey)
    )
      throw new UserError('backup:damaged');
    return new BackupReader(entries, manifest);
  }

  async readPage(pageIndex: number, job: Job): Promise<RecordState[]> {
    const page = await readJson(getEntry(this.entries, getPagePath(pageIndex)), job);
    if (!Array.isArray(page) || !page.every(isRecordState)) throw new UserError('backup:damaged');
    return page;
  }

  async readDeletions(): Promise<Deletion[]> {
    const deletions = await readJson(getEntry(this.entries, DELETIONS_PATH));
    if (!deletionsSchema.isValidSync(deletions, { strict: true }))
      throw new UserError('backup:damaged');
    return deletions as Deletion[];
  }

  readMediaFile(fileKey: string, job: Job): Promise<Uint8Array> {
    return readZipEntry(getEntry(this.entries, getMediaPath(fileKey)), job);
  }
}
