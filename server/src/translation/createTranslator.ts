import type { Logger } from 'pino';

import type { Translator } from '../http/backendServices';
import { RequestError } from '../requestError';
import type { WorkerPool } from '../workers/workerPool';
import { findApertiumSteps } from './apertium/findApertiumSteps';
import { listBergamotSteps } from './bergamot/modelFiles';
import type { DetectionInput } from './detectionTask';
import { formatDirection, type TranslationStep } from './engine';
import { findRoutes, isRouteApproximate } from './findRoutes';
import type { TranslationInput } from './translationTask';

const DETECTION_TASK_URL = new URL('./detectionTask.ts', import.meta.url);
const TRANSLATION_TASK_URL = new URL('./translationTask.ts', import.meta.url);

interface TranslatorOptions {
  pool: WorkerPool;
  modelDirectory: string;
  logger: Logger;
}

async function findInstalledSteps(
  modelDirectory: string,
  logger: Logger,
): Promise<TranslationStep[]> {
  const { steps: apertiumSteps, missingPackages } = findApertiumSteps(process.env.PATH ?? '');
  if (missingPackages.length > 0) {
    logger.warn(
      `Apertium packages are missing. Install them with: apt install ${missingPackages.join(' ')}`,
    );
  }
  const bergamotSteps = await listBergamotSteps(modelDirectory);
  if (bergamotSteps.length === 0) {
    logger.info(
      'No neural translation model is installed. Import some with: npm run models:import',
    );
  } else {
    logger.info({ models: bergamotSteps.map(formatDirection) }, 'Found neural translation models');
  }
  return [...bergamotSteps, ...apertiumSteps];
}

/** The routes are fixed at start-up, from the Apertium modes and Bergamot models installed then. */
export async function createTranslator({
  pool,
  modelDirectory,
  logger,
}: TranslatorOptions): Promise<Translator> {
  const routes = findRoutes(await findInstalledSteps(modelDirectory, logger));
  const languagePairs = [...routes.values()]
    .map((route) => ({ from: route.from, to: route.to, isApproximate: isRouteApproximate(route) }))
    .sort((left, right) => formatDirection(left).localeCompare(formatDirection(right)));

  function detectSourceLanguage(
    text: string,
    to: string,
    signal: AbortSignal,
  ): Promise<string | null> {
    const sourceLanguages = languagePairs.filter((pair) => pair.to === to).map(({ from }) => from);
    const input = { text, to, candidates: [to, ...sourceLanguages] };
    return pool.runTask<DetectionInput, string | null>(DETECTION_TASK_URL, input, signal);
  }

  return {
    listLanguagePairs: () => languagePairs,

    async translateText({ text, from: requestedLanguage, to }, signal) {
      const from = requestedLanguage ?? (await detectSourceLanguage(text, to, signal));
      if (from === null) {
        throw new RequestError('undetected_language', 'Cannot detect the language; set `from`.');
      }
      if (from === to) return { translated: text, from, isApproximate: false };

      const route = routes.get(formatDirection({ from, to }));
      if (!route) {
        throw new RequestError(
          'unsupported_language',
          `No translation route from ${from} to ${to}.`,
        );
      }
      const input = { text, route };
      const translated = await pool.runTask<TranslationInput, string>(
        TRANSLATION_TASK_URL,
        input,
        signal,
      );
      return { translated, from, isApproximate: isRouteApproximate(route) };
    },
  };
}
