import { DNA_TEST_KINDS, type DnaTest, type ExternalLink, type Person } from '../../model/person';
import { isEvent } from '../mapping/event-tags';
import { DNA_TEST_FIELDS, EXTERNAL_LINK_FIELDS, parseFlag, PERSON_FIELDS } from '../mapping/fields';
import { parseLabelledNote } from '../mapping/labelled-notes';
import { RESTRICTION_MARK } from '../mapping/privacy-marks';
import {
  consumeChildren,
  getChildText,
  hasText,
  takeChild,
  type GedcomNode,
} from '../syntax/gedcom-node';
import { getNextItemId, type ImportContext } from './import-context';
import { keepOriginals, readFields, setHint } from './keep-unread';
import { readAnnotatedEntry, readCitedEntry, readMediaLink } from './read-annotations';
import { readEvent } from './read-event';
import { readAdoptionClaim, readFamilyLink, readLinkCitation } from './read-family-claims';
import { readAliases, readName } from './read-names';
import { isToDo, readToDo } from './read-todo';

function readDnaTest(context: ImportContext, person: Person, node: GedcomNode): boolean {
  const kind = DNA_TEST_KINDS.find((candidate) => candidate === node.value);
  if (!kind) return false;
  const test: DnaTest = { id: getNextItemId(person.dnaTests), kind };
  readFields(context, test, node, DNA_TEST_FIELDS);
  consumeChildren(node, (child) => {
    const marker = /^([^=]*) = (.*)$/.exec(parseLabelledNote(child, 'Marker') ?? '');
    if (marker) (test.markers ??= []).push({ name: marker[1], value: marker[2] });
    return marker !== null;
  });
  readAnnotatedEntry(context, test, node);
  (person.dnaTests ??= []).push(test);
  return true;
}

function readExternalLink(context: ImportContext, person: Person, node: GedcomNode): boolean {
  const isComplete =
    hasText(node) &&
    getChildText(node, 'TYPE') &&
    node.children.some((child) => parseLabelledNote(child, 'Last fetched'));
  if (!isComplete || node.children.length !== EXTERNAL_LINK_FIELDS.length) return false;
  const link: ExternalLink = {
    id: getNextItemId(person.externalLinks),
    externalId: node.value,
    provider: '',
    lastFetched: 0,
  };
  readFields(context, link, node, EXTERNAL_LINK_FIELDS);
  (person.externalLinks ??= []).push(link);
  return true;
}

/** Programs name the portrait with a `_PHOTO` pointer or mark its link with `_PRIM Y`. */
function readMediaAndPortrait(context: ImportContext, person: Person, record: GedcomNode): void {
  const photoLink = takeChild(
    record,
    (node) =>
      node.tag === '_PHOTO' &&
      node.children.length === 0 &&
      context.resolvePointer(node, 'OBJE') !== undefined,
  );
  if (photoLink) person.portraitMediaId = context.resolvePointer(photoLink, 'OBJE');
  consumeChildren(record, (node) => {
    if (node.tag !== 'OBJE') return false;
    const mark = person.portraitMediaId
      ? undefined
      : node.children.find(({ tag, value }) => tag === '_PRIM' && parseFlag(value));
    const link = readMediaLink(context, person, {
      ...node,
      children: node.children.filter((child) => child !== mark),
    });
    if (link && mark) {
      person.portraitMediaId = link.mediaId;
      keepOriginals(context, link, 'portrait', undefined, [mark]);
    }
    return link !== undefined;
  });
}

function isAscending(ids: string[]): boolean {
  return ids.every((id, index) => index === 0 || ids[index - 1] <= id);
}

export function readPerson(context: ImportContext, id: string, record: GedcomNode): Person {
  const person: Person = {
    kind: 'person',
    id,
    importedId: record.xref,
    sex: 'u',
    names: [],
    events: [],
  };
  const familyIds = { FAMC: [] as string[], FAMS: [] as string[] };
  readFields(context, person, record, PERSON_FIELDS);
  consumeChildren(record, (node) => {
    const { tag } = node;
    if (tag === 'FAMC' || tag === 'FAMS') {
      const familyId = readFamilyLink(context, person, node);
      if (familyId) familyIds[tag].push(familyId);
      return familyId !== undefined;
    }
    if (node.pointer !== undefined) return false;
    if (tag === 'ADOP' && readAdoptionClaim(context, person, node)) return true;
    if (tag === 'NAME') readName(context, person, node);
    else if (isEvent(node)) readEvent(context, person, node);
    else if (isToDo(node))
      context.pendingRecords.push(readToDo(context, context.createId(), node, id));
    else if (tag === '_DNA') return readDnaTest(context, person, node);
    else return tag === '_EXID' && readExternalLink(context, person, node);
    return true;
  });
  // The order of links is the order of marriages. Export follows the families' ids unless told otherwise.
  if (!isAscending(familyIds.FAMC) || !isAscending(familyIds.FAMS))
    setHint(person, 'familyOrder', [...familyIds.FAMC, ...familyIds.FAMS].join(' '));
  if (record.children.length === 0) return person;
  readAliases(context, person, record);
  consumeChildren(record, (node) => node.tag === 'SOUR' && readLinkCitation(context, person, node));
  readMediaAndPortrait(context, person, record);
  readCitedEntry(context, person, record, RESTRICTION_MARK);
  return person;
}
