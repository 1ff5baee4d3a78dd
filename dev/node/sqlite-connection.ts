import {
  PAGE_SIZE_PRAGMA,
  WAL_PRAGMAS,
  type SqlConnection,
  type SqlValue,
} from '@kinbough/core/store/database';
import Sqlite from 'better-sqlite3';
import memoize from 'lodash/memoize';

export interface NodeSqlConnection extends SqlConnection {
  close(): void;
}

/** better-sqlite3 treats `?1` as a parameter named "1". */
function createBindings(sql: string, params: SqlValue[]): unknown[] {
  if (!sql.includes('?1')) return params;
  return [Object.fromEntries(params.map((value, index) => [index + 1, value]))];
}

/** Opens SQLite under Node with the settings that phones use. `path` may be `:memory:`. */
export function openSqliteConnection(path: string): NodeSqlConnection {
  const database = new Sqlite(path);
  database.exec(`${PAGE_SIZE_PRAGMA}; ${WAL_PRAGMAS}; PRAGMA temp_store = MEMORY`);
  const prepareStatement = memoize((sql: string) => database.prepare(sql));
  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async executeStatement(sql, params) {
      prepareStatement(sql).run(...createBindings(sql, params));
    },
    async selectRows<Row>(sql: string, params: SqlValue[]) {
      return prepareStatement(sql).all(...createBindings(sql, params)) as Row[];
    },
    close() {
      database.close();
    },
  };
}
