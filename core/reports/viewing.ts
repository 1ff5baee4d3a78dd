import uniq from 'lodash/uniq';
import type { Job } from '../jobs/job';
import { forEachInJob } from '../jobs/job-collections';
import { foldText } from '../text/fold';
import type { Block, Cell, Heading, Row, RowLink } from './document';
import { toInlines, toPlainText, toSpan } from './rich-text';

/** Returns the row's own link, or else one to the persons that it names. */
export function getRowLink({ cells, link }: Row): RowLink | undefined {
  if (link) return link;
  const personIds = uniq(
    cells.flatMap(toInlines).flatMap((inline) => toSpan(inline).personId ?? []),
  );
  return personIds.length > 0 ? { type: 'persons', personIds } : undefined;
}

/** Keeps the rows and paragraphs that contain every word of `search`, each under its nearest heading. */
export async function searchBlocks(
  blocks: readonly Block[],
  search: string,
  job: Job,
): Promise<Block[]> {
  const words = foldText(search).split(/\s+/);
  const isMatch = (cells: Cell[]): boolean => {
    const text = foldText(cells.map(toPlainText).join(' '));
    return words.every((word) => text.includes(word));
  };

  const matches: Block[] = [];
  let pendingHeading: Heading | undefined;
  const addMatch = (block: Block): void => {
    if (pendingHeading && pendingHeading !== block) matches.push(pendingHeading);
    pendingHeading = undefined;
    matches.push(block);
  };
  for (const block of blocks) {
    if (block.type === 'heading') pendingHeading = block;
    if ('text' in block && isMatch([block.text])) addMatch(block);
    if (block.type === 'table') {
      const rows: Row[] = [];
      await forEachInJob(block.rows, job, (row) => isMatch(row.cells) && rows.push(row));
      if (rows.length > 0) addMatch({ ...block, rows });
    }
    if (job.shouldYield()) await job.reportProgress(0);
  }
  return matches;
}
