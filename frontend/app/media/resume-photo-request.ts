import type { NavigationContainerRef } from '@react-navigation/native';
import { i18n } from '@/i18n';
import type { StackParamList } from '@/navigation/routes';
import type { AppServices } from '@/services/app-services';
import { takeInterruptedRequest } from '@/services/photo-request';
import { createAddMediaEdit, stageMedia } from '@/services/stage-media';
import { showDialog } from '@/state/overlays';
import { addParentRoutes } from '../parent-routes';

/** After this long, a start without a photo is a new visit and not a return from the camera. */
const MAX_REQUEST_AGE_MS = 15 * 60 * 1000;

/**
 * If Android closed the app while the camera or photo picker was open, reopens the calling screen,
 * whose form restores its draft. The photos are added to the tree, as the field that asked for them is gone.
 */
export async function resumePhotoRequest(
  { platform, store }: AppServices,
  navigation: NavigationContainerRef<StackParamList>,
): Promise<void> {
  if (!platform.images.takePendingPhotos) return;
  const request = await takeInterruptedRequest();
  const tree = request && store.findTree(request.treeId);
  if (!tree) return;
  const photos = await platform.images.takePendingPhotos();
  if (photos.length === 0 && Date.now() - request.startedAt > MAX_REQUEST_AGE_MS) return;

  navigation.resetRoot({ routes: addParentRoutes(request.route) });
  const records = await stageMedia(tree, photos);
  const count = records.length;
  if (count > 0) await tree.commitEdit(createAddMediaEdit(records));
  // Expo stores a running request only in `onDestroy`, so it has no result after a killed process.
  await showDialog({
    title: i18n.t('media:interrupted.title'),
    message:
      count > 0 ? i18n.t('media:interrupted.saved', { count }) : i18n.t('media:interrupted.lost'),
    actions: [],
  });
}
