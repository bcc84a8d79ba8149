import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, rmSync, watch } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';

import { sql } from 'kysely';

import { buildImageUpload } from '../support/imageUpload';
import { spawnServer, waitUntilHealthy } from '../support/serverProcess';
import { createTestDatabase } from '../support/testDatabase';
import { encodeJpeg, renderTransparentText } from './sampleImages';
import { BARCODE, buildJsonPost } from './stubApp';

const PRIVATE_WORD = 'marmalade';
const PRIVATE_TEXT = `The ${PRIVATE_WORD} is hidden in the kitchen`;
const CLIENT_ADDRESS = '192.0.2.77';
const REQUEST_LOG_FIELDS = 'durationMs,hostname,level,method,pid,route,status,time';

/** tsx caches compiled source code here. */
const isCompilerCache = (name: string): boolean => name.startsWith('tsx-');

const { database, databaseUrl, close: closeDatabase } = await createTestDatabase();
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'siskin-privacy-'));
const photo = await encodeJpeg(await renderTransparentText(PRIVATE_TEXT));

/** Every endpoint, with the expected status, for both accepted and refused requests. */
const REQUESTS: [path: string, status: number, options?: RequestInit][] = [
  ['/languages', 200],
  [`/product/${BARCODE}`, 200],
  [`/product/${BARCODE}9x`, 400],
  [`/offers?barcode=${BARCODE}`, 200],
  [`/offers?label=${PRIVATE_WORD}`, 200],
  [`/images/${PRIVATE_WORD}`, 404],
  [`/${PRIVATE_WORD}/${BARCODE}`, 404],
  ['/ocr', 200, buildImageUpload(photo)],
  ['/ocr', 415, buildImageUpload(Buffer.from(PRIVATE_TEXT))],
  ['/visual', 200, buildImageUpload(photo)],
  ['/visual', 415, buildImageUpload(photo.subarray(0, photo.length / 2))],
  ['/coins', 200, buildImageUpload(photo, { currency: 'USD' })],
  ['/coins', 400, buildImageUpload(photo, { currency: PRIVATE_WORD })],
  ['/translate', 200, buildJsonPost({ text: PRIVATE_TEXT, from: 'en', to: 'es' })],
  ['/translate', 400, buildJsonPost({ text: PRIVATE_TEXT, from: 'en', to: 'xx' })],
  ['/translate', 400, { ...buildJsonPost(null), body: PRIVATE_TEXT }],
];

async function dumpDatabase(): Promise<unknown> {
  const dump = sql`SELECT database_to_xml(nulls => true, tableforest => false, targetns => '')`;
  return (await dump.execute(database)).rows;
}

async function sendRequest(url: string, status: number, options?: RequestInit): Promise<void> {
  const headers = new Headers(options?.headers);
  headers.set('X-Forwarded-For', CLIENT_ADDRESS);
  const response = await fetch(url, { ...options, headers });
  assert.equal(response.status, status, `${url}: ${await response.text()}`);
}

describe('after requests to every endpoint', () => {
  const temporaryFileNames = new Set<string>();
  let initialDump: unknown;
  let finalDump: unknown;
  let log: string;

  const watcher = watch(temporaryDirectory, (_event, name) => temporaryFileNames.add(String(name)));
  const server = spawnServer({
    DATABASE_URL: databaseUrl,
    TMPDIR: temporaryDirectory,
    TRUSTED_PROXIES: '127.0.0.1',
    WORKER_COUNT: '1',
  });

  before(async () => {
    const url = await server.waitForUrl();
    await waitUntilHealthy(url);
    initialDump = await dumpDatabase();
    for (const [path, status, options] of REQUESTS) await sendRequest(url + path, status, options);
    finalDump = await dumpDatabase();

    // PostgreSQL now fails with: invalid input syntax for type integer: "<the requested id>".
    await sql`ALTER TABLE images RENAME id TO old_id; ALTER TABLE images ADD id integer`.execute(
      database,
    );
    await sendRequest(`${url}/images/${PRIVATE_WORD}`, 500);

    process.kill(server.processId, 'SIGTERM');
    await server.exit;
    log = server.readOutput();
  });

  after(async () => {
    watcher.close();
    await server.close();
    await closeDatabase();
    rmSync(temporaryDirectory, { recursive: true });
  });

  it('has logged no barcode, text, file name or client address', () => {
    assert.doesNotMatch(
      log,
      new RegExp(`${BARCODE}|${PRIVATE_WORD}|photo.jpg|${CLIENT_ADDRESS}`, 'i'),
    );
  });

  it('has logged only the method, route pattern, status and duration of each request', () => {
    const requestLines = log.split('\n').filter((line) => line.includes('"method"'));
    const fieldLists = requestLines.map((line) => Object.keys(JSON.parse(line)).sort().join());
    assert.ok(fieldLists.length > REQUESTS.length);
    assert.deepEqual(new Set(fieldLists), new Set([REQUEST_LOG_FIELDS]));
  });

  it('has logged no image, neither as bytes nor as text', () => {
    const jpegPrefix = photo.subarray(0, 3);
    const encodings = [
      'JFIF',
      jpegPrefix.toString('base64'),
      jpegPrefix.toString('hex'),
      jpegPrefix.join(),
    ];
    assert.deepEqual(
      encodings.filter((encoding) => log.includes(encoding)),
      [],
    );
  });

  it('has changed nothing in the database', () => {
    assert.deepEqual(finalDump, initialDump);
  });

  it('has created no temporary file, even briefly', () => {
    const names = [...temporaryFileNames, ...readdirSync(temporaryDirectory)];
    assert.deepEqual(
      names.filter((name) => !isCompilerCache(name)),
      [],
    );
  });
});
