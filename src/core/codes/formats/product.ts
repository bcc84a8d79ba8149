import { expandUpcE, normaliseGtin, padToGtin } from '@siskin/contract';

import { MANUAL_SYMBOLOGY, type Link, type ProductPayload, type ScannedCode } from '../codePayload';
import { getLinkPath } from '../parseLink';
import { findElementStringGtin } from './gs1ElementString';

const UPC_E_LENGTH = 8;

/**
 * The digit counts that decoders report for each symbology. UPC-A arrives with or without a
 * leading 0, and UPC-E compressed or expanded.
 */
const DIGIT_COUNTS = new Map([
  ['ean13', [13, 12]],
  ['upc_a', [12, 13]],
  ['ean8', [8]],
  ['upc_e', [13, 12, UPC_E_LENGTH]],
  ['itf14', [14]],
]);

/** GS1 prefixes 02, 04 and 20 to 29, and GTIN-8 prefixes 0 and 2. */
const RESTRICTED_CIRCULATION_GTIN = /^0(?:0[24]|2|00000[02])/;

function getSubtype(gtin: string): ProductPayload['subtype'] {
  if (/^0(?:978|979[1-9])/.test(gtin)) return 'isbn';
  return gtin.startsWith('0977') ? 'issn' : null;
}

function createProductPayload(gtin: string, addOn: string | null = null): ProductPayload {
  return {
    payloadType: 'product',
    gtin,
    subtype: getSubtype(gtin),
    addOn,
    isRestrictedCirculation: RESTRICTED_CIRCULATION_GTIN.test(gtin),
  };
}

function parseRetailBarcode({ symbology, raw }: ScannedCode): ProductPayload | null {
  for (const digitCount of DIGIT_COUNTS.get(symbology) ?? []) {
    const digits = raw.slice(0, digitCount);
    const suffix = /^(?:[ +-]?(\d{2}|\d{5}))?$/.exec(raw.slice(digitCount));
    if (digits.length < digitCount || suffix === null) continue;

    const isCompressed = symbology === 'upc_e' && digitCount === UPC_E_LENGTH;
    const gtin = isCompressed ? expandUpcE(digits) : padToGtin(digits);
    if (gtin !== null) return createProductPayload(gtin, suffix[1] ?? null);
  }
  return null;
}

/** Parses a retail barcode, a typed barcode or a GS1 element string with a valid check digit. */
export function parseProductCode(code: ScannedCode): ProductPayload | null {
  if (DIGIT_COUNTS.has(code.symbology)) return parseRetailBarcode(code);
  const gtin =
    code.symbology === MANUAL_SYMBOLOGY ? normaliseGtin(code.raw) : findElementStringGtin(code);
  return gtin === null ? null : createProductPayload(gtin);
}

/** Parses a GS1 Digital Link: a link whose path ends in the GTIN and its optional qualifiers. */
export function parseDigitalLink(link: Link): ProductPayload | null {
  const path = getLinkPath(link.url);
  const digits = /\/(?:01|gtin)\/(\d{12,14}|\d{8})(?:\/[^/]+\/[^/]+)*\/?$/i.exec(path)?.[1];
  const gtin = padToGtin(digits ?? '');
  return gtin === null ? null : { ...createProductPayload(gtin), ...link };
}
