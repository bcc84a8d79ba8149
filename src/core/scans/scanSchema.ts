import {
  coinCurrencySchema,
  coinLineSchema,
  detectedCoinSchema,
  offerSchema,
  productSchema,
  visualCandidateSchema,
} from '@siskin/contract';
import { z } from 'zod';

const timestampSchema = z.iso.datetime();

/** Relative to the document directory, inside the scan's own directory. */
const filePathSchema = z.string();

const scanFields = {
  id: z.string(),
  title: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  imagePath: filePathSchema.nullable(),
  favourite: z.boolean(),
  /** `pending` until the backend has answered for this scan. */
  status: z.enum(['pending', 'complete']),
};

const storedCodeSchema = z.object({
  symbology: z.string(),
  /** Redacted if `hasSecret` is true; the original is then in the secure store. */
  raw: z.string(),
  parsed: z.enum(['url', 'wifi', 'product', 'text', 'contact', 'other']),
  hasSecret: z.boolean(),
});

const cachedOffersSchema = z.object({
  query: z.union([z.object({ barcode: z.string() }), z.object({ label: z.string() })]),
  offers: z.array(offerSchema),
  fetchedAt: timestampSchema,
});
export type CachedOffers = z.infer<typeof cachedOffersSchema>;

const offerFields = {
  /** One entry for each query that the scan has made. */
  cachedOffers: z.array(cachedOffersSchema),
  /** The name that the user typed to search for prices. */
  typedLabel: z.string().nullable(),
};

const codeScanSchema = z.object({ ...scanFields, kind: z.literal('code'), code: storedCodeSchema });
export type CodeScan = z.infer<typeof codeScanSchema>;

const productScanSchema = z.object({
  ...scanFields,
  ...offerFields,
  kind: z.literal('product'),
  code: storedCodeSchema,
  gtin: z.string(),
  /** Null before the first response. `product` is null if the catalogue lacks the barcode. */
  cachedProduct: z
    .object({ product: productSchema.nullable(), fetchedAt: timestampSchema })
    .nullable(),
});
export type ProductScan = z.infer<typeof productScanSchema>;

const visualScanSchema = z.object({
  ...scanFields,
  ...offerFields,
  kind: z.literal('visual'),
  /** The region of the photo that was searched, if the user cropped it. */
  croppedImagePath: filePathSchema.nullable(),
  match: z
    .object({
      confidence: z.number(),
      candidates: z.array(visualCandidateSchema),
      selectedIndex: z.int().nonnegative(),
    })
    .nullable(),
});
export type VisualScan = z.infer<typeof visualScanSchema>;

const translationSchema = z.object({
  translated: z.string(),
  targetLang: z.string(),
  /** The text that `translated` was made from. */
  sourceText: z.string(),
  isApproximate: z.boolean(),
  isEdited: z.boolean(),
});

const textScanSchema = z.object({
  ...scanFields,
  kind: z.literal('text'),
  text: z.string(),
  sourceLang: z.string().nullable(),
  isSourceLangManual: z.boolean(),
  truncated: z.boolean(),
  pages: z.array(
    z.object({ imagePath: filePathSchema, status: z.enum(['pending', 'recognised', 'empty']) }),
  ),
  translation: translationSchema.nullable(),
  pdfPath: filePathSchema.nullable(),
});
export type TextScan = z.infer<typeof textScanSchema>;

const coinScanSchema = z.object({
  ...scanFields,
  kind: z.literal('coins'),
  currency: coinCurrencySchema,
  lines: z.array(coinLineSchema),
  coins: z.array(detectedCoinSchema),
  hasCorrections: z.boolean(),
});
export type CoinScan = z.infer<typeof coinScanSchema>;

export const scanSchema = z.discriminatedUnion('kind', [
  codeScanSchema,
  productScanSchema,
  visualScanSchema,
  textScanSchema,
  coinScanSchema,
]);
export type Scan = z.infer<typeof scanSchema>;
export type ScanKind = Scan['kind'];
