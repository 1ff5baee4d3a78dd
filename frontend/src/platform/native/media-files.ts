import { assertSafeFileKey } from '@kinbough/core/files/media-files';
import { Directory, File, Paths } from 'expo-file-system';
import type { DisplayableMediaFiles } from '../platform';
import { writeFile } from './write-file';

// iOS moves the app's container on update, so paths are resolved on each use and never stored.
function getTreeDirectory(treeId: string): Directory {
  assertSafeFileKey(treeId);
  return new Directory(Paths.document, 'media', treeId);
}

function getFile(treeId: string, fileKey: string): File {
  assertSafeFileKey(fileKey);
  return new File(getTreeDirectory(treeId), fileKey);
}

function findFile(treeId: string, fileKey: string): File | undefined {
  const file = getFile(treeId, fileKey);
  return file.exists ? file : undefined;
}

export const mediaFiles: DisplayableMediaFiles = {
  async writeFile(treeId, fileKey, bytes) {
    const destination = getFile(treeId, fileKey);
    getTreeDirectory(treeId).create({ intermediates: true, idempotent: true });
    // Moving a finished file keeps a killed app from leaving a truncated picture.
    const temporaryFile = new File(Paths.cache, `${treeId}-${fileKey}`);
    await writeFile(temporaryFile, (sink) => sink.writeBytes(bytes));
    await temporaryFile.move(destination, { overwrite: true });
  },

  readFile: async (treeId, fileKey) => findFile(treeId, fileKey)?.bytes(),

  getFileUri: async (treeId, fileKey) => findFile(treeId, fileKey)?.uri,

  deleteFile: async (treeId, fileKey) => findFile(treeId, fileKey)?.delete(),

  async listFileKeys(treeId) {
    const directory = getTreeDirectory(treeId);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  async deleteTreeFiles(treeId) {
    const directory = getTreeDirectory(treeId);
    if (directory.exists) directory.delete();
  },
};
