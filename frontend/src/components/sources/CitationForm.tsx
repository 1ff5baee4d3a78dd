import type { Citation, CitationQuality } from '@kinbough/core/model/entry';
import type { Source } from '@kinbough/core/model/source';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewRecords } from '@/components/form/use-new-records';
import { MediaField } from '@/components/media/MediaField';
import { NotesField } from '@/components/notes/NotesField';
import type { Choice } from '@/components/ui/choice';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';

const QUALITIES: CitationQuality[] = [3, 2, 1, 0];
const NEW_SOURCE_FIELDS = ['title', 'author', 'repository'] as const;

/** The main fields of a source that the form creates. */
export function NewSourceFields({ source }: { source: Source }): ReactElement[] {
  const { t } = useTranslation();
  const { putNewRecords } = useNewRecords();
  return NEW_SOURCE_FIELDS.map((field) => (
    <TextField
      key={field}
      label={t(`library:sources.fields.${field}`)}
      value={source[field] ?? ''}
      onChangeText={(text) => putNewRecords([{ ...source, [field]: text || undefined }])}
    />
  ));
}

interface CitationFormProps {
  /** The Formik field that holds `citation`. */
  name: string;
  citation: Citation;
  onChange: (changes: Partial<Citation>) => void;
}

export function CitationForm({ name, citation, onChange }: CitationFormProps): ReactElement {
  const { t } = useTranslation();
  const qualityChoices: Choice<CitationQuality | undefined>[] = [
    { value: undefined, label: t('library:citations.qualityUnstated') },
    ...QUALITIES.map((value) => ({
      value,
      label: t(`model:quality.${value}`),
      detail: t(`library:citations.qualityHints.${value}`),
    })),
  ];
  return (
    <>
      <TextField
        label={t('library:citations.page')}
        value={citation.page ?? ''}
        onChangeText={(page) => onChange({ page: page || undefined })}
      />
      <SelectField
        label={t('library:citations.quality')}
        choices={qualityChoices}
        value={citation.quality}
        onChange={(quality) => onChange({ quality })}
      />
      <TextField
        multiline
        label={t('library:citations.transcription')}
        value={citation.transcription ?? ''}
        onChangeText={(text) => onChange({ transcription: text || undefined })}
      />
      <MediaField name={`${name}.media`} />
      {citation.notes && <NotesField name={`${name}.notes`} />}
    </>
  );
}
