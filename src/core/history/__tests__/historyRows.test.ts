import { summariseScan } from '@/core/scans/scanSummary';
import { buildCodeScan } from '@/testing/sampleScans';

import { createHistoryRows } from '../historyRows';

// Timestamps without an offset are local times.
const SUMMARIES = ['2026-03-15T23:59:59', '2026-03-15T00:00:00', '2026-03-14T23:59:59'].map(
  (time, index) =>
    summariseScan(buildCodeScan(`scan-${index}`, { createdAt: new Date(time).toISOString() })),
);

it('returns no rows for no scans', () => {
  expect(createHistoryRows([])).toEqual([]);
});

it('starts a new day at local midnight', () => {
  expect(createHistoryRows(SUMMARIES)).toMatchObject([
    { type: 'day', date: new Date(2026, 2, 15) },
    { key: 'scan-0' },
    { key: 'scan-1' },
    { type: 'day', date: new Date(2026, 2, 14) },
    { key: 'scan-2' },
  ]);
});

it('marks the first and the last scan of each day', () => {
  expect(createHistoryRows(SUMMARIES).filter(({ type }) => type === 'scan')).toMatchObject([
    { isFirstOfDay: true, isLastOfDay: false },
    { isFirstOfDay: false, isLastOfDay: true },
    { isFirstOfDay: true, isLastOfDay: true },
  ]);
});

it('gives every row its own key', () => {
  expect(new Set(createHistoryRows(SUMMARIES).map(({ key }) => key)).size).toBe(5);
});
