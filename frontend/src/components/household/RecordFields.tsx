import { changeRecordType, type HouseholdForm } from '@kinbough/core/household/household-form';
import { RECORD_TYPES } from '@kinbough/core/household/roles';
import { useField, useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { DateField } from '@/components/form/DateField';
import { FormTextField } from '@/components/form/fields';
import type { ChainField } from '@/components/form/use-focus-chain';
import { useFormRecord, useNewRecords } from '@/components/form/use-new-records';
import { AddMediaSheet } from '@/components/media/AddMediaSheet';
import { PlaceField } from '@/components/places/PlaceField';
import { getSourceTitle } from '@/components/sources/source-texts';
import { SourcePicker } from '@/components/sources/SourcePicker';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/layout';
import { PickerField } from '@/components/ui/PickerField';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';
import { useTree } from '@/hooks/use-tree';

function PictureField(): ReactElement {
  const { t } = useLocale();
  const { putNewRecords } = useNewRecords();
  const [{ value: mediaId }, , { setValue }] = useField<string | undefined>('mediaId');
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Row $gap="sm">
      <Column $fill>
        <Button
          variant="secondary"
          icon="camera-outline"
          label={t(mediaId ? 'household:picture.change' : 'household:picture.add')}
          onPress={() => setIsPicking(true)}
        />
      </Column>
      {mediaId ? (
        <IconButton
          icon="close"
          label={t('household:picture.remove')}
          onPress={() => void setValue(undefined)}
        />
      ) : null}
      <AddMediaSheet
        isPictureOnly
        title={t('household:picture.label')}
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        onAdd={([media]) => {
          putNewRecords([{ ...media, mediaKind: 'document' }]);
          void setValue(media.id);
        }}
        onPickExisting={({ id }) => void setValue(id)}
      />
    </Row>
  );
}

function SourceField(): ReactElement {
  const { t } = useLocale();
  const { submitCount } = useFormikContext();
  const [{ value }, { error }, { setValue }] = useField<string | undefined>('sourceId');
  const { record: source } = useFormRecord('source', value);
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Column $gap="xs">
      <PickerField
        label={t('model:kind.source')}
        valueText={source && getSourceTitle(source, t)}
        placeholder={t('household:record.chooseSource')}
        onPress={() => setIsPicking(true)}
      />
      {error && submitCount > 0 ? (
        <Text role="alert" variant="detail" color="danger">
          {t(error)}
        </Text>
      ) : null}
      <SourcePicker
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        onPick={(sourceId) => void setValue(sourceId)}
      />
    </Column>
  );
}

interface RecordFieldsProps {
  chainField: ChainField;
  /** The field that follows the last of this section. */
  nextName?: string;
}

/** What is entered once for all the persons of a record. */
export function RecordFields({ chainField, nextName }: RecordFieldsProps): ReactElement {
  const { t } = useLocale();
  const { ids } = useTree();
  const { values, setValues } = useFormikContext<HouseholdForm>();
  return (
    <Section isForm title={t('household:record.title')}>
      <SegmentedControl
        label={t('household:record.type')}
        choices={RECORD_TYPES.map((type) => ({ value: type, label: t(`model:eventType.${type}`) }))}
        value={values.recordType}
        onChange={(type) => void setValues(changeRecordType(values, type, ids))}
      />
      <PictureField />
      <SourceField />
      <FormTextField
        {...chainField('page', 'date')}
        label={t('household:record.page')}
        autoCorrect={false}
      />
      <DateField
        {...chainField('date', 'place')}
        label={t('household:record.date')}
        placeholder={t('household:record.dateExample')}
      />
      <PlaceField {...chainField('place', nextName)} />
    </Section>
  );
}
