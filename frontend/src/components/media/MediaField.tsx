import { getMediaTitle } from '@kinbough/core/media/media-names';
import { isPicture } from '@kinbough/core/media/pictures';
import type { MediaLink } from '@kinbough/core/model/entry';
import type { Media } from '@kinbough/core/model/media';
import { getIn, useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useItemList } from '@/components/form/use-item-list';
import { useFormRecord, useNewRecords } from '@/components/form/use-new-records';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ItemCheckbox } from '@/components/ui/ItemCheckbox';
import { Card, Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useLocale } from '@/hooks/use-locale';
import { SPACING } from '@/theme/theme';
import { AddMediaSheet } from './AddMediaSheet';
import { Thumbnail } from './Thumbnail';

interface MediaFieldProps {
  name: string;
  /** The Formik field that holds the id of the portrait, for an entry that has one. */
  portraitName?: string;
}

interface LinkedMediaCardProps extends Pick<MediaFieldProps, 'portraitName'> {
  mediaId: string;
  onRemove: () => void;
}

function LinkedMediaCard({ mediaId, portraitName, onRemove }: LinkedMediaCardProps): ReactElement {
  const { t } = useLocale();
  const { values, setFieldValue } = useFormikContext();
  const { putNewRecords } = useNewRecords();
  const { record: media, isNew } = useFormRecord('media', mediaId);
  const title = media ? getMediaTitle(media, t) : t('model:kind.media');
  const isPortrait = portraitName !== undefined && getIn(values, portraitName) === mediaId;

  const removeLink = (): void => {
    if (isPortrait) void setFieldValue(portraitName, undefined);
    onRemove();
  };

  return (
    <Card $gap="none" style={{ padding: SPACING.sm }}>
      <Row $gap="sm">
        <Thumbnail media={media} size={56} />
        <Column $fill>
          {media && isNew ? (
            <TextField
              isLabelHidden
              label={t('media:caption')}
              placeholder={t('media:caption')}
              value={media.caption ?? ''}
              onChangeText={(caption) =>
                putNewRecords([{ ...media, caption: caption || undefined }])
              }
            />
          ) : (
            <Text numberOfLines={2}>{title}</Text>
          )}
        </Column>
        <IconButton
          icon="close-circle-outline"
          color="muted"
          label={t('media:unlink', { name: title })}
          onPress={removeLink}
        />
      </Row>
      {portraitName !== undefined && media && isPicture(media) && (
        <Row>
          <ItemCheckbox
            label={t('media:useAsPortrait')}
            value={isPortrait}
            onChange={(isOn) => void setFieldValue(portraitName, isOn ? mediaId : undefined)}
          />
        </Row>
      )}
    </Card>
  );
}

/** Edits the `MediaLink[]` in the Formik field `name`. New media wait in the form's `newRecords`. */
export function MediaField({ name, portraitName }: MediaFieldProps): ReactElement {
  const { t } = useTranslation();
  const { items, addItems, removeItem } = useItemList<MediaLink>(name);
  const { putNewRecords } = useNewRecords();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const linkMedia = (records: Media[]): void => {
    const unlinkedMedia = records.filter(({ id }) => !items.some(({ mediaId }) => mediaId === id));
    addItems(unlinkedMedia.map(({ id }) => ({ mediaId: id })));
  };

  return (
    <Column $gap="sm">
      {items.map(({ id, mediaId }) => (
        <LinkedMediaCard
          key={id}
          mediaId={mediaId}
          portraitName={portraitName}
          onRemove={() => removeItem(id)}
        />
      ))}
      <Button
        variant="secondary"
        icon="camera-outline"
        label={t('media:add')}
        onPress={() => setIsSheetOpen(true)}
      />
      <AddMediaSheet
        multiple
        title={t('media:add')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onAdd={(records) => {
          putNewRecords(records);
          linkMedia(records);
        }}
        onPickExisting={(media) => linkMedia([media])}
      />
    </Column>
  );
}
