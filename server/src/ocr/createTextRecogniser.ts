import { MAX_TEXT_LENGTH, SERVER_DEADLINE_MS, truncateText } from '@siskin/contract';

import type { TextRecogniser } from '../http/backendServices';
import { detectLanguage } from '../language/detectLanguage';
import type { WorkerPool } from '../workers/workerPool';
import { composeText } from './layout/composeText';
import type { RecognisedLine } from './layout/lineBox';
import type { OcrTaskInput, OcrTaskOutput } from './ocrProtocol';

const OCR_TASK_URL = new URL('./ocrTask.ts', import.meta.url);

/** The number of workers that one dense page may occupy. */
const PARALLEL_BATCH_COUNT = 2;

/** No batch starts later than this, which leaves time for the running ones before the deadline. */
const DEFAULT_READING_TIMEOUT_MS = SERVER_DEADLINE_MS - 3_000;

interface TextRecogniserOptions {
  pool: WorkerPool;
  readingTimeoutMs?: number;
}

export function createTextRecogniser({
  pool,
  readingTimeoutMs = DEFAULT_READING_TIMEOUT_MS,
}: TextRecogniserOptions): TextRecogniser {
  /** Reads a page, or the start of it in reading order if `readingTimeoutMs` elapses first. */
  async function readPage(
    imageBytes: Uint8Array,
    signal: AbortSignal,
  ): Promise<{ lines: RecognisedLine[]; isComplete: boolean }> {
    const stopTime = performance.now() + readingTimeoutMs;
    const runTask = (input: OcrTaskInput): Promise<OcrTaskOutput> =>
      pool.runTask(OCR_TASK_URL, input, signal);
    const { lines, unreadBatches } = await runTask({ imageBytes });

    // Each loop reads at least one batch, so that a late start does not look like an empty page.
    async function readBatches(): Promise<void> {
      while (unreadBatches.length > 0) {
        lines.push(...(await runTask({ batch: unreadBatches.shift()! })).lines);
        if (performance.now() >= stopTime) return;
      }
    }
    await Promise.all(Array.from({ length: PARALLEL_BATCH_COUNT }, readBatches));
    return { lines, isComplete: unreadBatches.length === 0 };
  }

  return {
    async recogniseText(imageBytes, signal) {
      // When one batch fails, this cancels the other.
      const controller = new AbortController();
      const { lines, isComplete } = await readPage(
        imageBytes,
        AbortSignal.any([signal, controller.signal]),
      ).finally(() => controller.abort());

      const fullText = composeText(lines);
      const text = truncateText(fullText, MAX_TEXT_LENGTH);
      return { text, lang: detectLanguage(text), truncated: !isComplete || text !== fullText };
    },
  };
}
