import { UserError } from '@kinbough/core/i18n/user-error';
import { getMediaFileName, getMediaTitle } from '@kinbough/core/media/media-names';
import { isPicture, type StoredMedia } from '@kinbough/core/media/pictures';
import type { Media } from '@kinbough/core/model/media';
import { updateRecord } from '@kinbough/core/store/changes';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LoadingState } from '@/components/screen/QueryContent';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { TouchableCard } from '@/components/ui/Touchable';
import { useCommitEdit } from '@/hooks/use-commit-edit';
import { useLocale } from '@/hooks/use-locale';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/app-services';
import { showError } from '@/services/errors';
import { getOriginalUri } from '@/services/media-uris';
import { runJob } from '@/services/run-job';
import { AddMediaSheet } from './AddMediaSheet';
import { Thumbnail } from './Thumbnail';
import { useMediaUri } from './use-media-uri';

const PREVIEW_HEIGHT = 320;

function PicturePreview({ media }: { media: StoredMedia }): ReactElement {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const { data: uri, isPending } = useMediaUri(media.fileKey, 'original');
  const [isUndecodable, setIsUndecodable] = useState(false);
  if (isUndecodable) return <Banner message={t('media:errors.undecodable')} />;
  if (!uri && !isPending)
    return <Banner icon="cloud-offline-outline" message={t('media:errors.unavailable')} />;
  return (
    <TouchableCard
      aria-label={t('media:enlarge')}
      style={{ height: PREVIEW_HEIGHT, overflow: 'hidden' }}
      onPress={() => navigation.navigate('MediaViewer', { treeId, mediaId: media.id })}
    >
      {uri ? (
        <Image
          accessibilityLabel=""
          source={{ uri }}
          contentFit="contain"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
          onError={() => setIsUndecodable(true)}
        />
      ) : (
        <LoadingState />
      )}
    </TouchableCard>
  );
}

function ShareButton({ media, fileKey }: { media: Media; fileKey: string }): ReactElement {
  const { t } = useLocale();
  const services = useServices();
  const tree = useTree();
  const shareMedia = async (): Promise<void> => {
    const file = await runJob(t('media:open'), async () => {
      const isAvailable = await getOriginalUri(services, tree.id, fileKey);
      const bytes = isAvailable && (await tree.readMediaFile(fileKey));
      if (!bytes) throw new UserError('media:errors.unavailable');
      return services.platform.files.createOutputFile(
        getMediaFileName(media, t),
        media.mimeType ?? 'application/octet-stream',
        (sink) => sink.writeBytes(bytes),
      );
    });
    await file?.shareFile().catch(showError);
  };
  return (
    <Button variant="secondary" icon="share-outline" label={t('media:open')} onPress={shareMedia} />
  );
}

/** Explains a record whose file did not come with the import, and lets the user supply it. */
function MissingFile({ media }: { media: Media }): ReactElement {
  const { t } = useLocale();
  const canEdit = useCanEdit();
  const commitEdit = useCommitEdit();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const attachFile = ([{ fileKey, mimeType }]: StoredMedia[]): Promise<boolean> =>
    commitEdit({
      label: { textKey: 'media:attached', params: { name: getMediaTitle(media, t) } },
      changes: [updateRecord(media, { ...media, fileKey, mimeType })],
    });
  const path = media.originalPath;
  return (
    <>
      <Banner message={path ? t('media:missingFileAt', { path }) : t('media:missingFile')} />
      {canEdit && (
        <Button
          variant="secondary"
          icon="attach-outline"
          label={t('media:attach')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <AddMediaSheet
        title={t('media:attach')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onAdd={attachFile}
      />
    </>
  );
}

export function MediaDetails({ media }: { media: Media }): ReactElement {
  const { t } = useLocale();
  return (
    <Column>
      {isPicture(media) ? <PicturePreview media={media} /> : <Thumbnail media={media} size={72} />}
      <Text role="heading" variant="title" selectable>
        {getMediaTitle(media, t)}
      </Text>
      {media.fileKey ? (
        <ShareButton media={media} fileKey={media.fileKey} />
      ) : (
        <MissingFile media={media} />
      )}
    </Column>
  );
}
