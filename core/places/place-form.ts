import { array, object, string } from 'yup';
import { compactItem, isBlankItem } from '../editing/form-values';
import type { Place, PlaceAltName } from '../model/place';
import type { NewRecordValues } from '../records/new-records';
import { formatCoordinates, parseCoordinates } from './coordinates';

export interface AltNameValues extends Omit<PlaceAltName, 'fromYear' | 'toYear'> {
  fromYear?: string;
  toYear?: string;
}

export interface PlaceFormValues extends NewRecordValues {
  place: Place;
  coordinatesText: string;
  altNames: AltNameValues[];
}

const YEAR_PATTERN = /^\s*(-?\d{1,4})?\s*$/;

function parseYear(text: string | undefined): number | undefined {
  return text?.trim() ? Number(text) : undefined;
}

const yearSchema = string().matches(YEAR_PATTERN, 'editing:errors.year');

export const placeFormSchema = object({
  place: object({ name: string().trim().required('editing:errors.placeName') }),
  coordinatesText: string()
    .trim()
    .test(
      'coordinates',
      'editing:errors.coordinates',
      (text) => !text || parseCoordinates(text) !== undefined,
    ),
  altNames: array(
    object({
      name: string()
        .trim()
        .test(
          'required',
          'editing:errors.placeName',
          (name, { parent }) => Boolean(name) || isBlankItem(parent, []),
        ),
      fromYear: yearSchema,
      toYear: yearSchema.test('order', 'editing:errors.yearOrder', (text, { parent }) => {
        const isReversed =
          (parseYear(text) ?? Infinity) < (parseYear(parent.fromYear) ?? -Infinity);
        return !isReversed;
      }),
    }),
  ),
});

function getCoordinatesText({ coordinates }: Place): string {
  return coordinates ? formatCoordinates(coordinates) : '';
}

export function createPlaceFormValues(place: Place): PlaceFormValues {
  return {
    place,
    coordinatesText: getCoordinatesText(place),
    altNames: (place.altNames ?? []).map((altName) => ({
      ...altName,
      fromYear: String(altName.fromYear ?? ''),
      toYear: String(altName.toYear ?? ''),
    })),
  };
}

export function buildPlace({ place, coordinatesText, altNames }: PlaceFormValues): Place {
  // The text is rounded, so untouched coordinates keep their stored precision.
  const isUntouched = coordinatesText === getCoordinatesText(place);
  return {
    ...place,
    coordinates: isUntouched ? place.coordinates : parseCoordinates(coordinatesText),
    altNames: altNames
      .filter((altName) => !isBlankItem(altName, []))
      .map((altName) =>
        compactItem({
          ...altName,
          fromYear: parseYear(altName.fromYear),
          toYear: parseYear(altName.toYear),
        }),
      ),
  };
}
