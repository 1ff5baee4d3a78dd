import { DAYS_PER_YEAR, MAX_DAY, MIN_DAY, type DayRange } from '../dates/day-range';
import type { MatchTopic } from './match';
import type { MatchProfile, VitalFact } from './match-profile';
import { compareTokens } from './name-token';
import { weighGivenNames } from './weigh-names';
import { haveOppositeSexes, weighPartners } from './weigh-relatives';
import { getDayGap, weighDates } from './weigh-vitals';

const MIN_SIBLING_GAP_DAYS = 240;
/** Dates of death weigh this much when they overlap within a few years. */
const MIN_SHARED_DEATH_WEIGHT = 3;
const MIN_PARENT_AGE = 12;
const MAX_PARENT_AGE = 75;
const MAX_LIFESPAN = 110;
const MAX_PARTNER_AGE_GAP = 50;

function includesProfile(profiles: MatchProfile[], { id }: MatchProfile): boolean {
  return profiles.some((profile) => profile.id === id);
}

function isParentOrGrandparent(elder: MatchProfile, { parents }: MatchProfile): boolean {
  return (
    includesProfile(parents, elder) ||
    parents.some((parent) => includesProfile(parent.parents, elder))
  );
}

function diedBeforeBirth({ death }: MatchProfile, { birth }: MatchProfile): boolean {
  return death?.days !== undefined && birth?.days !== undefined && death.days[1] < birth.days[0];
}

/** Returns the days on which the person can have been born, judging by the first dated relative if need be. */
function estimateBirth(profile: MatchProfile): DayRange {
  const shiftRange = (
    fact: VitalFact | undefined,
    minYears: number,
    maxYears: number,
  ): DayRange | undefined =>
    fact?.days && [
      fact.days[0] + minYears * DAYS_PER_YEAR,
      fact.days[1] + maxYears * DAYS_PER_YEAR,
    ];
  const findBirth = (relatives: MatchProfile[]): VitalFact | undefined =>
    relatives.find(({ birth }) => birth?.days)?.birth;
  return (
    profile.birth?.days ??
    shiftRange(profile.death, -MAX_LIFESPAN, 0) ??
    shiftRange(findBirth(profile.children), -MAX_PARENT_AGE, -MIN_PARENT_AGE) ??
    shiftRange(findBirth(profile.parents), MIN_PARENT_AGE, MAX_PARENT_AGE) ??
    shiftRange(findBirth(profile.partners), -MAX_PARTNER_AGE_GAP, MAX_PARTNER_AGE_GAP) ?? [
      MIN_DAY,
      MAX_DAY,
    ]
  );
}

function haveDisjointLifetimes(a: MatchProfile, b: MatchProfile): boolean {
  // A record that contradicts itself says nothing about the other.
  if (diedBeforeBirth(a, a) || diedBeforeBirth(b, b)) return false;
  if (diedBeforeBirth(a, b) || diedBeforeBirth(b, a)) return true;
  const hasUndatedBirth = !a.birth?.days || !b.birth?.days;
  return hasUndatedBirth && getDayGap(estimateBirth(a), estimateBirth(b)) > 0;
}

function haveSeparateBirths({ birth: a }: MatchProfile, { birth: b }: MatchProfile): boolean {
  if (!a?.days || !b?.days || getDayGap(a.days, b.days) === 0) return false;
  return Math.max(a.days[1] - b.days[0], b.days[1] - a.days[0]) >= MIN_SIBLING_GAP_DAYS;
}

/** Twins get names such as Kerry and Terry, or Jane and Joanna. A misspelling keeps the sound or the initial. */
function haveTwinNames(a: MatchProfile, b: MatchProfile): boolean {
  const nameA = a.givenNames.at(0)?.[0];
  const nameB = b.givenNames.at(0)?.[0];
  if (!nameA || !nameB) return true;
  if (nameA.text === nameB.text) return false;
  if (nameA.baseName && nameB.baseName)
    return compareTokens(nameA, nameB) === 'different' || nameA.sound !== nameB.sound;
  return (
    (nameA.sound !== nameB.sound && nameA.text[0] !== nameB.text[0]) ||
    weighPartners(a, b)?.outcome === 'different'
  );
}

/** Returns the number in a placeholder such as "Son 2". */
function getNameNumber({ givenNames }: MatchProfile): string | undefined {
  return givenNames.at(0)?.find(({ text }) => /^\d+$/.test(text))?.text;
}

/** Tells whether two children of one parent are twins, or a child and a later namesake. */
function areDistinctSiblings(a: MatchProfile, b: MatchProfile): boolean {
  if (!a.parents.some((parent) => includesProfile(b.parents, parent))) return false;
  if (a.givenNames.length === 0 && b.givenNames.length === 0) return true;
  if (getNameNumber(a) !== getNameNumber(b)) return true;
  const death = weighDates('death', a.death, b.death);
  if (death?.outcome === 'different' || weighGivenNames(a, b)?.outcome === 'different') return true;
  const shareDeath = (death?.weight ?? 0) >= MIN_SHARED_DEATH_WEIGHT;
  return !shareDeath && (haveSeparateBirths(a, b) || haveTwinNames(a, b));
}

/** Returns what proves that the two are different persons, however much else agrees. */
export function findVeto(a: MatchProfile, b: MatchProfile): MatchTopic | undefined {
  if (haveOppositeSexes(a, b)) return 'sex';
  if (isParentOrGrandparent(a, b) || isParentOrGrandparent(b, a)) return 'generation';
  if (a.ordinal && b.ordinal && a.ordinal !== b.ordinal) return 'generation';
  if (includesProfile(a.partners, b) || includesProfile(b.partners, a)) return 'couple';
  if (haveDisjointLifetimes(a, b)) return 'lifetime';
  return areDistinctSiblings(a, b) ? 'siblings' : undefined;
}
