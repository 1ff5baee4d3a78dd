import { getMediaTitle } from '@kinbough/core/media/media-names';
import { isPicture, type StoredMedia } from '@kinbough/core/media/pictures';
import type { Media } from '@kinbough/core/model/media';
import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '@/components/overlays/ActionSheet';
import { RecordPicker } from '@/components/overlays/RecordPicker';
import type { SheetControl } from '@/components/overlays/Sheet';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/use-locale';
import { Thumbnail } from './Thumbnail';
import { usePickMedia, type MediaPickOptions, type MediaSource } from './use-pick-media';

interface AddMediaSheetProps extends SheetControl, MediaPickOptions {
  title: string;
  /** Receives one or more uncommitted records whose files are in app storage. */
  onAdd: (media: StoredMedia[]) => void;
  /** Also offers the media that the tree already has. */
  onPickExisting?: (media: Media) => void;
}

/** Offers the camera, the photo library and the file picker. */
export function AddMediaSheet({
  title,
  isOpen,
  onClose,
  onAdd,
  onPickExisting,
  ...pickOptions
}: AddMediaSheetProps): ReactElement {
  const { t } = useLocale();
  const pickMedia = usePickMedia();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const createAction = (source: MediaSource, icon: IconName): SheetAction => ({
    title: t(`media:source.${source}`),
    icon,
    async onSelect() {
      const media = await pickMedia(source, pickOptions);
      if (media.length > 0) onAdd(media);
    },
  });
  const pickExisting = (media: Media): void => {
    setIsPickerOpen(false);
    onPickExisting?.(media);
  };

  return (
    <>
      <ActionSheet
        title={title}
        isOpen={isOpen}
        onClose={onClose}
        actions={[
          createAction('camera', 'camera-outline'),
          createAction('library', 'images-outline'),
          createAction('files', 'folder-open-outline'),
          onPickExisting !== undefined && {
            title: t('media:source.tree'),
            icon: 'albums-outline',
            onSelect: () => setIsPickerOpen(true),
          },
        ]}
      />
      <RecordPicker
        kind="media"
        title={t('media:title')}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        renderRow={(media) =>
          pickOptions.isPictureOnly && !isPicture(media) ? null : (
            <ListRow
              leading={<Thumbnail media={media} size={48} />}
              title={getMediaTitle(media, t)}
              trailing={null}
              onPress={() => pickExisting(media)}
            />
          )
        }
      />
    </>
  );
}
