import { describe, expect, it } from 'vitest';
import { readGedcomxDate } from './read-date';
import { readHints } from './read-feed';
import { readFacts, readPersons } from './read-person';
import { readAncestry } from './read-relatives';
import { readSources } from './read-sources';

describe('dates', () => {
  it.each([
    ['+1901', { qualifier: 'exact', y: 1901 }],
    ['+1901-03-07T10:30Z', { qualifier: 'exact', y: 1901, m: 3, d: 7 }],
    ['+0000', { qualifier: 'exact', y: -1 }],
    ['-0043-03', { qualifier: 'exact', y: -44, m: 3 }],
    ['A+1901', { qualifier: 'about', y: 1901 }],
    ['A/+1901', { qualifier: 'before', y: 1901 }],
    ['+1901/', { qualifier: 'after', y: 1901 }],
    ['A+1901/+1905', { qualifier: 'between', y: 1901, y2: 1905 }],
    ['+1901-02-19/P4Y6M', { qualifier: 'between', y: 1901, m: 2, d: 19, y2: 1905, m2: 8, d2: 19 }],
    ['R4/+1830/+1840', { qualifier: 'exact' }],
  ])('reads the formal date %s', (formal, expected) => {
    expect(readGedcomxDate({ formal })).toEqual({ ...expected, raw: formal });
  });

  it('falls back to the normalised text, and keeps the original', () => {
    const date = { original: '3/4/1901', normalized: [{ value: '4 March 1901' }] };
    expect(readGedcomxDate(date)).toMatchObject({ y: 1901, m: 3, d: 4, raw: '3/4/1901' });
  });
});

it('puts the preferred name first', () => {
  const names = [
    { nameForms: [{ fullText: 'Annie' }] },
    { preferred: true, nameForms: [{ fullText: 'Ana Maria Test' }] },
  ];
  expect(readPersons({ persons: [{ id: 'P', names }] }).get('P').names).toMatchObject([
    { given: 'Ana Maria', surname: 'Test' },
    { given: 'Annie' },
  ]);
});

it.each([
  ['data:,Ship%27s%20cook', "Ship's cook"],
  ['data:,100%', '100%'],
  ['http://familysearch.org/v1/LifeSketch', 'Life Sketch'],
])('keeps a fact of type %s as a custom fact', (type, customLabel) => {
  expect(readFacts('P', [{ type, value: 'Text' }])).toMatchObject([
    { type: 'customFact', customLabel, description: 'Text' },
  ]);
});

it('does not mistake the spouse "1-S" for the root of an ancestry', () => {
  const persons = Object.entries({ root: '1', spouse: '1-S', mother: '3' }).map(
    ([id, ascendancyNumber]) => ({ id, display: { ascendancyNumber } }),
  );
  expect(readAncestry({ persons }, 'root').parentLinks).toEqual([
    { childId: 'root', parentId: 'mother' },
  ]);
});

it.each([
  ['is not a web address', { id: 'javascript:alert(1)' }],
  [
    'was rejected',
    { id: 'https://a.invalid/1', matchInfo: [{ status: 'http://familysearch.org/v1/Rejected' }] },
  ],
])('omits a hint that %s', (_reason, entry) => {
  expect(readHints({ entries: [entry] })).toEqual([]);
});

it('omits the descriptions of the entry itself from the sources', () => {
  const sourceDescriptions = ['SD-1', 'SD_2', 'S3'].map((id) => ({ id, titles: [{ value: id }] }));
  expect(readSources({ sourceDescriptions })).toEqual([{ title: 'S3' }]);
});
