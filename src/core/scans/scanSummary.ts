import type { ScanKind } from './scanSchema';

/** What History shows for one scan. It can be rebuilt from the scan. */
export interface ScanSummary {
  id: string;
  kind: ScanKind;
  title: string;
  createdAt: string;
  favourite: boolean;
  isPending: boolean;
  /** The scan's photo. */
  imagePath?: string;
  /** A product's catalogue image. */
  imageUrl?: string;
  gtin?: string;
  /** Code scans: the result of `getCodeKind`. */
  codeKind?: string;
  /** The lowest in-stock total of each currency among the offers that the scan shows. */
  lowestTotals?: { currency: string; totalMinor: number; offerCount: number }[];
  /** Text scans: the language of the translation. */
  targetLang?: string;
  hasPdf?: boolean;
  coinCount?: number;
}
