import type { CitedEntry } from '@kinbough/core/model/entry';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaField } from '@/components/media/MediaField';
import { NotesField } from '@/components/notes/NotesField';
import { CitationsField } from '@/components/sources/CitationsField';
import { Disclosure } from './Disclosure';
import { FormSwitchRow } from './fields';

interface EntryFieldProps {
  /** The Formik field that holds the entry. */
  name: string;
}

export function HiddenFlagField({
  name,
  detail,
}: EntryFieldProps & { detail?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSwitchRow
      name={`${name}.hiddenFromExport`}
      icon="eye-off-outline"
      iconColor="muted"
      title={t('person:privacy.hide')}
      detail={detail ?? t('person:privacy.hideItemDetail')}
    />
  );
}

/** The folded sources, media and notes of a record. */
export function AnnotationFields({
  name,
  portraitName,
}: EntryFieldProps & { portraitName?: string }): ReactElement {
  const { t } = useTranslation();
  const [{ value: entry }] = useField<CitedEntry>(name);
  const describeCount = (textKey: string, items: unknown[] = []): string | undefined =>
    items.length > 0 ? t(textKey, { count: items.length }) : undefined;
  return (
    <>
      <Disclosure
        icon="book-outline"
        title={t('person:sections.sources')}
        detail={describeCount('person:counts.citations', entry.citations)}
      >
        <CitationsField name={`${name}.citations`} />
      </Disclosure>
      <Disclosure
        icon="images-outline"
        title={t('person:sections.media')}
        detail={describeCount('person:counts.media', entry.media)}
      >
        <MediaField name={`${name}.media`} portraitName={portraitName} />
      </Disclosure>
      <Disclosure
        icon="document-text-outline"
        title={t('person:sections.notes')}
        detail={describeCount('person:counts.notes', entry.notes)}
      >
        <NotesField name={`${name}.notes`} />
      </Disclosure>
    </>
  );
}

/** The sources, notes and hidden flag of a name, event or child link. */
export function ItemAnnotationFields({
  name,
  hasMedia,
}: EntryFieldProps & { hasMedia?: boolean }): ReactElement {
  return (
    <>
      <CitationsField name={`${name}.citations`} />
      {hasMedia && <MediaField name={`${name}.media`} />}
      <NotesField name={`${name}.notes`} />
      <HiddenFlagField name={name} />
    </>
  );
}
