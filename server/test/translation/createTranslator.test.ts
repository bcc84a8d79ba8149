import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, it } from 'node:test';

import { findApertiumSteps } from '../../src/translation/apertium/findApertiumSteps';
import { createTranslator } from '../../src/translation/createTranslator';
import { installModel } from '../../src/translation/import/installModel';
import { acceptModel, MODEL_FILES } from '../models/modelFixtures';
import { createMemoryLogger } from '../support/memoryLogger';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

const ORIGINAL_PATH = process.env.PATH;
afterEach(() => {
  process.env.PATH = ORIGINAL_PATH;
});

async function startTranslator(modelDirectory: string) {
  const { logger, lines } = createMemoryLogger();
  const pool = { runTask: () => Promise.reject(new Error('Unexpected task.')) };
  const translator = await createTranslator({ pool, modelDirectory, logger });
  return { pairs: translator.listLanguagePairs(), log: lines.join('') };
}

it('starts without Apertium, and logs what to install', async (context) => {
  const emptyDirectory = await createTemporaryDirectory(context);
  process.env.PATH = emptyDirectory;
  const { pairs, log } = await startTranslator(emptyDirectory);
  assert.deepEqual(pairs, []);
  assert.match(log, /apt install apertium apertium-eng-spa/);
});

it('names only the Apertium pairs that are missing', async (context) => {
  const prefix = await createTemporaryDirectory(context);
  await mkdir(join(prefix, 'bin'));
  await mkdir(join(prefix, 'share/apertium/modes'), { recursive: true });
  await writeFile(join(prefix, 'bin/apertium-wblank-mode'), '');
  for (const name of ['eng-spa', 'spa-eng', 'spa-cat', 'cat-spa', 'spa-ita', 'ita-spa']) {
    await writeFile(join(prefix, `share/apertium/modes/${name}.mode`), '');
  }
  const { missingPackages } = findApertiumSteps(join(prefix, 'bin'));
  assert.deepEqual(missingPackages, ['apertium-fra-cat', 'apertium-es-pt', 'apertium-es-gl']);
});

it('marks only the routes without Apertium as exact', async (context) => {
  const modelDirectory = await createTemporaryDirectory(context);
  const readFiles = async () => MODEL_FILES;
  await installModel(
    { direction: { from: 'en', to: 'de' }, readFiles },
    modelDirectory,
    acceptModel,
  );
  const { pairs } = await startTranslator(modelDirectory);
  assert.deepEqual(
    pairs.filter(({ from, to }) => to === 'de' && ['en', 'es'].includes(from)),
    [
      { from: 'en', to: 'de', isApproximate: false },
      { from: 'es', to: 'de', isApproximate: true },
    ],
  );
});
