import type { ImportSession } from '../../database/importSession';
import { ROUNDED_BARCODE_REASON } from '../values/barcode';
import { formatProblem, ImportError, type ChangeCounts, type ImportReport } from './importReport';
import {
  rejectDuplicateOffers,
  replaceOffers,
  stageOffers,
  upsertFeedProducts,
} from './offerImportRepository';
import {
  insertNewProducts,
  rejectDuplicateProducts,
  rejectNamelessProducts,
  stageProducts,
  updateKnownProducts,
} from './productImportRepository';
import type { OfferRecord, ProductRecord } from './records';
import type { RejectedRows } from './stagingRepository';

/** Above this share of the rows, a spreadsheet has damaged the file and not a few source records. */
const MAX_ROUNDED_BARCODE_SHARE = 0.05;

function assertUsableInput(stagedCount: number, report: ImportReport): void {
  const problem = report.findProblem(ROUNDED_BARCODE_REASON);
  if (problem !== undefined && problem.rowCount > stagedCount * MAX_ROUNDED_BARCODE_SHARE) {
    throw new ImportError(
      `${formatProblem(problem)}. Import the original file, or format the column as text.`,
    );
  }
  if (stagedCount === 0) throw report.createNoValidRowsError();
}

/** Returns the number of rejected rows. */
function reportRejection(report: ImportReport, reason: string, rejected: RejectedRows): number {
  report.skipRows(reason, rejected.rowCount, rejected.exampleLineNumbers);
  return rejected.rowCount;
}

/** Reads all of `records` into a temporary table, then merges them in one transaction. */
export async function importProducts(
  session: ImportSession,
  records: AsyncIterable<ProductRecord>,
  dataSource: string,
  report: ImportReport,
): Promise<Partial<ChangeCounts>> {
  let rowCount = await stageProducts(session, records, dataSource);
  assertUsableInput(rowCount, report);

  report.reportProgress(`Merging ${rowCount} products`);
  const duplicates = await rejectDuplicateProducts(session);
  rowCount -= reportRejection(report, 'a newer row has the same barcode', duplicates);
  return session.runTransaction(async () => {
    rowCount -= reportRejection(report, 'no product name', await rejectNamelessProducts(session));
    if (rowCount === 0) throw report.createNoValidRowsError();
    const updatedCount = await updateKnownProducts(session);
    const addedCount = await insertNewProducts(session);
    return { addedCount, updatedCount, unchangedCount: rowCount - addedCount - updatedCount };
  });
}

/** Reads all of `records` into a temporary table, then replaces offers in one transaction. */
export async function importOffers(
  session: ImportSession,
  records: AsyncIterable<OfferRecord>,
  report: ImportReport,
): Promise<ChangeCounts> {
  let rowCount = await stageOffers(session, records);
  assertUsableInput(rowCount, report);

  report.reportProgress(`Merging ${rowCount} offers`);
  const duplicates = await rejectDuplicateOffers(session);
  rowCount -= reportRejection(report, 'an earlier row has the same id', duplicates);
  return session.runTransaction(async () => {
    await upsertFeedProducts(session);
    return replaceOffers(session, rowCount);
  });
}
