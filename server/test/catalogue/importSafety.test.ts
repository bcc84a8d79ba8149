import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';

import { sql } from 'kysely';

import { waitUntil } from '../support/waitUntil';
import { formatDump, formatFeed, OTHER_BARCODE, setUpCatalogue } from './catalogueFixture';

const COMMAND_PATH = fileURLToPath(new URL('../../src/cli/importCatalogue.ts', import.meta.url));
const NEW_FEED = formatFeed([{ price: '9.00 EUR' }, { gtin: OTHER_BARCODE }]);

const { database, databaseUrl, writeInput, importFile, importFeed, findProduct, findOffers } =
  await setUpCatalogue();

async function listPrices(): Promise<number[]> {
  return (await findOffers()).map(({ priceMinor }) => priceMinor);
}

async function spawnFeedImport(content: string) {
  const options = ['--format', 'merchant', '--retailer', 'Corner Shop'];
  const path = await writeInput('feed.tsv', content);
  const child = spawn(process.execPath, ['--import', 'tsx', COMMAND_PATH, ...options, path], {
    env: { ...process.env, DATABASE_URL: databaseUrl, DEBUG: '' },
  });
  return { child, exit: once(child, 'exit') };
}

async function countLockWaiters(): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
  `.execute(database);
  return rows[0]?.count ?? 0;
}

/** Runs `operation` while an import of `NEW_FEED` is blocked in the middle of its merge. */
async function runDuringMerge(operation: (kill: () => Promise<unknown>) => Promise<void>) {
  const { exit } = await database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('offers').selectAll().forUpdate().execute();
    const command = await spawnFeedImport(NEW_FEED);
    await waitUntil(
      'the import waits for the row lock',
      async () => (await countLockWaiters()) > 0,
    );
    await operation(() => {
      command.child.kill('SIGKILL');
      return command.exit;
    });
    return command;
  });
  await exit;
}

describe('a refused feed leaves the previous offers', () => {
  const cases: [description: string, content: string | Buffer, expectedMessage: RegExp][] = [
    ['truncated gzip', gzipSync(NEW_FEED).subarray(0, -20), /truncated or corrupt gzip/],
    ['truncated text', NEW_FEED.slice(0, -30), /truncated: line 3/],
    ['an unclosed quote', `${NEW_FEED}id\t"Oat`, /truncated or malformed/],
    ['no valid rows', formatFeed([{ price: 'ask' }]), /no valid rows.*\n.*not an amount \(line 2/],
    ['only a header', 'title\tlink\tprice\n', /no valid rows/],
    ['an empty file', '', /is empty/],
    ['another format', 'code\ttitle\n1\tOat bar\n', /lacks these columns: link, price/],
    ['a repeated column', 'title\tlink\tprice\tprice\n', /column price twice/],
  ];
  for (const [description, content, expectedMessage] of cases) {
    it(`with ${description}`, async () => {
      await importFeed([{}]);
      await assert.rejects(importFile('merchant', content), expectedMessage);
      assert.deepEqual(await listPrices(), [250]);
    });
  }
});

describe('a product dump', () => {
  it('adds nothing if its last record is incomplete', async () => {
    const dump = formatDump([{}, { code: OTHER_BARCODE }]).slice(0, -10);
    await assert.rejects(importFile('off-jsonl', dump), /truncated: line 2/);
    assert.equal(await findProduct(), null);
  });

  it('is refused, with the fields named, if it is in another format', async () => {
    await assert.rejects(
      importFile('off-jsonl', NEW_FEED),
      /lacks these fields: code, product_name/,
    );
  });
});

describe('the import command', () => {
  it('lets lookups answer with the previous offers until it commits', async () => {
    await importFeed([{}]);
    await runDuringMerge(async () => assert.deepEqual(await listPrices(), [250]));
    assert.deepEqual(await listPrices(), [900]);
  });

  it('changes nothing if it is killed during the merge', async () => {
    await importFeed([{}]);

    await runDuringMerge(async (kill) => void (await kill()));

    // This import waits for the killed one's transaction to end.
    assert.equal((await importFeed([{}])).unchangedCount, 1);
    assert.equal(await findProduct(OTHER_BARCODE), null);
  });

  it('ends with the counts, reasons and example lines', async () => {
    const { child } = await spawnFeedImport(formatFeed([{}, { price: 'ask' }]));
    assert.equal(
      await text(child.stdout),
      'Added 1, updated 0, unchanged 0, removed 0, skipped 1.\n' +
        '  Skipped: 1 × the price is not an amount (line 3: "ask")\n',
    );
  });

  it('exits with code 1 and one line for a refused file', async () => {
    const { child, exit } = await spawnFeedImport('');
    assert.match(await text(child.stderr), /^\S+ is empty\.\n$/);
    assert.deepEqual(await exit, [1, null]);
  });
});
