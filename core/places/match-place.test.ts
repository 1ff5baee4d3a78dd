import { nodeGeoData } from '@kinbough/dev/node/node-geo-data';
import { describe, expect, it } from 'vitest';
import { createJob } from '../jobs/job';
import { getLocationNames, locatePlaces } from './locate-places';
import { PlaceMatcher } from './match-place';

const matcher = new PlaceMatcher(await nodeGeoData.loadGazetteer());

describe('matchPlace', () => {
  it.each([
    ['Breslau, Schlesien, Preußen', 'Wrocław', 'PL'],
    ['Lemberg, Austria-Hungary', 'Lviv', 'UA'],
    ['Christiania, Norge', 'Oslo', 'NO'],
    ['MUNCHEN,,,Deutschland', 'Munich', 'DE'],
    ['Paris, Lamar County, TX', 'Paris', 'US'],
    ['London, Ontario', 'London', 'CA'],
    ['Whitby, Yorkshire, England', 'Whitby', 'GB'],
    ['Crown Hill Cemetery, Indianapolis, Marion, Indiana, USA', 'Indianapolis', 'US'],
  ])('is certain that %s is %s, %s', (placeName, name, countryCode) => {
    expect(matcher.matchPlace({ name: placeName }).certainTown).toMatchObject({
      name,
      countryCode,
    });
  });

  it.each([
    ['no country is given', 'Paris'],
    ['the country has namesakes', 'Springfield, USA'],
    ['the name is a state', 'New York, USA'],
    ['the name is also a county', 'Richmond, Virginia, USA'],
    ['the town is in another state', 'Indianapolis, Ohio, USA'],
    ['only the county has a namesake town', 'Unlisted Hamlet, Worcester, Massachusetts, USA'],
    ['a neighbouring town once had the name', 'Falmouth, Cumberland, Maine, USA'],
    ['the place is only near the town', 'Near Madrid, Spain'],
  ])('leaves the choice to the user when %s', (_reason, name) => {
    const match = matcher.matchPlace({ name });
    expect(match.certainTown).toBeUndefined();
    expect(match.candidates).not.toEqual([]);
  });

  it('offers the county first for an unlisted hamlet', () => {
    const [first] = matcher.matchPlace({ name: 'Overpeck, Butler, Ohio, USA' }).candidates;
    expect(getLocationNames(first, 'en')).toEqual(['Butler County', 'Ohio', 'United States']);
  });

  it('offers the town that a site is named after', () => {
    const [first] = matcher.matchPlace({ name: 'Windsor Castle, Berkshire, England' }).candidates;
    expect(first).toMatchObject({ name: 'Windsor' });
  });

  it('offers the town that an alternative name identifies', () => {
    const match = matcher.matchPlace({ name: 'Old Town', altNames: [{ name: 'Gdańsk, Poland' }] });
    expect(match.candidates[0]).toMatchObject({ name: 'Gdańsk' });
  });

  it('keeps to the stored country', () => {
    expect(matcher.matchPlace({ name: 'Perth', countryCode: 'GB' }).certainTown).toMatchObject({
      state: 'Scotland',
    });
  });

  it.each(['', ',,,', '?', 'Zzyzxqq', 'constructor', '東京𠀀'])('finds nothing for %j', (name) => {
    expect(matcher.matchPlace({ name }).candidates).toEqual([]);
  });
});

describe('locatePlaces', () => {
  it.each([
    ['own', { name: 'Oslo, Norway', coordinates: { lat: 1, lng: 2 } }],
    ['town', { name: 'Oslo, Norway' }],
    ['region', { name: 'Iowa, USA' }],
    ['country', { name: 'Unlisted Farm, Norway' }],
    [undefined, { name: 'Springfield' }],
  ])('gives precision %s to %j', async (precision, fields) => {
    const positions = await locatePlaces(
      [{ kind: 'place', id: 'p', ...fields }],
      nodeGeoData,
      createJob(),
    );
    expect(positions.get('p')?.precision).toBe(precision);
  });
});
