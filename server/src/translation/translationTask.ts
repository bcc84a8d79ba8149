import type { WorkerTask } from '../workers/workerPool';
import { createApertiumEngine } from './apertium/createApertiumEngine';
import { createBergamotEngine } from './bergamot/createBergamotEngine';
import type { Route } from './findRoutes';
import { translatePreservingFormat } from './text/translatePreservingFormat';

/** Cancellation is checked between batches; a larger batch is faster in Bergamot. */
const BATCH_SEGMENT_COUNT = 32;

export interface TranslationInput {
  text: string;
  route: Route;
}

const engines = { apertium: createApertiumEngine(), bergamot: createBergamotEngine() };

const translateAlongRoute: WorkerTask<TranslationInput, string> = (
  { text, route },
  checkCancellation,
) =>
  translatePreservingFormat(text, route.from, async (segments) => {
    const translations: string[] = [];
    for (let start = 0; start < segments.length; start += BATCH_SEGMENT_COUNT) {
      let batch = segments.slice(start, start + BATCH_SEGMENT_COUNT);
      for (const step of route.steps) {
        await checkCancellation();
        batch = await engines[step.engine].translateSegments(step.path, batch);
      }
      translations.push(...batch);
    }
    return translations;
  });

export default translateAlongRoute;
