import { assertSafeFileKey, type MediaFiles } from '@kinbough/core/files/media-files';

export function createMemoryMediaFiles(): MediaFiles {
  const filesByTree = new Map<string, Map<string, Uint8Array>>();
  return {
    async writeFile(treeId, fileKey, bytes) {
      assertSafeFileKey(fileKey);
      const files = filesByTree.get(treeId) ?? new Map<string, Uint8Array>();
      filesByTree.set(treeId, files.set(fileKey, bytes));
    },
    readFile: async (treeId, fileKey) => filesByTree.get(treeId)?.get(fileKey),
    listFileKeys: async (treeId) => [...(filesByTree.get(treeId)?.keys() ?? [])],
    async deleteFile(treeId, fileKey) {
      filesByTree.get(treeId)?.delete(fileKey);
    },
    async deleteTreeFiles(treeId) {
      filesByTree.delete(treeId);
    },
  };
}
