import { updateCoinTitle } from '@/core/coins/coinCount';
import type { CoinScan } from '@/core/scans/scanSchema';
import { useDependencies } from '@/providers/DependenciesProvider';

import { useScanUpdater, type ScanUpdater } from './useScan';

/** Like `useScanUpdater`, and keeps the title equal to the total. */
export function useCoinUpdater(scan: CoinScan): ScanUpdater<CoinScan> {
  const { locale } = useDependencies().region;
  const updateScan = useScanUpdater(scan);
  return (update) => updateScan((current) => updateCoinTitle(update(current), locale));
}
