import { describe, expect, it } from 'vitest';
import { PORTALS } from './portals';

const TERMS = {
  givenName: 'Ana Inês',
  surname: 'Test',
  sex: 'f',
  birthYear: 1901,
  birthPlace: 'St. Ives, England',
  deathYear: 1975,
};

const buildUrl = (portalId, terms) => PORTALS.find(({ id }) => id === portalId).buildUrl(terms);

it.each([
  [
    'familySearch',
    'q.givenName=Ana%20In%C3%AAs&q.surname=Test&q.sex=Female&q.birthLikeDate.from=1899&q.birthLikeDate.to=1903&',
  ],
  ['ancestry', '?name=Ana+In%C3%AAs_Test&birth=1901_St.+Ives-England&death=1975&gender=f'],
  [
    'myHeritage',
    'qname=Name+fn.Ana%2F3In%C3%AAs+fnmo.1+ln.Test+lnmsrs.false&qevents-event1=Event+et.birth+ey.1901&',
  ],
  ['myHeritage', 'Event+et.any+ep.St%2F2%2F3Ives%2C%2F3England+epmo.similar'],
  ['findmypast', 'lastname=Test&yearofbirth=1901&yearofbirth_offset=2&yearofdeath=1975'],
  ['geneanet', 'type_periode=birth_between&from=1899&to=1903'],
  ['findAGrave', 'firstname=Ana&middlename=In%C3%AAs&lastname=Test'],
  ['openArchives', 'name=Ana%20In%C3%AAs%20Test%201901-1975'],
  ['trove', 'keyword=%22Ana%20In%C3%AAs%20Test%22'],
])('writes the syntax of %s', (portalId, expected) => {
  expect(buildUrl(portalId, TERMS)).toContain(expected);
});

it('keeps Ancestry’s separator before a lone surname', () => {
  expect(buildUrl('ancestry', { surname: 'Test' })).toBe(
    'https://www.ancestry.com/search/?name=_Test',
  );
});

it('gives MyHeritage’s first slot to the first event present', () => {
  expect(buildUrl('myHeritage', { surname: 'Test', deathYear: 1975 })).toContain(
    'qevents-event1=Event+et.death+ey.1975',
  );
});

describe.each(PORTALS)('$name', (portal) => {
  it('omits absent terms', () => {
    expect(portal.buildUrl({ surname: 'Test' })).not.toMatch(/undefined|NaN|=(&|$)/);
  });

  it('has no address without a name', () => {
    expect(portal.buildUrl({ birthYear: 1901 })).toBeUndefined();
  });

  it('treats delimiters in a name as text', () => {
    expect(portal.buildUrl({ surname: 'A&b=c#d?e' })).toContain('A%26b%3Dc%23d%3Fe');
  });
});
