import { useField } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormRecord, useNewRecords } from '@/components/form/use-new-records';
import { AddMediaSheet } from '@/components/media/AddMediaSheet';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';

/** Edits the media id in the Formik field `name`. */
export function ChapterPictureField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField<string | undefined>(name);
  const picture = useFormRecord('media', value).record;
  const { putNewRecords } = useNewRecords();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <Row>
      {picture && <Thumbnail media={picture} size={88} />}
      <Column $fill>
        {picture ? (
          <Button
            variant="danger"
            label={t('books:chapter.removePicture')}
            onPress={() => setValue(undefined)}
          />
        ) : (
          <Button
            variant="secondary"
            icon="image-outline"
            label={t('books:chapter.addPicture')}
            onPress={() => setIsChoosing(true)}
          />
        )}
      </Column>
      <AddMediaSheet
        isPictureOnly
        title={t('books:chapter.addPicture')}
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        onPickExisting={({ id }) => void setValue(id)}
        onAdd={([media]) => {
          putNewRecords([media]);
          void setValue(media.id);
        }}
      />
    </Row>
  );
}
