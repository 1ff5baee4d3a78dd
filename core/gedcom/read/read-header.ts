import type { TreeSettings } from '../../model/tree-settings';
import { SYSTEM_ID, UNKNOWN_SUBMITTER } from '../mapping/header';
import { PRIVACY_BRACKETS_TAG } from '../mapping/privacy-marks';
import {
  consumeChildren,
  findChild,
  getChildText,
  hasText,
  takeChild,
  takeChildren,
  type GedcomNode,
} from '../syntax/gedcom-node';
import type { ImportContext } from './import-context';
import { keepContainer, keepOriginals, keepRemainder, matchesLines, setHint } from './keep-unread';
import { readMediaLink } from './read-annotations';
import { readNote } from './read-notes';

/** These describe the imported file, not the tree, so export writes its own. */
const TRANSMISSION_TAGS = new Set([
  'SOUR',
  'DEST',
  'DATE',
  'SUBM',
  'FILE',
  'GEDC',
  'CHAR',
  'CHARACTER',
]);
const HOME_PERSON_TAGS = new Set(['_ROOT', '_HME', '_HOME']);
const LEGACY_SYSTEM_ID = /^legacy/i;
const PLACEHOLDER_NAME = /^(unknown|not provided|not given|)$/i;

export function readHeader(
  context: ImportContext,
  settings: TreeSettings,
  header: GedcomNode,
): void {
  const system = findChild(header, 'SOUR');
  settings.name =
    getChildText(system, system?.value === SYSTEM_ID ? 'DATA' : '_TREE') ?? settings.name;
  takeChildren(header, ({ tag }) => TRANSMISSION_TAGS.has(tag));

  const bracketsMark = takeChild(header, ({ tag }) => tag === PRIVACY_BRACKETS_TAG);
  if (bracketsMark || LEGACY_SYSTEM_ID.test(system?.value.trim() ?? ''))
    setHint(settings, 'privacyBrackets', 'Y');

  const homeLink = takeChild(
    header,
    (node) => HOME_PERSON_TAGS.has(node.tag) && context.resolvePointer(node, 'INDI') !== undefined,
  );
  if (homeLink) {
    settings.homePersonId = context.resolvePointer(homeLink, 'INDI');
    setHint(settings, 'homePersonTag', homeLink.tag);
  }
  consumeChildren(header, (node) => node.tag === 'NOTE' && readNote(context, settings, node));
  keepRemainder(context, settings, header);
}

/** Reads the submitter that the header names as the tree's author. */
export function readSubmitter(
  context: ImportContext,
  settings: TreeSettings,
  record: GedcomNode,
): void {
  settings.importedId = record.xref;
  const nameNode = takeChild(record, ({ tag }) => tag === 'NAME');
  if (nameNode && hasText(nameNode)) {
    const name = nameNode.value
      .replace(/\/([^/]*)\/\s*$/, ' $1')
      .replace(/ +/g, ' ')
      .trim();
    if (!PLACEHOLDER_NAME.test(name)) settings.authorName = name;
    const value = settings.authorName ?? UNKNOWN_SUBMITTER;
    if (!matchesLines([nameNode], [{ tag: 'NAME', value }]))
      keepOriginals(context, settings, 'NAME', value, [nameNode]);
  }
  settings.authorNote = takeChild(
    record,
    (node) => node.tag === 'NOTE' && hasText(node) && node.children.length === 0,
  )?.value;
  consumeChildren(
    record,
    (node) => node.tag === 'OBJE' && readMediaLink(context, settings, node) !== undefined,
  );
  keepContainer(context, settings, record);
}
