import { parseDate } from '../../dates/parse-date';
import { formatGedcomDate } from './gedcom-date';
import type { NoteLabel } from './labelled-notes';

/** Maps one GEDCOM line to a property of `Owner`, for both import and export. */
export interface Field<Owner> {
  /** Export writes the first tag. Import also reads the others. */
  tags: string[];
  /** When set, export writes a labelled note in place of the first tag. */
  noteLabel?: NoteLabel;
  /** Stores `text` in `owner`. Returns false, and stores nothing, when it cannot read `text`. */
  parseValue(owner: Owner, text: string): boolean;
  /** Returns undefined when there is nothing to state. */
  formatValue(owner: Owner): string | undefined;
}

type Holder<Key extends string, Value> = { [Name in Key]?: Value };

export function defineField<Key extends string, Value>(
  key: Key,
  tags: string[],
  parseText: (text: string) => Value | undefined,
  formatText: (value: Value) => string | undefined,
): Field<Holder<Key, Value>> {
  return {
    tags,
    parseValue(owner, text) {
      const value = parseText(text);
      if (value !== undefined) owner[key] = value;
      return value !== undefined;
    },
    formatValue(owner) {
      const value: Value | undefined = owner[key];
      return value === undefined ? undefined : formatText(value);
    },
  };
}

export function defineTextField<Key extends string>(
  key: Key,
  ...tags: string[]
): Field<Holder<Key, string>> {
  const omitBlank = (text: string): string | undefined => (text.trim() ? text : undefined);
  return defineField(key, tags, omitBlank, omitBlank);
}

export function defineNumberField<Key extends string, Value extends number = number>(
  key: Key,
  tag: string,
  pattern = /^\d{1,15}(\.\d+)?$/,
): Field<Holder<Key, Value>> {
  return defineField<Key, Value>(
    key,
    [tag],
    (text) => (pattern.test(text.trim()) ? (Number(text) as Value) : undefined),
    String,
  );
}

/** Returns a function that finds the value with a given spelling, in any letter case. */
export function createSpellingLookup<Value extends string>(
  spellings: Record<Value, string[]>,
): (text: string) => Value | undefined {
  const valuesBySpelling = new Map<string, Value>();
  for (const value of Object.keys(spellings) as Value[]) {
    for (const spelling of spellings[value]) valuesBySpelling.set(spelling.toLowerCase(), value);
  }
  return (text) => valuesBySpelling.get(text.trim().toLowerCase());
}

/** Export writes a value's first spelling, and nothing for `defaultValue`. */
export function defineEnumField<Key extends string, Value extends string>(
  key: Key,
  tags: string[],
  spellings: Record<Value, string[]>,
  defaultValue?: NoInfer<Value>,
): Field<Holder<Key, Value>> {
  return defineField(key, tags, createSpellingLookup(spellings), (value) =>
    value === defaultValue ? undefined : spellings[value][0],
  );
}

function parseIsoDate(text: string): string | undefined {
  const { qualifier, y, m, d, calendar } = parseDate(text);
  if (qualifier !== 'exact' || calendar || !y || y < 0 || !m || !d) return undefined;
  return `${String(y).padStart(4, '0')}-${String(m).padStart(2, '0')}-${String(d).padStart(2, '0')}`;
}

/** For a property that holds an ISO 8601 calendar date. */
export function defineIsoDateField<Key extends string>(
  key: Key,
  ...tags: string[]
): Field<Holder<Key, string>> {
  return defineField(key, tags, parseIsoDate, (isoDate) => formatGedcomDate(parseDate(isoDate)));
}

export function withNoteLabel<Owner>(noteLabel: NoteLabel, field: Field<Owner>): Field<Owner> {
  return { ...field, noteLabel };
}
