import { isPrivacyMark } from '../gedcom/mapping/privacy-marks';
import type { Entry, UnreadNode } from '../model/entry';
import type { FilterContext } from './filter-context';

const DNA_LABEL = /(^|[^a-z])(y|mt|at)?dna([^a-z]|$)/i;
/** Family Historian and GenoPro list record ids without `@` signs, as in `_IDS I3,I2`. */
const BARE_ID_LIST = /^[a-z]+\d+(?:, ?[a-z]+\d+)*$/i;

/** Tells whether a GEDCOM tag or the label of a fact announces DNA results. */
export function isDnaLabel(label: string | undefined): boolean {
  return label !== undefined && DNA_LABEL.test(label);
}

function isDnaNode({ tag, children }: UnreadNode): boolean {
  if (isDnaLabel(tag)) return true;
  return children?.some((child) => child.tag === 'TYPE' && isDnaLabel(child.value)) ?? false;
}

function namesWithheldRecord(text: string | undefined, { blanker }: FilterContext): boolean {
  return text !== undefined && blanker.blankText(text) !== text;
}

export function pointsToWithheldRecord(
  { recordId, value = '' }: UnreadNode,
  { exclusions }: FilterContext,
): boolean {
  if (exclusions.isWithheld(recordId)) return true;
  return (
    BARE_ID_LIST.test(value) &&
    value.split(/, ?/).some((id) => exclusions.privateImportedIds.has(id))
  );
}

/** Tells whether `node` is marked private, or is DNA that was not asked for. */
export function isPrivateNode(node: UnreadNode, context: FilterContext): boolean {
  if (!context.includeHidden && node.children?.some(isPrivacyMark)) return true;
  return !context.includeDna && isDnaNode(node);
}

/** Returns the name that the GIVN and SURN lines under `node` spell together. */
function joinNameParts({ children }: UnreadNode): string | undefined {
  const parts = children?.filter(({ tag }) => tag === 'GIVN' || tag === 'SURN');
  return parts?.length ? parts.map(({ value }) => value).join(' ') : undefined;
}

function filterNodes(nodes: UnreadNode[], context: FilterContext): UnreadNode[] | undefined {
  const keptNodes = nodes.filter(
    (node) =>
      !isPrivateNode(node, context) &&
      !pointsToWithheldRecord(node, context) &&
      !namesWithheldRecord(node.value, context) &&
      !namesWithheldRecord(joinNameParts(node), context),
  );
  for (const node of keptNodes) node.children &&= filterNodes(node.children, context);
  return keptNodes.length > 0 ? keptNodes : undefined;
}

/** Filters what `entry` keeps of an imported file: its unread structures and its spelling hints. */
export function filterImportedDetails(entry: Entry, context: FilterContext): void {
  if (!context.includeUnread) {
    entry.unread &&= undefined;
    entry.gedcomHints &&= undefined;
    return;
  }
  entry.unread &&= filterNodes(entry.unread, context);
  const hints = entry.gedcomHints;
  // The one hint that holds record ids. The others hold only tags and checksums.
  if (hints?.familyOrder) {
    const familyIds = hints.familyOrder.split(' ');
    hints.familyOrder = familyIds.filter((id) => !context.exclusions.isRemoved(id)).join(' ');
  }
}

/** Removes the unread structures that have one of `tags` or that were imported below such a line. */
export function removeUnreadTags(entry: Entry, tags: readonly string[]): void {
  entry.unread &&= entry.unread.filter(
    (node) => !tags.some((tag) => node.tag === tag || node.basis?.startsWith(tag)),
  );
}

/** Removes the unread structures of `entry` that point to `recordId`. */
export function removeUnreadPointers(entry: Entry, recordId: string): void {
  entry.unread &&= entry.unread.filter((node) => node.recordId !== recordId);
}
