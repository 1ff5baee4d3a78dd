const TEXT_PREFIXES = { place: 'places:', source: 'library:sources.', media: 'media:' } as const;

/** The kinds of record that many entries point to. Their lists and pages share one layout. */
export type SharedRecordKind = keyof typeof TEXT_PREFIXES;

/** The texts that each shared kind has under its own prefix. */
type SharedTextName =
  | 'title'
  | 'count'
  | 'search'
  | 'add'
  | 'edit'
  | 'delete'
  | 'deleted'
  | 'inUse'
  | 'uses'
  | 'noUses'
  | 'empty.title'
  | 'empty.message'
  | 'help'
  | 'pageHelp';

export function getTextKey(kind: SharedRecordKind, name: SharedTextName): string {
  return TEXT_PREFIXES[kind] + name;
}
