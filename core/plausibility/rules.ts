import { countCompletedYears } from '../dates/age';
import { addMonthsToDay, checkAge, checkOrder, type Rule } from './rule';

const MAX_DAYS_PER_MONTH = 31;

export const THRESHOLDS = {
  maxAge: 110,
  minParentAge: 12,
  maxFatherAge: 70,
  maxMotherAge: 55,
  minMarriageAge: 14,
  maxMonthsAfterFatherDeath: 10,
  maxTwinGapDays: 2,
  minSiblingGapMonths: 8,
} as const;

/** The rules that compare dates. `invalidDay` and `ownAncestor` compare none and run beside them. */
export const RULES: Rule[] = [
  {
    id: 'birthAfterDeath',
    checkPerson({ birth, baptism, death }) {
      const isBaptismOnly = birth?.eventId === baptism?.eventId;
      return checkOrder(isBaptismOnly ? baptism : birth, death);
    },
  },
  { id: 'baptismBeforeBirth', checkPerson: ({ birth, baptism }) => checkOrder(birth, baptism) },
  { id: 'burialBeforeDeath', checkPerson: ({ death, burial }) => checkOrder(death, burial) },
  {
    id: 'ageTooHigh',
    checkPerson({ birth, death, isMarkedLiving }, today) {
      if (birth && !death && isMarkedLiving)
        return countCompletedYears(birth.range[1], today) > THRESHOLDS.maxAge ? [birth] : undefined;
      return checkAge(birth, death, (age) => age.minYears > THRESHOLDS.maxAge);
    },
  },
  {
    id: 'parentBornAfterChild',
    checkBirthLink: (parent, child) => checkOrder(parent.birth, child.birth),
  },
  {
    id: 'parentTooYoung',
    checkBirthLink: (parent, child) =>
      checkAge(parent.birth, child.birth, (age) => age.maxYears < THRESHOLDS.minParentAge),
  },
  {
    id: 'parentTooOld',
    checkBirthLink(parent, child) {
      const maxAge = parent.sex === 'f' ? THRESHOLDS.maxMotherAge : THRESHOLDS.maxFatherAge;
      return checkAge(parent.birth, child.birth, (age) => age.minYears > maxAge);
    },
  },
  {
    id: 'birthAfterMotherDeath',
    checkBirthLink: (parent, child) =>
      parent.sex === 'f' ? checkOrder(child.birth, parent.death) : undefined,
  },
  {
    id: 'birthAfterFatherDeath',
    checkBirthLink({ sex, death }, { birth }) {
      if (sex === 'f' || !birth || !death || !checkOrder(birth, death)) return undefined;
      const lastDay = addMonthsToDay(death.range[1], THRESHOLDS.maxMonthsAfterFatherDeath);
      return birth.range[0] > lastDay ? [birth, death] : undefined;
    },
  },
  {
    id: 'marriageTooYoung',
    checkMarriage: ({ birth }, marriage) =>
      checkAge(birth, marriage, (age) => age.maxYears < THRESHOLDS.minMarriageAge),
  },
  {
    id: 'marriageBeforeBirth',
    checkMarriage: ({ birth }, marriage) => checkOrder(birth, marriage),
  },
  { id: 'marriageAfterDeath', checkMarriage: ({ death }, marriage) => checkOrder(marriage, death) },
  {
    id: 'siblingsTooClose',
    checkSiblingBirths(earlier, later) {
      const canBeTwins = later.range[0] - earlier.range[1] <= THRESHOLDS.maxTwinGapDays;
      const isFarApart =
        later.range[1] - earlier.range[0] > THRESHOLDS.minSiblingGapMonths * MAX_DAYS_PER_MONTH;
      if (canBeTwins || isFarApart) return undefined;
      const firstPlausibleDay = addMonthsToDay(earlier.range[0], THRESHOLDS.minSiblingGapMonths);
      return later.range[1] < firstPlausibleDay ? [earlier, later] : undefined;
    },
  },
];
