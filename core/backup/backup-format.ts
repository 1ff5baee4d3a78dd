import { array, number, object, string, type InferType } from 'yup';

export const BACKUP_FORMAT = 'kinbough-backup';
export const BACKUP_VERSION = 1;
export const BACKUP_EXTENSION = '.kinbough';

export const MANIFEST_PATH = 'kinbough-backup.json';
/** A JSON array of `Deletion`, from which the trash restores the links of its records. */
export const DELETIONS_PATH = 'deletions.json';

/** The fields that every version of the manifest has. */
export const manifestHeaderSchema = object({
  format: string().oneOf([BACKUP_FORMAT]).required(),
  version: number().integer().min(1).required(),
}).required();

/** The manifest lists the archive's entries, so that a missing one is noticed. */
export const manifestSchema = manifestHeaderSchema.shape({
  /** Epoch milliseconds. */
  createdAt: number().required(),
  pageCount: number().integer().min(1).required(),
  fileKeys: array(string().required()).required(),
});

export const deletionsSchema = array(
  object({
    id: string().required(),
    stamp: string().required(),
    clientTime: number().required(),
    entries: array(
      object({
        entity: string().required(),
        entityId: string().required(),
        payload: object().required(),
        replaced: object().required(),
      }).required(),
    ).required(),
  }).required(),
).required();

export type BackupManifest = InferType<typeof manifestSchema>;

/** A page is a JSON array of `RecordState`. */
export function getPagePath(pageIndex: number): string {
  return `records/${String(pageIndex).padStart(6, '0')}.json`;
}

export function getMediaPath(fileKey: string): string {
  return `media/${fileKey}`;
}
