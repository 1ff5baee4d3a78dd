const FILE_KEY_PATTERN = /^[\w-]{1,80}(\.[a-z0-9]{1,8})?$/i;

/** The app's own storage for the content of media records: one directory per tree. */
export interface MediaFiles {
  writeFile(treeId: string, fileKey: string, bytes: Uint8Array): Promise<void>;
  /** Returns undefined when the file is not on this device. */
  readFile(treeId: string, fileKey: string): Promise<Uint8Array | undefined>;
  listFileKeys(treeId: string): Promise<string[]>;
  deleteFile(treeId: string, fileKey: string): Promise<void>;
  deleteTreeFiles(treeId: string): Promise<void>;
}

export function isSafeFileKey(fileKey: string): boolean {
  return FILE_KEY_PATTERN.test(fileKey);
}

/** Keys arrive in backups and sync batches, so implementations check them before building a path. */
export function assertSafeFileKey(fileKey: string): void {
  if (!isSafeFileKey(fileKey)) throw new Error(`Invalid fileKey: ${JSON.stringify(fileKey)}`);
}

/** Builds a file key from a new `uuid` and the extension of `fileName`. */
export function createFileKey(uuid: string, fileName: string): string {
  return uuid + (/\.[a-z0-9]{1,8}$/i.exec(fileName)?.[0].toLowerCase() ?? '');
}
