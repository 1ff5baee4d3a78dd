import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';

function hasContent(value: unknown): boolean {
  return Array.isArray(value)
    ? value.length > 0
    : value !== undefined && value !== '' && value !== false;
}

/** Trims the texts of `item` and drops its empty texts, empty lists and false flags. It does not recurse. */
export function compactItem<Item extends { id: string }>(item: Item): Item {
  const trimmed = mapValues(item, (value) => (typeof value === 'string' ? value.trim() : value));
  return pickBy(trimmed, hasContent) as Item;
}

/** Tells whether `item` has no content outside its `id` and `ignoredFields`. */
export function isBlankItem<Item extends { id: string }>(
  item: Item,
  ignoredFields: (keyof Item)[],
): boolean {
  const fields = Object.keys(compactItem(item)) as (keyof Item)[];
  return fields.every((field) => field === 'id' || ignoredFields.includes(field));
}
