import { formatDate } from '../../dates/format-date';
import type { ChildEdge, FamilyNode } from '../../graph/nodes';
import type { TreeGraph } from '../../graph/tree-graph';
import { getPreferredEvent, type EventType, type LifeEvent } from '../../model/event';
import { getOtherPartnerId, getPartnerIds, type Family } from '../../model/family';
import type { Person } from '../../model/person';
import { getFamilyRecords, getRelationLabel, loadCloseFamily } from '../data/close-family';
import { getEventDetails } from '../data/event-details';
import {
  createHeading,
  createNoteParagraphs,
  createSection,
  createTable,
  type Block,
  type Column,
  type RichText,
  type Row,
} from '../document';
import { buildSections, createColumns } from '../parts';
import type { ReportContext, ReportType } from '../report-type';
import { joinRichText, toPlainText } from '../rich-text';

const EARLY_EVENT_TYPES: EventType[] = ['birth', 'stillbirth', 'baptism', 'christening'];
const LATE_EVENT_TYPES: EventType[] = ['death', 'burial', 'cremation'];
/** On a sheet for writing in, these have a row even when nothing is recorded. */
const FORM_EVENT_TYPES: EventType[] = ['birth', 'baptism', 'death', 'burial'];

interface Sheet {
  context: ReportContext;
  graph: TreeGraph;
  columns: Column[];
  node: FamilyNode;
}

function createEventRow({ context }: Sheet, event: LifeEvent, partner?: RichText): Row {
  const { records, notes, locale } = context;
  return {
    cells: [
      [records.getEventLabel(event), ...notes.citeEntries(event)],
      formatDate(event.date, locale),
      joinRichText([partner, records.getPlace(event), getEventDetails(context, event)], '; '),
    ],
  };
}

function createBlankRow(label = ''): Row {
  return { cells: [label, '', ''], isBlank: true };
}

function listVitalRows(sheet: Sheet, person: Person, types: EventType[]): Row[] {
  const { records, params } = sheet.context;
  return types.flatMap((type) => {
    const event = getPreferredEvent(person, type);
    if (event) return createEventRow(sheet, event);
    return params.blankRowCount > 0 && FORM_EVENT_TYPES.includes(type)
      ? createBlankRow(records.getEventLabel({ type }))
      : [];
  });
}

/** Lists the person's unions other than the one that the sheet is about. */
function listUnionRows(sheet: Sheet, person: Person): Row[] {
  const { context, graph, node } = sheet;
  const unions = getFamilyRecords(
    context,
    graph.getPartnerFamilies(person.id).filter((union) => union !== node),
  );
  return unions.flatMap((union) => {
    const partner = context.records.getName(getOtherPartnerId(union, person.id));
    const marriage = getPreferredEvent(union, 'marriage');
    if (marriage) return createEventRow(sheet, marriage, partner);
    const labelKey =
      union.type === 'married' ? 'model:eventType.marriage' : 'reports:partner.other';
    return partner ? { cells: [context.records.getLabel(labelKey), '', partner] } : [];
  });
}

function buildPartner(sheet: Sheet, person: Person): Block[] {
  const { context, graph, columns, node } = sheet;
  const { records, notes, locale } = context;
  const role = locale.t(
    node.type === 'married' ? 'reports:partner.married' : 'reports:partner.other',
    { context: person.sex },
  );
  const heading = createHeading([
    `${role} · `,
    records.getName(person.id),
    ...notes.citeEntries(person, ...person.names),
  ]);
  const parentRows = graph.getParents(person.id).map(({ parent, relation }) => ({
    cells: [
      locale.t(`reports:parent.${relation}`, { context: parent.sex }),
      '',
      records.getNameWithYears(parent.id),
    ],
  }));
  const vitalRows = listVitalRows(sheet, person, [
    ...EARLY_EVENT_TYPES,
    'occupation',
    ...LATE_EVENT_TYPES,
  ]);
  return [
    heading,
    ...createTable(columns, [...vitalRows, ...parentRows, ...listUnionRows(sheet, person)]),
  ];
}

function buildChild(
  sheet: Sheet,
  family: Family,
  { childId, relToP1, relToP2 }: ChildEdge,
  index: number,
): Block[] {
  const { context, columns } = sheet;
  const { records, notes } = context;
  const child = records.getPerson(childId);
  if (!child) return [];
  const link = family.children.find(({ id }) => id === childId);
  const name = [
    `${index + 1}. `,
    records.getName(childId),
    ...notes.citeEntries(link, child, ...child.names),
  ];
  const relations = new Set([
    getRelationLabel(context, relToP1),
    getRelationLabel(context, relToP2),
  ]);
  const role = context.locale.t('reports:child', { context: child.sex });
  const rows = [
    ...listVitalRows(sheet, child, EARLY_EVENT_TYPES),
    ...listUnionRows(sheet, child),
    ...listVitalRows(sheet, child, LATE_EVENT_TYPES),
  ];
  return [
    createHeading(joinRichText([name, role, ...relations], ' · '), 2),
    ...createTable(columns, rows, { hidesHeader: true }),
  ];
}

function buildBlankChildren({ params, locale }: ReportContext): Block[] {
  const columns = createColumns(['name', 'birthDate', 'marriage', 'deathDate'], locale.t);
  const row = { cells: columns.map(() => ''), isBlank: true };
  return createSection(
    locale.t('reports:family.moreChildren'),
    createTable(columns, Array(params.blankRowCount).fill(row)),
    2,
  );
}

function buildSheet(sheet: Sheet): Block[] {
  const { context, graph, columns, node } = sheet;
  const { records, notes, locale, params } = context;
  const family = records.families.get(node.id);
  if (!family) return [];
  const partners = getPartnerIds(family).flatMap((id) => records.getPerson(id) ?? []);
  const blankEventRows = params.blankRowCount > 0 ? [createBlankRow()] : [];
  return buildSections(context, {
    partners: () => partners.flatMap((partner) => buildPartner(sheet, partner)),
    unionEvents: () =>
      createSection(
        [
          locale.t('reports:part.unionEvents'),
          ...notes.citeEntries(family.events.length > 0 ? family : undefined),
        ],
        createTable(columns, [
          ...family.events.map((event) => createEventRow(sheet, event)),
          ...blankEventRows,
        ]),
      ),
    children: () =>
      createSection(locale.t('reports:part.children'), [
        ...graph.getChildren(node).flatMap((link, index) => buildChild(sheet, family, link, index)),
        ...buildBlankChildren(context),
      ]),
    notes: () => createSection(locale.t('reports:part.notes'), createNoteParagraphs(family.notes)),
  });
}

/** Returns the chosen union, or else all unions, or else the families in which the person is a child. */
function selectFamilies(
  graph: TreeGraph,
  personId: string,
  familyId: string | undefined,
): readonly FamilyNode[] {
  const unions = graph
    .getPartnerFamilies(personId)
    .filter(
      (union) =>
        union.eventSpan ||
        graph.getPerson(getOtherPartnerId(union, personId)) ||
        graph.getChildren(union).length > 0,
    );
  const parentFamilies = graph.getParentFamilies(personId);
  const chosenFamily = [...unions, ...parentFamilies].find(({ id }) => id === familyId);
  if (chosenFamily) return [chosenFamily];
  return unions.length > 0 ? unions : parentFamilies;
}

export const familyReport: ReportType = {
  personRole: 'root',
  hasEventFilter: false,
  paramNames: ['familyId', 'blankRowCount', 'includesSourceNotes'],
  partKind: 'sections',
  parts: ['partners', 'unionEvents', 'children', 'notes'],
  async buildContent(context, job) {
    const { reader, records, params, locale } = context;
    const person = records.requirePerson(params.personId);
    const graph = await reader.getGraph(job.createSubJob(0, 0.9));
    const nodes = selectFamilies(graph, person.id, params.familyId);
    const memberIds = nodes.flatMap((node) => [
      ...getPartnerIds(node),
      ...node.children.map(({ childId }) => childId),
    ]);
    await loadCloseFamily(context, graph, [person.id, ...memberIds], job.createSubJob(0.9, 1));

    const columns = createColumns(['event', 'date', 'placeAndDetails'], locale.t);
    const personName = toPlainText(records.getName(person.id));
    if (nodes.length === 0) {
      const node: FamilyNode = { id: '', type: 'unknown', children: [] };
      return {
        title: personName,
        blocks: [
          ...buildPartner({ context, graph, columns, node }, person),
          ...buildBlankChildren(context),
        ],
      };
    }
    const coupleNames =
      nodes.length === 1 ? toPlainText(records.getNames(getPartnerIds(nodes[0]))) : '';
    const blocks = nodes.flatMap((node, index) => {
      const [firstBlock, ...otherBlocks] = buildSheet({ context, graph, columns, node });
      return firstBlock?.type === 'heading'
        ? [{ ...firstBlock, startsPage: index > 0 }, ...otherBlocks]
        : [];
    });
    return { title: coupleNames || personName, blocks };
  },
};
