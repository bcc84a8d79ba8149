import { startOfDay } from 'date-fns/startOfDay';

import type { ScanSummary } from '../scans/scanSummary';

interface DayRow {
  type: 'day';
  key: string;
  /** The start of the day in the device's time zone. */
  date: Date;
}

interface ScanRow {
  type: 'scan';
  key: string;
  summary: ScanSummary;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export type HistoryRow = DayRow | ScanRow;

/** Returns a heading for each local day, followed by its scans. `summaries` is newest first. */
export function createHistoryRows(summaries: readonly ScanSummary[]): HistoryRow[] {
  const rows: HistoryRow[] = [];
  // Timestamps are compared as strings, so that only one date is parsed for each day.
  let dayStart: string | null = null;
  summaries.forEach((summary, index) => {
    const isFirstOfDay = dayStart === null || summary.createdAt < dayStart;
    if (dayStart === null || isFirstOfDay) {
      const date = startOfDay(summary.createdAt);
      dayStart = date.toISOString();
      rows.push({ type: 'day', key: `day:${dayStart}`, date });
    }
    const nextSummary = summaries[index + 1];
    const isLastOfDay = nextSummary === undefined || nextSummary.createdAt < dayStart;
    rows.push({ type: 'scan', key: summary.id, summary, isFirstOfDay, isLastOfDay });
  });
  return rows;
}
