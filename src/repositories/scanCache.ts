import { mergeNewestFirst, sortNewestFirst } from '@/core/history/summaryOrder';
import type { Scan } from '@/core/scans/scanSchema';
import { isSameSummary, summariseScan, type ScanSummary } from '@/core/scans/scanSummary';

import { createChangeEmitter } from './changeEmitter';
import type { HistoryState, ScanState } from './scanRepository';

const LOADING_STATE: ScanState = { status: 'loading' };
const MISSING_STATE: ScanState = { status: 'missing' };

/** What subscribers see: the stored history, overlaid with the changes made since start-up. */
export class ScanCache {
  private readonly emitter = createChangeEmitter();
  readonly subscribe = this.emitter.subscribe;

  private readonly scanStates = new Map<string, ScanState>();
  private readonly changedSummaries = new Map<string, ScanSummary>();
  /** For each id, the number of deletions that are running or have succeeded. */
  private readonly deletionCounts = new Map<string, number>();
  /** The number of `clearScans` calls that are running or have succeeded. */
  private clearCount = 0;
  private storedHistory: HistoryState = { status: 'loading', summaries: [], unreadableCount: 0 };
  /** Null after a change. It is computed on demand, so that saving does not copy the history. */
  private historyState: HistoryState | null = null;

  isHidden(id: string): boolean {
    return (this.deletionCounts.get(id) ?? 0) > 0;
  }

  getScanState(id: string): ScanState {
    return this.isHidden(id) ? MISSING_STATE : this.getUnderlyingState(id);
  }

  /** Ignores hiding, so that a scan whose deletion may still fail keeps receiving updates. */
  getUnderlyingState(id: string): ScanState {
    return this.scanStates.get(id) ?? LOADING_STATE;
  }

  listScanIds(): string[] {
    return [...this.scanStates.keys()];
  }

  /** Includes a scan that is being read or created in `listScanIds`. */
  registerScan(id: string): void {
    if (!this.scanStates.has(id)) this.scanStates.set(id, LOADING_STATE);
  }

  getHistoryState(): HistoryState {
    this.historyState ??= this.computeHistoryState();
    return this.historyState;
  }

  setStoredHistory(history: HistoryState): void {
    this.storedHistory = history;
    this.emitHistoryChange();
  }

  /** Records the result of a read, unless the scan was created in the meantime. */
  setLoadedState(id: string, state: ScanState): void {
    if (this.scanStates.get(id)?.status === 'ready') return;
    this.scanStates.set(id, state);
    this.emitter.emitChange();
  }

  setChangedScan(scan: Scan): void {
    const previousState = this.getUnderlyingState(scan.id);
    const previousSummary =
      this.changedSummaries.get(scan.id) ??
      (previousState.status === 'ready' ? summariseScan(previousState.scan) : undefined);
    const summary = summariseScan(scan);
    this.scanStates.set(scan.id, { status: 'ready', scan });
    if (!isSameSummary(summary, previousSummary)) {
      this.changedSummaries.set(scan.id, summary);
      this.historyState = null;
    }
    this.emitter.emitChange();
  }

  /** Hides the scans in `ids`. Returns a function that undoes this, for a failed deletion. */
  hideScans(ids: readonly string[]): () => void {
    const addToCounts = (increment: number): void => {
      for (const id of ids) {
        this.deletionCounts.set(id, (this.deletionCounts.get(id) ?? 0) + increment);
      }
      this.emitHistoryChange();
    };
    addToCounts(1);
    return () => addToCounts(-1);
  }

  /** Like `hideScans`, for every scan in memory and the stored history, read or not. */
  hideAllScans(): () => void {
    this.clearCount += 1;
    const restoreScans = this.hideScans(this.listScanIds());
    return () => {
      this.clearCount -= 1;
      restoreScans();
    };
  }

  private emitHistoryChange(): void {
    this.historyState = null;
    this.emitter.emitChange();
  }

  private computeHistoryState(): HistoryState {
    const { status, summaries, unreadableCount } = this.storedHistory;
    const changed = sortNewestFirst(
      [...this.changedSummaries.values()].filter(({ id }) => !this.isHidden(id)),
    );
    if (this.clearCount > 0) return { status, summaries: changed, unreadableCount: 0 };
    const unchanged = summaries.filter(
      ({ id }) => !this.changedSummaries.has(id) && !this.isHidden(id),
    );
    return { status, summaries: mergeNewestFirst(changed, unchanged), unreadableCount };
  }
}
