import startCase from 'lodash/startCase';
import { convertDayToGregorian, convertTimeToDay } from '../dates/day-range';
import { formatDate } from '../dates/format-date';
import type { UnreadNode } from '../model/entry';
import type { GenDate } from '../model/gen-date';
import type { Json } from '../model/json';
import type { DnaTest } from '../model/person';
import type { Coordinates } from '../model/place';
import { formatCoordinates } from '../places/coordinates';
import { formatDueDate } from '../todos/due-date';
import { getEventLabelById, parseFieldPath, type FieldContext } from './field-labels';
import { getRecordTitle } from './record-titles';

type FormatValue = (value: unknown, context: FieldContext) => string;

const POINTER_FIELDS = new Set([
  'bookId',
  'childId',
  'crestMediaId',
  'docId',
  'homePersonId',
  'mediaId',
  'mergedInto',
  'partner1Id',
  'partner2Id',
  'personId',
  'placeId',
  'portraitMediaId',
  'rootPersonId',
  'sourceId',
]);

/** The text keys of enumerations, by the field's collection or record kind and its name. */
const ENUM_TEXT_KEYS: Partial<Record<string, string>> = {
  'person.sex': 'model:sex',
  'names.type': 'model:nameType',
  'events.type': 'model:eventType',
  'participants.role': 'model:participantRole',
  'citations.quality': 'model:quality',
  'family.type': 'model:familyType',
  'children.relToP1': 'model:relation',
  'children.relToP2': 'model:relation',
  'todo.priority': 'changes:priority',
  'todo.status': 'changes:status',
  'media.mediaKind': 'changes:mediaKind',
  'chart.type': 'charts:type',
  'chart.templateId': 'charts:template',
  'report.styleId': 'reports:template',
  'book.styleId': 'reports:template',
  'chapters.kind': 'changes:chapterKind',
};

const formatGenDate: FormatValue = (value, { locale }) => formatDate(value as GenDate, locale);

const formatIsoDate: FormatValue = (value, { locale }) => formatDueDate(String(value), locale);

function formatUnreadNodes(nodes: UnreadNode[]): string[] {
  return nodes.flatMap(({ tag, value, children = [] }) => [
    value ? `${tag} ${value}` : tag,
    ...formatUnreadNodes(children),
  ]);
}

const FORMATTERS: Partial<Record<string, FormatValue>> = {
  id: (_value, { locale }) => locale.t('changes:value.present'),
  fileKey: (_value, { locale }) => locale.t('changes:value.present'),
  date: formatGenDate,
  due: formatIsoDate,
  testDate: formatIsoDate,
  lastFetched: (value, context) =>
    formatGenDate(
      { qualifier: 'exact', ...convertDayToGregorian(convertTimeToDay(Number(value))) },
      context,
    ),
  order: (value) => String(Math.round(Number(value)) + 1),
  coordinates: (value) => formatCoordinates(value as Coordinates),
  markers: (value) =>
    (value as Required<DnaTest>['markers'])
      .map((marker) => `${marker.name} ${marker.value}`)
      .join(', '),
  unread: (value) => formatUnreadNodes(value as UnreadNode[]).join('\n'),
  primaryNameId: (value, { knownFields }) =>
    ['given', 'surnamePrefix', 'surname']
      .map((part) => knownFields[`names/${value}/${part}`])
      .filter(Boolean)
      .join(' '),
  eventId: (value, context) =>
    [
      getEventLabelById(String(value), context),
      formatGenDate(context.knownFields[`events/${value}/date`], context),
    ]
      .filter(Boolean)
      .join(', '),
};

export function isPointerPath(path: string): boolean {
  return POINTER_FIELDS.has(parseFieldPath(path).name);
}

function getEmptyTextKey(fieldName: string): string {
  if (fieldName === 'hiddenFromExport') return 'changes:value.no';
  return fieldName === 'id' ? 'changes:value.absent' : 'changes:value.empty';
}

/** Words a stored value. Returns undefined for a structure without wording, such as a chart's layout. */
export function formatFieldValue(
  path: string,
  value: Json,
  context: FieldContext,
): string | undefined {
  const { t } = context.locale;
  const { name, collection = context.kind } = parseFieldPath(path);
  if (value === null) return t(getEmptyTextKey(name));
  if (POINTER_FIELDS.has(name)) return getRecordTitle(String(value), context.states, t);
  const formatValue = FORMATTERS[name];
  if (formatValue) return formatValue(value, context) || t('changes:value.missing');
  if (typeof value === 'object') return undefined;
  if (typeof value === 'boolean') return t(value ? 'changes:value.yes' : 'changes:value.no');
  if (collection === 'report' && name === 'type')
    return t(`reports:type.${value}.name`, { defaultValue: startCase(String(value)) });
  const enumTextKey = ENUM_TEXT_KEYS[`${collection}.${name}`];
  return enumTextKey
    ? t(`${enumTextKey}.${value}`, { defaultValue: startCase(String(value)) })
    : String(value);
}
