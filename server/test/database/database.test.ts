import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { after, describe, it } from 'node:test';

import { sql } from 'kysely';

import { withDatabase } from '../../src/database/connectDatabase';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../src/database/createDatabase';
import { describeConnectionError } from '../../src/database/describeConnectionError';
import { listPendingMigrations, migrateDatabase } from '../../src/database/migrateDatabase';
import { pingDatabase } from '../../src/database/pingDatabase';
import { createTestDatabase } from '../support/testDatabase';
import { waitUntil } from '../support/waitUntil';

const { database, databaseUrl, close } = await createTestDatabase();
after(close);

const otherUrl = replaceDatabaseName(databaseUrl, `${new URL(databaseUrl).pathname.slice(1)} "b"`);

function describePingFailure(url: string): Promise<string> {
  return withDatabase(url, pingDatabase).then(() => 'no failure', describeConnectionError);
}

/** Ends the pool's connections from the server side, as a restart of PostgreSQL does. */
async function terminateConnections(): Promise<void> {
  await withDatabase(databaseUrl, (other) =>
    sql`
      SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
      WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
    `.execute(other),
  );
}

describe('the connection pool', () => {
  it('reconnects after its idle connections are lost', async () => {
    await pingDatabase(database);
    await terminateConnections();
    await waitUntil('the pool is empty', () => database.pool.totalCount === 0);

    await assert.doesNotReject(pingDatabase(database));
  });

  it('fails only the transaction whose connection is lost', async () => {
    await assert.rejects(database.transaction().execute(terminateConnections));
    await assert.doesNotReject(pingDatabase(database));
  });
});

describe('migrations', () => {
  it('are all pending in a new database, and none after concurrent runs', async (context) => {
    await createDatabaseIfMissing(otherUrl);
    context.after(() => dropDatabase(otherUrl));
    assert.ok((await withDatabase(otherUrl, listPendingMigrations)).includes('0001-catalogue'));

    await Promise.all([
      withDatabase(otherUrl, migrateDatabase),
      withDatabase(otherUrl, migrateDatabase),
    ]);

    assert.deepEqual(await withDatabase(otherUrl, listPendingMigrations), []);
  });
});

describe('createDatabaseIfMissing', () => {
  it('leaves an existing database as it is', async () => {
    await createDatabaseIfMissing(databaseUrl);
    assert.deepEqual(await listPendingMigrations(database), []);
  });
});

describe('describeConnectionError', () => {
  it('says how to create a missing database', async () => {
    assert.match(await describePingFailure(otherUrl), /^The database .* `npm run db:migrate`.*$/);
  });

  it('says to start an unreachable server, without the password', async () => {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await once(server.close(), 'close');

    const message = await describePingFailure(`postgres://user:secret@127.0.0.1:${port}/siskin`);

    assert.match(message, /^PostgreSQL is not reachable\. Start it.*$/);
    assert.doesNotMatch(message, /secret/);
  });

  it("keeps any other error's message", () => {
    assert.equal(describeConnectionError(new Error('The file is empty.')), 'The file is empty.');
  });
});
