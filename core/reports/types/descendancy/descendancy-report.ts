import type { Descendant, DescendantUnion } from '../../../graph/descendants';
import type { Job } from '../../../jobs/job';
import { mapInJob } from '../../../jobs/job-collections';
import {
  getBirthOrBaptism,
  getDeathOrBurial,
  getPreferredEvent,
  type LifeEvent,
} from '../../../model/event';
import { getRelationLabel } from '../../data/close-family';
import { getDivorce } from '../../data/marriage-length';
import {
  createParagraph,
  type Block,
  type Inline,
  type Paragraph,
  type Table,
} from '../../document';
import { SentenceWriter } from '../../narrative/sentence-writer';
import { createColumns } from '../../parts';
import type { ReportContext, ReportType } from '../../report-type';
import { appendParenthesis, hasText, joinRichText, makeBold, toPlainText } from '../../rich-text';
import {
  buildGenerationChapters,
  loadDescendantLine,
  type DescendantLine,
} from './descendant-line';

/** Writes "b. 3 Mar 1850, York". An event without a date or place gives nothing. */
function abbreviateEvent(
  { records, notes, params }: ReportContext,
  event: LifeEvent | undefined,
): Inline[] {
  if (!event) return [];
  const details = records.getDateAndPlace(
    params.includesPlaces ? event : { ...event, placeId: undefined },
  );
  if (!hasText(details)) return [];
  return [
    `${records.getLabel(`reports:abbreviation.${event.type}`)}\u00a0`,
    ...details,
    ...notes.citeEntries(event),
  ];
}

function listVitalDetails(context: ReportContext, personId: string | undefined): Inline[] {
  const person = context.records.getPerson(personId);
  if (!person) return [];
  const eventsByPart: Record<string, LifeEvent | undefined> = {
    birth: getBirthOrBaptism(person),
    death: getDeathOrBurial(person),
  };
  const events = new Set(context.parts.map((part) => eventsByPart[part]));
  return joinRichText(
    Array.from(events, (event) => abbreviateEvent(context, event)),
    '; ',
  );
}

function referTo(
  { locale, records, params }: ReportContext,
  line: DescendantLine,
  target: Descendant,
): Inline {
  const { number } = line.getNumber(target);
  const name = toPlainText(records.getName((target.parent ?? target).person.id));
  const isUnique = number && params.numbering !== 'generation';
  return {
    text: locale.t(isUnique ? 'reports:descendancy.seeNumber' : 'reports:descendancy.seeUnder', {
      number,
      name,
    }),
    italic: true,
  };
}

function describeDescendant(
  context: ReportContext,
  line: DescendantLine,
  { person, relation, repeatOf }: Descendant,
): Inline[] {
  const name = appendParenthesis(
    makeBold(context.records.getName(person.id)),
    getRelationLabel(context, relation),
  );
  return joinRichText(
    [name, repeatOf ? referTo(context, line, repeatOf) : listVitalDetails(context, person.id)],
    ', ',
  );
}

function describeUnion(
  context: ReportContext,
  line: DescendantLine,
  { family, partner, repeatOf }: DescendantUnion,
): Inline[] {
  const { records, parts } = context;
  const record = parts.includes('marriage') ? records.families.get(family.id) : undefined;
  const name = records.getName(partner?.id) || records.getLabel('reports:unknownPartner');
  return joinRichText(
    [
      joinRichText([name, listVitalDetails(context, partner?.id)], ', '),
      record && abbreviateEvent(context, getPreferredEvent(record, 'marriage')),
      record && abbreviateEvent(context, getDivorce(record)),
      repeatOf && referTo(context, line, repeatOf),
    ],
    '; ',
  );
}

/** An unknown partner gets a line only to separate the children of that union from the others. */
function buildUnionLine(
  context: ReportContext,
  line: DescendantLine,
  descendant: Descendant,
  union: DescendantUnion,
  indent: number,
): Paragraph[] {
  const isShown = union.partner ?? (descendant.unions.length > 1 && union.children.length > 0);
  if (!isShown || !context.params.includesPartners) return [];
  return [{ ...createParagraph(describeUnion(context, line, union), 'item'), label: '+', indent }];
}

async function buildOutline(
  context: ReportContext,
  line: DescendantLine,
  job: Job,
): Promise<Block[]> {
  const blocks: Block[] = [];
  let visitedCount = 0;
  async function addBranch(descendant: Descendant): Promise<void> {
    const label = line.getNumber(descendant).childLabel;
    blocks.push({
      ...createParagraph(describeDescendant(context, line, descendant), 'item'),
      label,
      indent: descendant.generation - 1,
    });
    await job.reportProgress(++visitedCount / line.descendants.length);
    for (const union of descendant.unions) {
      blocks.push(...buildUnionLine(context, line, descendant, union, descendant.generation - 1));
      for (const child of union.children) await addBranch(child);
    }
  }
  await addBranch(line.descendants[0]);
  return blocks;
}

async function buildDataTable(
  { records, locale }: ReportContext,
  line: DescendantLine,
  job: Job,
): Promise<Table> {
  const columnIds = [
    'descendantNumber',
    'generation',
    'name',
    'birthDate',
    'birthPlace',
    'deathDate',
    'deathPlace',
    'parent',
    'partners',
  ];
  const rows = await mapInJob(line.descendants, job, (descendant) => {
    const person = records.getPerson(descendant.person.id) ?? { events: [] };
    const vitalEvents = [getBirthOrBaptism(person), getDeathOrBurial(person)];
    return {
      cells: [
        line.getNumber(descendant).childLabel,
        descendant.generation,
        records.getName(descendant.person.id),
        ...vitalEvents.flatMap((event) => [records.getVitalDate(event), records.getPlace(event)]),
        records.getName(descendant.parent?.person.id),
        records.getNames(
          descendant.unions.flatMap(({ partner }) => partner?.id ?? []),
          '; ',
        ),
      ],
    };
  });
  return { type: 'table', columns: createColumns(columnIds, locale.t), rows };
}

export const descendancyReport: ReportType = {
  personRole: 'root',
  hasEventFilter: false,
  paramNames: [
    'layout',
    'numbering',
    'generations',
    'line',
    'includesPartners',
    'includesPlaces',
    'includesSourceNotes',
  ],
  partKind: 'sections',
  parts: ['birth', 'death', 'marriage'],
  async buildContent(context, job) {
    const { params, records, locale } = context;
    const line = await loadDescendantLine(context, params.numbering, job.createSubJob(0, 0.6));
    const sentences = new SentenceWriter(locale);
    const writeChild = (child: Descendant): Paragraph =>
      createParagraph(describeDescendant(context, line, child));
    const writeEntry = (descendant: Descendant): Paragraph[] => [
      writeChild(descendant),
      ...descendant.unions.flatMap((union) => buildUnionLine(context, line, descendant, union, 1)),
    ];
    const blocksJob = job.createSubJob(0.6, 0.9);
    return {
      title: toPlainText(
        sentences.fillTemplate('title.descendants', { name: records.getName(params.personId) }),
      ),
      blocks: await (params.layout === 'outline'
        ? buildOutline(context, line, blocksJob)
        : buildGenerationChapters(context, line, sentences, { writeEntry, writeChild }, blocksJob)),
      dataTable: await buildDataTable(context, line, job.createSubJob(0.9, 1)),
    };
  },
};
