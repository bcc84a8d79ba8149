import { shortenGtin } from '@siskin/contract';

/** The digit groups printed under EAN-8, UPC-A, EAN-13 and ITF-14 barcodes. */
const DIGIT_GROUP_PATTERNS = [
  /^(\d{4})(\d{4})$/,
  /^(\d)(\d{5})(\d{5})(\d)$/,
  /^(\d)(\d{6})(\d{6})$/,
  /^(\d)(\d{2})(\d{5})(\d{5})(\d)$/,
];

/** Returns the digits of a typed barcode, or null if no product barcode has that length. */
export function readTypedBarcode(text: string): string | null {
  const digits = text.replace(/[\s-]/g, '');
  return DIGIT_GROUP_PATTERNS.some((pattern) => pattern.test(digits)) ? digits : null;
}

/** Formats a GTIN-14 as it is printed on a pack, such as "3 017620 422003". */
export function formatGtin(gtin: string): string {
  const digits = shortenGtin(gtin);
  const groups = DIGIT_GROUP_PATTERNS.flatMap((pattern) => pattern.exec(digits)?.slice(1) ?? []);
  return groups.join(' ');
}
