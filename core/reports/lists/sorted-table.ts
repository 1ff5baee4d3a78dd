import type { Job } from '../../jobs/job';
import { forEachInJob, sortInJob } from '../../jobs/job-collections';
import { createHeading, type Block, type ReportContent, type Row, type RowLink } from '../document';
import { createColumns, type CellGetters } from '../parts';
import type { ReportContext } from '../report-type';

export interface ListItem {
  sortKey: string | number;
  /** The heading above the item. `sortKey` must keep the items of a group together. */
  group?: string;
  link?: RowLink;
}

/** Sorts `items` and returns them in the chosen columns: one table, or one for each group. */
export async function buildSortedTables<Item extends ListItem>(
  items: readonly Item[],
  cellGetters: CellGetters<Item>,
  context: ReportContext,
  job: Job,
): Promise<ReportContent> {
  const columns = createColumns(context.parts, context.locale.t);
  const getters = context.parts.map((id) => cellGetters[id]);
  const sortedItems = await sortInJob(items, job.createSubJob(0, 0.3));
  const blocks: Block[] = [];
  let rows: Row[] = [];
  await forEachInJob(sortedItems, job.createSubJob(0.3, 1), (item, index) => {
    if (index === 0 || item.group !== sortedItems[index - 1].group) {
      rows = [];
      if (item.group) blocks.push(createHeading(item.group));
      blocks.push({ type: 'table', columns, rows });
    }
    rows.push({ cells: getters.map((getCell) => getCell(item, context)), link: item.link });
  });
  return { blocks, entryCount: items.length };
}
