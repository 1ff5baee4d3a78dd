import sortBy from 'lodash/sortBy';
import type { DayRange } from '../dates/day-range';
import type { FamilyNode } from './nodes';

type GetBirth = (childId: string) => DayRange | undefined;

/** Without a dated marriage, a union starts with its first event or the birth of its first child. */
export function getUnionStartDay(
  { marriage, eventSpan, children }: FamilyNode,
  getBirth: GetBirth,
): number {
  let startDay = eventSpan?.[0] ?? Infinity;
  if (marriage) return startDay;
  for (const { childId, relToP1 = 'birth', relToP2 = 'birth' } of children) {
    if (relToP1 === 'birth' && relToP2 === 'birth')
      startDay = Math.min(startDay, getBirth(childId)?.find(Number.isFinite) ?? Infinity);
  }
  return startDay;
}

/** Returns `unions` earliest first. Those that nothing dates come last. */
export function sortUnions(unions: readonly FamilyNode[], getBirth: GetBirth): FamilyNode[] {
  return sortBy(unions, (union) => getUnionStartDay(union, getBirth));
}
