import type { Database } from './connectDatabase';

/** Throws unless the database answers a query. */
export async function pingDatabase(database: Database): Promise<void> {
  await database.pool.query('SELECT 1');
}
