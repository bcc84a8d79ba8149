import { Migrator, type Migration } from 'kysely';

import type { QueryExecutor } from './connectDatabase';
import { catalogueMigration } from './migrations/0001-catalogue';
import { visualIndexMigration } from './migrations/0002-visual-index';

/** Applied in the order of their names. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-catalogue': catalogueMigration,
  '0002-visual-index': visualIndexMigration,
};

function createMigrator(database: QueryExecutor): Migrator {
  return new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
}

/** Applies the pending migrations in one transaction. Concurrent callers wait for one another. */
export async function migrateDatabase(database: QueryExecutor): Promise<void> {
  const { error } = await createMigrator(database).migrateToLatest();
  if (error !== undefined) throw error;
}

/** Returns the names of the migrations that have not been applied. Changes nothing. */
export async function listPendingMigrations(database: QueryExecutor): Promise<string[]> {
  const migrations = await createMigrator(database).getMigrations();
  return migrations.filter(({ executedAt }) => executedAt === undefined).map(({ name }) => name);
}
