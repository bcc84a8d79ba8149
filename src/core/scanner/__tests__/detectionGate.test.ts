import { createDetectionGate } from '../detectionGate';

const QR = { symbology: 'qr', raw: 'first' };
const OTHER_QR = { symbology: 'qr', raw: 'second' };
const BARCODE = { symbology: 'ean13', raw: '3017620422003' };

/** A gate that accepted `QR` at time 0 and was resumed at `resumeMs`. */
function createResumedGate(resumeMs: number) {
  const gate = createDetectionGate();
  gate.acceptDetection(QR, 0);
  gate.resume(resumeMs);
  return gate;
}

it('accepts a linear code on its second detection', () => {
  const gate = createDetectionGate();

  expect([0, 100].map((timeMs) => gate.acceptDetection(BARCODE, timeMs))).toEqual([false, true]);
});

it('does not confirm a linear code with an old detection', () => {
  const gate = createDetectionGate();

  expect([0, 2000].map((timeMs) => gate.acceptDetection(BARCODE, timeMs))).toEqual([false, false]);
});

it('accepts nothing between a result and resume', () => {
  const gate = createDetectionGate();
  gate.acceptDetection(QR, 0);

  expect(gate.acceptDetection(OTHER_QR, 1)).toBe(false);
});

it('accepts another code at once after resume', () => {
  expect(createResumedGate(10).acceptDetection(OTHER_QR, 11)).toBe(true);
});

it.each([
  [62_999, false],
  [63_000, true],
])('measures the 3 s from resume: a detection at %i ms gives %s', (timeMs, expected) => {
  expect(createResumedGate(60_000).acceptDetection(QR, timeMs)).toBe(expected);
});

it('restarts the 3 s on every detection', () => {
  const gate = createResumedGate(0);

  expect([2000, 4000, 6000].some((timeMs) => gate.acceptDetection(QR, timeMs))).toBe(false);
});

it('restarts the 3 s when a slow camera has started', () => {
  const gate = createResumedGate(0);
  gate.restartIntervals(4000);

  expect(gate.acceptDetection(QR, 4100)).toBe(false);
});

it('does not revive a code that had expired before a pause', () => {
  const gate = createResumedGate(0);
  gate.pause(5000);
  gate.resume(6000);

  expect(gate.acceptDetection(QR, 6100)).toBe(true);
});
