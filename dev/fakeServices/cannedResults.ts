import {
  DENOMINATIONS,
  type CoinCurrency,
  type CoinResult,
  type LanguagePair,
  type Offer,
  type OfferQuery,
  type OcrResult,
  type VisualResult,
} from '@siskin/contract';

import { SAMPLE_BARCODES, SAMPLE_PRODUCTS, type SampleProduct } from '../sampleData/sampleProducts';

export function findSampleProduct(barcode: string): SampleProduct | undefined {
  return SAMPLE_PRODUCTS.find(({ product }) => product.barcode === barcode.padStart(14, '0'));
}

export function findSampleOffers(query: OfferQuery): Offer[] {
  if ('barcode' in query) return findSampleProduct(query.barcode)?.offers ?? [];
  return SAMPLE_PRODUCTS.flatMap(({ offers }) => offers).filter(({ title }) =>
    title.toLowerCase().includes(query.label.toLowerCase()),
  );
}

const candidates = [SAMPLE_BARCODES.featured, SAMPLE_BARCODES.cola, SAMPLE_BARCODES.withoutOffers]
  .flatMap((barcode) => findSampleProduct(barcode)?.product ?? [])
  .map(({ name, barcode, imageUrl }) => ({ label: name, barcode, imageUrl }));
const [label = '', ...alternatives] = candidates.map((candidate) => candidate.label);

export const CANNED_VISUAL_RESULT: VisualResult = {
  label,
  confidence: 0.94,
  alternatives,
  candidates,
};

export const CANNED_OCR_RESULT: OcrResult = {
  text: 'Lemon cake\n\nBake the cake for forty minutes.',
  lang: 'en',
  truncated: false,
};

export const CANNED_LANGUAGE_PAIRS: LanguagePair[] = [
  { from: 'en', to: 'es', isApproximate: false },
  { from: 'en', to: 'fr', isApproximate: true },
  { from: 'es', to: 'en', isApproximate: false },
];

/** Three coins of the currency's fourth denomination and two of its third: $0.95 in USD. */
export function createCannedCoinResult(currency: CoinCurrency): CoinResult {
  const lines = DENOMINATIONS[currency]
    .slice(2, 4)
    .map(({ denomination, valueMinor }, index) => ({ denomination, valueMinor, count: index + 2 }))
    .reverse();
  const coins = lines
    .flatMap(({ valueMinor, count }) => Array.from({ length: count }, () => valueMinor))
    .map((valueMinor, index) => ({
      x: 0.2 + 0.15 * index,
      y: index % 2 === 0 ? 0.42 : 0.58,
      radius: 0.08,
      valueMinor,
    }));
  return { lines, coins, unrecognised: 0 };
}
