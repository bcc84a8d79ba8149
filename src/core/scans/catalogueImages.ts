import type { Scan } from './scanSchema';

function listCatalogueItems(scan: Scan): { imageUrl: string | null }[] {
  if (scan.kind === 'visual') return scan.match?.candidates ?? [];
  return scan.kind === 'product' && scan.cachedProduct?.product ? [scan.cachedProduct.product] : [];
}

/** Lists the backend's images that the result screen of `scan` shows, each once. */
export function listCatalogueImageUrls(scan: Scan): string[] {
  return [...new Set(listCatalogueItems(scan).flatMap((item) => item.imageUrl ?? []))];
}
