import { Migrator, type Migration } from 'kysely';

import type { QueryExecutor } from './connectDatabase';
import { catalogueMigration } from './migrations/0001-catalogue';

/** Applied in the order of their names. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-catalogue': catalogueMigration,
};

/** Applies the pending migrations in one transaction. Concurrent callers wait for one another. */
export async function migrateDatabase(database: QueryExecutor): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error !== undefined) throw error;
}
