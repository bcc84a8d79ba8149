import { listGtinCandidates, padToGtin } from '@siskin/contract';

import { RowError } from '../import/importReport';

const SHORT_CODE_LENGTH = 8;
const MIN_SIGNIFICANT_DIGIT_COUNT = 4;

export const ROUNDED_BARCODE_REASON = 'a spreadsheet rounded the barcode to scientific notation';

/**
 * Lists the GTIN-14 values that `barcode` can denote, the most probable first. The result does
 * not depend on the number of leading zeros, which sources add and spreadsheets remove.
 */
export function listCatalogueGtins(barcode: string): string[] {
  const digits = barcode.replace(/[\s-]/g, '').replace(/^0+/, '');
  if (digits.length < MIN_SIGNIFICANT_DIGIT_COUNT) return [];
  const code = digits.padStart(SHORT_CODE_LENGTH, '0');
  const candidates = listGtinCandidates(code);
  // UPC-E codes that start with 00 are not assigned to manufacturers, but shops use such EAN-8 codes.
  const ownBrandGtin = code.startsWith('00') ? padToGtin(code) : null;
  return ownBrandGtin === null ? candidates : [...new Set([ownBrandGtin, ...candidates])];
}

/** Removes the marks of a spreadsheet's text and number cells: '123, ="123", 123.0, 1.23E+2. */
function removeCellFormatting(text: string): string {
  const scientificMatch = /^(\d)(?:[.,](\d+))?e\+?(\d+)$/i.exec(text);
  if (/^\d{1,3}([.,]\d{3}){2,}$/.test(text)) return text.replace(/\D/g, '');
  if (scientificMatch === null) return text.replace(/^'|^="|"$|[.,]0{1,2}$/g, '');
  const [, firstDigit = '', fractionDigits = '', exponent] = scientificMatch;
  if (fractionDigits.length !== Number(exponent)) throw new RowError(ROUNDED_BARCODE_REASON, text);
  return firstDigit + fractionDigits;
}

/** Returns the GTIN-14 under which the barcode `text` of an input file is stored. */
export function parseBarcode(text: string): string {
  if (text === '') throw new RowError('no barcode');
  const [gtin] = listCatalogueGtins(removeCellFormatting(text));
  if (gtin === undefined) throw new RowError('the barcode is not a valid GTIN', text);
  return gtin;
}
