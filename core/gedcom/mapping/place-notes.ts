import type { Place, PlaceAltName } from '../../model/place';
import { serializeCoordinates } from './coordinates';
import { formatLabelledNote, isPlainEntry } from './labelled-notes';

const ALT_NAME_TEXT = /^(.+)(?:\nLanguage: (.+))?(?:\nFrom: (-?\d+))?(?:\nUntil: (-?\d+))?$/;
const PLACE_NOTE_START =
  /\n(?=(?:Coordinates|Country code|Other name|(?:About|Source for|Picture of) this place|Citation (?:page|quality|text|note|picture)): )/;
const RECORD_REFERENCE = /\(@([^@]+)@\)\s*$/;

/** Names a record inside a note: by `title` for readers, and by `xref` for import. */
export function formatRecordReference(xref: string, title = ''): string {
  return `${title.replace(/\s+/g, ' ')} (@${xref}@)`.trimStart();
}

/** Returns the xref in a text that `formatRecordReference` wrote. */
export function parseRecordReference(text: string): string | undefined {
  return RECORD_REFERENCE.exec(text)?.[1];
}

function formatAltName({ name, lang, fromYear, toYear }: PlaceAltName): string {
  const details = Object.entries({ Language: lang, From: fromYear, Until: toYear });
  return [
    name,
    ...details.flatMap(([label, value]) => (value === undefined ? [] : `${label}: ${value}`)),
  ].join('\n');
}

export function parseAltName(id: string, text: string): PlaceAltName | undefined {
  const match = ALT_NAME_TEXT.exec(text);
  if (!match) return undefined;
  const [fromYear, toYear] = match.slice(3).map((year) => (year ? Number(year) : undefined));
  return { id, name: match[1], lang: match[2], fromYear, toYear };
}

/** Lists the notes that describe `place` under the first PLAC line that names it. */
export function listPlaceNotes({ countryCode, altNames = [], notes = [] }: Place): string[] {
  return [
    ...(countryCode ? [formatLabelledNote('Country code', countryCode)] : []),
    ...altNames.map((altName) => formatLabelledNote('Other name', formatAltName(altName))),
    ...notes.map(({ text }) => formatLabelledNote('About this place', text)),
  ];
}

/** Returns the text of the note record that holds a place which no PLAC line names. */
export function formatUnusedPlace(place: Place, referenceNotes: readonly string[]): string {
  const { name, coordinates } = place;
  return [
    formatLabelledNote('Place without events', name),
    ...(coordinates ? [formatLabelledNote('Coordinates', serializeCoordinates(coordinates))] : []),
    ...listPlaceNotes(place),
    ...referenceNotes,
  ].join('\n');
}

/** Splits the value of such a note into the place's name and its labelled notes. */
export function splitUnusedPlace(text: string): string[] {
  return text.split(PLACE_NOTE_START);
}

/** Tells whether a PLAC structure can say everything about `place`, which otherwise needs a `_LOC` record. */
export function fitsPlaceStructure(place: Place): boolean {
  const { altNames = [], notes = [], citations = [], media = [] } = place;
  const citationItems = citations.flatMap((citation) => [
    ...(citation.notes ?? []),
    ...(citation.media ?? []),
  ]);
  return (
    citations.every(({ sourceId, sourceText }) => sourceId ?? sourceText) &&
    [place, ...altNames, ...notes, ...media, ...citations, ...citationItems].every(isPlainEntry)
  );
}
