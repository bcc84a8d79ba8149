import type { CoinResult } from '@siskin/contract';

import type { CoinCounter } from '../http/backendServices';
import type { WorkerPool } from '../workers/workerPool';
import type { CoinsTaskInput } from './coinsTask';

const TASK_URL = new URL('./coinsTask.ts', import.meta.url);

export function createCoinCounter({ pool }: { pool: WorkerPool }): CoinCounter {
  return {
    countCoins: (imageBytes, currency, signal) =>
      pool.runTask<CoinsTaskInput, CoinResult>(TASK_URL, { imageBytes, currency }, signal),
  };
}
