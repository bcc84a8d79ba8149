import type {
  CoinCurrency,
  CoinResult,
  LanguagePair,
  OcrResult,
  Offer,
  OfferQuery,
  Product,
  TranslationRequest,
  TranslationResult,
  VisualResult,
} from '@siskin/contract';

/** The backend. Methods reject with a `ServiceError`, and image URLs in results are absolute. */
export interface Services {
  getProduct(barcode: string, signal: AbortSignal): Promise<Product | null>;
  getOffers(query: OfferQuery, signal: AbortSignal): Promise<Offer[]>;
  identifyItem(image: Blob, signal: AbortSignal): Promise<VisualResult>;
  recogniseText(image: Blob, signal: AbortSignal): Promise<OcrResult>;
  getLanguagePairs(signal: AbortSignal): Promise<LanguagePair[]>;
  translateText(request: TranslationRequest, signal: AbortSignal): Promise<TranslationResult>;
  countCoins(image: Blob, currency: CoinCurrency, signal: AbortSignal): Promise<CoinResult>;
}
