import { useField } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormRecord, useNewRecords } from '@/components/form/use-new-records';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { AddMediaSheet } from './AddMediaSheet';
import { Thumbnail } from './Thumbnail';

const CREST_SIZE = 108;

/** Edits the media id in the Formik field `name`. A new crest waits in the form's `newRecords`. */
export function CrestField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField<string | undefined>(name);
  const { record: crest } = useFormRecord('media', value);
  const { putNewRecords } = useNewRecords();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row $gap="lg">
      {crest ? (
        <Thumbnail media={crest} size={CREST_SIZE} />
      ) : (
        <IconDisc name="shield-outline" size={64} color="muted" />
      )}
      <Column $fill $gap="sm">
        <Button
          variant="secondary"
          label={t(crest ? 'library:treeDetails.replaceCrest' : 'library:treeDetails.chooseCrest')}
          onPress={() => setIsSheetOpen(true)}
        />
        {crest && (
          <Button
            variant="danger"
            label={t('library:treeDetails.removeCrest')}
            onPress={() => setValue(undefined)}
          />
        )}
        <AddMediaSheet
          isPictureOnly
          title={t('library:treeDetails.crest')}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          onAdd={([media]) => {
            putNewRecords([{ ...media, mediaKind: 'crest' }]);
            void setValue(media.id);
          }}
          onPickExisting={({ id }) => void setValue(id)}
        />
      </Column>
    </Row>
  );
}
