import { MAX_DAY, MIN_DAY, type DayRange } from '../../../dates/day-range';
import type { PersonNode } from '../../../graph/nodes';
import type { TreeGraph } from '../../../graph/tree-graph';
import { isLiving } from '../../../privacy/living';
import { convertDayToYear } from '../../data/years';

/** A life in years with fractions. The bar is solid from `solidStart` to `solidEnd` and fades beyond. */
export interface Lifespan {
  personId: string;
  start: number;
  solidStart: number;
  solidEnd: number;
  end: number;
  isLiving: boolean;
}

const OPEN_DATE_YEARS = 10;
const MISSING_DATE_YEARS = 25;

/** Returns the earliest and latest year of `range`. A range within one year counts as certain. */
function getYearBounds([earliest, latest]: DayRange): [number, number] {
  const [first, last] = [convertDayToYear(earliest), convertDayToYear(latest)];
  if (earliest === MIN_DAY) return [last - OPEN_DATE_YEARS, last];
  if (latest === MAX_DAY) return [first, first + OPEN_DATE_YEARS];
  const middle = (first + last) / 2;
  return last - first <= 1 ? [middle, middle] : [first, last];
}

function getCentralYear(range: DayRange): number {
  const years = range.filter((day) => day !== MIN_DAY && day !== MAX_DAY).map(convertDayToYear);
  return (years[0] + years[years.length - 1]) / 2;
}

/** Lists the dated marriages of a person, and the dated births of their children. */
export function listFamilyEvents(
  graph: TreeGraph,
  personId: string,
): { year: number; isMarriage: boolean }[] {
  return graph
    .getPartnerFamilies(personId)
    .flatMap(({ marriage, children }) =>
      [marriage, ...children.map(({ childId }) => graph.getPerson(childId)?.birth)].flatMap(
        (date, index) => (date ? { year: getCentralYear(date), isMarriage: index === 0 } : []),
      ),
    );
}

/** Returns undefined for a person with neither a birth date nor a death date. */
export function getLifespan(
  graph: TreeGraph,
  { id, birth, death, eventSpan }: PersonNode,
  today: number,
): Lifespan | undefined {
  if (!eventSpan || (!birth && !death)) return undefined;
  const eventYears = [
    ...eventSpan.map(convertDayToYear),
    ...listFamilyEvents(graph, id).map(({ year }) => year),
  ];
  const [firstEvent, lastEvent] = [Math.min(...eventYears), Math.max(...eventYears)];
  const thisYear = convertDayToYear(today);
  const living = !death && isLiving(graph, id, today);
  const [start, solidStart] = birth
    ? getYearBounds(birth)
    : [firstEvent - MISSING_DATE_YEARS, firstEvent];
  const undatedEnd = living
    ? [thisYear, thisYear]
    : [lastEvent, Math.min(thisYear, lastEvent + MISSING_DATE_YEARS)];
  const [solidEnd, end] = (death ? getYearBounds(death) : undatedEnd).map((year) =>
    Math.max(year, solidStart),
  );
  return { personId: id, start, solidStart, solidEnd, end, isLiving: living };
}
