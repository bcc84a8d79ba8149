import { z } from 'zod';

import { getCodeKind } from '../codes/codeKind';
import { parseCodePayload } from '../codes/parseCodePayload';
import { countCoins } from '../coins/coinCount';
import { listLowestTotals } from '../offers/lowestTotals';
import { getShownOffers } from '../offers/scanOffers';
import type { Scan } from './scanSchema';

export const scanSummarySchema = z.object({
  id: z.string(),
  kind: z.enum(['code', 'product', 'visual', 'text', 'coins']),
  title: z.string(),
  createdAt: z.iso.datetime(),
  favourite: z.boolean(),
  isPending: z.boolean(),
  /** The scan's photo. */
  imagePath: z.string().optional(),
  /** A product's catalogue image. */
  imageUrl: z.string().optional(),
  gtin: z.string().optional(),
  /** Code scans: the result of `getCodeKind`. */
  codeKind: z.string().optional(),
  /** The lowest in-stock total of each currency among the offers that the scan shows. */
  lowestTotals: z
    .array(z.object({ currency: z.string(), totalMinor: z.number(), offerCount: z.number() }))
    .optional(),
  /** Text scans: the language of the translation. */
  targetLang: z.string().optional(),
  hasPdf: z.boolean().optional(),
  /** Coin scans: the number of coins in the total. */
  coinCount: z.number().optional(),
});

/** What History shows for one scan. It can be rebuilt from the scan. */
export type ScanSummary = z.infer<typeof scanSummarySchema>;

function summariseKindFields(scan: Scan): Partial<ScanSummary> {
  switch (scan.kind) {
    case 'code':
      return { codeKind: getCodeKind(parseCodePayload(scan.code)) };
    case 'product':
      return {
        imageUrl: scan.cachedProduct?.product?.imageUrl ?? undefined,
        gtin: scan.gtin,
        lowestTotals: listLowestTotals(getShownOffers(scan)),
      };
    case 'visual':
      return { lowestTotals: listLowestTotals(getShownOffers(scan)) };
    case 'text':
      return { targetLang: scan.translation?.targetLang, hasPdf: scan.pdfPath !== null };
    case 'coins':
      return { coinCount: countCoins(scan) };
  }
}

/** Lists fields in the order of `scanSummarySchema`, which `isSameSummary` relies on. */
export function summariseScan(scan: Scan): ScanSummary {
  return {
    id: scan.id,
    kind: scan.kind,
    title: scan.title,
    createdAt: scan.createdAt,
    favourite: scan.favourite,
    isPending: scan.status === 'pending',
    imagePath: scan.imagePath ?? undefined,
    ...summariseKindFields(scan),
  };
}

export function isSameSummary(left: ScanSummary, right: ScanSummary | undefined): boolean {
  return left === right || JSON.stringify(left) === JSON.stringify(right);
}
