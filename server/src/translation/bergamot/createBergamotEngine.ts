import { LRUCache } from 'lru-cache';

import type { TranslationEngine } from '../engine';
import { createBergamotService, type BergamotService } from './createBergamotService';
import type { NativeObject } from './loadBergamotRuntime';
import { readModel } from './modelFiles';

/** The WebAssembly heap is limited to 2 GB, and never shrinks. */
const MAX_LOADED_MODEL_COUNT = 4;

interface Session {
  service: BergamotService;
  loadedModels: LRUCache<string, NativeObject>;
}

async function createSession(): Promise<Session> {
  return {
    service: await createBergamotService(),
    loadedModels: new LRUCache({ max: MAX_LOADED_MODEL_COUNT, dispose: (model) => model.delete() }),
  };
}

/** The runtime and each model are loaded on first use. Calls must not overlap. */
export function createBergamotEngine(): TranslationEngine {
  let session: Session | undefined;

  return {
    async translateSegments(path, segments) {
      session ??= await createSession();
      const { service, loadedModels } = session;
      try {
        const model = loadedModels.get(path) ?? service.loadModel(await readModel(path));
        loadedModels.set(path, model);
        return service.translateSegments(model, segments);
      } catch (cause) {
        session = undefined;
        throw new Error(`Bergamot failed with the model in ${path}.`, { cause });
      }
    },
  };
}
