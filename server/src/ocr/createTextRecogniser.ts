import type { OcrResult } from '@siskin/contract';

import type { TextRecogniser } from '../http/backendServices';
import type { WorkerPool } from '../workers/workerPool';

const OCR_TASK_URL = new URL('./ocrTask.ts', import.meta.url);

export function createTextRecogniser({ pool }: { pool: WorkerPool }): TextRecogniser {
  return {
    recogniseText: (imageBytes, signal) =>
      pool.runTask<Uint8Array, OcrResult>(OCR_TASK_URL, imageBytes, signal),
  };
}
