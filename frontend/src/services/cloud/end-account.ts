import type { Store } from '@kinbough/core/store/store';
import type { Tree } from '@kinbough/core/store/tree';
import { detachTree } from '@kinbough/core/sync/storage-mode';
import { readSyncState } from '@kinbough/core/sync/sync-state';
import { getIdlePhase, type SyncPhase } from '@kinbough/core/sync/sync-status';
import { i18n } from '@/i18n';
import { confirmAction, hideToast, showDialog, type DialogAction } from '@/state/overlays';
import { updateSettings } from '@/state/settings';
import type { AppServices } from '../app-services';

function listTreePhases(store: Store): Promise<{ tree: Tree; phase: SyncPhase }[]> {
  return Promise.all(
    store
      .listCloudTrees()
      .map(async ({ tree }) => ({ tree, phase: await getIdlePhase(store, tree) })),
  );
}

/** Asks, then signs out. Only trees that the server holds in full can be removed from the device. */
export async function confirmSignOut({ store, cloud }: AppServices): Promise<boolean> {
  const hasUnsentWork = (await listTreePhases(store)).some(({ phase }) => phase === 'waiting');
  const actions: DialogAction<'keep' | 'remove'>[] = [
    { value: 'keep', label: i18n.t('account:signOut.confirm'), isDestructive: hasUnsentWork },
  ];
  if (!hasUnsentWork) actions.push({ value: 'remove', label: i18n.t('account:signOut.remove') });
  const choice = await showDialog({
    title: i18n.t(hasUnsentWork ? 'account:signOut.unsentTitle' : 'account:signOut.title', {
      email: cloud.account.getState().email,
    }),
    message: i18n.t(hasUnsentWork ? 'account:signOut.unsentMessage' : 'account:signOut.message'),
    actions,
  });
  if (!choice) return false;
  const trees = await listTreePhases(store);
  const publicKey = cloud.account.getKeyPair()?.publicKey;
  // An undo toast names a person of the account's tree.
  hideToast();
  await cloud.account.signOut();
  // The next account on this device has not chosen the cloud.
  updateSettings({ storageMode: 'local' });
  for (const { tree, phase } of choice === 'remove' ? trees : []) {
    // After a reset of the passphrase, this device's copy can be the only readable one.
    const { sealedRing } = await readSyncState(tree);
    const canDownloadAgain = phase === 'synced' && sealedRing?.recipientPublicKey === publicKey;
    if (canDownloadAgain || phase === 'downloading') await store.deleteTree(tree.id);
  }
  return true;
}

/** Asks, then deletes the account. A tree that holds work which exists nowhere else stays as a local tree. */
export async function confirmAccountDeletion({ store, cloud }: AppServices): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: i18n.t('account:deletion.confirmTitle'),
    message: i18n.t('account:deletion.confirmMessage'),
    confirmLabel: i18n.t('account:deletion.confirm'),
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  const trees = await listTreePhases(store);
  await cloud.account.deleteAccount();
  updateSettings({ storageMode: 'local' });
  for (const { tree, phase } of trees) {
    const isOnlyCopy = phase === 'waiting' || phase === 'deleted' || phase === 'missing';
    await (isOnlyCopy ? detachTree(store, tree) : store.deleteTree(tree.id));
  }
  return true;
}
