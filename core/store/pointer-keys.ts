const POINTER_START = 'Id":"';

/** The end of an id tells both random and sequential UUIDs apart. */
const KEY_LENGTH = 5;

/**
 * Joins the last characters of every value in `json` whose field name ends in "Id". Searching these
 * keys finds every record that points to an id, and rarely another, without reading the records.
 */
export function getPointerKeys(json: string): string {
  let keys = '';
  let index = json.indexOf(POINTER_START);
  while (index !== -1) {
    const valueEnd = json.indexOf('"', index + POINTER_START.length);
    keys += ` ${json.slice(valueEnd - KEY_LENGTH, valueEnd)}`;
    index = json.indexOf(POINTER_START, valueEnd);
  }
  return keys;
}
