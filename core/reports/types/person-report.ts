import { formatAge } from '../../dates/age';
import { formatDate } from '../../dates/format-date';
import { getLineChildren } from '../../graph/descendants';
import type { FamilyNode } from '../../graph/nodes';
import type { TreeGraph } from '../../graph/tree-graph';
import { getMediaTitle } from '../../media/media-names';
import { isPicture } from '../../media/pictures';
import { getBirthOrBaptism, getDeathOrBurial, isFact } from '../../model/event';
import { getOtherPartnerId } from '../../model/family';
import type { Media } from '../../model/media';
import { formatName, getBirthName } from '../../model/names';
import type { Person } from '../../model/person';
import { buildTimeline, type TimelineEntry } from '../../profile/timeline';
import {
  getFamilyRecords,
  getRelationLabel,
  loadCloseFamily,
  loadPortraitKeys,
} from '../data/close-family';
import { getEventDetails } from '../data/event-details';
import {
  createHeading,
  createParagraph,
  createNoteParagraphs,
  createSection,
  createTable,
  type Block,
  type Paragraph,
  type RichText,
} from '../document';
import { buildSections, createColumns } from '../parts';
import type { ReportContext, ReportType } from '../report-type';
import { appendParenthesis, hasText, joinRichText, toPlainText } from '../rich-text';

function createLabelledItem(label: string, text: RichText): Paragraph {
  return createParagraph(joinRichText([{ text: label, bold: true }, text], '\u2002'), 'item');
}

function buildSummary(
  { records, notes }: ReportContext,
  person: Person,
  portraitFileKey: string | undefined,
): Block[] {
  const sex = [records.getLabel(`model:sex.${person.sex}`)];
  const vitalEvents = [...new Set([getBirthOrBaptism(person), getDeathOrBurial(person)])].filter(
    (event) => event !== undefined,
  );
  return [
    {
      ...createLabelledItem(records.getLabel('reports:part.name'), [
        records.getName(person.id),
        ...notes.citeEntries(person, getBirthName(person)),
      ]),
      portraitFileKey,
    },
    createLabelledItem(records.getLabel('reports:part.sex'), sex),
    ...vitalEvents.map((event) =>
      createLabelledItem(records.getEventLabel(event), records.getDateAndPlace(event)),
    ),
  ];
}

function buildNames({ records, notes, parts }: ReportContext, { names }: Person): Block[] {
  const hasPlainName = names.length === 1 && !names[0].prefix && !names[0].nickname;
  if (hasPlainName && parts.includes('summary')) return [];
  return names.map((name) => {
    const label = records.getLabel(name.type ? `model:nameType.${name.type}` : 'reports:part.name');
    const fullName = appendParenthesis(
      joinRichText([name.prefix, formatName(name)], ' '),
      name.nickname,
    );
    return createLabelledItem(label, [...fullName, ...notes.citeEntries(name)]);
  });
}

function buildParents(context: ReportContext, graph: TreeGraph, person: Person): Block[] {
  return graph.getParents(person.id).map(({ parent, relation }) => {
    const label = context.locale.t(`reports:parent.${relation}`, { context: parent.sex });
    return createLabelledItem(label, context.records.getNameWithYears(parent.id));
  });
}

function buildEvents(
  context: ReportContext,
  person: Person,
  entries: TimelineEntry[],
  labelColumnId: string,
): Block[] {
  const { records, notes, locale } = context;
  const rows = entries.map(({ event, union, age, preference }) => ({
    cells: [
      [
        ...appendParenthesis(
          records.getEventLabel(event),
          preference === 'alternative' ? locale.t('reports:alternative') : '',
        ),
        ...notes.citeEntries(event),
      ],
      formatDate(event.date, locale),
      formatAge(age, locale.t),
      records.getPlace(event),
      joinRichText(
        [
          union && records.getName(getOtherPartnerId(union, person.id)),
          getEventDetails(context, event),
        ],
        '; ',
      ),
    ],
  }));
  return createTable(
    createColumns([labelColumnId, 'date', 'age', 'place', 'details'], locale.t),
    rows,
  );
}

function buildUnion(
  context: ReportContext,
  graph: TreeGraph,
  person: Person,
  node: FamilyNode,
): Block[] {
  const { records, notes } = context;
  const family = records.families.get(node.id);
  const partner = records.getNameWithYears(getOtherPartnerId(node, person.id));
  const title = joinRichText(
    [
      hasText(partner) ? partner : records.getLabel('reports:unknownPartner'),
      notes.citeEntries(family),
    ],
    '',
  );
  const events = (family?.events ?? []).map((event) =>
    createLabelledItem(records.getEventLabel(event), [
      ...joinRichText([records.getDateAndPlace(event), event.description], '; '),
      ...notes.citeEntries(event),
    ]),
  );
  const children = getLineChildren(graph, node, person.id, 'both').map((child, index) => ({
    ...createParagraph(
      joinRichText(
        [records.getNameWithYears(child.person.id), getRelationLabel(context, child.relation)],
        ' · ',
      ),
      'item',
    ),
    label: `${index + 1}.`,
  }));
  const isEmpty = !hasText(partner) && events.length + children.length === 0;
  return isEmpty ? [] : [createHeading(title, 2), ...events, ...children];
}

function buildNotes({ records }: ReportContext, person: Person): Block[] {
  return [
    ...createNoteParagraphs(person.notes),
    ...person.events.flatMap((event) =>
      createSection(records.getEventLabel(event), createNoteParagraphs(event.notes), 2),
    ),
  ];
}

function buildMedia({ locale }: ReportContext, media: Media[]): Block[] {
  const pictures = media
    .filter(isPicture)
    .map(({ fileKey, caption = '' }) => ({ fileKey, caption }));
  const documents = media
    .filter((item) => !isPicture(item))
    .map((item) => createParagraph(getMediaTitle(item, locale.t), 'item'));
  return pictures.length > 0 ? [{ type: 'gallery', pictures }, ...documents] : documents;
}

export const personReport: ReportType = {
  personRole: 'root',
  hasEventFilter: false,
  paramNames: ['includesPortraits', 'includesSourceNotes'],
  partKind: 'sections',
  parts: ['summary', 'names', 'parents', 'events', 'facts', 'unions', 'notes', 'media'],
  async buildContent(context, job) {
    const { reader, records, params, locale } = context;
    const person = records.requirePerson(params.personId);
    const graph = await reader.getGraph(job.createSubJob(0, 0.9));
    const finalJob = job.createSubJob(1, 1);
    await loadCloseFamily(context, graph, [person.id], finalJob);
    const unions = graph.getPartnerFamilies(person.id);
    const timeline = buildTimeline(person, getFamilyRecords(context, unions));
    const participants = timeline.flatMap(({ event }) => event.participants ?? []);
    await records.loadPersons(
      participants.flatMap(({ personId }) => personId ?? []),
      finalJob,
    );
    const portraits = await loadPortraitKeys(context, [person.id], finalJob);
    const mediaIds = new Set(
      [person, ...person.events].flatMap(({ media = [] }) => media.map(({ mediaId }) => mediaId)),
    );
    const mediaById = await reader.getRecords('media', mediaIds);

    const addTitle = (id: string, blocks: Block[]): Block[] =>
      createSection(locale.t(`reports:part.${id}`), blocks);
    const blocks = buildSections(context, {
      summary: () => buildSummary(context, person, portraits.get(person.id)),
      names: () => addTitle('names', buildNames(context, person)),
      parents: () => addTitle('parents', buildParents(context, graph, person)),
      events: () =>
        addTitle(
          'events',
          buildEvents(
            context,
            person,
            timeline.filter(({ event }) => !isFact(event)),
            'event',
          ),
        ),
      facts: () =>
        addTitle(
          'facts',
          buildEvents(
            context,
            person,
            timeline.filter(({ event }) => isFact(event)),
            'fact',
          ),
        ),
      unions: () =>
        addTitle(
          'unions',
          unions.flatMap((node) => buildUnion(context, graph, person, node)),
        ),
      notes: () => addTitle('notes', buildNotes(context, person)),
      media: () =>
        addTitle(
          'media',
          buildMedia(
            context,
            [...mediaIds].flatMap((id) => mediaById.get(id) ?? []),
          ),
        ),
    });
    return { title: toPlainText(records.getName(person.id)), blocks };
  },
};
