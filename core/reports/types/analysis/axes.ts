import upperFirst from 'lodash/upperFirst';
import { getAgeFromRanges } from '../../../dates/age';
import type { DayRange } from '../../../dates/day-range';
import { getYear } from '../../../dates/format-years';
import { DATE_VOCABULARIES } from '../../../dates/vocabulary';
import type { TreeGraph } from '../../../graph/tree-graph';
import { getBirthOrBaptism, getPreferredEvent, type EventType } from '../../../model/event';
import { formatSurname, getBirthName } from '../../../model/names';
import type { Person } from '../../../model/person';
import { THRESHOLDS } from '../../../plausibility/rules';
import { isPlaceholderName } from '../../../text/placeholder-name';
import type { ReportContext } from '../../report-type';
import { toPlainText } from '../../rich-text';
import { listBirthChildren } from '../particularities/measurements';

interface AxisInput {
  person: Person;
  graph: TreeGraph;
  context: ReportContext;
}

/** Text values are listed by frequency, and numbers in ascending buckets. Undefined or '' is unknown. */
export interface Axis {
  getValue(input: AxisInput): string | number | undefined;
  bucketSize?: number;
  hasAverages?: boolean;
  formatBucket?(start: number, context: ReportContext): string;
}

const OPEN_ENDED_QUALIFIERS = ['before', 'after', 'from', 'to'];

function getAgeInYears({ person, graph }: AxisInput, at: DayRange | undefined): number | undefined {
  const years = getAgeFromRanges(graph.getPerson(person.id)?.birth, at)?.years;
  return years !== undefined && years <= THRESHOLDS.maxAge ? years : undefined;
}

function createFactAxis(type: EventType): Axis {
  return {
    getValue: ({ person }) => upperFirst(getPreferredEvent(person, type)?.description?.trim()),
  };
}

export const AXES: Record<string, Axis> = {
  sex: {
    getValue: ({ person, context }) =>
      person.sex === 'u' ? '' : context.records.getLabel(`model:sex.${person.sex}`),
  },
  surname: {
    getValue: ({ person }) => {
      const surname = formatSurname(getBirthName(person));
      return isPlaceholderName(surname) ? '' : surname;
    },
  },
  birthDecade: {
    getValue({ person }) {
      const date = getBirthOrBaptism(person)?.date;
      return date && !OPEN_ENDED_QUALIFIERS.includes(date.qualifier) ? getYear(date) : undefined;
    },
    bucketSize: 10,
  },
  birthMonth: {
    getValue({ person }) {
      const date = getPreferredEvent(person, 'birth')?.date;
      const hasOwnMonths = date?.calendar === 'hebrew' || date?.calendar === 'french';
      return date?.qualifier === 'exact' && !hasOwnMonths ? date.m : undefined;
    },
    formatBucket: (month, { locale }) =>
      upperFirst(DATE_VOCABULARIES[locale.language].months[month - 1]),
  },
  birthPlace: {
    getValue: ({ person, context }) =>
      toPlainText(context.records.getPlace(getBirthOrBaptism(person))),
  },
  occupation: createFactAxis('occupation'),
  religion: createFactAxis('religion'),
  ageAtDeath: {
    getValue: (input) => getAgeInYears(input, input.graph.getPerson(input.person.id)?.death),
    bucketSize: 10,
    hasAverages: true,
  },
  ageAtMarriage: {
    getValue: (input) =>
      getAgeInYears(
        input,
        input.graph.getPartnerFamilies(input.person.id).find(({ marriage }) => marriage)?.marriage,
      ),
    bucketSize: 5,
    hasAverages: true,
  },
  numberOfChildren: {
    getValue: ({ person, graph }) => listBirthChildren(graph, person.id).length,
    hasAverages: true,
  },
};
