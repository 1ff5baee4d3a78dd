import upperFirst from 'lodash/upperFirst';
import { mapInJob } from '../../jobs/job-collections';
import { formatKinship } from '../../kinship/format-kinship';
import { getKinshipDistance, type Kinship } from '../../kinship/kinship';
import { listRelatives } from '../../kinship/list-relatives';
import { getBirthOrBaptism, getDeathOrBurial } from '../../model/event';
import type { Person } from '../../model/person';
import { MAX_DAY } from '../../dates/day-range';
import { createEventFilter, hasMatchingEvent } from '../data/selection';
import { buildSortedTables, type ListItem } from '../lists/sorted-table';
import type { CellGetters } from '../parts';
import type { ReportType } from '../report-type';
import { toPlainText } from '../rich-text';

interface RelativeItem extends ListItem {
  person: Person;
  kinship: Kinship;
}

const CELLS: CellGetters<RelativeItem> = {
  name: ({ person }, { records }) => records.getName(person.id),
  relationship: ({ kinship }, { locale }) => upperFirst(formatKinship(kinship, locale.language)),
  birthDate: ({ person }, { records }) => records.getVitalDate(getBirthOrBaptism(person)),
  birthPlace: ({ person }, { records }) => records.getPlace(getBirthOrBaptism(person)),
  deathDate: ({ person }, { records }) => records.getVitalDate(getDeathOrBurial(person)),
  commonAncestors({ kinship: { steps } }, { records }) {
    const [step] = steps;
    const isCollateral =
      steps.length === 1 && step.type === 'lineage' && step.up > 0 && step.down > 0;
    return isCollateral ? records.getNames(step.ancestorIds) : '';
  },
};

const GROUPS = [
  'closeFamily',
  'ancestors',
  'descendants',
  'auntsAndUncles',
  'niecesAndNephews',
  'cousins',
  'inLaws',
] as const;

function getGroup({ steps }: Kinship): (typeof GROUPS)[number] {
  const [step] = steps;
  if (steps.length > 1) return 'inLaws';
  if (step.type === 'partnership' || (step.up <= 1 && step.down <= 1)) return 'closeFamily';
  if (step.down === 0) return 'ancestors';
  if (step.up === 0) return 'descendants';
  if (step.down === 1) return 'auntsAndUncles';
  return step.up === 1 ? 'niecesAndNephews' : 'cousins';
}

/** Orders by group and distance, keeps equal relationships together, and puts the eldest first. */
function createSortKey(kinship: Kinship, birthDay: number): string {
  const [step] = kinship.steps;
  const numbers = [
    GROUPS.indexOf(getGroup(kinship)),
    getKinshipDistance(kinship),
    step.type === 'lineage' ? step.down + 1 : 0,
    birthDay + MAX_DAY,
  ];
  return numbers.map((number) => String(number).padStart(8, '0')).join('');
}

export const kinshipReport: ReportType = {
  personRole: 'root',
  hasEventFilter: true,
  paramNames: ['generationsUp', 'generationsDown', 'includesPartners', 'includesNonBirthLinks'],
  partKind: 'columns',
  parts: Object.keys(CELLS),
  optionalParts: ['birthPlace', 'commonAncestors'],
  async buildContent(context, job) {
    const { reader, records, params, locale } = context;
    const root = records.requirePerson(params.personId);
    const graph = await reader.getGraph(job.createSubJob(0, 0.2));
    const options = {
      maxUp: params.generationsUp,
      maxDown: params.generationsDown,
      includePartners: params.includesPartners,
      birthLinksOnly: !params.includesNonBirthLinks,
    };
    const relatives = await listRelatives(graph, root.id, options, job.createSubJob(0.2, 0.3));
    await records.loadPersons(
      relatives.map(({ personId }) => personId),
      job.createSubJob(0.3, 0.6),
    );
    await records.loadUsedPlaces(job.createSubJob(0.6, 0.7));

    const matchesEvent = createEventFilter(context);
    const items = await mapInJob(relatives, job.createSubJob(0.7, 0.8), ({ personId, kinship }) => {
      const person = records.getPerson(personId);
      if (!person || !hasMatchingEvent(person, matchesEvent)) return [];
      const sortKey = createSortKey(kinship, graph.getPerson(personId)?.birth?.[1] ?? MAX_DAY);
      return {
        person,
        kinship,
        sortKey,
        group: records.getLabel(`reports:kinship.${getGroup(kinship)}`),
      };
    });
    return {
      title: locale.t('reports:kinship.title', { name: toPlainText(records.getName(root.id)) }),
      ...(await buildSortedTables(items.flat(), CELLS, context, job.createSubJob(0.8, 1))),
    };
  },
};
