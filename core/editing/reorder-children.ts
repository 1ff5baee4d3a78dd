import { getDayRange, type DayRange } from '../dates/day-range';
import { sortChildren } from '../graph/child-order';
import { getBirthOrBaptism } from '../model/event';
import type { ChildLink } from '../model/family';
import type { Person } from '../model/person';

type PersonsById = ReadonlyMap<string, Person>;

export function getBirthRange(person: Person | undefined): DayRange | undefined {
  return person && getDayRange(getBirthOrBaptism(person)?.date);
}

/** Returns `links` in birth order, reading the birth dates from `persons`. */
export function sortChildLinks(links: readonly ChildLink[], persons: PersonsById): ChildLink[] {
  return sortChildren(links, (childId) => getBirthRange(persons.get(childId)));
}

/**
 * Fixes the birth order as that of `links`. Every `order` gets a value that no link had, so the
 * store stamps all siblings and two concurrent reorders cannot interleave.
 */
export function stampChildOrder(links: readonly ChildLink[]): ChildLink[] {
  const firstOrder = Math.max(0, ...links.map(({ order = 0 }) => order)) + 1;
  return links.map((link, index) => ({ ...link, order: firstOrder + index }));
}

/** Adds `link`. A dated child is positioned by its date, and an undated one goes last. */
export function appendChildLink(
  links: readonly ChildLink[],
  link: ChildLink,
  persons: PersonsById,
): ChildLink[] {
  if (links.length === 0 || getBirthRange(persons.get(link.childId))) return [...links, link];
  return stampChildOrder([...sortChildLinks(links, persons), link]);
}
