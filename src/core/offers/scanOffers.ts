import {
  MAX_LABEL_LENGTH,
  MIN_VISUAL_CONFIDENCE,
  type Offer,
  type OfferQuery,
  truncateText,
  type VisualCandidate,
} from '@siskin/contract';

import type { CachedOffers, ProductScan, Scan, VisualScan } from '../scans/scanSchema';

export type ScanWithOffers = ProductScan | VisualScan;

/** Returns the item that a visual scan is named after, or null if none was identified. */
export function getSelectedCandidate({ match }: VisualScan): VisualCandidate | null {
  if (match === null || match.confidence < MIN_VISUAL_CONFIDENCE) return null;
  return match.candidates[match.selectedIndex] ?? null;
}

/** Returns the query whose offers the scan shows, or null if it has nothing to price. */
export function getOfferQuery(scan: ScanWithOffers): OfferQuery | null {
  if (scan.typedLabel !== null) return { label: scan.typedLabel };
  if (scan.kind === 'product') return { barcode: scan.gtin };
  const candidate = getSelectedCandidate(scan);
  if (candidate === null) return null;
  return candidate.barcode === null
    ? { label: truncateText(candidate.label, MAX_LABEL_LENGTH) }
    : { barcode: candidate.barcode };
}

function isSameQuery(left: OfferQuery, right: OfferQuery): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

export function findCachedOffers(scan: ScanWithOffers): CachedOffers | undefined {
  const query = getOfferQuery(scan);
  return scan.cachedOffers.find((entry) => query !== null && isSameQuery(entry.query, query));
}

export function getShownOffers(scan: Scan): Offer[] {
  if (scan.kind !== 'product' && scan.kind !== 'visual') return [];
  return findCachedOffers(scan)?.offers ?? [];
}

/** Enough for the four candidates of a visual match and the latest typed names. */
const MAX_CACHED_QUERIES = 8;

export function addCachedOffers<OfferScan extends ScanWithOffers>(
  scan: OfferScan,
  entry: CachedOffers,
): OfferScan {
  const otherEntries = scan.cachedOffers.filter(({ query }) => !isSameQuery(query, entry.query));
  return { ...scan, cachedOffers: [entry, ...otherEntries].slice(0, MAX_CACHED_QUERIES) };
}
