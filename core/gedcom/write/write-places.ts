import type { Entry } from '../../model/entry';
import type { LifeEvent } from '../../model/event';
import type { Place } from '../../model/place';
import { findContainedNodes, findOriginals } from '../mapping/basis';
import { formatLatitude, formatLongitude, serializeCoordinates } from '../mapping/coordinates';
import { ALT_NAME_FIELDS, PLACE_FIELDS } from '../mapping/fields';
import { formatLabelledNote } from '../mapping/labelled-notes';
import { formatUnusedPlace, listPlaceNotes } from '../mapping/place-notes';
import type { ExportContext } from './export-context';
import { writeAnnotations } from './write-annotations';
import { listReferenceNotes } from './write-place-references';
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

/** Describes `place` at its first use. From the second place of a name on, every use gets that place's number. */
function writePlaceNotes(context: ExportContext, place: Place): void {
  const { lines, describedPlaceIds, placeIdsByName } = context;
  const namesakeIds = placeIdsByName.get(place.name) ?? [];
  if (!describedPlaceIds.has(place.id)) {
    describedPlaceIds.add(place.id);
    namesakeIds.push(place.id);
    placeIdsByName.set(place.name, namesakeIds);
    for (const text of [...listPlaceNotes(place), ...listReferenceNotes(context, place)])
      lines.writeLine(3, 'NOTE', text);
  }
  const placeNumber = namesakeIds.indexOf(place.id) + 1;
  if (placeNumber > 1)
    lines.writeLine(3, 'NOTE', formatLabelledNote('Place number', String(placeNumber)));
}

function writePlaceStructure(context: ExportContext, event: LifeEvent, place: Place): void {
  context.lines.writeLine(2, 'PLAC', place.name);
  writeMap(context, 3, event, place);
  if (!context.writePointer(3, '_LOC', place.id)) writePlaceNotes(context, place);
  writeNodes(context, 3, findOriginals(event, 'PLAC', place.name));
}

export function writeEventPlace(context: ExportContext, event: LifeEvent, place: Place): void {
  // Only the first use of a place and the event's unread structures make the lines differ.
  if (event.unread || !context.describedPlaceIds.has(place.id))
    writePlaceStructure(context, event, place);
  else context.lines.writeCachedLines(place, () => writePlaceStructure(context, event, place));
}

/**
 * Writes what the events did not say about `place`, so call it after all of them. An unused place
 * that has only a name is left over from a correction, and is omitted.
 */
export function writeRemainingPlace(context: ExportContext, place: Place): void {
  if (context.xrefs.getXref(place.id)) writePlaceRecord(context, place);
  else if (!context.describedPlaceIds.has(place.id)) writeUnusedPlace(context, place);
}

function writeUnusedPlace(context: ExportContext, place: Place): void {
  const { lines, xrefs } = context;
  const referenceNotes = listReferenceNotes(context, place);
  if (place.coordinates || place.altNames?.length || place.notes?.length || referenceNotes.length)
    lines.writeRecordLine(xrefs.createXref('L'), 'NOTE', formatUnusedPlace(place, referenceNotes));
}

/** Writes a place record as the German vendors' GEDCOM-L addendum defines it. */
function writePlaceRecord(context: ExportContext, place: Place): void {
  context.lines.writeRecordLine(context.xrefs.getXref(place.id), '_LOC');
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
