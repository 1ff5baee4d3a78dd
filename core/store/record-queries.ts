import type { Family } from '../model/family';
import type { Media } from '../model/media';
import type { RecordKind, RecordOfKind, TreeRecord } from '../model/record';
import { foldText } from '../text/fold';
import { selectJson, type SqlReader } from './database';
import { getPointerKeys } from './pointer-keys';
import type { PersonLinkRole } from './record-index';

export const LIST_PAGE_SIZE = 100;

const MAX_SEARCH_TERMS = 12;

export type SortColumn = 'name' | 'birth' | 'death' | 'hidden';

export interface PageRange {
  offset?: number;
  limit?: number;
}

export interface ListQuery extends PageRange {
  /** Every word must occur in one of the record's names, ignoring case and accents. */
  search?: string;
  sortColumn?: SortColumn;
  descending?: boolean;
}

function buildSearchFilter(search = ''): { condition: string; terms: string[] } {
  const terms = foldText(search)
    .split(/[\s,]+/)
    .filter(Boolean)
    .slice(0, MAX_SEARCH_TERMS);
  return { condition: ' AND instr(search_text, ?)'.repeat(terms.length), terms };
}

function buildOrder(sortColumn: SortColumn, descending: boolean): string {
  const direction = descending ? 'DESC' : 'ASC';
  const orders: Record<SortColumn, string> = {
    name: `sort_name ${direction}, birth_day ${direction}`,
    birth: `birth_day ${direction} NULLS LAST, sort_name, row_id`,
    death: `death_day ${direction} NULLS LAST, sort_name, row_id`,
    hidden: `(NOT is_hidden) ${direction}, sort_name, row_id`,
  };
  return orders[sortColumn];
}

/** The indexed look-ups that screens use. None of them loads the whole tree. */
export class RecordQueries {
  constructor(
    private readonly reader: SqlReader,
    private readonly treeKey: number,
  ) {}

  listRecords<Kind extends RecordKind>(
    kind: Kind,
    query: ListQuery = {},
  ): Promise<RecordOfKind<Kind>[]> {
    const { sortColumn = 'name', descending = false, offset = 0, limit = LIST_PAGE_SIZE } = query;
    const { condition, terms } = buildSearchFilter(query.search);
    return selectJson(
      this.reader,
      `SELECT (SELECT record FROM records WHERE row_id = page.row_id) AS json FROM (
         SELECT row_id FROM record_index WHERE tree_key = ? AND kind = ?${condition}
         ORDER BY ${buildOrder(sortColumn, descending)} LIMIT ? OFFSET ?) AS page`,
      [this.treeKey, kind, ...terms, limit, offset],
    );
  }

  async countMatches(kind: RecordKind, search: string): Promise<number> {
    const { condition, terms } = buildSearchFilter(search);
    const [{ matchCount }] = await this.reader.selectRows<{ matchCount: number }>(
      `SELECT count(*) AS matchCount FROM record_index WHERE tree_key = ? AND kind = ?${condition}`,
      [this.treeKey, kind, ...terms],
    );
    return matchCount;
  }

  /** Returns the records that link to any of `personIds` in one of `roles`, ordered by id. */
  getLinkedRecords(
    personIds: readonly string[],
    roles: readonly PersonLinkRole[],
  ): Promise<TreeRecord[]> {
    return selectJson(
      this.reader,
      `SELECT record AS json FROM records WHERE row_id IN (
         SELECT row_id FROM person_links
         WHERE tree_key = ? AND person_id IN (SELECT value FROM json_each(?)) AND role IN (SELECT value FROM json_each(?)))
       ORDER BY id`,
      [this.treeKey, JSON.stringify(personIds), JSON.stringify(roles)],
    );
  }

  /** Returns the families in which any of `personIds` has one of `roles`. */
  async getFamilies(
    personIds: readonly string[],
    roles: readonly ('partner' | 'child')[] = ['partner', 'child'],
  ): Promise<Family[]> {
    return (await this.getLinkedRecords(personIds, roles)).filter(
      (record) => record.kind === 'family',
    );
  }

  /** Returns the media records whose content is `fileKey`. */
  findMediaByFileKey(fileKey: string): Promise<Media[]> {
    return selectJson(
      this.reader,
      `SELECT record AS json FROM records
       WHERE tree_key = ? AND kind = 'media' AND is_visible AND record->>'fileKey' = ?`,
      [this.treeKey, fileKey],
    );
  }

  /** Returns the records that hold `recordId` in a field whose name ends in "Id", ordered by id. */
  findReferrers(
    recordId: string,
    { offset = 0, limit = -1 }: PageRange = {},
  ): Promise<TreeRecord[]> {
    const pointerKey = getPointerKeys(JSON.stringify({ recordId }));
    return selectJson(
      this.reader,
      `SELECT (SELECT record FROM records WHERE row_id = page.row_id) AS json FROM (
         SELECT row_id FROM records INDEXED BY records_by_kind
         WHERE tree_key = ? AND is_visible AND instr(pointer_keys, ?) AND id != ? AND instr(record, ?)
         ORDER BY id LIMIT ? OFFSET ?) AS page`,
      [this.treeKey, pointerKey, recordId, JSON.stringify(recordId), limit, offset],
    );
  }
}
