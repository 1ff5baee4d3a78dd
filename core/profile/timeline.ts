import { getAge, type Age } from '../dates/age';
import { getSortDay } from '../dates/day-range';
import {
  getBirthOrBaptism,
  getDeathOrBurial,
  getPreferredEvent,
  type EventOwner,
  type EventType,
  type LifeEvent,
} from '../model/event';
import type { Family } from '../model/family';
import type { Person } from '../model/person';

export interface TimelineEntry {
  event: LifeEvent;
  /** The union that holds `event`; absent for the person's own events. */
  union?: Family;
  age?: Age;
  /** Set when several events of a type that happens once compete. */
  preference?: 'preferred' | 'alternative';
}

const LIFE_STAGES = ['birth', 'baptism', 'life', 'death', 'afterDeath'] as const;
type LifeStage = (typeof LIFE_STAGES)[number];

const STAGES_BY_TYPE: Partial<Record<EventType, LifeStage>> = {
  birth: 'birth',
  stillbirth: 'birth',
  baptism: 'baptism',
  christening: 'baptism',
  death: 'death',
  burial: 'afterDeath',
  cremation: 'afterDeath',
  probate: 'afterDeath',
};

function getLifeStage(event: LifeEvent): LifeStage {
  return STAGES_BY_TYPE[event.type] ?? 'life';
}

/** Keeps undated and vaguely dated events in their stage of life: a burial in "1901" follows a death in May 1901. */
function getTimelineDay(event: LifeEvent, birthDay: number, deathDay: number): number {
  const day = getSortDay(event.date);
  switch (getLifeStage(event)) {
    case 'birth':
      return day ?? -Infinity;
    case 'baptism':
      return Math.max(day ?? birthDay, birthDay);
    case 'afterDeath':
      return Math.max(day ?? deathDay, deathDay);
    default:
      return day ?? deathDay;
  }
}

function getPreference(owner: EventOwner, event: LifeEvent): TimelineEntry['preference'] {
  const happensOnce =
    getLifeStage(event) !== 'life' || owner.preferredEvents?.some(({ id }) => id === event.type);
  if (!happensOnce || !owner.events.some((other) => other !== event && other.type === event.type))
    return undefined;
  return getPreferredEvent(owner, event.type) === event ? 'preferred' : 'alternative';
}

/** Lists the events of a person and their unions in the order of their life. */
export function buildTimeline(person: Person, unions: Family[]): TimelineEntry[] {
  const birth = getBirthOrBaptism(person);
  const createEntry = (event: LifeEvent, union?: Family): TimelineEntry => {
    const hasAge = event !== birth && ['baptism', 'life', 'death'].includes(getLifeStage(event));
    return {
      event,
      union,
      age: hasAge ? getAge(birth?.date, event.date) : undefined,
      preference: getPreference(union ?? person, event),
    };
  };
  const entries = person.events.map((event) => createEntry(event));
  for (const union of unions) {
    for (const event of union.events) entries.push(createEntry(event, union));
  }
  const birthDay = getSortDay(birth?.date) ?? -Infinity;
  const deathDay = getSortDay(getDeathOrBurial(person)?.date) ?? Infinity;
  return entries
    .map((entry) => ({
      entry,
      day: getTimelineDay(entry.event, birthDay, deathDay),
      stageIndex: LIFE_STAGES.indexOf(getLifeStage(entry.event)),
    }))
    .sort((a, b) => (a.day === b.day ? a.stageIndex - b.stageIndex : a.day - b.day))
    .map(({ entry }) => entry);
}
