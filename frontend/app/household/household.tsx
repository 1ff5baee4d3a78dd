import { buildHouseholdEdit } from '@kinbough/core/household/household-edit';
import { createHouseholdForm } from '@kinbough/core/household/household-form';
import { householdSchema } from '@kinbough/core/household/household-schema';
import type { ReactElement } from 'react';
import { EditorScreen } from '@/components/form/EditorScreen';
import { HouseholdFields } from '@/components/household/HouseholdFields';
import { RecordPicture } from '@/components/household/RecordPicture';
import { useLocale } from '@/hooks/use-locale';

export function HouseholdScreen(): ReactElement {
  const locale = useLocale();
  return (
    <EditorScreen
      title={locale.t('household:title')}
      helpKey="household:help"
      draftKey="household/new"
      validationSchema={householdSchema}
      loadValues={async (tree) => createHouseholdForm(tree.ids)}
      buildEdit={(form, _initialForm, tree) => buildHouseholdEdit(tree, form, locale)}
    >
      <RecordPicture>
        <HouseholdFields />
      </RecordPicture>
    </EditorScreen>
  );
}
