import type { Translate } from '../i18n/locale';
import type { Block, Cell, Column } from './document';
import type { ReportContext } from './report-type';

const COLUMN_KINDS: Record<string, Column['kind']> = {
  number: 'number',
  count: 'number',
  share: 'number',
  childCount: 'number',
  eventCount: 'number',
  citationCount: 'number',
  day: 'number',
  year: 'number',
  yearsAgo: 'number',
  bar: 'bar',
};

/** The cell of each column of a list, by column id. */
export type CellGetters<Item> = Record<string, (item: Item, context: ReportContext) => Cell>;

export function createColumns(ids: readonly string[], t: Translate): Column[] {
  return ids.map((id) => ({
    id,
    title: id === 'bar' ? '' : t(`reports:part.${id}`),
    kind: COLUMN_KINDS[id],
    isLong: id === 'citedBy',
  }));
}

/** Builds the chosen sections in the chosen order, which also numbers their source notes in that order. */
export function buildSections(
  { parts }: ReportContext,
  builders: Record<string, () => Block[]>,
): Block[] {
  return parts.flatMap((id) => builders[id]());
}
