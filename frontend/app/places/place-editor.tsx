import {
  buildPlace,
  createPlaceFormValues,
  placeFormSchema,
  type PlaceFormValues,
} from '@kinbough/core/places/place-form';
import { buildSaveChanges } from '@kinbough/core/records/save-record';
import { getRecord } from '@kinbough/core/store/tree-reader';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnnotationFields, HiddenFlagField } from '@/components/form/AnnotationFields';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FormTextField } from '@/components/form/fields';
import { AltNamesField } from '@/components/places/AltNamesField';
import { PositionFields } from '@/components/places/PositionFields';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { Section } from '@/components/ui/Section';
import type { ScreenProps } from '@/navigation/routes';

export function PlaceEditorScreen({ route }: ScreenProps<'PlaceEditor'>): ReactElement {
  const { t } = useTranslation();
  const { placeId } = route.params;
  return (
    <EditorScreen<PlaceFormValues>
      title={t(placeId ? 'places:edit' : 'places:new')}
      helpKey="places:editorHelp"
      draftKey={`place/${placeId ?? 'new'}`}
      validationSchema={placeFormSchema}
      loadValues={async (tree) => {
        if (!placeId)
          return createPlaceFormValues({ kind: 'place', id: tree.ids.createUuid(), name: '' });
        const place = await getRecord(tree, 'place', placeId);
        return place ? createPlaceFormValues(place) : null;
      }}
      buildEdit={(values, initialValues) => ({
        label: {
          textKey: placeId ? 'places:changed' : 'places:added',
          params: { name: values.place.name },
        },
        changes: buildSaveChanges(
          placeId ? buildPlace(initialValues) : undefined,
          buildPlace(values),
          values.newRecords,
        ),
      })}
    >
      <ScrollContent>
        <FormTextField
          name="place.name"
          label={t('places:name')}
          hint={t('places:nameHint')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Section isForm title={t('places:position')}>
          <PositionFields />
        </Section>
        <Section isForm title={t('places:altNames.title')}>
          <AltNamesField name="altNames" />
        </Section>
        <Section isForm title={t('library:more')}>
          <AnnotationFields name="place" />
          <HiddenFlagField name="place" detail={t('library:hideHint')} />
        </Section>
      </ScrollContent>
    </EditorScreen>
  );
}
