import type { MediaFiles } from '../files/media-files';
import type { Tree } from './tree';
import { readAllRecords } from './tree-reader';

const TARGET_TREE_NAME = 'stagingTarget/1';

/** Copies a file from a staging tree. Purging that tree removes the copy again, unless a record uses it. */
export async function copyStagedFile(
  stagingTree: Tree,
  tree: Tree,
  fileKey: string,
): Promise<void> {
  await stagingTree.localValues.setValue(TARGET_TREE_NAME, tree.id);
  const bytes = await stagingTree.readMediaFile(fileKey);
  if (bytes) await tree.writeMediaFile(fileKey, bytes);
}

/** Deletes the copies that a cancelled or interrupted import from `stagingTree` left in its target. */
export async function deleteUnusedCopies(
  stagingTree: Tree,
  treesById: ReadonlyMap<string, Tree>,
  mediaFiles: MediaFiles,
): Promise<void> {
  const tree = treesById.get(
    (await stagingTree.localValues.getValue<string>(TARGET_TREE_NAME)) ?? '',
  );
  if (!tree) return;
  const usedKeys = new Set((await readAllRecords(tree, 'media')).map(({ fileKey }) => fileKey));
  for (const fileKey of await mediaFiles.listFileKeys(stagingTree.id)) {
    if (!usedKeys.has(fileKey)) await mediaFiles.deleteFile(tree.id, fileKey);
  }
}
