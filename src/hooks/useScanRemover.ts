import { listCatalogueImageUrls } from '@/core/scans/catalogueImages';
import { useDependencies } from '@/providers/DependenciesProvider';

interface ScanRemover {
  deleteScan: (id: string) => Promise<void>;
  clearHistory: () => Promise<void>;
}

/** Removes scans together with the catalogue images that were cached for them. */
export function useScanRemover(): ScanRemover {
  const { scanRepository, imageCache } = useDependencies();
  return {
    async deleteScan(id) {
      const state = await scanRepository.loadScan(id);
      await scanRepository.deleteScan(id);
      const imageUrls = state.status === 'ready' ? listCatalogueImageUrls(state.scan) : [];
      await Promise.all(imageUrls.map(imageCache.removeImage));
    },
    async clearHistory() {
      await scanRepository.clearScans();
      await imageCache.removeAllImages();
    },
  };
}
