import type { SqlConnection } from '@kinbough/core/store/database';
import { openDatabaseAsync } from 'expo-sqlite';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('kinbough.db');
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeStatement(sql, params) {
      await database.runAsync(sql, params);
    },
    selectRows: (sql, params) => database.getAllAsync(sql, params),
  };
}
