import { resolve } from 'node:path';

import { Command, InvalidArgumentError, Option } from 'commander';

import { DEFAULT_DOWNLOAD_POLICY } from '../catalogue/images/downloadImage';
import { formatProblem, type ImportSummary } from '../catalogue/import/importReport';
import { IMPORT_FORMATS, importCatalogue, type ImportOptions } from '../catalogue/importCatalogue';
import { isCurrencyCode } from '../catalogue/values/price';
import { readDatabaseUrl, readModelDirectory } from '../config';
import { withDatabase } from '../database/connectDatabase';
import { createDatabaseIfMissing } from '../database/createDatabase';
import { migrateDatabase } from '../database/migrateDatabase';
import { runCommand } from './runCommand';

type CommandOptions = Omit<ImportOptions, 'database' | 'path' | 'modelDirectory'> & {
  downloadImages?: boolean;
};

function parseName(text: string): string {
  if (text.trim() === '') throw new InvalidArgumentError('Expected a name.');
  return text.trim();
}

function parseCountry(text: string): string {
  if (!/^[a-z]{2}$/i.test(text)) throw new InvalidArgumentError('Expected a code such as DE.');
  return text.toUpperCase();
}

function parseCurrency(text: string): string {
  const currency = text.toUpperCase();
  if (!isCurrencyCode(currency)) throw new InvalidArgumentError('Expected a code such as EUR.');
  return currency;
}

function printSummary(summary: ImportSummary): void {
  console.log(
    `Added ${summary.addedCount}, updated ${summary.updatedCount}, ` +
      `unchanged ${summary.unchangedCount}, removed ${summary.removedCount}, ` +
      `skipped ${summary.skippedCount}.`,
  );
  for (const problem of summary.skipReasons) console.log(`  Skipped: ${formatProblem(problem)}`);
  for (const problem of summary.warnings) console.log(`  Warning: ${formatProblem(problem)}`);
}

async function runImport(path: string, options: CommandOptions): Promise<void> {
  const databaseUrl = readDatabaseUrl(process.env);
  await createDatabaseIfMissing(databaseUrl);
  await withDatabase(databaseUrl, async (database) => {
    await migrateDatabase(database);
    const summary = await importCatalogue({
      ...options,
      database,
      // npm runs a script in the repository root, and INIT_CWD is where the operator ran npm.
      path: resolve(process.env.INIT_CWD ?? '', path),
      modelDirectory: readModelDirectory(process.env),
      downloadPolicy: options.downloadImages ? DEFAULT_DOWNLOAD_POLICY : undefined,
      onProgress: console.error,
    });
    printSummary(summary);
  });
}

const command = new Command('npm run catalogue:import --')
  .description('Imports products, offers or images into the database at DATABASE_URL.')
  .argument('<path>', 'a plain or gzip file; a directory for usda and the image formats')
  .addOption(
    new Option('--format <format>', 'the input format')
      .choices(IMPORT_FORMATS)
      .makeOptionMandatory(),
  )
  .option('--retailer <name>', 'the retailer whose offers the feed replaces', parseName)
  .option('--country <code>', 'the country whose delivery prices apply', parseCountry)
  .option('--currency <code>', 'the currency of prices that name none', parseCurrency)
  .addOption(
    new Option('--decimal-separator <character>', 'decides prices such as 1,299').choices([
      '.',
      ',',
    ]),
  )
  .option('--encoding <label>', 'the text encoding, if it is not UTF-8')
  .option('--data-source <name>', 'the credit shown with the products or images', parseName)
  .option('--download-images', 'download the image URLs of products that have no image')
  .action(runImport);

await runCommand(() => command.parseAsync());
