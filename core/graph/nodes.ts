import { getDayRange, getSortDay, type DayRange } from '../dates/day-range';
import {
  getBirthOrBaptism,
  getDeathOrBurial,
  getPreferredEvent,
  hasDeathEvidence,
  type EventOwner,
} from '../model/event';
import type { ChildRelation, Family, FamilyType, Partners } from '../model/family';
import type { Person, Sex } from '../model/person';

/** What walking a tree needs to know of a person. The store persists it beside the record. */
export interface PersonNode {
  id: string;
  sex: Sex;
  /** The birth, or the baptism when the birth has no date. */
  birth?: DayRange;
  /** The death, or the burial when the death has no date. */
  death?: DayRange;
  /** The sort days of the first and the last dated event. */
  eventSpan?: DayRange;
  hasDeathEvidence?: true;
  livingOverride?: boolean;
  hidden?: true;
}

export interface ChildEdge {
  childId: string;
  order?: number;
  relToP1?: ChildRelation;
  relToP2?: ChildRelation;
  hidden?: true;
}

/** What walking a tree needs to know of a family. The store persists it beside the record. */
export interface FamilyNode extends Partners {
  id: string;
  type: FamilyType;
  children: ChildEdge[];
  marriage?: DayRange;
  /** The union ended in divorce or annulment, and the couple did not marry again. */
  dissolved?: true;
  /** The sort days of the first and the last dated event. */
  eventSpan?: DayRange;
  hidden?: true;
}

function getEventSpan(owner: EventOwner): DayRange | undefined {
  let first = Infinity;
  let last = -Infinity;
  for (const event of owner.events) {
    const day = getSortDay(event.date);
    if (day === undefined) continue;
    first = Math.min(first, day);
    last = Math.max(last, day);
  }
  return first <= last ? [first, last] : undefined;
}

export function createPersonNode(person: Person): PersonNode {
  return {
    id: person.id,
    sex: person.sex,
    birth: getDayRange(getBirthOrBaptism(person)?.date),
    death: getDayRange(getDeathOrBurial(person)?.date),
    eventSpan: getEventSpan(person),
    hasDeathEvidence: hasDeathEvidence(person) || undefined,
    livingOverride: person.living,
    hidden: person.hiddenFromExport || undefined,
  };
}

function isDissolved({ events }: Family): boolean {
  const hasMarriageAfter = (day: number): boolean =>
    events.some(({ type, date }) => type === 'marriage' && (getSortDay(date) ?? -Infinity) > day);
  return events.some(
    ({ type, date }) =>
      (type === 'divorce' || type === 'annulment') &&
      !hasMarriageAfter(getDayRange(date)?.[1] ?? Infinity),
  );
}

export function createFamilyNode(family: Family): FamilyNode {
  return {
    id: family.id,
    type: family.type,
    partner1Id: family.partner1Id,
    partner2Id: family.partner2Id,
    children: family.children.map(({ childId, order, relToP1, relToP2, hiddenFromExport }) => ({
      childId,
      order,
      relToP1,
      relToP2,
      hidden: hiddenFromExport || undefined,
    })),
    marriage: getDayRange(getPreferredEvent(family, 'marriage')?.date),
    dissolved: isDissolved(family) || undefined,
    eventSpan: getEventSpan(family),
    hidden: family.hiddenFromExport || undefined,
  };
}
