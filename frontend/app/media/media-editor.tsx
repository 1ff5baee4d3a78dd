import {
  buildMediaChanges,
  loadMediaFormValues,
  type MediaFormValues,
} from '@kinbough/core/media/media-form';
import { getMediaTitle } from '@kinbough/core/media/media-names';
import type { ReactElement } from 'react';
import { HiddenFlagField } from '@/components/form/AnnotationFields';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FormChoiceTiles, FormTextField } from '@/components/form/fields';
import { LinkedPersonsField } from '@/components/media/LinkedPersonsField';
import { MEDIA_ICONS, Thumbnail } from '@/components/media/Thumbnail';
import { NotesField } from '@/components/notes/NotesField';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { CitationsField } from '@/components/sources/CitationsField';
import { Column, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/hooks/use-locale';
import { useRecord } from '@/hooks/use-record';
import type { ScreenProps } from '@/navigation/routes';

export function MediaEditorScreen({ route }: ScreenProps<'MediaEditor'>): ReactElement {
  const { t } = useLocale();
  const { mediaId } = route.params;
  const media = useRecord('media', mediaId).data ?? undefined;
  const kindChoices = Object.entries(MEDIA_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`media:kinds.${value}`),
  }));
  return (
    <EditorScreen<MediaFormValues>
      title={t('media:edit')}
      helpKey="media:editorHelp"
      draftKey={`media/${mediaId}`}
      loadValues={(tree) => loadMediaFormValues(tree, mediaId)}
      buildEdit={async (values, initialValues, tree) => ({
        label: { textKey: 'media:changed', params: { name: getMediaTitle(values.media, t) } },
        changes: await buildMediaChanges(tree, values, initialValues),
      })}
    >
      <ScrollContent>
        <Row $align="flex-end">
          <Thumbnail media={media} size={102} />
          <Column $fill>
            <FormTextField multiline name="media.caption" label={t('media:caption')} />
          </Column>
        </Row>
        <FormChoiceTiles name="media.mediaKind" label={t('media:kind')} choices={kindChoices} />
        <Section isForm title={t('media:people')}>
          <LinkedPersonsField />
        </Section>
        <Section isForm title={t('library:sources.title')}>
          <CitationsField name="media.citations" />
        </Section>
        <Section isForm title={t('library:notes.title')}>
          <NotesField name="media.notes" />
        </Section>
        <HiddenFlagField name="media" detail={t('library:hideHint')} />
      </ScrollContent>
    </EditorScreen>
  );
}
