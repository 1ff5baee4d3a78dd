import omitBy from 'lodash/omitBy';
import type { Entry, UnreadNode } from '../model/entry';
import type { FilterContext } from './filter-context';

const PRIVATE_RESTRICTION = /confidential|privacy/i;
const PRIVATE_FLAG_TAGS = new Set(['_PRIV', '_PRIVATE', '_PRIVACY', '_HID']);
const NEGATIVE_FLAG = /^\s*(n|no|0|false)\s*$/i;
const DNA_LABEL = /(^|[^a-z])(y|mt|at)?dna([^a-z]|$)/i;
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Tells whether a GEDCOM tag or the label of a fact announces DNA results. */
export function isDnaLabel(label: string | undefined): boolean {
  return label !== undefined && DNA_LABEL.test(label);
}

function isPrivacyMark({ tag, value = '' }: UnreadNode): boolean {
  if (tag === 'RESN' || tag === '_RESN') return PRIVATE_RESTRICTION.test(value);
  return PRIVATE_FLAG_TAGS.has(tag) && !NEGATIVE_FLAG.test(value);
}

function isDnaNode({ tag, children }: UnreadNode): boolean {
  if (isDnaLabel(tag)) return true;
  return children?.some((child) => child.tag === 'TYPE' && isDnaLabel(child.value)) ?? false;
}

function namesWithheldRecord(text: string | undefined, context: FilterContext): boolean {
  const { exclusions, blanker } = context;
  if (text === undefined || !exclusions.isRestricted) return false;
  if (text.match(UUID)?.some((id) => exclusions.isWithheld(id))) return true;
  return blanker.blankText(text) !== text;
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
      !context.exclusions.isWithheld(node.recordId) &&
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
  if (context.exclusions.isRestricted)
    entry.gedcomHints &&= omitBy(entry.gedcomHints, (hint) => namesWithheldRecord(hint, context));
}

/** Removes the unread structures with one of `tags`, which describe something that was removed. */
export function removeUnreadTags(entry: Entry, tags: readonly string[]): void {
  entry.unread &&= entry.unread.filter(({ tag }) => !tags.includes(tag));
}
