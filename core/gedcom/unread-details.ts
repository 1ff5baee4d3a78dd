import type { Entry, UnreadNode } from '../model/entry';
import { CONTAINER_BASIS } from './mapping/basis';

/** Returns the unread structures to show to the user, without those that only restate a field. */
export function getUnreadDetails(entry: Entry): UnreadNode[] {
  return (
    entry.unread?.filter(({ basis }) => basis === undefined || basis === CONTAINER_BASIS) ?? []
  );
}
