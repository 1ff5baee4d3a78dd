import { DAYS_PER_YEAR, MAX_DAY, MIN_DAY, type DayRange } from '../dates/day-range';
import { createPersonNode, type PersonNode } from '../graph/nodes';
import type { TreeGraph } from '../graph/tree-graph';
import { getPartnerIds } from '../model/family';
import type { Person } from '../model/person';
import type { TreeReader } from '../store/tree-reader';

/** How many years after a relative a person can be expected to be born. */
type YearGap = readonly [min: number, max: number];

const LIVING_DAYS = Math.floor(100 * DAYS_PER_YEAR);
const MIN_MARRIAGE_AGE_DAYS = 14 * DAYS_PER_YEAR;
/** How long after X a birth dated "after X" is assumed to be at the latest. */
const OPEN_BIRTH_DAYS = 50 * DAYS_PER_YEAR;

const GAP_TO_PARENT: YearGap = [15, 50];
const GAP_TO_CHILD: YearGap = [-70, -15];
const GAP_IN_GENERATION: YearGap = [-25, 25];

/** Bounds the search through a branch that has no dates. */
const MAX_VISITED_RELATIVES = 300;

/** Returns undefined when `birth` lies on both sides of the 100-year limit. */
function classifyBirth([earliest, latest]: DayRange, today: number): boolean | undefined {
  if (latest < today - LIVING_DAYS) return false;
  return earliest >= today - LIVING_DAYS ? true : undefined;
}

function isBounded(range: DayRange | undefined): range is DayRange {
  return range !== undefined && range[0] !== MIN_DAY && range[1] !== MAX_DAY;
}

function estimateFromOwnEvents({ birth, eventSpan }: PersonNode): DayRange {
  if (!birth) return [MIN_DAY, eventSpan?.[0] ?? MAX_DAY];
  if (birth[1] === MAX_DAY) return [birth[0], birth[0] + OPEN_BIRTH_DAYS];
  return birth[0] === MIN_DAY ? [MIN_DAY, eventSpan?.[0] ?? birth[1]] : birth;
}

/** Narrows the estimate by the person's unions and by the deaths of the birth parents. */
function estimateBirth(graph: TreeGraph, person: PersonNode): DayRange {
  if (isBounded(person.birth)) return person.birth;
  const ownEstimate = estimateFromOwnEvents(person);
  let latest = ownEstimate[1];
  for (const { eventSpan } of graph.getPartnerFamilies(person.id)) {
    if (eventSpan) latest = Math.min(latest, eventSpan[0] - MIN_MARRIAGE_AGE_DAYS);
  }
  for (const { parent, relation } of graph.getParents(person.id)) {
    if (relation === 'birth' && parent.death)
      latest = Math.min(latest, parent.death[1] + DAYS_PER_YEAR);
  }
  return [ownEstimate[0], latest];
}

function getOwnStatus(person: PersonNode, today: number): boolean | undefined {
  if (person.livingOverride !== undefined) return person.livingOverride;
  if (person.hasDeathEvidence) return false;
  const status = classifyBirth(estimateFromOwnEvents(person), today);
  return isBounded(person.birth) ? (status ?? true) : status;
}

function listCloseRelatives(graph: TreeGraph, personId: string): [id: string, gap: YearGap][] {
  const relatives: [string, YearGap][] = [];
  for (const family of graph.getPartnerFamilies(personId)) {
    for (const { childId } of family.children) relatives.push([childId, GAP_TO_CHILD]);
    for (const partnerId of getPartnerIds(family)) relatives.push([partnerId, GAP_IN_GENERATION]);
  }
  for (const family of graph.getParentFamilies(personId)) {
    for (const parentId of getPartnerIds(family)) relatives.push([parentId, GAP_TO_PARENT]);
    for (const { childId } of family.children) relatives.push([childId, GAP_IN_GENERATION]);
  }
  return relatives;
}

/** Searches breadth-first. The nearest conclusive relatives decide, and living wins among them. */
function getStatusFromRelatives(
  graph: TreeGraph,
  person: PersonNode,
  today: number,
): boolean | undefined {
  const visitedIds = new Set([person.id]);
  let level: [PersonNode, YearGap][] = [[person, [0, 0]]];
  while (level.length > 0) {
    const statuses = level.map(([relative, [minGap, maxGap]]) => {
      const [earliest, latest] = estimateBirth(graph, relative);
      return classifyBirth(
        [earliest + minGap * DAYS_PER_YEAR, latest + maxGap * DAYS_PER_YEAR],
        today,
      );
    });
    if (statuses.includes(true)) return true;
    if (statuses.includes(false)) return false;
    if (visitedIds.size > MAX_VISITED_RELATIVES) return undefined;

    const nextLevel: [PersonNode, YearGap][] = [];
    for (const [{ id }, [minGap, maxGap]] of level) {
      for (const [relativeId, gap] of listCloseRelatives(graph, id)) {
        const relative = graph.getPerson(relativeId);
        if (!relative || visitedIds.has(relativeId)) continue;
        visitedIds.add(relativeId);
        nextLevel.push([relative, [minGap + gap[0], maxGap + gap[1]]]);
      }
    }
    level = nextLevel;
  }
  return undefined;
}

/**
 * Applies the living rule: the user's override, evidence of death, a birth under 100 years before
 * `today` (a Julian day number), then estimates from other events and relatives. Unknown is living.
 */
export function isLiving(graph: TreeGraph, personId: string, today: number): boolean {
  const person = graph.getPerson(personId);
  if (!person) return true;
  return getOwnStatus(person, today) ?? getStatusFromRelatives(graph, person, today) ?? true;
}

/** Does what `isLiving` does, and loads the graph only when the person's own record does not decide. */
export async function isPersonLiving(
  reader: TreeReader,
  person: Person,
  today: number,
): Promise<boolean> {
  const node = createPersonNode(person);
  return (
    getOwnStatus(node, today) ??
    getStatusFromRelatives(await reader.getGraph(), node, today) ??
    true
  );
}
