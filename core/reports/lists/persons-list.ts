import { formatAge, getAge } from '../../dates/age';
import {
  getBirthOrBaptism,
  getDeathOrBurial,
  getPreferredEvent,
  type LifeEvent,
} from '../../model/event';
import { formatName, getBirthName } from '../../model/names';
import type { Person } from '../../model/person';
import { formatSurnameFirst, getNameSortKey } from '../data/report-records';
import { createEventFilter, hasMatchingEvent, scanSelection } from '../data/selection';
import type { CellGetters } from '../parts';
import type { ReportType } from '../report-type';
import { buildSortedTables } from './sorted-table';

/** What the list keeps of a person until the rows are sorted. */
interface PersonItem extends Pick<Person, 'id' | 'sex' | 'citations'> {
  sortKey: string;
  name: string;
  otherNames: string;
  occupation: string;
  birth?: LifeEvent;
  death?: LifeEvent;
}

const CELLS: CellGetters<PersonItem> = {
  name: ({ id, name }, { records }) => (name ? { text: name, personId: id } : records.getName(id)),
  otherNames: ({ otherNames }) => otherNames,
  sex: ({ sex }, { records }) => records.getLabel(`model:sex.${sex}`),
  birthDate: ({ birth }, { records }) => records.getVitalDate(birth),
  birthPlace: ({ birth }, { records }) => records.getPlace(birth),
  deathDate: ({ death }, { records }) => records.getVitalDate(death),
  deathPlace: ({ death }, { records }) => records.getPlace(death),
  ageAtDeath: ({ birth, death }, { locale }) =>
    formatAge(getAge(birth?.date, death?.date), locale.t),
  occupation: ({ occupation }) => occupation,
  sources: (item, { notes }) => notes.citeEntries(item, item.birth, item.death),
};

function createItem(person: Person): PersonItem {
  const birthName = getBirthName(person);
  return {
    id: person.id,
    sex: person.sex,
    citations: person.citations,
    sortKey: getNameSortKey(person),
    name: formatSurnameFirst(person),
    otherNames: person.names
      .filter((name) => name !== birthName)
      .map(formatName)
      .join('; '),
    occupation: getPreferredEvent(person, 'occupation')?.description ?? '',
    birth: getBirthOrBaptism(person),
    death: getDeathOrBurial(person),
  };
}

export const personsList: ReportType = {
  personRole: 'filter',
  hasEventFilter: true,
  paramNames: [],
  partKind: 'columns',
  parts: Object.keys(CELLS),
  optionalParts: ['otherNames', 'sex', 'ageAtDeath', 'occupation', 'sources'],
  async buildContent(context, job) {
    const matchesEvent = createEventFilter(context);
    const items: PersonItem[] = [];
    await scanSelection(context, job.createSubJob(0, 0.7), (record) => {
      if (record.kind === 'person' && hasMatchingEvent(record, matchesEvent))
        items.push(createItem(record));
    });
    return buildSortedTables(items, CELLS, context, job.createSubJob(0.7, 1));
  },
};
