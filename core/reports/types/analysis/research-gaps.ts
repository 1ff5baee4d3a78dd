import type { TreeGraph } from '../../../graph/tree-graph';
import { getPreferredEvent, type EventType, type LifeEvent } from '../../../model/event';
import { getOtherPartnerId } from '../../../model/family';
import type { Person } from '../../../model/person';
import { isLiving } from '../../../privacy/living';
import { getFamilyRecords } from '../../data/close-family';
import {
  createParagraph,
  createSection,
  createTable,
  type Block,
  type RichText,
  type Row,
} from '../../document';
import { createColumns } from '../../parts';
import type { ReportContext } from '../../report-type';
import { appendParenthesis, toPlainText } from '../../rich-text';

const VITAL_TYPES: EventType[] = ['birth', 'marriage', 'death', 'burial'];

function listEventGaps(event: LifeEvent): string[] {
  const isVital = VITAL_TYPES.includes(event.type);
  const gaps = {
    noDate: isVital && event.date?.y === undefined,
    vagueDate:
      isVital && event.date?.y !== undefined && (event.date.qualifier !== 'exact' || !event.date.d),
    noPlace: isVital && !event.placeId,
    noSource: !event.citations?.length,
  };
  return Object.entries(gaps).flatMap(([gap, applies]) => (applies ? gap : []));
}

/** Lists what is missing or unsourced for `person`, whose close family must be loaded. */
export function buildResearchGaps(
  context: ReportContext,
  graph: TreeGraph,
  person: Person,
): Block[] {
  const {
    records,
    today,
    locale: { t },
  } = context;
  const rows: Row[] = [];
  const addRow = (subject: RichText, gaps: string[]): void => {
    if (gaps.length > 0)
      rows.push({
        cells: [subject, gaps.map((gap) => t(`reports:analysis.gap.${gap}`)).join(' ')],
      });
  };

  const parentCount = graph
    .getParents(person.id)
    .filter(({ relation }) => relation === 'birth').length;
  if (parentCount < 2)
    addRow(t('reports:part.parents'), [parentCount === 0 ? 'missing' : 'oneParent']);
  const expectedTypes: EventType[] = isLiving(graph, person.id, today)
    ? ['birth']
    : ['birth', 'death'];
  for (const type of expectedTypes) {
    if (!getPreferredEvent(person, type)) addRow(records.getEventLabel({ type }), ['missing']);
  }
  for (const event of person.events) addRow(records.getEventLabel(event), listEventGaps(event));
  for (const family of getFamilyRecords(context, graph.getPartnerFamilies(person.id))) {
    const partner = records.getName(getOtherPartnerId(family, person.id));
    if (family.type === 'married' && !getPreferredEvent(family, 'marriage'))
      addRow(appendParenthesis(records.getEventLabel({ type: 'marriage' }), partner), ['missing']);
    for (const event of family.events)
      addRow(appendParenthesis(records.getEventLabel(event), partner), listEventGaps(event));
  }

  const title = t('reports:analysis.gapsOf', { name: toPlainText(records.getName(person.id)) });
  return createSection(
    title,
    rows.length > 0
      ? createTable(createColumns(['fact', 'gap'], t), rows)
      : [createParagraph(t('reports:analysis.noGaps'), 'remark')],
  );
}
