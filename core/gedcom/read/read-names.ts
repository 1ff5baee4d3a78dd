import type { Person, PersonName } from '../../model/person';
import { NAME_FIELDS } from '../mapping/fields';
import {
  formatNameValue,
  listNamePartLines,
  NAME_PARTS,
  NESTED_NAME_TYPES,
  parseNameValue,
  serializeCombinedName,
  serializeNameParts,
  serializeNestedName,
  splitCombinedSurname,
  type NameParts,
} from '../mapping/name-parts';
import { isMarkedPrivate } from '../mapping/privacy-marks';
import {
  consumeChildren,
  createNode,
  hasText,
  takeChildren,
  type GedcomNode,
} from '../syntax/gedcom-node';
import { getNextItemId, type ImportContext } from './import-context';
import { keepOriginals, matchesLines, readFields, setHint } from './keep-unread';
import { readCitedEntry } from './read-annotations';

const PART_KEYS = new Map<string, keyof NameParts>(NAME_PARTS.map(({ tag, key }) => [tag, key]));
/** Vendor tags that repeat the name or a piece of it, and so go stale when the name is edited. */
const DERIVED_TAGS = new Set(['DISPLAY', 'MIDDLE', '_MIDN', '_PATN', '_RUFNAME', '_SORT']);

function normalizeSpacing(nameValue: string): string {
  return nameValue
    .replace(/\s+/g, ' ')
    .replace(/ ?\/ ?/g, '/')
    .trim();
}

/** Adds and returns the name of a NAME line. A married name on the same line is added after it. */
function readNameParts(context: ImportContext, person: Person, node: GedcomNode): PersonName {
  const partNodes = takeChildren(node, ({ tag }) => PART_KEYS.has(tag) || DERIVED_TAGS.has(tag));
  const parts: NameParts = {};
  for (const partNode of partNodes) {
    const key = PART_KEYS.get(partNode.tag);
    if (key && hasText(partNode) && !isMarkedPrivate(partNode))
      parts[key] ??= partNode.value.trim();
  }
  const name: PersonName = {
    id: getNextItemId(person.names),
    ...parseNameValue(node.value, parts),
  };
  person.names.push(name);
  if (partNodes.length > 0) setHint(name, 'parts', partNodes.map(({ tag }) => tag).join(' '));
  const standardValue = formatNameValue(name);
  const isStandardValue =
    standardValue === node.value ||
    normalizeSpacing(standardValue) === normalizeSpacing(node.value);
  const marriedSurname = splitCombinedSurname(node.value, parts)?.married;
  if (marriedSurname) {
    const marriedName: PersonName = {
      id: getNextItemId(person.names),
      type: 'married',
      given: name.given,
      surname: marriedSurname,
    };
    person.names.push(marriedName);
    keepOriginals(context, marriedName, 'combinedName', serializeCombinedName(marriedName, name), [
      createNode('NAME', node.value, node.line, partNodes),
    ]);
  } else if (!isStandardValue || !matchesLines(partNodes, listNamePartLines(name))) {
    keepOriginals(context, name, 'NAME', serializeNameParts(name), [
      createNode('NAME', node.value, node.line, partNodes),
    ]);
  }
  return name;
}

function readNestedName(
  context: ImportContext,
  person: Person,
  parentName: PersonName,
  node: GedcomNode,
): boolean {
  const type = NESTED_NAME_TYPES.get(node.tag);
  if (!type || !hasText(node) || node.children.length > 0) return false;
  const isSurnameOnly = type === 'married' && !node.value.includes('/');
  const parts = isSurnameOnly
    ? { given: parentName.given, surname: node.value.trim() }
    : parseNameValue(node.value, {});
  const name: PersonName = { id: getNextItemId(person.names), type, ...parts };
  keepOriginals(context, name, 'nestedName', serializeNestedName(name, parentName), [node]);
  person.names.push(name);
  return true;
}

/** Adds the name of a NAME structure, and the married and other names that vendor tags nest in it. */
export function readName(context: ImportContext, person: Person, node: GedcomNode): void {
  const firstNestedIndex = person.names.length + 1;
  const name = readNameParts(context, person, node);
  if (node.children.length === 0) return;
  readFields(context, name, node, NAME_FIELDS);
  consumeChildren(node, (child) => readNestedName(context, person, name, child));
  readCitedEntry(context, name, node);
  if (name.hiddenFromExport)
    for (const nestedName of person.names.slice(firstNestedIndex))
      nestedName.hiddenFromExport = true;
}

/** Adds the names that Family Tree Maker writes as ALIA with a text in place of a pointer. */
export function readAliases(context: ImportContext, person: Person, record: GedcomNode): void {
  for (const node of takeChildren(record, (child) => child.tag === 'ALIA' && hasText(child))) {
    const name: PersonName = {
      id: getNextItemId(person.names),
      type: 'alias',
      ...parseNameValue(node.value, {}),
    };
    keepOriginals(context, name, 'ALIA', serializeNameParts(name), [
      createNode('ALIA', node.value, node.line),
    ]);
    readCitedEntry(context, name, node);
    person.names.push(name);
  }
}
