import { sql } from 'kysely';
import pg from 'pg';

import { withDatabase } from './connectDatabase';
import { pingDatabase } from './pingDatabase';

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

async function checkDatabaseExists(databaseUrl: string): Promise<boolean> {
  try {
    await withDatabase(databaseUrl, pingDatabase);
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
