import type { EventOwner, LifeEvent, Participant } from '../../model/event';
import type { GenDate } from '../../model/gen-date';
import { createBasis, findOriginals } from '../mapping/basis';
import {
  formatEventType,
  formatEventValue,
  getEventTag,
  isDescription,
  type OwnerKind,
} from '../mapping/event-tags';
import { EVENT_FIELDS } from '../mapping/fields';
import { formatGedcomDate } from '../mapping/gedcom-date';
import { formatLabelledNote } from '../mapping/labelled-notes';
import { getParticipantFields, getParticipantTag } from '../mapping/participants';
import { RESTRICTION_MARK } from '../mapping/privacy-marks';
import type { ExportContext } from './export-context';
import { writeAnnotations } from './write-annotations';
import { writeEventPlace } from './write-places';
import { writeFields, writeNodes, writeRemainder } from './write-unread';

/** Returns the value of the event's own line: as imported while that is unedited, and otherwise the standard one. */
function getLineValue(event: LifeEvent, tag: string, ownerKind: OwnerKind): string {
  const { description, gedcomHints } = event;
  const standardValue = formatEventValue(event, tag, ownerKind);
  if (!gedcomHints || isDescription(standardValue, tag)) return standardValue;
  if (description && gedcomHints.description === createBasis(tag, description)) return description;
  const [flagTag, flag] = gedcomHints.flag?.split(' ') ?? [];
  return flagTag === tag ? flag : standardValue;
}

function writeDate(context: ExportContext, event: LifeEvent, date: GenDate): void {
  const keepsSpelling =
    event.gedcomHints?.date !== undefined &&
    event.gedcomHints.date === createBasis('raw', date.raw);
  context.lines.writeLine(2, 'DATE', keepsSpelling ? date.raw : formatGedcomDate(date));
  writeNodes(context, 3, findOriginals(event, 'DATE', date.raw));
}

function writeParticipant(context: ExportContext, participant: Participant): void {
  const tag = getParticipantTag(participant);
  if (participant.personId === undefined && participant.name)
    context.lines.writeLine(2, tag, participant.name);
  else if (!context.writePointer(2, tag, participant.personId)) return;
  writeFields(context, 3, participant, getParticipantFields(participant));
  writeRemainder(context, 3, participant);
}

function writeEvent(
  context: ExportContext,
  event: LifeEvent,
  ownerKind: OwnerKind,
  isPreferred: boolean,
): void {
  const tag = getEventTag(event, ownerKind);
  const value = getLineValue(event, tag, ownerKind);
  const typeText = formatEventType(event, tag);
  const place = event.placeId === undefined ? undefined : context.placesById.get(event.placeId);
  context.lines.writeLine(1, tag, value);
  if (!writeNodes(context, 2, findOriginals(event, 'TYPE', typeText)) && typeText)
    context.lines.writeLine(2, 'TYPE', typeText);
  if (event.date) writeDate(context, event, event.date);
  if (place) writeEventPlace(context, event, place);
  if (event.description && !isDescription(value, tag)) {
    context.lines.writeLine(2, 'NOTE', formatLabelledNote('Description', event.description));
  }
  writeFields(context, 2, event, EVENT_FIELDS[ownerKind]);
  if (event.participants)
    for (const participant of event.participants) writeParticipant(context, participant);
  if (isPreferred) writeNodes(context, 2, findOriginals(event, 'preferred', undefined));
  writeAnnotations(context, 2, event, RESTRICTION_MARK);
}

/** GEDCOM marks the preferred event by putting it in front of its alternatives. */
function sortPreferredFirst({ events, preferredEvents }: EventOwner): LifeEvent[] {
  if (!preferredEvents) return events;
  const sortedEvents = [...events];
  for (const { id: type, eventId } of preferredEvents) {
    const index = sortedEvents.findIndex((event) => event.id === eventId && event.type === type);
    const firstIndex = sortedEvents.findIndex((event) => event.type === type);
    if (index > firstIndex) sortedEvents.splice(firstIndex, 0, ...sortedEvents.splice(index, 1));
  }
  return sortedEvents;
}

export function writeEvents(context: ExportContext, owner: EventOwner, ownerKind: OwnerKind): void {
  for (const event of sortPreferredFirst(owner)) {
    const isPreferred = owner.preferredEvents?.some(({ eventId }) => eventId === event.id) ?? false;
    writeEvent(context, event, ownerKind, isPreferred);
  }
}
