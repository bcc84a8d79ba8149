import { applyCoinResult, updateCoinTitle } from '@/core/coins/coinCount';
import type { CoinScan, Scan, TextScan, VisualScan } from '@/core/scans/scanSchema';
import { applyOcrResult, findPendingPage } from '@/core/text/textDocument';
import { applyVisualResult } from '@/core/visual/visualMatch';
import { useDependencies } from '@/providers/DependenciesProvider';

import { useScanUpdater } from './useScan';
import { useServiceRequest, type RequestState } from './useServiceRequest';

interface PhotoRequest<PhotoScan, Result> {
  /** Returns the photo that is waiting for a result, and any other input of the request. */
  getInput: (scan: PhotoScan) => { imagePath: string | null; currency?: string };
  upload: (image: Blob, signal: AbortSignal) => Promise<Result>;
  applyResult: (scan: PhotoScan, result: Result, imagePath: string) => PhotoScan;
}

/** Uploads a pending scan's photo. A result is dropped if the input has changed meanwhile. */
function usePhotoRequest<PhotoScan extends Scan, Result>(
  scan: PhotoScan,
  { getInput, upload, applyResult }: PhotoRequest<PhotoScan, Result>,
): RequestState {
  const { fileStore } = useDependencies();
  const updateScan = useScanUpdater(scan);
  const input = getInput(scan);

  function isAwaitingResult(current: PhotoScan): boolean {
    const hasSameInput = JSON.stringify(getInput(current)) === JSON.stringify(input);
    return current.status === 'pending' && hasSameInput;
  }

  return useServiceRequest({
    key: [scan.kind, scan.id, input],
    isEnabled: scan.status === 'pending',
    async send({ signal }) {
      const { imagePath } = input;
      if (imagePath === null) return;
      const result = await upload(await fileStore.createUploadPart(imagePath), signal);
      updateScan((current) =>
        isAwaitingResult(current) ? applyResult(current, result, imagePath) : current,
      );
    },
  });
}

export function useVisualRequest(scan: VisualScan): RequestState {
  const { services } = useDependencies();
  return usePhotoRequest(scan, {
    getInput: (current) => ({ imagePath: current.croppedImagePath ?? current.imagePath }),
    upload: services.identifyItem,
    applyResult: applyVisualResult,
  });
}

export function useOcrRequest(scan: TextScan): RequestState {
  const { services } = useDependencies();
  return usePhotoRequest(scan, {
    getInput: (current) => ({ imagePath: findPendingPage(current)?.imagePath ?? null }),
    upload: services.recogniseText,
    applyResult: applyOcrResult,
  });
}

export function useCoinRequest(scan: CoinScan): RequestState {
  const { services, region } = useDependencies();
  return usePhotoRequest(scan, {
    getInput: ({ imagePath, currency }) => ({ imagePath, currency }),
    upload: (image, signal) => services.countCoins(image, scan.currency, signal),
    applyResult: (current, result) =>
      updateCoinTitle(applyCoinResult(current, result), region.locale),
  });
}
