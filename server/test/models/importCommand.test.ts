import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { it, type TestContext } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { RELEASE, startLocalRegistry } from './localRegistry';
import { writeSourceFiles } from './modelFixtures';

const COMMAND_PATH = fileURLToPath(new URL('../../src/cli/importModels.ts', import.meta.url));

async function runImport(context: TestContext, commandArguments: string[]) {
  const env = {
    ...process.env,
    DEBUG: '',
    MODEL_DIRECTORY: await createTemporaryDirectory(context),
  };
  const nodeArguments = ['--import=tsx', COMMAND_PATH, ...commandArguments];
  return promisify(execFile)(process.execPath, nodeArguments, { env });
}

it('imports only the kind of model that the source directory holds', async (context) => {
  const sourceDirectory = await createTemporaryDirectory(context);
  await writeSourceFiles(join(sourceDirectory, 'translation'));
  await assert.rejects(runImport(context, ['--source', sourceDirectory]), {
    code: 1,
    stderr: /^Did not install translation model en-es: .* probe sentence\.\n$/,
  });
});

it('refuses a source directory without models', async (context) => {
  const sourceDirectory = await createTemporaryDirectory(context);
  await assert.rejects(runImport(context, ['--source', sourceDirectory]), {
    code: 1,
    stderr: /has no translation or image-weights subdirectory/,
  });
});

it('continues with the next model of a registry after a failure', async (context) => {
  const url = await startLocalRegistry(context, { 'en-es': [RELEASE], 'en-fr': [RELEASE] }, {});
  await assert.rejects(runImport(context, ['--only', 'translation', '--registry', url]), {
    code: 1,
    stderr: /model en-es: .*404\.\n.*model en-fr: .*404/,
  });
});
