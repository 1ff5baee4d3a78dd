import type { Entry } from '../../model/entry';
import type { LifeEvent } from '../../model/event';
import type { Coordinates, Place, PlaceAltName } from '../../model/place';
import {
  deserializeCoordinates,
  parseCoordinates,
  serializeCoordinates,
} from '../mapping/coordinates';
import { ALT_NAME_FIELDS, PLACE_FIELDS } from '../mapping/fields';
import { parseLabelledNote, takeLabelledNote } from '../mapping/labelled-notes';
import { parseAltName, splitUnusedPlace } from '../mapping/place-notes';
import {
  consumeChildren,
  createNode,
  findChild,
  getChildText,
  hasText,
  takeChild,
  takeChildren,
  type GedcomNode,
} from '../syntax/gedcom-node';
import { getNextItemId, type ImportContext } from './import-context';
import { keepContainer, keepOriginals, keepRemainder, readFields } from './keep-unread';
import { readCitedEntry } from './read-annotations';
import { readReferenceNote } from './read-place-references';

function takeMap(node: GedcomNode): GedcomNode | undefined {
  return takeChild(node, (child) => child.tag === 'MAP' && parseCoordinates(child) !== undefined);
}

/** Keeps a MAP that says more, or something else, than the coordinates of its place. */
function keepDeviatingMap(
  context: ImportContext,
  entry: Entry,
  mapNode: GedcomNode | undefined,
  placeCoordinates: Coordinates | undefined,
): void {
  const coordinates = parseCoordinates(mapNode);
  if (!mapNode || !coordinates) return;
  const hasDetails = mapNode.children.length > 2;
  const { lat, lng } = coordinates;
  if (!hasDetails && lat === placeCoordinates?.lat && lng === placeCoordinates.lng) return;
  const placeValue = placeCoordinates && serializeCoordinates(placeCoordinates);
  if (hasDetails || serializeCoordinates(coordinates) !== placeValue)
    keepOriginals(context, entry, 'MAP', placeValue, [mapNode]);
}

function getPlaceKey(name: string, placeNumber: string | undefined): string {
  return placeNumber === undefined ? name : `${name}\n${placeNumber}`;
}

/** `placeNumber` tells the place from others with the same `name`. */
function getOrCreatePlace(context: ImportContext, name: string, placeNumber?: string): Place {
  let place = context.placesByName.get(getPlaceKey(name, placeNumber));
  if (!place) {
    // V8 makes a substring a view of its source, so without this copy the names would retain the whole file.
    const nameCopy = JSON.parse(JSON.stringify(name)) as string;
    place = { kind: 'place', id: context.createId(), name: nameCopy };
    context.placesByName.set(getPlaceKey(nameCopy, placeNumber), place);
  }
  return place;
}

/** Reads one of the notes of `listPlaceNotes` or `listReferenceNotes`. Returns false for any other structure. */
function readPlaceNote(context: ImportContext, place: Place, node: GedcomNode): boolean {
  const countryCode = parseLabelledNote(node, 'Country code');
  const text = parseLabelledNote(node, 'About this place');
  const altName = parseAltName(
    getNextItemId(place.altNames),
    parseLabelledNote(node, 'Other name') ?? '',
  );
  if (countryCode) place.countryCode = countryCode;
  else if (text) (place.notes ??= []).push({ id: getNextItemId(place.notes), text });
  else if (altName) (place.altNames ??= []).push(altName);
  else return readReferenceNote(context, place, node);
  return true;
}

/** Links `event` to the place of a PLAC structure: its `_LOC` record of the same name, or else the place with that name. */
export function readEventPlace(context: ImportContext, event: LifeEvent, node: GedcomNode): void {
  const name = node.value.trim();
  if (node.children.length === 0) {
    event.placeId = getOrCreatePlace(context, name).id;
    return;
  }
  const mapNode = takeMap(node);
  const locationLink = findChild(node, '_LOC');
  const location = locationLink && context.index.parseSharedRecord(locationLink, '_LOC');
  let coordinates = parseCoordinates(findChild(location, 'MAP'));
  if (getChildText(location, 'NAME') === name && locationLink?.children.length === 0) {
    event.placeId = context.resolvePointer(locationLink, '_LOC');
    takeChild(node, (child) => child === locationLink);
  } else {
    const placeNumber = takeLabelledNote(node, 'Place number', (text) => /^\d+$/.test(text));
    const place = getOrCreatePlace(context, name, placeNumber);
    coordinates = place.coordinates ??= parseCoordinates(mapNode) ?? coordinates;
    event.placeId = place.id;
    consumeChildren(node, (child) => readPlaceNote(context, place, child));
  }
  keepDeviatingMap(context, event, mapNode, coordinates);
  keepOriginals(context, event, 'PLAC', name, node.children);
}

export function isUnusedPlaceNote(record: GedcomNode): boolean {
  return parseLabelledNote(record, 'Place without events') !== undefined;
}

/** Reads a note record that `formatUnusedPlace` wrote. */
export function readUnusedPlaceNote(context: ImportContext, id: string, record: GedcomNode): Place {
  const [name, ...texts] = splitUnusedPlace(
    parseLabelledNote(record, 'Place without events') ?? '',
  );
  const place: Place = { kind: 'place', id, name };
  for (const text of texts) {
    const note = createNode('NOTE', text, record.line);
    const coordinates = deserializeCoordinates(parseLabelledNote(note, 'Coordinates') ?? '');
    if (coordinates) place.coordinates = coordinates;
    else if (!readPlaceNote(context, place, note))
      (place.notes ??= []).push({ id: getNextItemId(place.notes), text });
  }
  return place;
}

/** Reads a `_LOC` record that has a NAME. */
export function readPlaceRecord(context: ImportContext, id: string, record: GedcomNode): Place {
  const [nameNode, ...altNameNodes] = takeChildren(
    record,
    (child) => child.tag === 'NAME' && hasText(child),
  );
  const mapNode = takeMap(record);
  const place: Place = {
    kind: 'place',
    id,
    importedId: record.xref,
    name: nameNode.value.trim(),
    coordinates: parseCoordinates(mapNode),
  };
  keepContainer(context, place, nameNode);
  keepDeviatingMap(context, place, mapNode, place.coordinates);
  for (const node of altNameNodes) {
    const altName: PlaceAltName = { id: getNextItemId(place.altNames), name: node.value.trim() };
    readFields(context, altName, node, ALT_NAME_FIELDS);
    keepRemainder(context, altName, node);
    (place.altNames ??= []).push(altName);
  }
  readFields(context, place, record, PLACE_FIELDS);
  readCitedEntry(context, place, record);
  return place;
}

/** Takes coordinates from the place records of Legacy, RootsMagic and Family Historian, which match by name. */
export function applyPlaceDefinitions(context: ImportContext): void {
  for (const definition of context.index.definitions) {
    const node = definition.tag === '_PLAC' ? definition : findChild(definition, 'PLAC');
    const place = node && context.placesByName.get(node.value.trim());
    if (place) place.coordinates ??= parseCoordinates(findChild(node, 'MAP'));
  }
}
