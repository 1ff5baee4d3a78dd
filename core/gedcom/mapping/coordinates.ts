import type { Coordinates } from '../../model/place';
import { getChildText, type GedcomNode } from '../syntax/gedcom-node';

const DEGREES = /^([NSEW+-]?) ?(\d*[.,]?\d{1,20})$/i;
const MAX_DECIMALS = 10;

function parseDegrees(text: string | undefined, limit: number): number | undefined {
  const match = DEGREES.exec(text ?? '');
  if (!match) return undefined;
  const degrees = Number(match[2].replace(',', '.'));
  if (degrees > limit) return undefined;
  return /[SW-]/i.test(match[1]) ? -degrees : degrees;
}

function parseDegreePair(
  latitudeText: string | undefined,
  longitudeText: string | undefined,
): Coordinates | undefined {
  const lat = parseDegrees(latitudeText, 90);
  const lng = parseDegrees(longitudeText, 180);
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

/** Reads a MAP structure. Returns undefined unless it holds a valid latitude and longitude. */
export function parseCoordinates(mapNode: GedcomNode | undefined): Coordinates | undefined {
  return parseDegreePair(getChildText(mapNode, 'LATI'), getChildText(mapNode, 'LONG'));
}

function formatDegrees(degrees: number): string {
  return Math.abs(degrees)
    .toFixed(MAX_DECIMALS)
    .replace(/\.?0+$/, '');
}

export function formatLatitude({ lat }: Coordinates): string {
  return (lat < 0 ? 'S' : 'N') + formatDegrees(lat);
}

export function formatLongitude({ lng }: Coordinates): string {
  return (lng < 0 ? 'W' : 'E') + formatDegrees(lng);
}

export function serializeCoordinates(coordinates: Coordinates): string {
  return formatLatitude(coordinates) + formatLongitude(coordinates);
}

/** Reads a text that `serializeCoordinates` returned. */
export function deserializeCoordinates(text: string): Coordinates | undefined {
  const [latitudeText, longitudeText] = text.split(/(?=[EW])/);
  return parseDegreePair(latitudeText, longitudeText);
}
