import { parseMarkers, type DnaTestValues } from '@kinbough/core/editing/dna-form';
import { isBlankItem } from '@kinbough/core/editing/form-values';
import { DNA_TEST_KINDS } from '@kinbough/core/model/person';
import { useField } from 'formik';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HiddenFlagField } from '@/components/form/AnnotationFields';
import { DateField } from '@/components/form/DateField';
import { Disclosure } from '@/components/form/Disclosure';
import { FieldRow } from '@/components/form/FieldRow';
import { FormChoiceTiles, FormTextField } from '@/components/form/fields';
import { RemoveButton } from '@/components/form/RemoveButton';
import { useItemList } from '@/components/form/use-item-list';
import { MediaField } from '@/components/media/MediaField';
import { NotesField } from '@/components/notes/NotesField';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/layout';
import { MarkerTable } from './MarkerTable';

/** Shows the fields of the test's kind, and any other field that holds a value. */
function DnaTestFields({ name, test }: { name: string; test: DnaTestValues }): ReactElement {
  const { t } = useTranslation();
  const hasHaplogroup = test.kind !== 'atDNA' || Boolean(test.haplogroup);
  const hasMarkers = test.kind !== 'atDNA' || Boolean(test.markersText);
  const hasSharedCm = test.kind === 'atDNA' || Boolean(test.sharedCmText);
  return (
    <>
      <FormChoiceTiles
        name={`${name}.kind`}
        label={t('person:dna.kind')}
        choices={DNA_TEST_KINDS.map((value) => ({
          value,
          label: t(`person:dna.kinds.${value}`),
          detail: t(`person:dna.lines.${value}`),
        }))}
      />
      {hasHaplogroup && (
        <FormTextField
          name={`${name}.haplogroup`}
          label={t('person:dna.haplogroup')}
          autoCorrect={false}
        />
      )}
      <FieldRow>
        <FormTextField
          name={`${name}.matchName`}
          label={t('person:dna.matchName')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        {hasSharedCm && (
          <FormTextField
            name={`${name}.sharedCmText`}
            label={t('person:dna.sharedCm')}
            inputMode="decimal"
          />
        )}
      </FieldRow>
      <FieldRow>
        <FormTextField name={`${name}.lab`} label={t('person:dna.lab')} />
        <DateField
          name={`${name}.date`}
          label={t('person:dna.testDate')}
          placeholder={t('person:dna.testDateExample')}
        />
      </FieldRow>
      {hasMarkers && (
        <>
          <FormTextField
            multiline
            name={`${name}.markersText`}
            label={t('person:dna.markers')}
            hint={t('person:dna.markersHint', { context: test.kind })}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <MarkerTable markers={parseMarkers(test.markersText).markers} />
        </>
      )}
      <MediaField name={`${name}.media`} />
      <NotesField name={`${name}.notes`} />
      <HiddenFlagField name={name} />
    </>
  );
}

export function DnaTestsField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const { items, addItems, removeItem } = useItemList<DnaTestValues>(name);
  const [, { error }] = useField(name);
  return (
    <Disclosure
      icon="flask-outline"
      title={t('person:sections.dna')}
      detail={items.length > 0 ? t('person:counts.dnaTests', { count: items.length }) : undefined}
      isForcedOpen={Boolean(error)}
    >
      {items.map((test, index) => (
        <Fragment key={test.id}>
          <DnaTestFields name={`${name}.${index}`} test={test} />
          <RemoveButton
            label={t('person:dna.remove')}
            isBlank={isBlankItem(test, ['kind'])}
            onRemove={() => removeItem(test.id)}
          />
          <Divider />
        </Fragment>
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('person:dna.add')}
        onPress={() => addItems([{ kind: 'yDNA' }])}
      />
    </Disclosure>
  );
}
