import sortBy from 'lodash/sortBy';
import { formatAge, getAge } from '../../../dates/age';
import { getSortDay } from '../../../dates/day-range';
import { formatDate } from '../../../dates/format-date';
import { getYear } from '../../../dates/format-years';
import { formatKinship } from '../../../kinship/format-kinship';
import { listRelatives } from '../../../kinship/list-relatives';
import { getBirthOrBaptism, getDeathOrBurial, type LifeEvent } from '../../../model/event';
import { getEventLabel } from '../../../model/event-label';
import { getOtherPartnerId } from '../../../model/family';
import { formatName } from '../../../model/names';
import type { Person } from '../../../model/person';
import { getPlaceNameInYear } from '../../../model/place';
import { wrapText } from '../../../paper/measure-text';
import { formatPlaceName } from '../../../places/place-names';
import { buildTimeline } from '../../../profile/timeline';
import type { ChartContext, ChartElement, Drawing } from '../../chart';
import { getChartName } from '../../data/person-label';
import { formatPath } from '../../draw/paths';
import { fitLine, getLineHeight, stackLines, type TextLine } from '../../draw/text';
import type { ChartStyle } from '../../style/chart-style';

interface StoryEntry {
  event: LifeEvent;
  heading: string;
  isOwn: boolean;
  /** Infinity for an undated event. */
  day: number;
  age: string;
}

const DATE_WIDTH = 170;
const TEXT_WIDTH = 330;
const SPINE_MARGIN = 16;

/** Without a death date, relatives' events are listed for this many days after the birth. */
const ASSUMED_LIFE_DAYS = 90 * 365;

async function listEntries(
  { reader, settings, locale, job }: ChartContext,
  root: Person,
): Promise<StoryEntry[]> {
  const { t, language } = locale;
  const graph = await reader.getGraph();
  const unions = await reader.getRecords(
    'family',
    graph.getPartnerFamilies(root.id).map(({ id }) => id),
  );
  const allRelatives = await listRelatives(
    graph,
    root.id,
    { maxUp: 1, maxDown: 1, birthLinksOnly: false, includePartners: true },
    job,
  );
  const relatives = allRelatives.filter(({ kinship }) => kinship.steps.length === 1);
  const persons = await reader.getRecords(
    'person',
    relatives.map(({ personId }) => personId),
  );

  const getName = (person: Person): string =>
    [
      formatName(getChartName(person, settings.usesBirthNames)) || t('model:unnamed'),
      person.hiddenFromExport && t('charts:hidden'),
    ]
      .filter(Boolean)
      .join(' · ');

  let previousDay = -Infinity;
  const entries = buildTimeline(root, [...unions.values()])
    .filter(({ preference }) => preference !== 'alternative')
    .map(({ event, union, age }): StoryEntry => {
      const partner = union && persons.get(getOtherPartnerId(union, root.id) ?? '');
      const detail = partner ? getName(partner) : event.description;
      const day = getSortDay(event.date);
      previousDay = Math.max(previousDay, day ?? previousDay);
      const heading = [getEventLabel(event, t), detail].filter(Boolean).join(' · ');
      return {
        event,
        heading,
        isOwn: true,
        day: day === undefined ? Infinity : previousDay,
        age: formatAge(age, t),
      };
    });

  const birthDate = getBirthOrBaptism(root)?.date;
  const birthDay = getSortDay(birthDate);
  const deathDay =
    getSortDay(getDeathOrBurial(root)?.date) ?? (birthDay ?? Infinity) + ASSUMED_LIFE_DAYS;
  for (const { personId, kinship } of relatives) {
    const person = persons.get(personId);
    if (!person) continue;
    for (const event of new Set([getBirthOrBaptism(person), getDeathOrBurial(person)])) {
      const day = getSortDay(event?.date);
      if (!event || day === undefined || day < (birthDay ?? -Infinity) || day > deathDay) continue;
      const heading = `${getEventLabel(event, t)} · ${getName(person)} (${formatKinship(kinship, language)})`;
      entries.push({
        event,
        heading,
        isOwn: false,
        day,
        age: formatAge(getAge(birthDate, event.date), t),
      });
    }
  }
  return sortBy(entries, 'day');
}

function createRow(
  style: ChartStyle,
  { isOwn, day }: StoryEntry,
  y: number,
  dateLines: TextLine[],
  textLines: TextLine[],
): ChartElement {
  const height = Math.max(2, textLines.length) * getLineHeight(style.nameFont) + 11;
  const middle = y + height / 2;
  return {
    x: -DATE_WIDTH - SPINE_MARGIN,
    y,
    width: DATE_WIDTH + 2 * SPINE_MARGIN + TEXT_WIDTH,
    height,
    drawShapes: () => [
      {
        type: 'path',
        d: formatPath`M0 ${y}v${height}`,
        stroke: style.line,
        strokeWidth: style.lineWidth,
        dash: day === Infinity ? [1, 3] : undefined,
      },
      {
        type: 'circle',
        x: 0,
        y: middle,
        radius: isOwn ? 5.5 : 3,
        fill: isOwn ? style.accent : style.background,
        stroke: style.accent,
        strokeWidth: 1,
      },
    ],
    drawDetails: () => [
      ...stackLines(dateLines, { x: -SPINE_MARGIN, y: middle }, 'end'),
      ...stackLines(textLines, { x: SPINE_MARGIN, y: middle }, 'start'),
    ],
  };
}

/** Lists one person's events and the births and deaths of close kin, with the age at each. */
export async function drawLifeStory(context: ChartContext, root: Person): Promise<Drawing> {
  const { reader, style, locale } = context;
  const { t } = locale;
  const entries = await listEntries(context, root);
  const places = await reader.getRecords(
    'place',
    entries.flatMap(({ event }) => event.placeId ?? []),
  );
  let y = 0;
  const elements = entries.map((entry) => {
    const { event, heading, isOwn, age } = entry;
    const main = { font: { ...style.nameFont, bold: isOwn }, fill: style.text };
    const place = places.get(event.placeId ?? '');
    const fitDetail = (text: string | undefined, width: number): TextLine[] =>
      text ? [fitLine([text], style.detailFont, style.mutedText, width)] : [];
    const dateLines = [
      fitLine(
        [formatDate(event.date, locale) || t('charts:timeline.undatedEvent')],
        main.font,
        main.fill,
        DATE_WIDTH,
      ),
      ...fitDetail(age && t('charts:timeline.age', { age }), DATE_WIDTH),
    ];
    const textLines = [
      ...wrapText(heading, main.font, TEXT_WIDTH, 2).map((text) => ({ ...main, text })),
      ...fitDetail(
        place && formatPlaceName(getPlaceNameInYear(place, getYear(event.date))),
        TEXT_WIDTH,
      ),
    ];
    const row = createRow(style, entry, y, dateLines, textLines);
    y += row.height;
    return row;
  });
  return { elements, subtitle: t('charts:eventCount', { count: entries.length }), legend: [] };
}
