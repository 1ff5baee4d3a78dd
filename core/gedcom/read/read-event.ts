import { readDate } from '../../dates/parse-date';
import type { EventOwner, LifeEvent, Participant } from '../../model/event';
import { createBasis } from '../mapping/basis';
import {
  formatEventType,
  formatEventValue,
  getEventTag,
  isDescription,
  parseEventKind,
  type OwnerKind,
} from '../mapping/event-tags';
import { EVENT_FIELDS, parseFlag } from '../mapping/fields';
import { hasStandardSpelling } from '../mapping/gedcom-date';
import { takeLabelledNote } from '../mapping/labelled-notes';
import { getParticipantFields, getParticipantTag, PARTICIPANT_TAGS } from '../mapping/participants';
import { isMarkedPrivate, RESTRICTION_MARK } from '../mapping/privacy-marks';
import { consumeChildren, hasText, takeChild, type GedcomNode } from '../syntax/gedcom-node';
import { getNextItemId, type ImportContext } from './import-context';
import { keepOriginals, keepRemainder, readFields, setHint } from './keep-unread';
import { readCitedEntry } from './read-annotations';
import { readEventPlace } from './read-places';

type Owner = EventOwner & { kind: OwnerKind };

function readEventDate(context: ImportContext, event: LifeEvent, node: GedcomNode): void {
  const { date, problem } = readDate(node.value.trim());
  event.date = date;
  if (problem) context.log.addProblem(`${problem}Date`, node.line, date.raw);
  if (!hasStandardSpelling(date)) setHint(event, 'date', createBasis('raw', date.raw));
  // Export puts the parentheses of a date phrase around text that the user typed without them.
  else if (problem && context.index.isOwnFile) date.raw = date.raw.replace(/^\(([^(].*)\)$/, '$1');
  keepOriginals(context, event, 'DATE', date.raw, node.children);
}

function readEventType(
  context: ImportContext,
  event: LifeEvent,
  eventTag: string,
  node: GedcomNode,
): void {
  Object.assign(event, parseEventKind(eventTag, node.value));
  const value = formatEventType(event, eventTag);
  if (value !== node.value || node.children.length > 0)
    keepOriginals(context, event, 'TYPE', value, [node]);
}

function readDescription(event: LifeEvent, node: GedcomNode, ownerKind: OwnerKind): void {
  const value = node.value.trim();
  if (isDescription(value, node.tag)) {
    event.description = value;
    if (formatEventValue(event, node.tag, ownerKind) !== value)
      setHint(event, 'description', createBasis(node.tag, value));
    return;
  }
  if (node.children.length > 0) {
    const needsNote = (description: string): boolean =>
      formatEventValue({ ...event, description }, node.tag, ownerKind) !== description ||
      !isDescription(description, node.tag);
    event.description = takeLabelledNote(node, 'Description', needsNote);
  }
  const flag = value.toUpperCase();
  if (formatEventValue(event, node.tag, ownerKind) !== flag)
    setHint(event, 'flag', `${node.tag} ${flag}`);
}

function readParticipant(context: ImportContext, event: LifeEvent, node: GedcomNode): boolean {
  const role = PARTICIPANT_TAGS.get(node.tag);
  if (!role) return false;
  const personId = context.resolvePointer(node, 'INDI');
  if (!personId && !hasText(node)) return false;
  const participant: Participant = {
    id: getNextItemId(event.participants),
    role,
    personId,
    name: node.value || undefined,
  };
  if (node.tag !== getParticipantTag(participant)) setHint(participant, 'tag', node.tag);
  readFields(context, participant, node, getParticipantFields(participant));
  keepRemainder(context, participant, node);
  (event.participants ??= []).push(participant);
  return true;
}

function readPreference(
  context: ImportContext,
  owner: Owner,
  event: LifeEvent,
  node: GedcomNode,
): void {
  if (owner.preferredEvents?.some(({ id }) => id === event.type)) return;
  const mark = takeChild(
    node,
    ({ tag, value }) => (tag === '_PRIM' || tag === '_PREF') && parseFlag(value) === true,
  );
  if (!mark) return;
  (owner.preferredEvents ??= []).push({ id: event.type, eventId: event.id });
  keepOriginals(context, event, 'preferred', undefined, [mark]);
}

/** Adds the event or fact of `node` to `owner`. */
export function readEvent(context: ImportContext, owner: Owner, node: GedcomNode): void {
  const { type, customLabel } = parseEventKind(node.tag, undefined);
  const event: LifeEvent = {
    id: getNextItemId(owner.events),
    type,
    customLabel,
    date: undefined,
    placeId: undefined,
  };
  owner.events.push(event);
  let hasType = false;
  consumeChildren(node, (child) => {
    if (!hasText(child) || isMarkedPrivate(child)) return false;
    if (child.tag === 'DATE' && !event.date) readEventDate(context, event, child);
    else if (child.tag === 'PLAC' && !event.placeId) readEventPlace(context, event, child);
    else if (child.tag === 'TYPE' && !hasType) {
      readEventType(context, event, node.tag, child);
      hasType = true;
    } else return false;
    return true;
  });
  readDescription(event, node, owner.kind);
  if (node.children.length > 0) {
    readFields(context, event, node, EVENT_FIELDS[owner.kind]);
    consumeChildren(node, (child) => readParticipant(context, event, child));
    readPreference(context, owner, event, node);
    readCitedEntry(context, event, node, RESTRICTION_MARK);
  }
  if (node.tag !== getEventTag(event, owner.kind)) setHint(event, 'tag', node.tag);
}
