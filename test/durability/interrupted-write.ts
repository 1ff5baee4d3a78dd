// Runs one write against the database file and kills its own process in the middle of it.
import { openNodeStore } from '@kinbough/dev/node/node-store';
import { openSqliteConnection } from '@kinbough/dev/node/sqlite-connection';
import { WRITES } from './writes';

const [databasePath, writeName, completedStepCount] = process.argv.slice(2);
const connection = openSqliteConnection(databasePath);
let remainingStepCount = Number(completedStepCount);

async function executeStatement(sql, params) {
  await connection.executeStatement(sql, params);
  // At this point the records are written and their ChangeLog entry is not.
  if (sql.includes('INTO record_index') && remainingStepCount-- === 0)
    process.kill(process.pid, 'SIGKILL');
}

await WRITES[writeName](await openNodeStore({ connection: { ...connection, executeStatement } }));
