/**
 * Returns the id that an item of the record `mergedRecordId`, such as a name or an event, has on the
 * record that it was merged into. Sync finds the item by it when a late edit arrives.
 */
export function getMergedItemId(mergedRecordId: string, itemId: string): string {
  return `${itemId}-${mergedRecordId.slice(-8)}`;
}
