import type { ScannedCode } from '../codes/codePayload';

const DUPLICATE_INTERVAL_MS = 3000;
const CONFIRMATION_INTERVAL_MS = 1500;

/** These have error correction. A linear code can be misread as another valid one. */
const MATRIX_SYMBOLOGIES = new Set(['qr', 'aztec', 'datamatrix', 'pdf417']);

/**
 * Turns the camera's stream of detections into one result for each code. It is synchronous because
 * detections arrive faster than React state updates.
 */
export interface DetectionGate {
  /** Returns true if `code` is a new result. The gate is then paused until `resume`. */
  acceptDetection(code: ScannedCode, nowMs: number): boolean;
  pause(nowMs: number): void;
  /** Accepts detections again, and restarts the duplicate interval of the recent codes. */
  resume(nowMs: number): void;
  /** Call when the camera has started, which can take longer than the duplicate interval. */
  restartIntervals(nowMs: number): void;
}

function deleteExpired(times: Map<string, number>, oldestValidMs: number): void {
  for (const [raw, timeMs] of times) {
    if (timeMs <= oldestValidMs) times.delete(raw);
  }
}

export function createDetectionGate(): DetectionGate {
  const acceptedCodeTimes = new Map<string, number>();
  const unconfirmedCodeTimes = new Map<string, number>();
  let isPaused = false;

  function pause(nowMs: number): void {
    if (isPaused) return;
    deleteExpired(acceptedCodeTimes, nowMs - DUPLICATE_INTERVAL_MS);
    unconfirmedCodeTimes.clear();
    isPaused = true;
  }

  function restartIntervals(nowMs: number): void {
    for (const raw of acceptedCodeTimes.keys()) acceptedCodeTimes.set(raw, nowMs);
  }

  function resume(nowMs: number): void {
    if (!isPaused) return;
    restartIntervals(nowMs);
    isPaused = false;
  }

  function acceptDetection({ symbology, raw }: ScannedCode, nowMs: number): boolean {
    if (isPaused) return false;
    deleteExpired(acceptedCodeTimes, nowMs - DUPLICATE_INTERVAL_MS);
    deleteExpired(unconfirmedCodeTimes, nowMs - CONFIRMATION_INTERVAL_MS);

    if (acceptedCodeTimes.has(raw)) {
      acceptedCodeTimes.set(raw, nowMs);
      return false;
    }
    if (!MATRIX_SYMBOLOGIES.has(symbology) && !unconfirmedCodeTimes.has(raw)) {
      unconfirmedCodeTimes.set(raw, nowMs);
      return false;
    }
    acceptedCodeTimes.set(raw, nowMs);
    pause(nowMs);
    return true;
  }

  return { acceptDetection, pause, resume, restartIntervals };
}
