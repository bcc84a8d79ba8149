import { sql } from 'kysely';
import pg from 'pg';

import { connectDatabase, type Database } from './connectDatabase';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNDEFINED_DATABASE_CODE = '3D000';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of the database `databaseName` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${encodeURIComponent(databaseName)}`;
  return url.href;
}

/** Runs `operation` on a connection pool that is closed afterwards. */
export async function withDatabase<Result>(
  databaseUrl: string,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = connectDatabase(databaseUrl);
  try {
    return await operation(database);
  } finally {
    await database.destroy();
  }
}

async function checkDatabaseExists(databaseUrl: string): Promise<boolean> {
  try {
    await withDatabase(databaseUrl, (database) => sql`SELECT 1`.execute(database));
    return true;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE_CODE) return false;
    throw error;
  }
}

/** Requires the CREATEDB privilege only if the database is missing. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (await checkDatabaseExists(databaseUrl)) return;
  const databaseName = sql.id(getDatabaseName(databaseUrl));
  await withDatabase(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), (database) =>
    sql`CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8'`.execute(database),
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const databaseName = sql.id(getDatabaseName(databaseUrl));
  await withDatabase(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
    async (database) => {
      // WITH (FORCE) is refused while an autovacuum worker is connected, unless the role is a superuser.
      await sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = ${getDatabaseName(databaseUrl)} AND usename = current_user
    `.execute(database);
      await sql`DROP DATABASE IF EXISTS ${databaseName}`.execute(database);
    },
  );
}
