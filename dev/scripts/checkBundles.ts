import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { runCommand } from '../../server/src/cli/runCommand';

/** Source paths in a map are relative to the repository root. */
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|bench|server|src\/testing)\//;
const ENTRY_SOURCE = /^\/?index\.ts$/;
const PLATFORM_COUNT = 2;

async function checkSourceMap(mapPath: string): Promise<void> {
  const { sources } = JSON.parse(await readFile(mapPath, 'utf8')) as { sources: string[] };
  if (!sources.some((source) => ENTRY_SOURCE.test(source))) {
    throw new Error(`${mapPath} does not list the production entry, index.ts.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${mapPath} contains development code: ${developmentSources.join(', ')}`);
  }
  console.log(`${mapPath}: ${sources.length} modules, none of them development code.`);
}

// Fails if the iOS or Android bundle that `expo export --source-maps` wrote has development code.
await runCommand(async () => {
  const [exportDirectory = ''] = process.argv.slice(2);
  const paths = await readdir(exportDirectory, { recursive: true });
  const mapPaths = paths.filter((path) => path.endsWith('.map'));
  if (mapPaths.length !== PLATFORM_COUNT) {
    throw new Error(
      `Expected ${PLATFORM_COUNT} source maps in ${exportDirectory}, found ${mapPaths.length}.`,
    );
  }
  for (const mapPath of mapPaths) await checkSourceMap(join(exportDirectory, mapPath));
});
