import partition from 'lodash/partition';
import type { Store } from '../store/store';
import type { Tree } from '../store/tree';
import { getThumbnailKey } from './pictures';

const UNUSED_FILES_NAME = 'unusedMediaFiles/1';

async function deleteUnusedTreeFiles(store: Store, tree: Tree): Promise<void> {
  const { mediaFiles } = store.context;
  const storedKeys = await mediaFiles.listFileKeys(tree.id);
  if (storedKeys.length === 0) return;
  const referencedKeys = [
    ...(await tree.fileReferences.listMediaFileKeys()),
    ...(await tree.fileReferences.listOtherFileKeys()),
  ];
  const usedKeys = new Set([...referencedKeys, ...referencedKeys.map(getThumbnailKey)]);
  const markedKeys = new Set(await tree.localValues.getValue<string[]>(UNUSED_FILES_NAME));
  const [expiredKeys, newKeys] = partition(
    storedKeys.filter((fileKey) => !usedKeys.has(fileKey)),
    (fileKey) => markedKeys.has(fileKey),
  );
  for (const fileKey of expiredKeys) await mediaFiles.deleteFile(tree.id, fileKey);
  if (markedKeys.size + newKeys.length > 0)
    await tree.localValues.setValue(UNUSED_FILES_NAME, newKeys);
}

/**
 * Deletes the media files that no record, trash item, logged edit or draft needs. Call it once per
 * app start. A file is written before its record, so it is deleted only when two calls in a row find it unused.
 */
export async function deleteUnusedFiles(store: Store): Promise<void> {
  for (const { id } of await store.listTrees()) {
    const tree = store.findTree(id);
    if (tree) await deleteUnusedTreeFiles(store, tree);
  }
}
