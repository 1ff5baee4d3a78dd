import unescapeHtml from 'lodash/unescape';
import type { RemoteSource } from '../remote-records';
import type { GedcomxDocument } from './document';
import { readWebUrl } from './read-person';

/** These ids describe the database's own entry for a person, which is not evidence. */
const OWN_ENTRY_ID = /^SD[-_]/;
const HTML_TAG = /<\/?[a-z][^<>]*>/gi;

export function readSources({ sourceDescriptions = [] }: GedcomxDocument): RemoteSource[] {
  return sourceDescriptions.flatMap(({ id = '', about, titles, citations, notes = [] }) => {
    const citationText = unescapeHtml(citations?.[0]?.value?.replace(HTML_TAG, '')) || undefined;
    const url = readWebUrl(about);
    const title = titles?.[0]?.value || citationText || url;
    const note = notes.map(({ text, value }) => text ?? value).join('\n') || undefined;
    return title && !OWN_ENTRY_ID.test(id) ? [{ title, url, citationText, note }] : [];
  });
}
