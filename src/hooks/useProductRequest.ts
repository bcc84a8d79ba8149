import { isCacheFresh } from '@/core/offers/cacheAge';
import type { ProductScan } from '@/core/scans/scanSchema';
import { createScanTitle } from '@/core/scans/scanTitle';
import { useDependencies } from '@/providers/DependenciesProvider';

import { findProductScan } from './findProductScan';
import { useScanUpdater } from './useScan';
import { useServiceRequest, type RequestState } from './useServiceRequest';

type CachedProduct = NonNullable<ProductScan['cachedProduct']>;

/** Keeps `scan.cachedProduct` current. A new scan starts from an earlier scan of the product. */
export function useProductRequest(scan: ProductScan): RequestState {
  const { services, scanRepository } = useDependencies();
  const updateScan = useScanUpdater(scan);

  function storeProduct(cachedProduct: CachedProduct): void {
    updateScan((current) => ({
      ...current,
      status: 'complete',
      title: createScanTitle(cachedProduct.product?.name ?? current.title),
      cachedProduct,
      // A search by name stands in for the barcode only while the product is unknown.
      typedLabel: cachedProduct.product ? null : current.typedLabel,
    }));
  }

  async function loadCachedProduct(): Promise<CachedProduct | null> {
    if (scan.cachedProduct !== null) return scan.cachedProduct;
    const earlierProduct = (await findProductScan(scanRepository, scan.gtin))?.cachedProduct;
    if (earlierProduct) storeProduct(earlierProduct);
    return earlierProduct ?? null;
  }

  return useServiceRequest({
    key: ['product', scan.id],
    isEnabled: true,
    async send({ signal, isRetry }) {
      const cached = await loadCachedProduct();
      // An unknown product is always requested again, since the catalogue may have gained it.
      if (!isRetry && cached?.product && isCacheFresh(cached.fetchedAt, Date.now())) return;
      const product = await services.getProduct(scan.gtin, signal);
      storeProduct({ product, fetchedAt: new Date().toISOString() });
    },
  });
}
