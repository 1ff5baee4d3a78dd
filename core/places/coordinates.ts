import round from 'lodash/round';
import type { Coordinates } from '../model/place';

const STORED_DECIMALS = 6;
const SHOWN_DECIMALS = 4;

const TOKEN = /[NSEW]|[-+]?\d+(?:\.\d+)?°?/g;
const SEPARATORS = /^[\s,;/()'"′″’”]*$/;
const HEMISPHERE = /[NSEW]/;

interface Angle {
  degrees: number;
  hemisphere?: string;
}

/** Reads degrees, optional minutes and seconds, and at most one hemisphere letter. */
function parseAngle(tokens: string[]): Angle | undefined {
  const letters = tokens.filter((token) => HEMISPHERE.test(token));
  const numberTokens = tokens.filter((token) => !HEMISPHERE.test(token));
  if (letters.length > 1 || numberTokens.length < 1 || numberTokens.length > 3) return undefined;
  const numbers = numberTokens.map((token) => parseFloat(token));
  const [degrees, minutes = 0, seconds = 0] = numbers;
  if ([minutes, seconds].some((value) => value < 0 || value >= 60)) return undefined;
  if (!numbers.slice(0, -1).every(Number.isInteger)) return undefined;
  const hemisphere = letters.at(0);
  const hasMinus = numberTokens[0].startsWith('-');
  if (hasMinus && (hemisphere === 'N' || hemisphere === 'E')) return undefined;
  const sign = hasMinus || hemisphere === 'S' || hemisphere === 'W' ? -1 : 1;
  const magnitude = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  return { degrees: round(sign * magnitude, STORED_DECIMALS) || 0, hemisphere };
}

/** Returns the index of the token that starts the second angle, or 0 when there is none. */
function findSecondAngle(tokens: string[]): number {
  const firstLetterIndex = tokens.findIndex((token) => HEMISPHERE.test(token));
  if (firstLetterIndex > 0) return firstLetterIndex + 1;
  const marker = firstLetterIndex === 0 ? HEMISPHERE : /°/;
  const markerIndex = tokens.findIndex((token, index) => index > 0 && marker.test(token));
  if (markerIndex > 0) return markerIndex;
  return tokens.length % 2 === 0 && !marker.test(tokens[0]) ? tokens.length / 2 : 0;
}

/**
 * Reads a latitude and a longitude: decimal with a point or a comma, or in degrees, minutes and
 * seconds, with signs or with hemisphere letters before or after. Returns undefined for other text.
 */
export function parseCoordinates(text: string): Coordinates | undefined {
  let normalized = text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/\s*[°º]/g, '°');
  if (!normalized.includes('.')) normalized = normalized.replace(/(\d+),(\d+)/g, '$1.$2');
  if (!SEPARATORS.test(normalized.replace(TOKEN, ''))) return undefined;
  const tokens = normalized.match(TOKEN) ?? [];
  const splitIndex = findSecondAngle(tokens);
  const first = parseAngle(tokens.slice(0, splitIndex));
  const second = parseAngle(tokens.slice(splitIndex));
  if (!first || !second) return undefined;
  const [lat, lng] = /[EW]/.test(first.hemisphere ?? '') ? [second, first] : [first, second];
  if (/[EW]/.test(lat.hemisphere ?? '') || /[NS]/.test(lng.hemisphere ?? '')) return undefined;
  if (Math.abs(lat.degrees) > 90 || Math.abs(lng.degrees) > 180) return undefined;
  return { lat: lat.degrees, lng: lng.degrees };
}

/** Formats as "54.4858° N, 0.6206° W", which `parseCoordinates` reads back. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  const formatAngle = (degrees: number): string => `${round(Math.abs(degrees), SHOWN_DECIMALS)}°`;
  return `${formatAngle(lat)} ${lat < 0 ? 'S' : 'N'}, ${formatAngle(lng)} ${lng < 0 ? 'W' : 'E'}`;
}
