import type { Entry, UnreadNode } from '../../model/entry';
import { CONTAINER_BASIS, createBasis } from '../mapping/basis';
import type { Field } from '../mapping/field';
import { takeLabelledNote } from '../mapping/labelled-notes';
import { EXTENSION_MARK, isMarkedPrivate, isPrivacyMark } from '../mapping/privacy-marks';
import { takeChild, takeChildren, type GedcomNode } from '../syntax/gedcom-node';
import type { ImportContext } from './import-context';

/** The record that a standard pointer tag must point to. */
const TARGET_TAGS = new Map([
  ['FAMC', 'FAM'],
  ['FAMS', 'FAM'],
  ['HUSB', 'INDI'],
  ['WIFE', 'INDI'],
  ['CHIL', 'INDI'],
  ['NOTE', 'NOTE'],
  ['SOUR', 'SOUR'],
  ['OBJE', 'OBJE'],
  ['REPO', 'REPO'],
  ['SUBM', 'SUBM'],
]);

/** A dangling pointer would make the export invalid, so only its substructures stay, under an extension tag. */
function convertNode(context: ImportContext, node: GedcomNode): UnreadNode | undefined {
  const unreadNode: UnreadNode = { tag: node.tag };
  if (node.value) unreadNode.value = node.value;
  for (const child of node.children) {
    const unreadChild = convertNode(context, child);
    if (unreadChild) (unreadNode.children ??= []).push(unreadChild);
  }
  if (node.pointer === undefined) return unreadNode;
  const target = context.index.findRecord(node.pointer, TARGET_TAGS.get(node.tag));
  if (target) {
    context.unreadTargetIds.add(target.id);
    return { ...unreadNode, recordId: target.id };
  }
  context.reportDanglingPointer(node);
  return unreadNode.children && { ...unreadNode, tag: node.tag.replace(/^_?/, '_') };
}

function appendNodes(
  context: ImportContext,
  entry: Entry,
  nodes: readonly GedcomNode[],
  basis?: string,
): void {
  for (const node of nodes) {
    const unreadNode = convertNode(context, node);
    if (!unreadNode) continue;
    if (basis) unreadNode.basis = basis;
    else context.log.countUnreadTag(unreadNode.tag);
    (entry.unread ??= []).push(unreadNode);
  }
}

/** Keeps `nodes` as the file's spelling of `field`, which export repeats while the field holds `value`. */
export function keepOriginals(
  context: ImportContext,
  entry: Entry,
  field: string,
  value: string | undefined,
  nodes: readonly GedcomNode[],
): void {
  if (nodes.length > 0) appendNodes(context, entry, nodes, createBasis(field, value));
}

/** Keeps the remaining children of `node`, a line that export writes from the model. */
export function keepContainer(context: ImportContext, entry: Entry, node: GedcomNode): void {
  if (node.children.length === 0) return;
  for (const { tag } of node.children) context.log.countUnreadTag(tag);
  appendNodes(context, entry, [{ ...node, value: '' }], CONTAINER_BASIS);
}

/** Reads the privacy marks among the children of `node`, and keeps all the others unread. */
export function keepRemainder(
  context: ImportContext,
  entry: Entry,
  node: GedcomNode,
  standardMark = EXTENSION_MARK,
): void {
  if (node.children.length === 0) return;
  const marks = takeChildren(node, isPrivacyMark);
  if (marks.length > 0) {
    entry.hiddenFromExport = true;
    if (!matchesLines(marks, [standardMark]))
      keepOriginals(context, entry, 'hidden', undefined, marks);
  }
  appendNodes(context, entry, node.children);
}

/** Tells whether `nodes` are exactly the `lines` that export would write. */
export function matchesLines(
  nodes: readonly GedcomNode[],
  lines: readonly { tag: string; value: string | undefined }[],
): boolean {
  return (
    nodes.length === lines.length &&
    lines.every(({ tag, value }) =>
      nodes.some((node) => node.tag === tag && node.value === value && node.children.length === 0),
    )
  );
}

/** Takes the first readable line of each of `fields` from the children of `node`. */
export function readFields<Owner extends Entry>(
  context: ImportContext,
  owner: Owner,
  node: GedcomNode,
  fields: readonly Field<Owner>[],
): void {
  for (const field of fields) {
    if (node.children.length === 0) return;
    const child = takeChild(
      node,
      (candidate) =>
        field.tags.includes(candidate.tag) &&
        candidate.pointer === undefined &&
        !isMarkedPrivate(candidate) &&
        field.parseValue(owner, candidate.value),
    );
    if (!child) {
      if (field.noteLabel)
        takeLabelledNote(
          node,
          field.noteLabel,
          (text) => !text.includes('\n') && field.parseValue(owner, text),
        );
      continue;
    }
    const [tag] = field.tags;
    const value = field.formatValue(owner);
    if (field.noteLabel || child.tag !== tag || child.value !== value || child.children.length > 0)
      keepOriginals(context, owner, tag, value, [child]);
  }
}

export function setHint(entry: Entry, name: string, value: string): void {
  (entry.gedcomHints ??= {})[name] = value;
}
