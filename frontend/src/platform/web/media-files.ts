import { assertSafeFileKey } from '@kinbough/core/files/media-files';
import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { DisplayableMediaFiles } from '../platform';

const blobStore = createStore('kinbough-media', 'files');
const objectUrlsByPath = new Map<string, string>();

function getPath(treeId: string, fileKey: string): string {
  assertSafeFileKey(fileKey);
  return `${treeId}/${fileKey}`;
}

async function listPaths(treeId: string): Promise<string[]> {
  return (await keys<string>(blobStore)).filter((path) => path.startsWith(`${treeId}/`));
}

async function deletePaths(paths: string[]): Promise<void> {
  await delMany(paths, blobStore);
  for (const path of paths) {
    URL.revokeObjectURL(objectUrlsByPath.get(path) ?? '');
    objectUrlsByPath.delete(path);
  }
}

export const mediaFiles: DisplayableMediaFiles = {
  async writeFile(treeId, fileKey, bytes) {
    // An opaque type keeps a stored HTML or SVG file from running scripts in the app's origin.
    const blob = new Blob([bytes as Uint8Array<ArrayBuffer>], { type: 'application/octet-stream' });
    await set(getPath(treeId, fileKey), blob, blobStore);
  },

  async readFile(treeId, fileKey) {
    const blob = await get<Blob>(getPath(treeId, fileKey), blobStore);
    return blob && new Uint8Array(await blob.arrayBuffer());
  },

  async getFileUri(treeId, fileKey) {
    const path = getPath(treeId, fileKey);
    if (!objectUrlsByPath.has(path)) {
      const blob = await get<Blob>(path, blobStore);
      if (blob) objectUrlsByPath.set(path, URL.createObjectURL(blob));
    }
    return objectUrlsByPath.get(path);
  },

  listFileKeys: async (treeId) =>
    (await listPaths(treeId)).map((path) => path.slice(treeId.length + 1)),

  deleteFile: async (treeId, fileKey) => deletePaths([getPath(treeId, fileKey)]),

  deleteTreeFiles: async (treeId) => deletePaths(await listPaths(treeId)),
};
