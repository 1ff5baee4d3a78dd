import { getUnreadDetails } from '@kinbough/core/gedcom/unread-details';
import { formatName, getPrimaryName } from '@kinbough/core/model/names';
import type { PersonName } from '@kinbough/core/model/person';
import type { ReactElement } from 'react';
import { Disclosure } from '@/components/form/Disclosure';
import { MediaStrip } from '@/components/media/MediaStrip';
import { NoteList } from '@/components/notes/NoteList';
import { CitationList } from '@/components/sources/CitationList';
import { Section } from '@/components/ui/Section';
import { TextCard } from '@/components/ui/TextCard';
import { useLocale } from '@/hooks/use-locale';
import { EntryAnnotations, summarizeAnnotations } from './EntryAnnotations';
import type { ProfileProps } from './use-person-profile';

function NameRow({ name }: { name: PersonName }): ReactElement {
  const { t } = useLocale();
  const { prefix, nickname, type } = name;
  const title =
    [prefix, formatName(name), nickname && t('person:names.quotedNickname', { nickname })]
      .filter(Boolean)
      .join(' ') || t('model:unnamed');
  const annotationSummary = summarizeAnnotations(name, t);
  const detail = [
    type && t(`model:nameType.${type}`),
    name.hiddenFromExport && t('person:privacy.hidden'),
    annotationSummary,
  ]
    .filter(Boolean)
    .join(' · ');
  if (annotationSummary) {
    return (
      <Disclosure title={title} detail={detail}>
        <EntryAnnotations entry={name} />
      </Disclosure>
    );
  }
  return <TextCard title={title} detail={detail} />;
}

/** The names that the page's heading does not already show in full. */
export function NamesSection({ profile: { person } }: ProfileProps): ReactElement | null {
  const { t } = useLocale();
  const primaryName = getPrimaryName(person);
  const names = person.names.filter(
    (name) => name !== primaryName || name.hiddenFromExport || summarizeAnnotations(name, t),
  );
  if (names.length === 0) return null;
  return (
    <Section title={t('person:sections.names')}>
      {names.map((name) => (
        <NameRow key={name.id} name={name} />
      ))}
    </Section>
  );
}

/** The person's own notes, media and citations. */
export function AnnotationSections({ profile: { person } }: ProfileProps): ReactElement {
  const { t } = useLocale();
  const { notes = [], media = [], citations = [] } = person;
  const unread = getUnreadDetails(person);
  return (
    <>
      {notes.length + unread.length > 0 && (
        <Section title={t('person:sections.notes')}>
          <NoteList notes={notes} unread={unread} />
        </Section>
      )}
      {media.length > 0 && (
        <Section title={t('person:sections.media')}>
          <MediaStrip links={media} />
        </Section>
      )}
      {citations.length > 0 && (
        <Section title={t('person:sections.sources')}>
          <CitationList citations={citations} />
        </Section>
      )}
    </>
  );
}
