import type { QueryParams } from './query-string';
import type { SearchTerms } from './search-terms';

export function joinTerms(terms: (string | number | undefined)[], separator = ' '): string {
  return terms.filter(Boolean).join(separator);
}

/** Ancestry separates the two halves of a value with "_", so neither half may contain one. */
export function formatAncestryPair(first: string | number = '', second = ''): string {
  const halves = second ? [first, second] : [first];
  return halves.map((half) => String(half).replace(/_/g, ' ')).join('_');
}

/** Ancestry separates the parts of a place with "-". */
export function formatAncestryEvent(year: number | undefined, place = ''): string {
  return formatAncestryPair(year, place.replace(/-/g, ' ').replace(/\s*,\s*/g, '-'));
}

/** MyHeritage writes a space inside a value as "/3" and a full stop as "/2". */
function escapeMyHeritageValue(text: string): string {
  return text.replace(/[\s/]+/g, '/3').replace(/\./g, '/2');
}

export function getMyHeritageParams(terms: SearchTerms): QueryParams {
  const { givenName, surname, birthYear, birthPlace, deathYear } = terms;
  const events = [
    birthYear && `Event et.birth ey.${birthYear}`,
    birthPlace && `Event et.any ep.${escapeMyHeritageValue(birthPlace)} epmo.similar`,
    deathYear && `Event et.death ey.${deathYear}`,
  ].filter(Boolean);
  return {
    s: 1,
    formId: 'master',
    formMode: 1,
    useTranslation: 1,
    p: 1,
    action: 'query',
    view_mode: 'card',
    qname: joinTerms([
      'Name',
      givenName && `fn.${escapeMyHeritageValue(givenName)} fnmo.1`,
      surname && `ln.${escapeMyHeritageValue(surname)} lnmsrs.false`,
    ]),
    'qevents-event1': events[0],
    'qevents-any/1event_1': events[1],
    'qevents-any/1event_2': events[2],
    qevents: events.length > 0 ? 'List' : undefined,
  };
}
