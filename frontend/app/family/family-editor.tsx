import {
  buildFamilyEdit,
  getFamilyEditorRecords,
  loadFamilyEditorValues,
} from '@kinbough/core/editing/family-edit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FamilyFields } from '@/components/family/FamilyFields';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FormWarningsProvider } from '@/components/form/FormWarnings';
import type { ScreenProps } from '@/navigation/routes';

export function FamilyEditorScreen({ route }: ScreenProps<'FamilyEditor'>): ReactElement {
  const { familyId } = route.params;
  const { t } = useTranslation();
  return (
    <EditorScreen
      title={t('family:edit')}
      helpKey="family:help"
      draftKey={`family/${familyId}`}
      loadValues={(tree) => loadFamilyEditorValues(tree, familyId)}
      buildEdit={buildFamilyEdit}
    >
      <FormWarningsProvider getRecords={getFamilyEditorRecords}>
        <FamilyFields />
      </FormWarningsProvider>
    </EditorScreen>
  );
}
