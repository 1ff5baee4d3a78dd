import { foldText } from '../text/fold';
import type { SiteRecord } from './site-records';

const MAX_QUERY_WORDS = 8;

/** Control characters count as separators, since PostgreSQL cannot store NUL. */
function splitWords(text: string): string[] {
  return foldText(text)
    .split(/[\0- ,]+/)
    .filter(Boolean);
}

export function parseSearchQuery(query: string): string[] {
  return splitWords(query).slice(0, MAX_QUERY_WORDS);
}

/** Returns undefined for records that search must not find. */
export function getSearchText(record: SiteRecord): string | undefined {
  if (record.kind !== 'person' || record.isMasked) return undefined;
  const otherNames = record.otherNames?.map(({ name }) => name) ?? [];
  return splitWords([record.name, record.years, ...otherNames].join(' ')).join(' ');
}

/** Returns the letter under which an index lists `name`, or "#" for digits and punctuation. */
export function getInitial(name: string): string {
  const [character = ''] = foldText(name);
  return character < 'a' ? '#' : character.toUpperCase();
}
