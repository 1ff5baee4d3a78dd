import isEqual from 'lodash/isEqual';
import { CONTAINER_BASIS } from '../gedcom/mapping/basis';
import { isRelationLine } from '../gedcom/mapping/child-relations';
import type { UnreadNode } from '../model/entry';

/** A program's metadata, which GEDCOM allows once in a record. */
const METADATA_TAGS = new Set(['CHAN', 'CREA', 'RIN']);

/** Tells whether `incoming` would only make export write the line of `node` a second time. */
function isRepetition(node: UnreadNode, incoming: UnreadNode): boolean {
  if (node.basis !== incoming.basis) return false;
  const isRespelling = incoming.basis !== undefined && !incoming.children && !incoming.recordId;
  // Export writes the standard PEDI beside a program's own relation lines.
  if (node.tag !== incoming.tag)
    return isRespelling && incoming.tag === 'PEDI' && isRelationLine({ tag: node.tag, value: '' });
  return isRespelling || METADATA_TAGS.has(node.tag) || isEqual(node, incoming);
}

/** Returns `nodes` with what `incomingNodes` add, or `nodes` itself when that is nothing. */
export function foldUnread(nodes: UnreadNode[], incomingNodes: UnreadNode[]): UnreadNode[] {
  let result = nodes;
  for (const incoming of incomingNodes) {
    if (nodes.some((node) => isRepetition(node, incoming))) continue;
    // Export reads one container for each line, so a second one adds its content to the first.
    const container = result.find(
      ({ basis, tag, recordId }) =>
        basis === CONTAINER_BASIS &&
        incoming.basis === basis &&
        incoming.tag === tag &&
        incoming.recordId === recordId,
    );
    if (!container) {
      result = [...result, incoming];
      continue;
    }
    const children = foldUnread(container.children ?? [], incoming.children ?? []);
    if (children !== container.children)
      result = result.map((node) => (node === container ? { ...node, children } : node));
  }
  return result;
}
