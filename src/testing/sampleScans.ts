import type { Offer } from '@siskin/contract';

import { createScanFilePath } from '@/core/scans/scanFiles';
import type {
  CodeScan,
  CoinScan,
  ProductScan,
  TextScan,
  VisualScan,
} from '@/core/scans/scanSchema';

const TIMESTAMP = '2026-03-14T09:30:00.000Z';
const GTIN = '04006381333931';

const COMMON_FIELDS = {
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  imagePath: null,
  favourite: false,
  status: 'complete',
} as const;

const OFFER: Offer = {
  id: '1',
  retailer: 'Corner Shop',
  title: 'Oat drink 1 l',
  priceMinor: 199,
  shippingMinor: 50,
  currency: 'EUR',
  url: 'https://shop.example/oat-drink',
  inStock: true,
};

const OFFER_FIELDS = {
  cachedOffers: [{ query: { barcode: GTIN }, offers: [OFFER], fetchedAt: TIMESTAMP }],
  typedLabel: null,
};

export function buildCodeScan(id: string, overrides: Partial<CodeScan> = {}): CodeScan {
  return {
    ...COMMON_FIELDS,
    id,
    kind: 'code',
    title: 'example.com/menu',
    code: { symbology: 'qr', raw: 'https://example.com/menu', parsed: 'url', hasSecret: false },
    ...overrides,
  };
}

export function buildProductScan(id: string, overrides: Partial<ProductScan> = {}): ProductScan {
  const product = {
    barcode: GTIN,
    name: 'Oat drink',
    brand: 'Meadow',
    imageUrl: '/images/1',
    servingQty: 250,
    servingUnit: 'ml',
    calories: 115,
    fatG: 3.8,
    carbsG: 16.5,
    proteinG: 2.5,
    sugarG: 10,
    sodiumMg: null,
    dataSource: 'Sample catalogue',
  };
  return {
    ...COMMON_FIELDS,
    ...OFFER_FIELDS,
    id,
    kind: 'product',
    title: product.name,
    code: { symbology: 'ean13', raw: GTIN.slice(1), parsed: 'product', hasSecret: false },
    gtin: GTIN,
    cachedProduct: { product, fetchedAt: TIMESTAMP },
    ...overrides,
  };
}

export function buildVisualScan(id: string, overrides: Partial<VisualScan> = {}): VisualScan {
  const candidate = { label: 'Oat drink', barcode: GTIN, imageUrl: '/images/1' };
  return {
    ...COMMON_FIELDS,
    ...OFFER_FIELDS,
    id,
    kind: 'visual',
    title: candidate.label,
    imagePath: createScanFilePath(id, 'photo.jpg'),
    croppedImagePath: null,
    match: { confidence: 0.9, candidates: [candidate], selectedIndex: 0 },
    ...overrides,
  };
}

export function buildTextScan(id: string, overrides: Partial<TextScan> = {}): TextScan {
  const imagePath = createScanFilePath(id, 'photo.jpg');
  return {
    ...COMMON_FIELDS,
    id,
    kind: 'text',
    title: 'Opening hours',
    imagePath,
    text: 'Opening hours\nMonday to Friday',
    sourceLang: 'en',
    isSourceLangManual: false,
    truncated: false,
    pages: [{ imagePath, status: 'recognised' }],
    translation: null,
    pdfPath: null,
    ...overrides,
  };
}

export function buildCoinScan(id: string, overrides: Partial<CoinScan> = {}): CoinScan {
  return {
    ...COMMON_FIELDS,
    id,
    kind: 'coins',
    title: '€2.50',
    imagePath: createScanFilePath(id, 'photo.jpg'),
    currency: 'EUR',
    lines: [
      { denomination: '€1', valueMinor: 100, count: 2 },
      { denomination: '50c', valueMinor: 50, count: 1 },
    ],
    coins: [100, 100, 50, null].map((valueMinor, index) => ({
      x: (index + 1) / 5,
      y: 0.5,
      radius: 0.08,
      valueMinor,
    })),
    hasCorrections: false,
    ...overrides,
  };
}
