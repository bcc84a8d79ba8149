import { runCommand } from '../../server/src/cli/runCommand';
import { readDatabaseUrl } from '../../server/src/config';
import { dropDatabase, replaceDatabaseName } from '../../server/src/database/createDatabase';
import { runDevStack } from './runDevStack';

// `npm run dev` on a temporary database, for the end-to-end tests and the screenshots.
await runCommand(async () => {
  const databaseUrl = replaceDatabaseName(
    readDatabaseUrl(process.env),
    `siskin_e2e_${process.pid}`,
  );
  process.env.DATABASE_URL = databaseUrl;
  try {
    await runDevStack('preview');
  } finally {
    await dropDatabase(databaseUrl);
  }
});
