import { MAX_DAY, MIN_DAY, type DayRange } from '../dates/day-range';
import { selectJson, type SqlReader } from './database';
import { selectIndexPages } from './record-pages';

export interface IndexedName {
  id: string;
  /** All of the person's names, folded. */
  searchText: string;
  birthDay: number | null;
}

/** Look-ups in the index of persons' names. They parse no record. */
export class NameQueries {
  constructor(
    private readonly reader: SqlReader,
    private readonly treeKey: number,
  ) {}

  /** Returns each folded primary surname once. It seeks from one surname to the next. */
  listSurnames(): Promise<string[]> {
    const selectNextSurname = (lowerBound: string): string =>
      `SELECT substr(sort_name, 1, instr(sort_name || '  ', '  ') - 1) FROM record_index
       WHERE tree_key = ?1 AND kind = 'person' AND sort_name > ${lowerBound} ORDER BY sort_name LIMIT 1`;
    return selectJson(
      this.reader,
      `WITH RECURSIVE surnames (surname) AS (
         SELECT (${selectNextSurname("''")})
         UNION ALL
         SELECT (${selectNextSurname("surname || ' !'")}) FROM surnames WHERE surname IS NOT NULL)
       SELECT json_quote(surname) AS json FROM surnames WHERE surname IS NOT NULL`,
      [this.treeKey],
    );
  }

  /** Yields the indexed name of every person. */
  readNamePages(): AsyncIterable<IndexedName[]> {
    return selectIndexPages<IndexedName>(
      this.reader,
      `SELECT (SELECT json_object('id', records.id, 'searchText', search_text, 'birthDay', birth_day)
               FROM record_index WHERE row_id = records.row_id) AS json
       FROM records WHERE tree_key = ? AND kind = 'person' AND is_visible`,
      [this.treeKey],
    );
  }

  /** Returns the persons with one of `foldedTexts` in a name, born within `birthDays` or undated. */
  async findNames(
    foldedTexts: readonly string[],
    birthDays: DayRange = [MIN_DAY, MAX_DAY],
  ): Promise<IndexedName[]> {
    if (foldedTexts.length === 0) return [];
    return selectJson(
      this.reader,
      `SELECT json_object(
         'id', (SELECT id FROM records WHERE row_id = record_index.row_id),
         'searchText', search_text, 'birthDay', birth_day) AS json
       FROM record_index
       WHERE tree_key = ? AND kind = 'person' AND (birth_day IS NULL OR birth_day BETWEEN ? AND ?)
         AND (${foldedTexts.map(() => 'instr(search_text, ?)').join(' OR ')})`,
      [this.treeKey, ...birthDays, ...foldedTexts],
    );
  }
}
