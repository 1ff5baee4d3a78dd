import { getUnreadDetails } from '@kinbough/core/gedcom/unread-details';
import type { TreeSettings } from '@kinbough/core/model/tree-settings';
import type { NewRecordValues } from '@kinbough/core/records/new-records';
import { buildSaveChanges } from '@kinbough/core/records/save-record';
import { getTreeSettings } from '@kinbough/core/store/tree-reader';
import type { ReactElement } from 'react';
import { object, string } from 'yup';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FormTextField } from '@/components/form/fields';
import { formatTime } from '@/components/history/format-time';
import { CrestField } from '@/components/media/CrestField';
import { ImportedDetails } from '@/components/notes/ImportedDetails';
import { NotesField } from '@/components/notes/NotesField';
import { FormPersonField } from '@/components/people/FormPersonField';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { Column } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';
import { useTreeSettings } from '@/hooks/use-record';
import { useTreeSummary } from '@/hooks/use-tree';

interface TreeDetailsValues extends NewRecordValues {
  settings: TreeSettings;
}

const schema = object({
  settings: object({ name: string().trim().required('library:treeDetails.nameRequired') }),
});

export function TreeDetailsScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const createdAt = useTreeSummary('createdAt');
  const storedSettings = useTreeSettings().data;
  return (
    <EditorScreen<TreeDetailsValues>
      title={t('library:treeDetails.title')}
      helpKey="library:treeDetails.help"
      draftKey="treeDetails"
      validationSchema={schema}
      loadValues={async (tree) => ({ settings: await getTreeSettings(tree) })}
      buildEdit={({ settings, newRecords }, initialValues) => ({
        label: { textKey: 'library:treeDetails.changed', params: { name: settings.name } },
        changes: buildSaveChanges(initialValues.settings, settings, newRecords),
      })}
    >
      <ScrollContent>
        <FormTextField
          name="settings.name"
          label={t('library:treeDetails.name')}
          autoCapitalize="words"
        />
        <Column $gap="xs">
          <FormPersonField
            name="settings.homePersonId"
            label={t('library:treeDetails.homePerson')}
          />
          <Text variant="detail" color="muted">
            {t('library:treeDetails.homePersonHint')}
          </Text>
        </Column>
        <Section isForm title={t('library:treeDetails.crest')}>
          <CrestField name="settings.crestMediaId" />
        </Section>
        <Section isForm title={t('library:treeDetails.author')}>
          <FormTextField
            name="settings.authorName"
            label={t('library:treeDetails.authorName')}
            autoCapitalize="words"
          />
          <FormTextField
            multiline
            name="settings.authorNote"
            label={t('library:treeDetails.authorNote')}
            hint={t('library:treeDetails.authorHint')}
          />
        </Section>
        <Section isForm title={t('library:notes.title')}>
          <NotesField name="settings.notes" />
          {storedSettings && <ImportedDetails unread={getUnreadDetails(storedSettings)} />}
        </Section>
        {createdAt !== undefined && (
          <Text variant="detail" color="muted">
            {t('library:treeDetails.createdAt', { time: formatTime(createdAt, locale) })}
          </Text>
        )}
      </ScrollContent>
    </EditorScreen>
  );
}
