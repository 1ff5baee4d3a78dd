import capitalize from 'lodash/capitalize';
import { parseDate } from '../../dates/parse-date';
import { MONTH_CODES } from '../../dates/vocabulary';
import { hasInvalidFlag } from '../mapping/event-tags';
import { formatLabelledNote } from '../mapping/labelled-notes';
import { formatGedcomDate } from '../mapping/gedcom-date';
import { findFormat } from '../mapping/media-formats';
import { decodePercentEscapes } from '../media-paths';
import { createNode, findChild, hasText, takeChild, type GedcomNode } from '../syntax/gedcom-node';

/** Tags, and tags under a parent, that GEDCOM 5.5.1 lacks. They become extension tags. */
const EXTENSION_PATHS = new Set([
  'NO',
  'SDATE',
  'PHRASE',
  'TRAN',
  'EXID',
  'UID',
  'CREA',
  'CROP',
  'INIL',
  'MIME',
  'SCHMA',
  'NOTE.LANG',
  'TEXT.LANG',
  'PLAC.LANG',
  'OBJE.RESN',
  'SUBM.REFN',
]);
const LOWER_CASE_PATHS = new Set(['FAMC.PEDI', 'FAMC.STAT', 'NAME.TYPE', 'FORM.MEDI']);
const ROLE_NAMES = new Map([
  ['CHIL', 'Child'],
  ['FATH', 'Father'],
  ['GODP', 'Godparent'],
  ['HUSB', 'Husband'],
  ['MOTH', 'Mother'],
  ['NGHBR', 'Neighbor'],
  ['SPOU', 'Spouse'],
  ['WITN', 'Witness'],
]);

/** In GEDCOM 7 the number after a month is always a year. Padding tells the parser so. */
const MONTH_AND_SHORT_YEAR = new RegExp(`\\b(${MONTH_CODES.join('|')}) (\\d{1,2})\\b`, 'g');

function takePhrase(node: GedcomNode): string | undefined {
  return takeChild(node, (child) => child.tag === 'PHRASE' && hasText(child))?.value;
}

function convertDate(node: GedcomNode): void {
  const text = node.value.trim();
  const phrase = text ? undefined : takePhrase(node);
  if (text) node.value = formatGedcomDate(parseDate(text.replace(MONTH_AND_SHORT_YEAR, '$1 00$2')));
  else if (phrase) node.value = `(${phrase})`;
}

/** GEDCOM 5.5.1 counts no weeks. */
function convertAge(node: GedcomNode): void {
  node.value = node.value.replace(
    /\b(\d+)w(?: (\d+)d)?/,
    (_match, weeks: string, days = '0') => `${Number(weeks) * 7 + Number(days)}d`,
  );
}

function convertAssociation(node: GedcomNode, parent: GedcomNode): void {
  const role = findChild(node, 'ROLE');
  if (role) {
    role.tag = 'RELA';
    role.value =
      (role.value === 'OTHER' ? takePhrase(role) : undefined) ??
      ROLE_NAMES.get(role.value) ??
      capitalize(role.value);
  }
  if (node.pointer === 'VOID') node.value = takePhrase(node) ?? '';
  if (parent.tag !== 'INDI') node.tag = '_ASSO';
}

/** GEDCOM 5.5.1 allows one restriction, so the strictest stays and the list moves to an extension tag. */
function convertRestriction(node: GedcomNode, parent: GedcomNode): void {
  const text = node.value.toLowerCase();
  if (parent.tag === 'OBJE') return;
  if (text.includes(',')) parent.children.push(createNode('_RESN', node.value, node.line));
  node.value =
    ['confidential', 'privacy', 'locked'].find((restriction) => text.includes(restriction)) ?? text;
}

/** A citation without a source record names its source in PAGE; GEDCOM 5.5.1 does so in the SOUR line. */
function convertVoidCitation(node: GedcomNode): void {
  node.pointer = undefined;
  node.value = takeChild(node, ({ tag }) => tag === 'PAGE')?.value ?? '';
}

function convertValue(node: GedcomNode, parent: GedcomNode): void {
  const { tag, value, line } = node;
  if (tag === 'DATE' || tag === 'SDATE') convertDate(node);
  else if (tag === 'AGE') convertAge(node);
  else if (tag === 'ASSO') convertAssociation(node, parent);
  else if (tag === 'SOUR' && node.pointer === 'VOID') convertVoidCitation(node);
  else if (tag === 'RESN') convertRestriction(node, parent);
  else if (hasInvalidFlag(node)) node.value = '';
  else if (tag === 'FILE' && !value.includes('://')) node.value = decodePercentEscapes(value);
  else if (tag === 'FORM' && parent.tag === 'FILE')
    node.value = findFormat(value) ?? value.replace(/^.*\//, '');
  else if (tag === 'SEX' && value === 'X') {
    node.value = 'U';
    parent.children.push(createNode('_SEX', 'X', line));
  } else if (value && (tag === 'RESI' || (tag === 'EVEN' && parent.tag === 'INDI'))) {
    node.children.unshift(createNode('NOTE', formatLabelledNote('Description', value), line));
    node.value = '';
  } else if (LOWER_CASE_PATHS.has(`${parent.tag}.${tag}`)) {
    node.value =
      (tag === 'TYPE' && value === 'OTHER' ? takePhrase(node) : undefined) ?? value.toLowerCase();
  }
}

/** `ancestors` runs from the parent of `node` to its record. */
function needsExtensionTag(node: GedcomNode, ancestors: GedcomNode[]): boolean {
  const [parent, grandparent, greatGrandparent] = ancestors;
  const path = `${parent.tag}.${node.tag}`;
  if (node.pointer === 'VOID') return true;
  if (path === 'NOTE.SOUR') return grandparent !== undefined;
  if (path === 'DATE.TIME') return grandparent?.tag !== 'CHAN';
  if (path === 'OBJE.TITL') return parent.pointer !== undefined;
  if (path === 'FAMC.PEDI') return node.value === 'other';
  if (path === 'INDI.SLGC') return findChild(node, 'FAMC')?.pointer === 'VOID';
  if (path === 'INDI.FAMC')
    return (
      node !==
      parent.children.find(({ tag, pointer }) => tag === 'FAMC' && pointer === node.pointer)
    );
  if (parent.tag === 'PLAC' && greatGrandparent?.tag === 'DATA') return true;
  if (path === 'FAM.NCHI') return node.children.length > 0;
  return EXTENSION_PATHS.has(node.tag) || EXTENSION_PATHS.has(path);
}

function convertChildren(ancestors: GedcomNode[]): void {
  const [parent] = ancestors;
  for (const node of [...parent.children]) {
    convertValue(node, parent);
    if (node.tag === 'SNOTE') node.tag = 'NOTE';
    else if (node.tag === 'MEDI' && parent.tag === 'FORM') node.tag = 'TYPE';
    else if (node.tag === 'FACT' && parent.tag === 'FAM') node.tag = 'EVEN';
    if (!node.tag.startsWith('_') && needsExtensionTag(node, ancestors)) node.tag = `_${node.tag}`;
    if (node.pointer === 'VOID') node.pointer = undefined;
    if (node.children.length > 0) convertChildren([node, ...ancestors]);
  }
}

/** Rewrites a GEDCOM 7 record in place to its nearest 5.5.1 form, so that the readers know one version. */
export function convertVersion7Record(record: GedcomNode): void {
  if (record.tag === 'SNOTE') record.tag = 'NOTE';
  convertChildren([record]);
}
