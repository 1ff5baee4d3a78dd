import { RELATIVE_KINDS } from '@kinbough/core/editing/link-relatives';
import {
  buildPersonEdit,
  getRelativeRecords,
  loadPersonEditorValues,
  personEditorSchema,
  type PersonEditorValues,
} from '@kinbough/core/editing/person-edit';
import { createRelativeValues, getDefaultRelativeKind } from '@kinbough/core/editing/relative-form';
import { SEXES } from '@kinbough/core/model/person';
import type { Tree } from '@kinbough/core/store/tree';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkSummary, RelativeFields } from '@/components/family/RelativeFields';
import { useLinkPreviews } from '@/components/family/use-link-previews';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FormWarnings, FormWarningsProvider } from '@/components/form/FormWarnings';
import { ScrollContent } from '@/components/screen/ScrollContent';
import type { ScreenProps } from '@/navigation/routes';

const relativesSchema = personEditorSchema.pick(['relatives']);

function AddRelativeFields(): ReactElement {
  const { values } = useFormikContext<PersonEditorValues>();
  const preview = useLinkPreviews()?.get(values.relatives[0].id);
  return (
    <>
      <LinkSummary isFullWidth name="relatives.0" preview={preview} />
      <ScrollContent>
        <RelativeFields name="relatives.0" preview={preview} />
        <FormWarnings />
      </ScrollContent>
    </>
  );
}

/** The Person editor's form, reduced to one new family link. */
export function AddRelativeScreen({ route }: ScreenProps<'AddRelative'>): ReactElement {
  const { personId, familyId } = route.params;
  // Parameters that come from a URL can hold any string.
  const relation = RELATIVE_KINDS.find((value) => value === route.params.relation);
  const sex = SEXES.find((value) => value === route.params.sex);
  const { t } = useTranslation();
  const loadValues = async (tree: Tree): Promise<PersonEditorValues | null> => {
    const values = await loadPersonEditorValues(tree, personId);
    const kind = relation ?? (await getDefaultRelativeKind(tree, personId));
    return (
      values && {
        ...values,
        relatives: [{ ...createRelativeValues(tree.ids, kind, sex), familyId }],
      }
    );
  };
  return (
    <EditorScreen
      title={t('person:addRelative')}
      helpKey="family:relative.help"
      draftKey={['relative', personId, relation, sex, familyId].join('/')}
      loadValues={loadValues}
      validationSchema={relativesSchema}
      buildEdit={buildPersonEdit}
    >
      <FormWarningsProvider getRecords={getRelativeRecords}>
        <AddRelativeFields />
      </FormWarningsProvider>
    </EditorScreen>
  );
}
