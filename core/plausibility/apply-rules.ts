import flatMap from 'lodash/flatMap';
import { DAYS_PER_YEAR } from '../dates/day-range';
import type { DatedEvent, FamilyFacts, PersonFacts } from './facts';
import { RULE_SEVERITIES, type Finding, type FindingEvent, type RuleId } from './finding';
import type { Violation, Rule } from './rule';
import { RULES } from './rules';

type Subject = Pick<Finding, 'ownerId' | 'personIds' | 'familyIds'>;

export function createFinding(rule: RuleId, subject: Subject, events: FindingEvent[]): Finding {
  const eventKeys = events.map(({ ownerId, eventId }) => `${ownerId}.${eventId}`);
  return {
    id: [rule, subject.ownerId, ...eventKeys].join(':'),
    rule,
    severity: RULE_SEVERITIES[rule],
    ...subject,
    events: events.map(({ ownerId, eventId, type, date }) => ({ ownerId, eventId, type, date })),
  };
}

/** Returns a function that applies the rules which implement one check and appends their findings. */
function createCollector<First, Second>(
  getCheck: (rule: Rule) => ((first: First, second: Second) => Violation) | undefined,
): (findings: Finding[], subject: Subject, first: First, second: Second) => void {
  const checks = RULES.flatMap((rule) => {
    const check = getCheck(rule);
    return check ? [{ ruleId: rule.id, check }] : [];
  });
  return (findings, subject, first, second) => {
    for (const { ruleId, check } of checks) {
      const events = check(first, second);
      if (events) findings.push(createFinding(ruleId, subject, events));
    }
  };
}

const collectForPerson = createCollector((rule) => rule.checkPerson);
const collectForBirthLink = createCollector((rule) => rule.checkBirthLink);
const collectForMarriage = createCollector((rule) => rule.checkMarriage);
const collectForSiblingBirths = createCollector((rule) => rule.checkSiblingBirths);

/** A vague date between two precise ones would keep them from being compared. */
function isPrecise(birth: DatedEvent | undefined): birth is DatedEvent {
  return birth !== undefined && birth.range[1] - birth.range[0] < DAYS_PER_YEAR / 2;
}

function collectSiblingFindings(
  findings: Finding[],
  { ownerId, familyIds }: Omit<Subject, 'personIds'>,
  children: PersonFacts[],
): void {
  if (children.length < 2) return;
  const births = children
    .map(({ birth }) => birth)
    .filter(isPrecise)
    .sort((a, b) => a.range[0] - b.range[0] || (a.ownerId < b.ownerId ? -1 : 1));
  births.slice(1).forEach((later, earlierIndex) => {
    const earlier = births[earlierIndex];
    const subject = { ownerId, personIds: [later.ownerId, earlier.ownerId], familyIds };
    collectForSiblingBirths(findings, subject, earlier, later);
  });
}

/**
 * Checks a person's own dates and, for a mother, the spacing of her children across all unions.
 * `today` is a Julian day number.
 */
export function checkPerson(person: PersonFacts, today: number): Finding[] {
  const { id: ownerId, unions } = person;
  const subject = { ownerId, personIds: [ownerId], familyIds: [] };
  const findings = person.invalidEvents.map((event) =>
    createFinding('invalidDay', subject, [event]),
  );
  collectForPerson(findings, subject, person, today);
  if (person.sex !== 'f' || unions.length === 0) return findings;
  const familyIds = unions.map(({ familyId }) => familyId);
  const children = flatMap(unions, ({ birthChildren }) => birthChildren);
  collectSiblingFindings(findings, { ownerId, familyIds }, children);
  return findings;
}

/** Checks a family's own dates, and each partner against the marriage and their birth children. */
export function checkFamily(family: FamilyFacts): Finding[] {
  const { id: ownerId, unions, marriage } = family;
  const familyIds = [ownerId];
  const createSubject = (personIds: string[]): Subject => ({ ownerId, personIds, familyIds });
  const findings = family.invalidEvents.map((event) =>
    createFinding('invalidDay', createSubject(unions.map(({ partner }) => partner.id)), [event]),
  );
  for (const { partner, birthChildren } of unions) {
    if (marriage) collectForMarriage(findings, createSubject([partner.id]), partner, marriage);
    for (const child of birthChildren) {
      if (!child.birth || child === partner) continue;
      collectForBirthLink(findings, createSubject([partner.id, child.id]), partner, child);
    }
  }
  // Children listed under a father alone can have different mothers, so they are not compared.
  if (unions.length === 0)
    collectSiblingFindings(findings, { ownerId, familyIds }, family.birthChildren);
  return findings;
}
