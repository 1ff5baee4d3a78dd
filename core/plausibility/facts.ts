import { getDayRange, MIN_DAY, type DayRange } from '../dates/day-range';
import { hasInvalidDay } from '../dates/invalid-day';
import { getPreferredEvent, type EventType, type LifeEvent } from '../model/event';
import {
  getPartnerIds,
  getRelationToParent,
  type ChildRelation,
  type Family,
} from '../model/family';
import type { Person, Sex } from '../model/person';
import type { FindingEvent } from './finding';

export interface DatedEvent extends FindingEvent {
  range: DayRange;
}

/** What the rules need of a person. Of alternative events only the preferred one counts. */
export interface PersonFacts {
  id: string;
  sex: Sex;
  isMarkedLiving: boolean;
  /** The birth, or else the baptism with a range that is open towards the past. */
  birth?: DatedEvent;
  baptism?: DatedEvent;
  /** The death, or else the burial with a range that is open towards the past. */
  death?: DatedEvent;
  burial?: DatedEvent;
  invalidEvents: FindingEvent[];
  unions: UnionFacts[];
  /** The parents by birth or adoption. */
  parentIds: string[];
}

/** A family as one of its partners has it. */
interface UnionFacts {
  familyId: string;
  partner: PersonFacts;
  birthChildren: PersonFacts[];
}

export interface FamilyFacts {
  id: string;
  unions: UnionFacts[];
  /** The children with no link other than birth. */
  birthChildren: PersonFacts[];
  marriage?: DatedEvent;
  invalidEvents: FindingEvent[];
}

/** Step and foster links can form a loop in a real family, so they are not followed. */
export function isAncestralRelation(relation: ChildRelation): boolean {
  return relation === 'birth' || relation === 'adopted';
}

function findDatedEvent(owner: Person | Family, type: EventType): DatedEvent | undefined {
  const event = getPreferredEvent(owner, type);
  const range = getDayRange(event?.date);
  return (
    event?.date && range && { ownerId: owner.id, eventId: event.id, type, date: event.date, range }
  );
}

/** Adults are baptised and remains are reburied, so a substitute gives only the latest day. */
function convertToUpperBound(event: DatedEvent | undefined): DatedEvent | undefined {
  return event && { ...event, range: [MIN_DAY, event.range[1]] };
}

function hasInvalidDate(event: LifeEvent): event is LifeEvent & Pick<FindingEvent, 'date'> {
  return event.date !== undefined && hasInvalidDay(event.date);
}

function findInvalidEvents(owner: Person | Family): FindingEvent[] {
  return owner.events
    .filter(hasInvalidDate)
    .map(({ id, type, date }) => ({ ownerId: owner.id, eventId: id, type, date }));
}

/** The facts of the persons and families that a check can see. */
export class FactIndex {
  readonly persons = new Map<string, PersonFacts>();
  readonly families = new Map<string, FamilyFacts>();

  /** `today` is a Julian day number. */
  constructor(readonly today: number) {}

  addPerson(person: Person): void {
    const baptism = findDatedEvent(person, 'baptism') ?? findDatedEvent(person, 'christening');
    const burial = findDatedEvent(person, 'burial') ?? findDatedEvent(person, 'cremation');
    const stillbirth = findDatedEvent(person, 'stillbirth');
    this.persons.set(person.id, {
      id: person.id,
      sex: person.sex,
      isMarkedLiving: person.living === true,
      birth: findDatedEvent(person, 'birth') ?? stillbirth ?? convertToUpperBound(baptism),
      baptism,
      death: findDatedEvent(person, 'death') ?? stillbirth ?? convertToUpperBound(burial),
      burial,
      invalidEvents: findInvalidEvents(person),
      unions: [],
      parentIds: [],
    });
  }

  /** Links only the members that have been added before. */
  addFamily(family: Family): void {
    const unions: UnionFacts[] = [];
    for (const partnerId of getPartnerIds(family)) {
      const partner = this.persons.get(partnerId);
      if (!partner || partner === unions[0]?.partner) continue;
      const union = { familyId: family.id, partner, birthChildren: [] };
      unions.push(union);
      partner.unions.push(union);
    }
    const birthChildren: PersonFacts[] = [];
    for (const link of family.children) {
      const child = this.persons.get(link.childId);
      if (!child) continue;
      const { relToP1 = 'birth', relToP2 = 'birth' } = link;
      if (relToP1 === 'birth' && relToP2 === 'birth') birthChildren.push(child);
      for (const union of unions) {
        const relation = getRelationToParent(family, link, union.partner.id);
        if (relation === 'birth') union.birthChildren.push(child);
        if (isAncestralRelation(relation)) child.parentIds.push(union.partner.id);
      }
    }
    this.families.set(family.id, {
      id: family.id,
      unions,
      birthChildren,
      marriage: findDatedEvent(family, 'marriage'),
      invalidEvents: findInvalidEvents(family),
    });
  }
}
