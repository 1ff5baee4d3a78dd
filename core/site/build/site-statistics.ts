import { getAge } from '../../dates/age';
import { getYear } from '../../dates/format-years';
import type { Translate } from '../../i18n/locale';
import { getBirthOrBaptism, getDeathOrBurial } from '../../model/event';
import { getPrimaryName } from '../../model/names';
import type { Person, Sex } from '../../model/person';
import { isPlaceholderGivenName } from '../../text/placeholder-name';
import { SINGLETON_ID } from '../site-format';
import type { SiteRecordOf } from '../site-records';

const MAX_BAR_COUNT = 12;
const TOP_NAME_COUNT = 10;
const MAX_PLAUSIBLE_AGE = 119;
const INTERVAL_SIZES = [10, 20, 25, 50, 100, 200, 500];
const LARGEST_INTERVAL_SIZE = 1000;

type Bar = SiteRecordOf<'statistics'>['charts'][number]['bars'][number];

function addCount<Key>(counts: Map<Key, number>, key: Key, count = 1): void {
  counts.set(key, (counts.get(key) ?? 0) + count);
}

function listMostFrequent<Key>(counts: Map<Key, number>, formatLabel: (key: Key) => string): Bar[] {
  return [...counts]
    .sort(([, a], [, b]) => b - a)
    .slice(0, TOP_NAME_COUNT)
    .map(([key, count]) => ({ label: formatLabel(key), count }));
}

/** Groups non-negative values into the smallest round intervals that give at most `MAX_BAR_COUNT` bars. */
function createHistogram(counts: Map<number, number>): Bar[] {
  const values = [...counts.keys()];
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  const size =
    INTERVAL_SIZES.find(
      (candidate) =>
        Math.floor(maximum / candidate) - Math.floor(minimum / candidate) < MAX_BAR_COUNT,
    ) ?? LARGEST_INTERVAL_SIZE;
  const countsByStart = new Map<number, number>();
  for (let start = minimum - (minimum % size); start <= maximum; start += size)
    countsByStart.set(start, 0);
  for (const [value, count] of counts) addCount(countsByStart, value - (value % size), count);
  return Array.from(countsByStart, ([start, count]) => ({
    label: `${start}–${start + size - 1}`,
    count,
  }));
}

/** Counts the persons who are not masked. */
export class SiteStatistics {
  private readonly birthYears = new Map<number, number>();
  private readonly lifespans = new Map<number, number>();
  private readonly givenNames = new Map<string, number>();
  private readonly sexes = new Map<Sex, number>();

  addPerson(person: Person): void {
    const birthDate = getBirthOrBaptism(person)?.date;
    const birthYear = getYear(birthDate);
    const lifespan = getAge(birthDate, getDeathOrBurial(person)?.date)?.years;
    const [firstName] = (getPrimaryName(person)?.given ?? '').split(' ');
    if (birthYear !== undefined && birthYear > 0) addCount(this.birthYears, birthYear);
    if (lifespan !== undefined && lifespan <= MAX_PLAUSIBLE_AGE) addCount(this.lifespans, lifespan);
    if (!isPlaceholderGivenName(firstName)) addCount(this.givenNames, firstName);
    addCount(this.sexes, person.sex);
  }

  getEarliestYear(): number | undefined {
    return this.birthYears.size > 0 ? Math.min(...this.birthYears.keys()) : undefined;
  }

  /** @param surnames In descending order of frequency. */
  createRecord(surnames: SiteRecordOf<'surname'>[], t: Translate): SiteRecordOf<'statistics'> {
    const surnameBars = surnames
      .slice(0, TOP_NAME_COUNT)
      .map(({ name, personCount }) => ({ label: name, count: personCount }));
    const charts: SiteRecordOf<'statistics'>['charts'] = [
      { topic: 'births', bars: createHistogram(this.birthYears) },
      { topic: 'lifespans', bars: createHistogram(this.lifespans) },
      { topic: 'surnames', bars: surnameBars },
      { topic: 'givenNames', bars: listMostFrequent(this.givenNames, String) },
      { topic: 'sexes', bars: listMostFrequent(this.sexes, (sex) => t(`model:sex.${sex}`)) },
    ];
    return {
      kind: 'statistics',
      id: SINGLETON_ID,
      charts: charts.filter(({ bars }) => bars.length > 0),
    };
  }
}
