import { readDatabaseUrl } from '../config';
import { withDatabase } from '../database/connectDatabase';
import { createDatabaseIfMissing } from '../database/createDatabase';
import { migrateDatabase } from '../database/migrateDatabase';
import { runCommand } from './runCommand';

await runCommand(async () => {
  const databaseUrl = readDatabaseUrl(process.env);
  await createDatabaseIfMissing(databaseUrl);
  await withDatabase(databaseUrl, migrateDatabase);
  console.log('The database is up to date.');
});
