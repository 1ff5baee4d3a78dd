import { getUnreadDetails } from '@kinbough/core/gedcom/unread-details';
import type { Translate } from '@kinbough/core/i18n/locale';
import type { CitedEntry } from '@kinbough/core/model/entry';
import type { ReactElement } from 'react';
import { Disclosure } from '@/components/form/Disclosure';
import { MediaStrip } from '@/components/media/MediaStrip';
import { NoteList } from '@/components/notes/NoteList';
import { CitationList } from '@/components/sources/CitationList';
import { useLocale } from '@/hooks/use-locale';

/** Counts what `EntryAnnotations` shows: "2 citations · 1 note". Empty when there is nothing. */
export function summarizeAnnotations(entry: CitedEntry, t: Translate): string {
  const { citations = [], media = [], notes = [] } = entry;
  return Object.entries({ citations, media, notes, unread: getUnreadDetails(entry) })
    .filter(([, items]) => items.length > 0)
    .map(([field, items]) => t(`person:counts.${field}`, { count: items.length }))
    .join(' · ');
}

/** The citations, media, notes and imported details of an event, name, link or family. */
export function EntryAnnotations({ entry }: { entry: CitedEntry }): ReactElement {
  return (
    <>
      <CitationList citations={entry.citations} />
      <MediaStrip links={entry.media} />
      <NoteList notes={entry.notes} unread={getUnreadDetails(entry)} />
    </>
  );
}

/** `EntryAnnotations` behind a row. It renders nothing when there are none. */
export function FoldedAnnotations({
  title,
  entry,
}: {
  title: string;
  entry: CitedEntry;
}): ReactElement | null {
  const summary = summarizeAnnotations(entry, useLocale().t);
  if (!summary) return null;
  return (
    <Disclosure icon="documents-outline" iconColor="muted" title={title} detail={summary}>
      <EntryAnnotations entry={entry} />
    </Disclosure>
  );
}
