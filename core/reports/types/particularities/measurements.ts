import { getAgeFromRanges, type Age } from '../../../dates/age';
import { DAYS_PER_YEAR, getDayRange, type DayRange } from '../../../dates/day-range';
import { getLineChildren } from '../../../graph/descendants';
import type { PersonNode } from '../../../graph/nodes';
import type { TreeGraph } from '../../../graph/tree-graph';
import { getPartnerIds, type Family } from '../../../model/family';
import { THRESHOLDS } from '../../../plausibility/rules';
import { isLiving } from '../../../privacy/living';
import { getDivorce, measureMarriage } from '../../data/marriage-length';

const { maxAge, minMarriageAge, minParentAge, maxFatherAge, maxMotherAge } = THRESHOLDS;

/** The believable range of each measured span, in years. */
const SPAN_LIMITS = {
  livingAge: [0, maxAge],
  ageAtDeath: [0, maxAge],
  ageAtMarriage: [minMarriageAge, maxAge],
  ageAtDivorce: [minMarriageAge, maxAge],
  fatherAge: [minParentAge, maxFatherAge],
  motherAge: [minParentAge, maxMotherAge],
  ongoingMarriage: [0, maxAge - minMarriageAge],
  pastMarriage: [0, maxAge - minMarriageAge],
  ageGap: [0, maxAge - minMarriageAge],
};

/** A span that is less certain than two dates known by year alone cannot set a record. */
const MAX_UNCERTAINTY_DAYS = 2 * DAYS_PER_YEAR + 1;

type SpanMeasure = keyof typeof SPAN_LIMITS;
export type Measure =
  SpanMeasure | `${'father' | 'mother'}${'Children' | 'Grandchildren'}` | 'coupleChildren';

export interface Measurement {
  measure: Measure;
  personIds: string[];
  /** A count, or the length of `span` in days. */
  value: number;
  span?: Age;
}

function measureSpan(
  measure: SpanMeasure,
  personIds: string[],
  span: Age | undefined,
): Measurement[] {
  if (span?.years === undefined || span.maxDays - span.minDays > MAX_UNCERTAINTY_DAYS) return [];
  const [minYears, maxYears] = SPAN_LIMITS[measure];
  if (span.years < minYears || span.years > maxYears) return [];
  return [{ measure, personIds, span, value: (span.minDays + span.maxDays) / 2 }];
}

function measureCount(measure: Measure, personIds: string[], value: number): Measurement[] {
  return value > 0 ? [{ measure, personIds, value }] : [];
}

export function listBirthChildren(graph: TreeGraph, parentId: string): PersonNode[] {
  const children = new Set<PersonNode>();
  for (const family of graph.getPartnerFamilies(parentId)) {
    for (const { person, relation } of getLineChildren(graph, family, parentId, 'both'))
      if (relation === 'birth') children.add(person);
  }
  return Array.from(children);
}

export function measurePerson(
  graph: TreeGraph,
  { id, sex, birth, death }: PersonNode,
  today: number,
): Measurement[] {
  const measureAge = (measure: SpanMeasure, at: DayRange | undefined): Measurement[] =>
    measureSpan(measure, [id], getAgeFromRanges(birth, at));
  const lifeSpan =
    birth && isLiving(graph, id, today)
      ? measureAge('livingAge', [today, today])
      : measureAge('ageAtDeath', death);
  const children = listBirthChildren(graph, id);
  if (children.length === 0 || (sex !== 'm' && sex !== 'f')) return lifeSpan;

  const role = sex === 'm' ? 'father' : 'mother';
  const grandchildren = new Set(children.flatMap((child) => listBirthChildren(graph, child.id)));
  return [
    ...lifeSpan,
    ...children.flatMap((child) => measureAge(`${role}Age`, child.birth)),
    ...measureCount(`${role}Children`, [id], children.length),
    ...measureCount(`${role}Grandchildren`, [id], grandchildren.size),
  ];
}

export function measureFamily(graph: TreeGraph, family: Family, today: number): Measurement[] {
  const node = graph.families.get(family.id);
  const partners = getPartnerIds(family).flatMap((id) => graph.getPerson(id) ?? []);
  if (!node || partners.length === 0) return [];
  const partnerIds = partners.map(({ id }) => id);
  const divorce = getDayRange(getDivorce(family)?.date);
  const { length, isOngoing } = measureMarriage(graph, family, today);
  const [firstBirth, secondBirth] = partners.map(({ birth }) => birth);
  return [
    ...partners.flatMap(({ id, birth }) => [
      ...measureSpan('ageAtMarriage', [id], getAgeFromRanges(birth, node.marriage)),
      ...measureSpan('ageAtDivorce', [id], getAgeFromRanges(birth, divorce)),
    ]),
    ...measureSpan(isOngoing ? 'ongoingMarriage' : 'pastMarriage', partnerIds, length),
    ...measureSpan(
      'ageGap',
      partnerIds,
      getAgeFromRanges(firstBirth, secondBirth) ?? getAgeFromRanges(secondBirth, firstBirth),
    ),
    ...measureCount('coupleChildren', partnerIds, graph.getChildren(node).length),
  ];
}
