import { expect, it } from 'vitest';
import { buildSaveChanges } from '../records/save-record';
import { buildPlace, createPlaceFormValues, placeFormSchema } from './place-form';

const place = {
  kind: 'place',
  id: 'p',
  name: 'Wrocław',
  coordinates: { lat: 51.1078852, lng: 17.0385376 },
  altNames: [{ id: '1', name: 'Breslau', lang: 'German', toYear: 1945 }],
};
const values = createPlaceFormValues(place);

it('writes only the changed field', () => {
  const renamed = buildPlace({ ...values, place: { ...place, name: 'Wrocław, Poland ' } });
  expect(buildSaveChanges(place, renamed)[0].fields).toEqual({ name: 'Wrocław, Poland' });
});

it('clears the coordinates when their text is emptied', () => {
  expect(buildPlace({ ...values, coordinatesText: '' }).coordinates).toBeUndefined();
});

it('drops an alternative name that was left empty', () => {
  expect(buildPlace({ ...values, altNames: [{ id: '2', name: ' ' }] }).altNames).toEqual([]);
});

it.each([
  ['editing:errors.coordinates', { coordinatesText: '95, 10' }],
  ['editing:errors.placeName', { altNames: [{ id: '1', name: '', toYear: '1945' }] }],
  ['editing:errors.year', { altNames: [{ id: '1', name: 'A', fromYear: 'soon' }] }],
  [
    'editing:errors.yearOrder',
    { altNames: [{ id: '1', name: 'A', fromYear: '1945', toYear: '1741' }] },
  ],
])('refuses with %s', async (message, changes) => {
  await expect(placeFormSchema.validate({ ...values, ...changes })).rejects.toThrow(message);
});
