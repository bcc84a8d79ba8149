import { listGtinCandidates, type VisualResult } from '@siskin/contract';
import type { Logger } from 'pino';

import type { Database } from '../database/connectDatabase';
import type { VisualSearch } from '../http/backendServices';
import type { WorkerPool } from '../workers/workerPool';
import type { PhotoAnalysis } from './analysePhoto';
import { COLOUR_DESCRIPTOR_VERSION } from './appearance/describeImage';
import { selectProductByGtin } from './index/candidateRepository';
import { createIndexCache, type LoadedIndex } from './index/indexCache';
import { hasImageNetworks } from './networks/networkDefinitions';
import { collectCandidates } from './ranking/collectCandidates';
import { createVisualResult, rankCandidates } from './ranking/rankCandidates';
import type { VisualTaskInput } from './visualTask';

const TASK_URL = new URL('./visualTask.ts', import.meta.url);

/** Not 1, because the barcode can belong to a neighbouring item. */
const BARCODE_CONFIDENCE = 0.99;

interface VisualSearchOptions {
  pool: WorkerPool;
  database: Database;
  modelDirectory: string;
  logger: Logger;
}

async function identifyByBarcode(database: Database, digits: string): Promise<VisualResult | null> {
  for (const gtin of listGtinCandidates(digits)) {
    const product = await selectProductByGtin(database, gtin);
    if (product !== undefined) return createVisualResult([product], BARCODE_CONFIDENCE);
  }
  return null;
}

function logVersionMismatch(logger: Logger, indexVersion: string, serverVersion: string): void {
  const consequence =
    indexVersion === COLOUR_DESCRIPTOR_VERSION
      ? 'was built without the image networks, so appearance is compared by colour only'
      : 'was built with other image networks than this server has, so appearance is not compared';
  logger.warn(
    { indexVersion, serverVersion },
    `The visual index ${consequence}. Run "npm run visual:index" with this server's models.`,
  );
}

export async function createVisualSearch({
  pool,
  database,
  modelDirectory,
  logger,
}: VisualSearchOptions): Promise<VisualSearch & { close(): Promise<void> }> {
  logger.info({ hasImageNetworks: hasImageNetworks(modelDirectory) }, 'Visual search models');
  const indexCache = createIndexCache(database);
  const initialLoad = indexCache.getIndex().catch(() => {
    logger.warn('The visual index cannot be loaded now. The first search will load it.');
  });
  let mismatchedRevision: string | undefined;

  function checkVersion(index: LoadedIndex | null, photo: PhotoAnalysis): void {
    if (index === null || index.revision === mismatchedRevision) return;
    if (index.descriptorVersion === photo.descriptorVersion) return;
    mismatchedRevision = index.revision;
    logVersionMismatch(logger, index.descriptorVersion, photo.descriptorVersion);
  }

  async function identifyItem(imageBytes: Uint8Array, signal: AbortSignal): Promise<VisualResult> {
    function runStep<Output>(input: VisualTaskInput): Promise<Output> {
      return pool.runTask(TASK_URL, input, signal);
    }

    const photo = await runStep<PhotoAnalysis>({ step: 'analyse', imageBytes, modelDirectory });
    const barcodeResult = photo.barcode && (await identifyByBarcode(database, photo.barcode));
    if (barcodeResult) return barcodeResult;

    const index = await indexCache.getIndex();
    checkVersion(index, photo);
    const candidates = await collectCandidates(
      {
        database,
        index,
        alignPacks: (template, packs) => runStep({ step: 'align', photo: template, packs }),
      },
      photo,
    );
    return rankCandidates(candidates);
  }

  return {
    identifyItem,
    async close() {
      await initialLoad;
    },
  };
}
