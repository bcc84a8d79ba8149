import { countCoins } from '../coins/coinCount';
import { getOfferQuery } from '../offers/scanOffers';
import { hasEditableText } from '../text/textDocument';
import type { Scan } from './scanSchema';

/** True for a photo scan that ended with nothing found and that the user did not add to. */
export function isEmptyScan(scan: Scan): boolean {
  if (scan.status === 'pending' || scan.favourite) return false;
  switch (scan.kind) {
    case 'text':
      return !hasEditableText(scan);
    case 'visual':
      return getOfferQuery(scan) === null;
    case 'coins':
      return scan.coins.length === 0 && countCoins(scan) === 0;
    default:
      return false;
  }
}
