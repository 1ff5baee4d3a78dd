import type { Locale } from '../i18n/locale';
import type { EventType } from '../model/event';
import { getEventLabel } from '../model/event-label';
import type { RecordKind } from '../model/record';
import type { FieldMap } from '../store/fields';
import { getRecordTitle, type StatesById } from './record-titles';

/** What wording the fields of one ChangeLog entry needs. */
export interface FieldContext {
  kind: RecordKind;
  /** The record's fields, including those that the entry removed. */
  knownFields: FieldMap;
  states: StatesById;
  locale: Locale;
}

export interface FieldPath {
  name: string;
  /** The path of the item that holds the field, with its trailing slash. Empty for the record. */
  itemPrefix: string;
  /** The collection of that item. */
  collection?: string;
}

export function parseFieldPath(path: string): FieldPath {
  const nameIndex = path.lastIndexOf('/') + 1;
  return {
    name: path.slice(nameIndex),
    itemPrefix: path.slice(0, nameIndex),
    collection: path.split('/').at(-3),
  };
}

export function getEventLabelById(eventId: string, { knownFields, locale }: FieldContext): string {
  const type = knownFields[`events/${eventId}/type`] as EventType | null;
  const customLabel = knownFields[`events/${eventId}/customLabel`]?.toString();
  return type ? getEventLabel({ type, customLabel }, locale.t) : locale.t('changes:item.events');
}

function getItemLabel(collection: string, itemId: string, context: FieldContext): string {
  if (collection === 'events') return getEventLabelById(itemId, context);
  const { t } = context.locale;
  return t(`changes:item.${collection}`, {
    name: collection === 'children' ? getRecordTitle(itemId, context.states, t) : undefined,
    defaultValue: t('changes:item.other'),
  });
}

/** Words a path such as `events/3/citations/1/page` as "Birth › Citation › Page". */
export function getFieldLabel(path: string, context: FieldContext): string {
  const { t } = context.locale;
  const segments = path.split('/');
  const labels: string[] = [];
  for (let index = 0; index + 2 < segments.length; index += 2)
    labels.push(getItemLabel(segments[index], segments[index + 1], context));
  const { name } = parseFieldPath(path);
  if (name !== 'id')
    labels.push(t(`changes:field.${name}`, { defaultValue: t('changes:field.other') }));
  return labels.join(' › ');
}
