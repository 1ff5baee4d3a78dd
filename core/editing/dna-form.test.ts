import { describe, expect, it } from 'vitest';
import { parseDate } from '../dates/parse-date';
import { buildDnaTest, dnaTestSchema, getDnaTestValues, parseMarkers } from './dna-form';

describe('the DNA form', () => {
  it.each([
    ['DYS393 13', 'DYS393', '13'],
    ['DYS385 = 11-14', 'DYS385', '11-14'],
    ['Y-GATA H4\t11', 'Y-GATA H4', '11'],
    ['DYS 464: 15, 15, 17', 'DYS 464', '15, 15, 17'],
  ])('reads the marker %j', (line, name, value) => {
    expect(parseMarkers(line).markers).toEqual([{ name, value }]);
  });

  it('gives back the test that it loaded', () => {
    const markers = [
      { name: 'DYS393', value: '13' },
      { name: 'DYS390', value: '24' },
    ];
    const test = { id: '1', kind: 'yDNA', testDate: '2021-03-04', sharedCm: 0, markers };
    expect(buildDnaTest(getDnaTestValues(test))).toEqual(test);
  });

  it('reads a decimal comma', () => {
    expect(buildDnaTest({ id: '1', kind: 'atDNA', sharedCmText: '42,5' }).sharedCm).toBe(42.5);
  });

  it.each([
    { sharedCmText: '1,750' },
    { sharedCmText: '7501' },
    { sharedCmText: '-3' },
    { date: parseDate('2021') },
    { date: parseDate('30 Feb 2021') },
    { markersText: 'DYS393 =' },
  ])('rejects %j', (values) => {
    expect(dnaTestSchema.isValidSync(values)).toBe(false);
  });
});
