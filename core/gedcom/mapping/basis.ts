import type { Entry, UnreadNode } from '../../model/entry';

/**
 * The `basis` of a node that only carries the unread substructures of a line that export writes from
 * the model, such as a citation's DATA or a family's HUSB.
 */
export const CONTAINER_BASIS = 'container';

const FNV_OFFSET = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Identifies `field` holding `value` by a checksum, so that no copy of an edited value stays behind. */
export function createBasis(field: string, value = ''): string {
  let hash = FNV_OFFSET;
  for (let index = 0; index < value.length; index++)
    hash = Math.imul(hash ^ value.charCodeAt(index), FNV_PRIME);
  return `${field}:${(hash >>> 0).toString(36)}`;
}

/** Returns the imported structures that spell `field`, provided that it still holds the imported `value`. */
export function findOriginals(
  entry: Entry,
  field: string,
  value: string | undefined,
): UnreadNode[] | undefined {
  if (!entry.unread?.some((node) => node.basis?.startsWith(field))) return undefined;
  const basis = createBasis(field, value);
  const originals = entry.unread.filter((node) => node.basis === basis);
  return originals.length > 0 ? originals : undefined;
}

/** Returns the unread substructures of the line with `tag` that points to `recordId`, if to anything. */
export function findContainedNodes(
  entry: Entry,
  tag: string,
  recordId?: string,
): UnreadNode[] | undefined {
  return entry.unread?.find(
    (node) => node.basis === CONTAINER_BASIS && node.tag === tag && node.recordId === recordId,
  )?.children;
}
