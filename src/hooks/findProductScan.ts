import type { ProductScan } from '@/core/scans/scanSchema';
import type { ScanRepository } from '@/repositories/scanRepository';

/** Returns the newest answered scan of `gtin` in the part of the history that has been loaded. */
export async function findProductScan(
  scanRepository: ScanRepository,
  gtin: string,
): Promise<ProductScan | null> {
  const { summaries } = scanRepository.getHistoryState();
  const summary = summaries.find((candidate) => candidate.gtin === gtin && !candidate.isPending);
  if (summary === undefined) return null;
  const state = await scanRepository.loadScan(summary.id);
  return state.status === 'ready' && state.scan.kind === 'product' ? state.scan : null;
}
