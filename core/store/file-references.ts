import { RETENTION_MS } from './change-log';
import { selectJson } from './database';
import type { StoreContext } from './store-context';

/** Selects the records of kind ?2 that are visible, in the trash since ?3, or changed by an edit in the log. */
const RESTORABLE_RECORDS = `
  SELECT record FROM records WHERE tree_key = ?1 AND kind = ?2 AND is_visible
  UNION ALL
  SELECT record FROM records WHERE tree_key = ?1 AND kind = ?2 AND trashed_at >= ?3
  UNION ALL
  SELECT record FROM change_log CROSS JOIN json_each(entries) AS entry CROSS JOIN records
  WHERE change_log.tree_key = ?1 AND instr(entries, '"entity":' || json_quote(?2))
    AND entry.value->>'entity' = ?2 AND records.tree_key = ?1 AND records.id = entry.value->>'entityId'`;

/** Finds what can still need a tree's media files. */
export class FileReferences {
  constructor(
    private readonly context: StoreContext,
    private readonly treeKey: number,
  ) {}

  /** Lists the files of the media records that exist, or that the trash or an undo can restore. */
  listMediaFileKeys(): Promise<string[]> {
    return selectJson(
      this.context.database,
      `SELECT DISTINCT record->'fileKey' AS json FROM (${RESTORABLE_RECORDS}) WHERE record->>'fileKey' IS NOT NULL`,
      [this.treeKey, 'media', this.context.getTime() - RETENTION_MS],
    );
  }

  /** Lists the pictures that saved charts hold without a media record. */
  listChartFileKeys(): Promise<string[]> {
    return selectJson(
      this.context.database,
      `SELECT DISTINCT json_quote(field.value) AS json FROM (${RESTORABLE_RECORDS}) CROSS JOIN json_tree(record) AS field
       WHERE field.key = 'localFileKey' AND field.type = 'text'`,
      [this.treeKey, 'chart', this.context.getTime() - RETENTION_MS],
    );
  }

  /** Lists the keys in any field named `fileKey` or `localFileKey` of charts, logged edits and drafts. */
  listOtherFileKeys(): Promise<string[]> {
    return selectJson(
      this.context.database,
      `SELECT DISTINCT json_quote(field.value) AS json FROM (
         SELECT record AS document FROM (${RESTORABLE_RECORDS})
         UNION ALL SELECT entries FROM change_log WHERE tree_key = ?1
         UNION ALL SELECT value FROM tree_values WHERE tree_key = ?1
       ) CROSS JOIN json_tree(document) AS field
       WHERE instr(document, 'ileKey"') AND field.key IN ('fileKey', 'localFileKey') AND field.type = 'text'`,
      [this.treeKey, 'chart', this.context.getTime() - RETENTION_MS],
    );
  }
}
