import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { DatabaseSchema } from './schema';

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 5_000;

/** The database or one of its transactions. */
export type QueryExecutor = Kysely<DatabaseSchema>;

/** Kysely, and its pool for what Kysely lacks: prepared statements and COPY. */
export type Database = QueryExecutor & { readonly pool: pg.Pool };

// A lost connection rejects its pending query and leaves the pool, which opens another on demand.
// It also emits 'error', and an 'error' event without a listener terminates the process.
function ignoreConnectionError(): void {}

/** Creates a connection pool. No connection is opened before the first query. */
export function connectDatabase(databaseUrl: string): Database {
  const types = new pg.TypeOverrides();
  // Every bigint in the schema is a count or a price, below Number.MAX_SAFE_INTEGER.
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  const kysely = new Kysely<DatabaseSchema>({ dialect: new PostgresDialect({ pool }) });
  // Kysely ends the pool only if it has run a query itself.
  return Object.assign(kysely, { pool, destroy: () => pool.end() });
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
