import { DAYS_PER_YEAR } from '../dates/day-range';
import type { DatedEvent, FactIndex, FamilyFacts, PersonFacts } from './facts';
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

function collectSiblingFindings(
  findings: Finding[],
  { ownerId, personIds: childIds, familyIds }: Subject,
  index: FactIndex,
): void {
  if (childIds.length < 2) return;
  // A vague date between two precise ones would otherwise keep them from being compared.
  const isPrecise = (birth: DatedEvent | undefined): birth is DatedEvent =>
    birth !== undefined && birth.range[1] - birth.range[0] < DAYS_PER_YEAR / 2;
  const births = childIds
    .map((childId) => index.persons.get(childId)?.birth)
    .filter(isPrecise)
    .sort((a, b) => a.range[0] - b.range[0] || (a.ownerId < b.ownerId ? -1 : 1));
  births.slice(1).forEach((later, earlierIndex) => {
    const earlier = births[earlierIndex];
    const subject = { ownerId, personIds: [later.ownerId, earlier.ownerId], familyIds };
    collectForSiblingBirths(findings, subject, earlier, later);
  });
}

/** Checks a person's own dates and, for a mother, the spacing of her children across all unions. */
export function checkPerson(person: PersonFacts, index: FactIndex): Finding[] {
  const subject = { ownerId: person.id, personIds: [person.id], familyIds: [] };
  const findings = person.invalidEvents.map((event) =>
    createFinding('invalidDay', subject, [event]),
  );
  collectForPerson(findings, subject, person, index.today);
  if (person.sex !== 'f') return findings;
  const unions = index.getUnions(person.id);
  const personIds: string[] = [];
  for (const { partners } of unions) {
    for (const partner of partners)
      if (partner.id === person.id) personIds.push(...partner.birthChildIds);
  }
  const familyIds = unions.map(({ id }) => id);
  collectSiblingFindings(findings, { ownerId: person.id, personIds, familyIds }, index);
  return findings;
}

/** Checks a family's own dates, and each partner against the marriage and their birth children. */
export function checkFamily(family: FamilyFacts, index: FactIndex): Finding[] {
  const { id: ownerId, marriage } = family;
  const familyIds = [ownerId];
  const createSubject = (personIds: string[]): Subject => ({ ownerId, personIds, familyIds });
  const partnerIds = family.partners.map(({ id }) => id).filter((id) => index.persons.has(id));
  const findings = family.invalidEvents.map((event) =>
    createFinding('invalidDay', createSubject(partnerIds), [event]),
  );
  for (const { id, birthChildIds } of family.partners) {
    const partner = index.persons.get(id);
    if (!partner) continue;
    if (marriage) collectForMarriage(findings, createSubject([id]), partner, marriage);
    for (const childId of birthChildIds) {
      const child = index.persons.get(childId);
      if (!child?.birth || childId === id) continue;
      const subject = createSubject([id, childId]);
      collectForBirthLink(findings, subject, partner, child);
    }
  }
  // Children listed under a father alone can have different mothers, so they are not compared.
  if (partnerIds.length === 0)
    collectSiblingFindings(findings, createSubject(family.birthChildIds), index);
  return findings;
}
