import { doubleMetaphone } from 'double-metaphone';
import uniqBy from 'lodash/uniqBy';
import memoize from 'lodash/memoize';
import { getYear } from '../../../dates/format-years';
import { sortInSteps } from '../../../jobs/sort-in-steps';
import type { YearRange } from '../../../model/chart-doc';
import { getBirthOrBaptism } from '../../../model/event';
import { formatSurname, getBirthName } from '../../../model/names';
import type { Sex } from '../../../model/person';
import { foldText } from '../../../text/fold';
import { isPlaceholderGivenName, isPlaceholderName } from '../../../text/placeholder-name';
import type { ChartContext } from '../../chart';
import { getYearRange, isInPeriod } from '../../data/years';

interface NameBearer {
  id: string;
  sex: Sex;
  year?: number;
  surname: string;
  /** The first given name. */
  given: string;
}

export interface NameFrequency {
  name: string;
  personIds: string[];
}

export interface NameCounts {
  /** The most frequent name comes first. */
  frequencies: NameFrequency[];
  usedCount: number;
  omittedCount: number;
  yearRange?: YearRange;
}

const MAX_LISTED_SPELLING_COUNT = 3;

async function loadBearers({ reader, job }: ChartContext): Promise<NameBearer[]> {
  const personCount = await reader.countRecords('person');
  const bearers: NameBearer[] = [];
  for await (const page of reader.readPages('person')) {
    for (const person of page) {
      const name = getBirthName(person);
      const given = name?.given?.trim().split(/[\s_,]/)[0] ?? '';
      bearers.push({
        id: person.id,
        sex: person.sex,
        year: getYear(getBirthOrBaptism(person)?.date),
        surname: formatSurname(name),
        given,
      });
    }
    await job.reportProgress((0.8 * bearers.length) / personCount);
  }
  return bearers;
}

/** Spellings share a key when they sound alike and start alike. Scripts other than Latin have no sound code. */
function getSoundKey(foldedName: string): string {
  const [sound] = doubleMetaphone(foldedName);
  // The sound code ignores vowels, and alone would join Hall with Hill.
  const firstVowel = /[aeiouy]/.exec(foldedName)?.[0].replace('y', 'i');
  return sound && /^[ -~]+$/.test(foldedName) ? `${sound} ${firstVowel}` : foldedName;
}

/** Names a group after its commonest spelling, or lists several when spellings are grouped by sound. */
function nameGroup(spellingCounts: Map<string, number>, listsSpellings: boolean): string {
  const spellings = [...spellingCounts].sort((a, b) => b[1] - a[1]).map(([spelling]) => spelling);
  return uniqBy(spellings, foldText)
    .slice(0, listsSpellings ? MAX_LISTED_SPELLING_COUNT : 1)
    .join(' / ');
}

/** Counts each person once, by birth name. */
export async function countNames(context: ChartContext): Promise<NameCounts> {
  const { settings, cache, locale, job } = context;
  const { namePart, sex, period, groupsSpellings } = settings;
  const bearers = await cache.getValue('nameBearers', [], () => loadBearers(context));
  const maskedName = locale.t('privacy:living');
  const isPlaceholder = namePart === 'given' ? isPlaceholderGivenName : isPlaceholderName;
  const getKey = memoize((name: string) => {
    if (name === maskedName || isPlaceholder(name)) return undefined;
    return groupsSpellings ? getSoundKey(foldText(name)) : name.toLowerCase();
  });
  const groups = new Map<string, { personIds: string[]; spellingCounts: Map<string, number> }>();
  let usedCount = 0;
  for (const bearer of bearers) {
    const name = bearer[namePart];
    const key = getKey(name);
    if (!key || (sex !== 'all' && bearer.sex !== sex) || !isInPeriod(bearer.year, period)) continue;
    const group = groups.get(key) ?? { personIds: [], spellingCounts: new Map<string, number>() };
    groups.set(key, group);
    group.personIds.push(bearer.id);
    group.spellingCounts.set(name, (group.spellingCounts.get(name) ?? 0) + 1);
    usedCount++;
    if (job.shouldYield()) await job.reportProgress(0.9);
  }
  const frequencies = await sortInSteps(
    Array.from(groups.values(), ({ personIds, spellingCounts }) => ({
      personIds,
      name: nameGroup(spellingCounts, groupsSpellings && settings.nameDisplay === 'bars'),
    })),
    (a, b) => b.personIds.length - a.personIds.length || (a.name < b.name ? -1 : 1),
    job.createSubJob(0.9, 1),
  );
  return {
    frequencies,
    usedCount,
    omittedCount: bearers.length - usedCount,
    yearRange: getYearRange(bearers),
  };
}
