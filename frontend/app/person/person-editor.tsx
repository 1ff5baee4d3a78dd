import {
  buildPersonEdit,
  getPersonEditorRecords,
  loadPersonEditorValues,
  personEditorSchema,
} from '@kinbough/core/editing/person-edit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OtherEventsField } from '@/components/events/EventsField';
import { AnnotationFields } from '@/components/form/AnnotationFields';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FormWarnings, FormWarningsProvider } from '@/components/form/FormWarnings';
import { BasicPersonFields } from '@/components/person/BasicPersonFields';
import { DnaTestsField } from '@/components/person/DnaTestsField';
import { FamilyLinksField } from '@/components/person/FamilyLinksField';
import { PrivacyFields } from '@/components/person/PrivacyFields';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { Column } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import type { ScreenProps } from '@/navigation/routes';

export function PersonEditorScreen({ route }: ScreenProps<'PersonEditor'>): ReactElement {
  const { personId } = route.params;
  const { t } = useTranslation();
  return (
    <EditorScreen
      title={t(personId ? 'person:editor.title' : 'person:editor.newTitle')}
      helpKey="person:editor.help"
      draftKey={`person/${personId ?? 'new'}`}
      loadValues={(tree) => loadPersonEditorValues(tree, personId)}
      validationSchema={personEditorSchema}
      buildEdit={buildPersonEdit}
    >
      <FormWarningsProvider getRecords={getPersonEditorRecords}>
        <ScrollContent>
          <BasicPersonFields personName="person" />
          <OtherEventsField ownerName="person" ownerKind="person" />
          <Section isForm title={t('person:sections.more')}>
            <Column $gap="sm">
              <FamilyLinksField />
              <FormWarnings />
              <AnnotationFields name="person" portraitName="person.portraitMediaId" />
              <DnaTestsField name="person.dnaTests" />
              <PrivacyFields name="person" />
            </Column>
          </Section>
        </ScrollContent>
      </FormWarningsProvider>
    </EditorScreen>
  );
}
