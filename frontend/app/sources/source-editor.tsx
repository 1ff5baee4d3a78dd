import type { Source } from '@kinbough/core/model/source';
import type { NewRecordValues } from '@kinbough/core/records/new-records';
import { buildSaveChanges } from '@kinbough/core/records/save-record';
import { getRecord } from '@kinbough/core/store/tree-reader';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { HiddenFlagField } from '@/components/form/AnnotationFields';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FormTextField } from '@/components/form/fields';
import { MediaField } from '@/components/media/MediaField';
import { NotesField } from '@/components/notes/NotesField';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { Column } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import type { ScreenProps } from '@/navigation/routes';

interface SourceFormValues extends NewRecordValues {
  source: Source;
}

const schema = object({
  source: object({ title: string().trim().required('library:sources.titleRequired') }),
});

export function SourceEditorScreen({ route }: ScreenProps<'SourceEditor'>): ReactElement {
  const { t } = useTranslation();
  const { sourceId } = route.params;
  const bindField = (field: keyof Source): { name: string; label: string } => ({
    name: `source.${field}`,
    label: t(`library:sources.fields.${field}`),
  });
  return (
    <EditorScreen<SourceFormValues>
      title={t(sourceId ? 'library:sources.edit' : 'library:sources.new')}
      helpKey="library:sources.editorHelp"
      draftKey={`source/${sourceId ?? 'new'}`}
      validationSchema={schema}
      loadValues={async (tree) => {
        if (!sourceId) return { source: { kind: 'source', id: tree.ids.createUuid(), title: '' } };
        const source = await getRecord(tree, 'source', sourceId);
        return source ? { source: { title: '', ...source } } : null;
      }}
      buildEdit={({ source, newRecords }, initialValues) => ({
        label: {
          textKey: sourceId ? 'library:sources.changed' : 'library:sources.added',
          params: { name: source.title },
        },
        changes: buildSaveChanges(sourceId ? initialValues.source : undefined, source, newRecords),
      })}
    >
      <ScrollContent>
        <Column>
          <FormTextField {...bindField('title')} />
          <FormTextField {...bindField('author')} autoCapitalize="words" />
          <FormTextField {...bindField('publication')} />
          <FormTextField {...bindField('repository')} autoCapitalize="words" />
          <FormTextField
            {...bindField('url')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormTextField {...bindField('text')} multiline />
        </Column>
        <Section isForm title={t('media:title')}>
          <MediaField name="source.media" />
        </Section>
        <Section isForm title={t('library:notes.title')}>
          <NotesField name="source.notes" />
        </Section>
        <HiddenFlagField name="source" detail={t('library:hideHint')} />
      </ScrollContent>
    </EditorScreen>
  );
}
