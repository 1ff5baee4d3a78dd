import { getAgeFromRanges, type Age } from '../dates/age';
import { getDayNumber, getMonthEnd } from '../dates/calendars';
import { convertDayToGregorian } from '../dates/day-range';
import type { DatedEvent, PersonFacts } from './facts';
import type { FindingEvent, RuleId } from './finding';

/** The events that break a rule, or undefined when some reading of the dates fits. */
export type Violation = FindingEvent[] | undefined;

/** A rule implements the one check that fits its subject. */
export interface Rule {
  id: RuleId;
  /** `today` is a Julian day number. */
  checkPerson?(person: PersonFacts, today: number): Violation;
  checkBirthLink?(parent: PersonFacts, child: PersonFacts): Violation;
  checkMarriage?(partner: PersonFacts, marriage: DatedEvent): Violation;
  /** Receives consecutive births of one mother. */
  checkSiblingBirths?(earlier: DatedEvent, later: DatedEvent): Violation;
}

/** Reports both events when `first` certainly happened after `second`. */
export function checkOrder(
  first: DatedEvent | undefined,
  second: DatedEvent | undefined,
): Violation {
  return first && second && first.range[0] > second.range[1] ? [first, second] : undefined;
}

/** Reports both events when the age at `event` satisfies `isImplausible`. */
export function checkAge(
  birth: DatedEvent | undefined,
  event: DatedEvent | undefined,
  isImplausible: (age: Age) => boolean,
): Violation {
  if (!birth || !event) return undefined;
  const age = getAgeFromRanges(birth.range, event.range);
  return age && isImplausible(age) ? [birth, event] : undefined;
}

/** Adds at most 12 calendar months to a Julian day number, stopping at the end of a shorter month. */
export function addMonthsToDay(day: number, monthCount: number): number {
  const { y, m, d } = convertDayToGregorian(day);
  const nextYear = y === -1 ? 1 : y + 1;
  const year = m + monthCount > 12 ? nextYear : y;
  const month = ((m + monthCount - 1) % 12) + 1;
  return Math.min(getDayNumber('gregorian', year, month, d), getMonthEnd('gregorian', year, month));
}
