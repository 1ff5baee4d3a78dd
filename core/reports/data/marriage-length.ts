import minBy from 'lodash/minBy';
import { getAgeFromRanges, type Age } from '../../dates/age';
import { getDayRange } from '../../dates/day-range';
import type { TreeGraph } from '../../graph/tree-graph';
import { getPreferredEvent, type LifeEvent } from '../../model/event';
import { getPartnerIds, type Family } from '../../model/family';
import { isLiving } from '../../privacy/living';

export interface MarriageLength {
  length: Age | undefined;
  isOngoing: boolean;
}

export function getDivorce(family: Family): LifeEvent | undefined {
  return getPreferredEvent(family, 'divorce') ?? getPreferredEvent(family, 'annulment');
}

/** Measures a marriage up to the divorce, the first death or `today`. An undated end gives no length. */
export function measureMarriage(graph: TreeGraph, family: Family, today: number): MarriageLength {
  const node = graph.families.get(family.id);
  if (node?.dissolved)
    return {
      length: getAgeFromRanges(node.marriage, getDayRange(getDivorce(family)?.date)),
      isOngoing: false,
    };

  const partners = getPartnerIds(family).flatMap((id) => graph.getPerson(id) ?? []);
  const deaths = partners.filter(({ id }) => !isLiving(graph, id, today)).map(({ death }) => death);
  if (partners.length < 2 || deaths.includes(undefined))
    return { length: undefined, isOngoing: false };
  const end = minBy(deaths, (death) => death?.[0]) ?? [today, today];
  return { length: getAgeFromRanges(node?.marriage, end), isOngoing: deaths.length === 0 };
}
