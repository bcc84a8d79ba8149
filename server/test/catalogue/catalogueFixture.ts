import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, beforeEach } from 'node:test';

import { sql } from 'kysely';
import sharp from 'sharp';

import { createCatalogue } from '../../src/catalogue/createCatalogue';
import type { ImportSummary } from '../../src/catalogue/import/importReport';
import { importCatalogue, type ImportOptions } from '../../src/catalogue/importCatalogue';
import { createTestDatabase } from '../support/testDatabase';

export const OFFER_MAX_AGE_DAYS = 14;
export const BARCODE = '4000000000013';
export const OTHER_BARCODE = '4000000000020';

type FeedRow = Record<string, string>;
type ExtraOptions = Partial<ImportOptions>;

/** Formats `rows` as a tab-separated Merchant feed, with valid defaults for the required columns. */
export function formatFeed(rows: FeedRow[]): string {
  const fullRows = rows.map((row, index): FeedRow => ({
    id: `item-${index}`,
    title: 'Oat bar',
    link: `https://example.com/${index}`,
    price: '2.50 EUR',
    gtin: BARCODE,
    ...row,
  }));
  const columns = [...new Set(fullRows.flatMap(Object.keys))];
  const lines = [columns, ...fullRows.map((row) => columns.map((column) => row[column] ?? ''))];
  return lines.map((cells) => `${cells.join('\t')}\n`).join('');
}

/** Formats `records` as an Open Food Facts dump, with a default barcode and name. */
export function formatDump(records: object[]): string {
  return records
    .map((record) => `${JSON.stringify({ code: BARCODE, product_name: 'Oat bar', ...record })}\n`)
    .join('');
}

export function drawImage(colour: string, width = 40): Promise<Buffer> {
  return sharp({ create: { width, height: width / 2, channels: 3, background: colour } })
    .png()
    .toBuffer();
}

export function listReasons(problems: ImportSummary['warnings']): string[] {
  return problems.map(({ reason }) => reason);
}

/** Gives a test file one database, which is emptied before each test. */
export async function setUpCatalogue() {
  const { database, databaseUrl, close } = await createTestDatabase();
  const directory = await mkdtemp(join(tmpdir(), 'siskin-catalogue-'));
  const catalogue = createCatalogue({ database, offerMaxAgeDays: OFFER_MAX_AGE_DAYS });
  beforeEach(async () => {
    await sql`
      DELETE FROM retailers; DELETE FROM offer_terms; DELETE FROM pending_images; DELETE FROM products
    `.execute(database);
  });
  after(async () => {
    await close();
    await rm(directory, { recursive: true });
  });

  async function writeInput(name: string, content: string | Buffer): Promise<string> {
    const path = join(await mkdtemp(join(directory, 'input-')), name);
    await writeFile(path, content);
    return path;
  }

  function importPath(format: ImportOptions['format'], path: string, options?: ExtraOptions) {
    return importCatalogue({ database, format, path, modelDirectory: directory, ...options });
  }

  async function importFile(
    format: ImportOptions['format'],
    content: string | Buffer,
    options?: ExtraOptions,
  ) {
    const retailer = format === 'merchant' ? 'Corner Shop' : undefined;
    return importPath(format, await writeInput('input', content), { retailer, ...options });
  }

  async function importDirectory(
    format: ImportOptions['format'],
    files: Record<string, string | Buffer>,
    options?: ExtraOptions,
  ) {
    const path = await mkdtemp(join(directory, 'input-'));
    for (const [name, content] of Object.entries(files)) await writeFile(join(path, name), content);
    return importPath(format, path, options);
  }

  return {
    database,
    databaseUrl,
    catalogue,
    writeInput,
    importFile,
    importDirectory,
    importFeed: (rows: FeedRow[], options?: ExtraOptions) =>
      importFile('merchant', formatFeed(rows), options),
    importDump: (records: object[], options?: ExtraOptions) =>
      importFile('off-jsonl', formatDump(records), options),
    findProduct: (barcode = BARCODE) => catalogue.findProduct(barcode),
    findOffers: (barcode = BARCODE) => catalogue.findOffers({ barcode }),
    findOffer: async () => (await catalogue.findOffers({ barcode: BARCODE }))[0],
  };
}
