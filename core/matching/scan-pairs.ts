import { convertDayToGregorian, DAYS_PER_YEAR } from '../dates/day-range';
import type { Job } from '../jobs/job';
import { forEachInJob, mapInJob, sortInJob } from '../jobs/job-collections';
import { findVeto } from './find-veto';
import { EVEN_ODDS_WEIGHT, type Match, type MatchReason } from './match';
import { RELATIVE_KINDS, type MatchProfile, type VitalFact } from './match-profile';
import { scoreProfiles } from './score-match';
import { weighGivenNames, weighSurnames } from './weigh-names';
import { haveOppositeSexes } from './weigh-relatives';
import { getKnownBounds, weighDates } from './weigh-vitals';

export interface ProfilePair {
  a: MatchProfile;
  b: MatchProfile;
  match: Match;
}

interface BlockEntry {
  profile: MatchProfile;
  /** The middle day of the birth. Undated persons sort last. */
  sortKey: number;
}

const UNDATED = Infinity;
/** Persons are compared when born this close together; namesakes within a wider window. */
const BIRTH_WINDOW_DAYS = 2.5 * DAYS_PER_YEAR;
const NAMESAKE_WINDOW_DAYS = 11 * DAYS_PER_YEAR;
/** Bounds the work where thousands share a key, such as a placeholder date. */
const MAX_COMPARISONS_PER_BLOCK = 400;
/** The further evidence that a pair needs each time that the bearers of its name double. */
const WEIGHT_PER_NAMESAKE_DOUBLING = 0.6;

function getExactDay(fact: VitalFact | undefined): number | undefined {
  return fact?.days && fact.days[0] === fact.days[1] ? fact.days[0] : undefined;
}

function getNamesakeKey({ surnames, givenNames }: MatchProfile): string {
  return `name ${surnames[0]?.sound} ${givenNames[0]?.[0].sound}`;
}

/** A misspelt part of a name leaves the other part's sound intact, and two leave the birthplace or the year of death. */
function listWindowKeys({ surnames, givenNames, birth, death }: MatchProfile): Set<string> {
  return new Set([
    ...surnames.map(({ sound }) => `surname ${sound}`),
    ...givenNames.map(([{ sound }]) => `given ${sound}`),
    ...(birth?.place ? [`place ${birth.place[0].text}`] : []),
    ...(death?.days ? [`deathYear ${convertDayToGregorian(getKnownBounds(death.days)[0]).y}`] : []),
  ]);
}

function haveFittingNames(a: MatchProfile, b: MatchProfile): boolean {
  return (
    weighSurnames(a, b)?.outcome !== 'different' && weighGivenNames(a, b)?.outcome !== 'different'
  );
}

/** A cheap test before scoring: a pair with two contradictions among its names and dates is never listed. */
function canReachThreshold(a: MatchProfile, b: MatchProfile): boolean {
  let conflictCount = 0;
  const isSecondConflict = (reason: MatchReason | undefined): boolean =>
    reason?.outcome === 'different' && ++conflictCount > 1;
  return !(
    isSecondConflict(weighDates('birth', a.birth, b.birth)) ||
    isSecondConflict(weighDates('death', a.death, b.death)) ||
    isSecondConflict(weighGivenNames(a, b)) ||
    isSecondConflict(weighSurnames(a, b))
  );
}

/** Compares each person only with those who share a block: a sound, a day or a relative. */
class PairScanner {
  private readonly blocks = new Map<string, BlockEntry[]>();
  private readonly pairsByKey = new Map<string, ProfilePair>();

  constructor(private readonly isEligible: (a: MatchProfile, b: MatchProfile) => boolean) {}

  /** Entries must arrive in the order of their `sortKey`. */
  addEntry(entry: BlockEntry): void {
    const { profile, sortKey } = entry;
    const scoreOther = (other: MatchProfile): void => this.scorePair(other, profile);
    const scoreNamesake = (other: MatchProfile): void => {
      if (haveFittingNames(other, profile)) scoreOther(other);
    };
    this.addToBlock(
      getNamesakeKey(profile),
      entry,
      sortKey === UNDATED ? -Infinity : sortKey - NAMESAKE_WINDOW_DAYS,
      scoreNamesake,
    );
    for (const key of sortKey === UNDATED ? [] : listWindowKeys(profile))
      this.addToBlock(key, entry, sortKey - BIRTH_WINDOW_DAYS, scoreNamesake);
    for (const topic of ['birth', 'death'] as const) {
      const day = getExactDay(profile[topic]);
      if (day !== undefined) this.addToBlock(`${topic} ${day}`, entry, -Infinity, scoreOther);
    }
    for (const kind of RELATIVE_KINDS) this.scoreAllPairs(profile[kind]);
  }

  /** Returns the pairs whose evidence outweighs how common their name is. */
  getPairs(): ProfilePair[] {
    const countNamesakes = (profile: MatchProfile): number =>
      this.blocks.get(getNamesakeKey(profile))?.length ?? 0;
    return [...this.pairsByKey.values()].filter(({ a, b, match }) => {
      const namesakeCount = Math.max(2, countNamesakes(a), countNamesakes(b));
      return (
        match.weight >=
        EVEN_ODDS_WEIGHT + WEIGHT_PER_NAMESAKE_DOUBLING * Math.log2(namesakeCount / 2)
      );
    });
  }

  /** Passes the block's latest profiles from `minSortKey` on to `visitOther`, then appends `entry`. */
  private addToBlock(
    key: string,
    entry: BlockEntry,
    minSortKey: number,
    visitOther: (other: MatchProfile) => void,
  ): void {
    const block = this.blocks.get(key) ?? [];
    if (block.length === 0) this.blocks.set(key, block);
    const firstIndex = Math.max(0, block.length - MAX_COMPARISONS_PER_BLOCK);
    for (
      let index = block.length - 1;
      index >= firstIndex && block[index].sortKey >= minSortKey;
      index--
    ) {
      const other = block[index].profile;
      if (!haveOppositeSexes(other, entry.profile)) visitOther(other);
    }
    block.push(entry);
  }

  private scoreAllPairs(profiles: MatchProfile[]): void {
    const count = Math.min(profiles.length, MAX_COMPARISONS_PER_BLOCK);
    for (let second = 1; second < count; second++) {
      for (let first = 0; first < second; first++)
        this.scorePair(profiles[first], profiles[second]);
    }
  }

  private scorePair(first: MatchProfile, second: MatchProfile): void {
    if (haveOppositeSexes(first, second) || !this.isEligible(first, second)) return;
    if (!canReachThreshold(first, second) || findVeto(first, second)) return;
    const [a, b] = first.id < second.id ? [first, second] : [second, first];
    const match = scoreProfiles(a, b);
    if (match.weight >= EVEN_ODDS_WEIGHT) this.pairsByKey.set(`${a.id} ${b.id}`, { a, b, match });
  }
}

/** Returns the pairs among `profiles` that may be one person, the strongest first. */
export async function scanPairs(
  profiles: readonly MatchProfile[],
  job: Job,
  isEligible: (a: MatchProfile, b: MatchProfile) => boolean = () => true,
): Promise<ProfilePair[]> {
  const entries = await mapInJob(profiles, job.createSubJob(0, 0.02), (profile) => {
    const bounds = profile.birth?.days && getKnownBounds(profile.birth.days);
    return { profile, sortKey: bounds ? (bounds[0] + bounds[1]) / 2 : UNDATED };
  });
  const sortedEntries = await sortInJob(entries, job.createSubJob(0.02, 0.1));
  const scanner = new PairScanner(isEligible);
  await forEachInJob(sortedEntries, job.createSubJob(0.1, 0.98), (entry) =>
    scanner.addEntry(entry),
  );
  const pairs = scanner.getPairs().map((pair) => ({ ...pair, sortKey: -pair.match.weight }));
  return sortInJob(pairs, job.createSubJob(0.98, 1));
}
