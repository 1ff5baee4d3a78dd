import type { IconName } from '@/components/ui/Icon';
import { i18n } from '@/i18n';
import type { ColorName } from '@/theme/theme';
import type { DisplayedSyncStatus } from './use-sync-status';

export const PHASE_ICONS: Record<
  DisplayedSyncStatus['phase'],
  { name: IconName; color: ColorName }
> = {
  synced: { name: 'cloud-done-outline', color: 'success' },
  connecting: { name: 'cloud-outline', color: 'info' },
  waiting: { name: 'cloud-upload-outline', color: 'accent' },
  uploading: { name: 'cloud-upload-outline', color: 'info' },
  uploadingMedia: { name: 'cloud-upload-outline', color: 'info' },
  downloading: { name: 'cloud-download-outline', color: 'info' },
  locked: { name: 'lock-closed-outline', color: 'accent' },
  waitingForKey: { name: 'key-outline', color: 'accent' },
  keyLost: { name: 'key-outline', color: 'danger' },
  signedOut: { name: 'log-in-outline', color: 'warning' },
  needsUpdate: { name: 'arrow-up-circle-outline', color: 'warning' },
  failed: { name: 'alert-circle-outline', color: 'danger' },
  removed: { name: 'person-remove-outline', color: 'warning' },
  deleted: { name: 'cloud-offline-outline', color: 'warning' },
  missing: { name: 'cloud-offline-outline', color: 'warning' },
};

export function describeSyncStatus({
  phase,
  fraction = 0,
  remainingCount,
}: DisplayedSyncStatus): string {
  return i18n.t(`sharing:phases.${phase}`, {
    percent: Math.floor(fraction * 100),
    count: remainingCount,
  });
}
