import { Migrator, type Migration } from 'kysely';
import type { Database } from './connection';
import { accountsAndSync } from './migrations/001-accounts-and-sync';
import { websites } from './migrations/002-websites';
import { research } from './migrations/003-research';

/** Migrations run in the order of their names. Released ones never change. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts-and-sync': accountsAndSync,
  '002-websites': websites,
  '003-research': research,
};

/** Kysely holds a lock while it migrates, so servers may start at the same time. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
