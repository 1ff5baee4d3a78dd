import type { EventType } from '../model/event';
import type { GenDate } from '../model/gen-date';

/** `impossible` cannot be true as recorded; `unlikely` can. Neither blocks a save. */
export type Severity = 'impossible' | 'unlikely';

/** Every rule with its severity, in the order in which findings are listed. */
export const RULE_SEVERITIES = {
  ownAncestor: 'impossible',
  birthAfterDeath: 'impossible',
  parentBornAfterChild: 'impossible',
  birthAfterMotherDeath: 'impossible',
  marriageBeforeBirth: 'impossible',
  marriageAfterDeath: 'impossible',
  baptismBeforeBirth: 'impossible',
  burialBeforeDeath: 'impossible',
  invalidDay: 'impossible',
  birthAfterFatherDeath: 'unlikely',
  parentTooYoung: 'unlikely',
  parentTooOld: 'unlikely',
  ageTooHigh: 'unlikely',
  marriageTooYoung: 'unlikely',
  siblingsTooClose: 'unlikely',
} as const satisfies Record<string, Severity>;

export type RuleId = keyof typeof RULE_SEVERITIES;

export const RULE_IDS = Object.keys(RULE_SEVERITIES) as RuleId[];

/** One of the dated events that clash. */
export interface FindingEvent {
  /** The person or family that holds the event. */
  ownerId: string;
  eventId: string;
  type: EventType;
  date: GenDate;
}

/** A broken rule. It holds no text; `describeFinding` words it. */
export interface Finding {
  /** The same on every device, and for as long as the same events break the rule. */
  id: string;
  rule: RuleId;
  severity: Severity;
  /** The person or family whose check produced the finding. */
  ownerId: string;
  /** The first is the person whom the finding is about. */
  personIds: string[];
  familyIds: string[];
  events: FindingEvent[];
}

export function compareFindings(a: Finding, b: Finding): number {
  if (a.rule !== b.rule) return RULE_IDS.indexOf(a.rule) - RULE_IDS.indexOf(b.rule);
  return a.id < b.id ? -1 : 1;
}

export function involvesAnyRecord(finding: Finding, recordIds: ReadonlySet<string>): boolean {
  const isListed = (id: string): boolean => recordIds.has(id);
  return finding.personIds.some(isListed) || finding.familyIds.some(isListed);
}
