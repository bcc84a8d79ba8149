export const MAX_EXAMPLE_COUNT = 3;
const MAX_EXAMPLE_VALUE_LENGTH = 60;
const PROGRESS_INTERVAL_MS = 2_000;

/** A fault that refuses the whole import. `message` tells the operator what to correct. */
export class ImportError extends Error {}

/** A fault in one row, which is skipped. Rows with the same `reason` are counted together. */
export class RowError extends Error {
  constructor(
    readonly reason: string,
    readonly value?: string,
  ) {
    super(reason);
  }
}

/** A line number of the input file, or a text that names another file. */
export type RowLocation = number | string;

interface RowProblem {
  reason: string;
  rowCount: number;
  examples: string[];
}

export interface ChangeCounts {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  removedCount: number;
}

export interface ImportSummary extends ChangeCounts {
  skippedCount: number;
  skipReasons: RowProblem[];
  /** Faults that left the rest of their row usable. */
  warnings: RowProblem[];
}

function formatExample(location: RowLocation, value?: string): string {
  const locationText = typeof location === 'number' ? `line ${location}` : location;
  if (!value) return locationText;
  return `${locationText}: ${JSON.stringify(value.slice(0, MAX_EXAMPLE_VALUE_LENGTH))}`;
}

export function formatProblem({ reason, rowCount, examples }: RowProblem): string {
  return `${rowCount} × ${reason} (${examples.join('; ')})`;
}

class ProblemCounter {
  private readonly problems = new Map<string, RowProblem>();

  add(reason: string, rowCount: number, examples: string[]): void {
    const problem = this.problems.get(reason) ?? { reason, rowCount: 0, examples: [] };
    problem.rowCount += rowCount;
    problem.examples.push(...examples.slice(0, MAX_EXAMPLE_COUNT - problem.examples.length));
    if (problem.rowCount > 0) this.problems.set(reason, problem);
  }

  list(): RowProblem[] {
    return [...this.problems.values()].sort((left, right) => right.rowCount - left.rowCount);
  }
}

/** Collects the problems of one import, in constant memory, and reports its progress. */
export class ImportReport {
  private readonly skips = new ProblemCounter();
  private readonly warnings = new ProblemCounter();
  private lastProgressTime = performance.now();

  constructor(readonly reportProgress: (message: string) => void = () => {}) {}

  /** Drops `message` if the previous one is recent, so it can be called for every chunk. */
  reportFrequentProgress(message: string): void {
    if (performance.now() - this.lastProgressTime < PROGRESS_INTERVAL_MS) return;
    this.lastProgressTime = performance.now();
    this.reportProgress(message);
  }

  skipRow(reason: string, location: RowLocation, value?: string): void {
    this.skips.add(reason, 1, [formatExample(location, value)]);
  }

  skipRows(reason: string, rowCount: number, exampleLocations: RowLocation[]): void {
    const examples = exampleLocations.map((location) => formatExample(location));
    this.skips.add(reason, rowCount, examples);
  }

  addWarning(reason: string, location: RowLocation, value?: string): void {
    this.warnings.add(reason, 1, [formatExample(location, value)]);
  }

  /** Returns the result of `parse`, or skips the row and returns null if it throws a `RowError`. */
  parseRow<Result>(location: RowLocation, parse: () => Result): Result | null {
    try {
      return parse();
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      this.skipRow(error.reason, location, error.value);
      return null;
    }
  }

  /** Returns the skip reason or the warning with this `reason`. */
  findProblem(reason: string): RowProblem | undefined {
    return [...this.skips.list(), ...this.warnings.list()].find((item) => item.reason === reason);
  }

  createNoValidRowsError(): ImportError {
    const reasons = this.skips.list().map((problem) => `\n  ${formatProblem(problem)}`);
    return new ImportError(
      `The input has no valid rows, so nothing was changed.${reasons.join('')}`,
    );
  }

  createSummary(counts: Partial<ChangeCounts>): ImportSummary {
    const skipReasons = this.skips.list();
    return {
      addedCount: 0,
      updatedCount: 0,
      unchangedCount: 0,
      removedCount: 0,
      ...counts,
      skippedCount: skipReasons.reduce((sum, problem) => sum + problem.rowCount, 0),
      skipReasons,
      warnings: this.warnings.list(),
    };
  }
}
