import { PAGE_SIZE_PRAGMA, type SqlConnection, type SqlValue } from '@kinbough/core/store/database';
import { openDatabaseAsync, type SQLiteOpenOptions, type SQLiteStatement } from 'expo-sqlite';

export async function openSqliteConnection(options?: SQLiteOpenOptions): Promise<SqlConnection> {
  const database = await openDatabaseAsync('kinbough.db', options);
  await database.execAsync(PAGE_SIZE_PRAGMA);
  // A prepared statement starts running without a round trip to SQLite's thread. The app's SQL texts
  // hold no values, so their number is small.
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function selectRows<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
    statementsBySql.set(sql, statement);
    try {
      return await (await statement.executeAsync<Row>(params)).getAllAsync();
    } catch (error) {
      // A failed statement reports its error again when it is next run or finalised.
      statementsBySql.delete(sql);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeStatement(sql, params) {
      await selectRows(sql, params);
    },
    selectRows,
  };
}
