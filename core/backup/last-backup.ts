import type { Tree } from '../store/tree';

const LAST_BACKUP_NAME = 'lastBackupTime/1';

/** Returns the epoch milliseconds of the latest backup that this device made or restored the tree from. */
export function getLastBackupTime(tree: Tree): Promise<number | undefined> {
  return tree.localValues.getValue<number>(LAST_BACKUP_NAME);
}

export function setLastBackupTime(tree: Tree, epochMilliseconds: number): Promise<void> {
  return tree.localValues.setValue(LAST_BACKUP_NAME, epochMilliseconds);
}
