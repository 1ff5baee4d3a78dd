import type { Entry } from '../../model/entry';
import type { LifeEvent } from '../../model/event';
import type { Place } from '../../model/place';
import { findContainedNodes, findOriginals } from '../mapping/basis';
import { formatLatitude, formatLongitude, serializeCoordinates } from '../mapping/coordinates';
import { ALT_NAME_FIELDS, PLACE_FIELDS } from '../mapping/fields';
import { listPlaceNotes } from '../mapping/place-notes';
import type { ExportContext } from './export-context';
import { writeAnnotations } from './write-annotations';
import { writeFields, writeNodes, writeRemainder } from './write-unread';

function writeMap(
  context: ExportContext,
  level: number,
  entry: Entry,
  { coordinates }: Place,
): void {
  const originals =
    entry.unread && findOriginals(entry, 'MAP', coordinates && serializeCoordinates(coordinates));
  if (writeNodes(context, level, originals) || !coordinates) return;
  context.lines.writeLine(level, 'MAP');
  context.lines.writeLine(level + 1, 'LATI', formatLatitude(coordinates));
  context.lines.writeLine(level + 1, 'LONG', formatLongitude(coordinates));
}

export function writeEventPlace(context: ExportContext, event: LifeEvent, place: Place): void {
  context.lines.writeLine(2, 'PLAC', place.name);
  writeMap(context, 3, event, place);
  if (!context.describedPlaceIds.has(place.id) && !context.writePointer(3, '_LOC', place.id)) {
    context.describedPlaceIds.add(place.id);
    for (const text of listPlaceNotes(place)) context.lines.writeLine(3, 'NOTE', text);
  }
  writeNodes(context, 3, findOriginals(event, 'PLAC', place.name));
}

/**
 * Call it after all events are written. A place that no event uses is usually left over from a
 * correction, so it is exported only when the user has written something about it.
 */
export function needsPlaceRecord(context: ExportContext, place: Place): boolean {
  if (context.xrefs.getXref(place.id)) return true;
  return (
    !context.describedPlaceIds.has(place.id) &&
    Boolean(place.altNames?.length || place.notes?.length)
  );
}

/** Writes a place record as the German vendors' GEDCOM-L addendum defines it. */
export function writePlaceRecord(context: ExportContext, place: Place): void {
  context.lines.writeRecordLine(
    context.xrefs.getXref(place.id) ?? context.xrefs.createXref('L'),
    '_LOC',
  );
  context.lines.writeLine(1, 'NAME', place.name);
  writeNodes(context, 2, findContainedNodes(place, 'NAME'));
  for (const altName of place.altNames ?? []) {
    context.lines.writeLine(1, 'NAME', altName.name);
    writeFields(context, 2, altName, ALT_NAME_FIELDS);
    writeRemainder(context, 2, altName);
  }
  writeMap(context, 1, place, place);
  writeFields(context, 1, place, PLACE_FIELDS);
  writeAnnotations(context, 1, place);
}
