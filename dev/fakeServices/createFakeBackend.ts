import { CLIENT_TIMEOUT_MS } from '@siskin/contract';

import type { NetworkMonitor } from '@/services/device/networkMonitor';
import { ServiceError } from '@/services/serviceError';
import type { Services } from '@/services/services';

import {
  CANNED_LANGUAGE_PAIRS,
  CANNED_OCR_RESULT,
  CANNED_VISUAL_RESULT,
  createCannedCoinResult,
  findSampleOffers,
  findSampleProduct,
} from './cannedResults';

/** `refusal` stands for any 4xx or 5xx status. `empty` answers with nothing found. */
export const FAILURE_MODES = ['none', 'offline', 'timeout', 'refusal', 'empty'] as const;
export type FailureMode = (typeof FAILURE_MODES)[number];

export interface FakeBackend {
  services: Services;
  /** Reports no connection in the `offline` mode. */
  networkMonitor: NetworkMonitor;
  setFailureMode: (mode: FailureMode) => void;
}

export function createFakeBackend(): FakeBackend {
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let failureMode: FailureMode = 'none';

  async function respond<Result>(result: Result, emptyResult: Result): Promise<Result> {
    switch (failureMode) {
      case 'none':
        return result;
      case 'empty':
        return emptyResult;
      case 'offline':
        throw new ServiceError('offline');
      case 'refusal':
        throw new ServiceError('unavailable');
      case 'timeout':
        await new Promise((resolve) => setTimeout(resolve, CLIENT_TIMEOUT_MS));
        throw new ServiceError('timeout');
    }
  }

  const services: Services = {
    getProduct: (barcode) => respond(findSampleProduct(barcode)?.product ?? null, null),
    getOffers: (query) => respond(findSampleOffers(query), []),
    identifyItem: () =>
      respond(CANNED_VISUAL_RESULT, { label: '', confidence: 0, alternatives: [], candidates: [] }),
    recogniseText: () => respond(CANNED_OCR_RESULT, { text: '', lang: null, truncated: false }),
    getLanguagePairs: () => respond(CANNED_LANGUAGE_PAIRS, []),
    translateText({ text, from, to }) {
      const isApproximate = CANNED_LANGUAGE_PAIRS.some(
        (pair) => pair.to === to && pair.isApproximate,
      );
      const result = { translated: `[${to}] ${text}`, from: from ?? 'en', isApproximate };
      return respond(result, result);
    },
    countCoins: (_image, currency) =>
      respond(createCannedCoinResult(currency), { lines: [], coins: [], unrecognised: 0 }),
  };

  return {
    services,
    networkMonitor: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(failureMode !== 'offline');
        return () => networkListeners.delete(listener);
      },
    },
    setFailureMode(mode) {
      failureMode = mode;
      networkListeners.forEach((listener) => listener(mode !== 'offline'));
    },
  };
}
