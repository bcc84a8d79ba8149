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

export interface CatalogueImage {
  contentType: string;
  bytes: Uint8Array;
}

export interface Catalogue {
  /** `barcode` is any valid spelling of a GTIN. */
  findProduct(barcode: string): Promise<Product | null>;
  findOffers(query: OfferQuery): Promise<Offer[]>;
  findImage(id: string): Promise<CatalogueImage | null>;
}

export interface TextRecogniser {
  recogniseText(imageBytes: Uint8Array, signal: AbortSignal): Promise<OcrResult>;
}

export interface Translator {
  listLanguagePairs(): LanguagePair[];
  translateText(request: TranslationRequest, signal: AbortSignal): Promise<TranslationResult>;
}

export interface VisualSearch {
  identifyItem(imageBytes: Uint8Array, signal: AbortSignal): Promise<VisualResult>;
}

export interface CoinCounter {
  countCoins(
    imageBytes: Uint8Array,
    currency: CoinCurrency,
    signal: AbortSignal,
  ): Promise<CoinResult>;
}

export interface HealthStatus {
  database: boolean;
  engines: boolean;
}

export interface BackendServices {
  catalogue: Catalogue;
  textRecogniser: TextRecogniser;
  translator: Translator;
  visualSearch: VisualSearch;
  coinCounter: CoinCounter;
  checkHealth(): Promise<HealthStatus>;
}
