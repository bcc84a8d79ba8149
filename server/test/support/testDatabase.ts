import { randomBytes } from 'node:crypto';

import { readDatabaseUrl } from '../../src/config';
import { connectDatabase, type Database } from '../../src/database/connectDatabase';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../src/database/createDatabase';
import { migrateDatabase } from '../../src/database/migrateDatabase';

export interface TestDatabase {
  database: Database;
  databaseUrl: string;
  /** Closes the pool and drops the database. */
  close(): Promise<void>;
}

/** Creates a migrated, empty database with a random name on the server of DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `siskin_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(readDatabaseUrl(process.env), databaseName);
  await createDatabaseIfMissing(databaseUrl);
  const database = connectDatabase(databaseUrl);
  await migrateDatabase(database);
  return {
    database,
    databaseUrl,
    async close() {
      await database.destroy();
      await dropDatabase(databaseUrl);
    },
  };
}
