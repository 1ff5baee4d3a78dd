import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResult } from 'pg';

/** Returns the address of the database `name` on the PostgreSQL server that `POSTGRES_URL` names. */
function getDatabaseUrl(name: string): string {
  const defaultUrl = `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432`;
  const url = new URL(process.env.POSTGRES_URL ?? defaultUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function runSql(url: string, sql: string, values?: unknown[]): Promise<QueryResult> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

/** Creates the database `name` unless it exists, and returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  const adminUrl = getDatabaseUrl('postgres');
  try {
    const existing = await runSql(adminUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [name]);
    if (existing.rowCount === 0)
      await runSql(adminUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  } catch (error) {
    throw new Error(
      `Cannot create the database ${name} at ${new URL(adminUrl).host} (${String(error)}). ` +
        'Start PostgreSQL, or set POSTGRES_URL to postgres://user:password@host:port for a user who may create databases.',
    );
  }
  return getDatabaseUrl(name);
}

export interface TemporaryDatabase {
  url: string;
  dropDatabase(): Promise<void>;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `kinbough_test_${randomBytes(6).toString('hex')}`;
  return {
    url: await ensureDatabase(name),
    async dropDatabase() {
      await runSql(getDatabaseUrl('postgres'), `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
