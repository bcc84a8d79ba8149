const GTIN_LENGTH = 14;
const EAN_8_LENGTH = 8;

/** Computes the GS1 modulo-10 check digit of `payloadDigits`, a code without its last digit. */
export function computeCheckDigit(payloadDigits: string): number {
  let weightedSum = 0;
  for (let offset = 1; offset <= payloadDigits.length; offset += 1) {
    const digit = Number(payloadDigits[payloadDigits.length - offset]);
    weightedSum += offset % 2 === 1 ? digit * 3 : digit;
  }
  return (10 - (weightedSum % 10)) % 10;
}

/** Zero-pads 8 to 14 `digits` to a GTIN-14. Returns null if the check digit is invalid. */
export function padToGtin(digits: string): string | null {
  if (!/^\d{8,14}$/.test(digits)) return null;
  const isValid = computeCheckDigit(digits.slice(0, -1)) === Number(digits.slice(-1));
  return isValid ? digits.padStart(GTIN_LENGTH, '0') : null;
}

function restoreSuppressedZeros(dataDigits: string): string {
  const layoutDigit = dataDigits.slice(5);
  switch (layoutDigit) {
    case '0':
    case '1':
    case '2':
      return `${dataDigits.slice(0, 2)}${layoutDigit}0000${dataDigits.slice(2, 5)}`;
    case '3':
      return `${dataDigits.slice(0, 3)}00000${dataDigits.slice(3, 5)}`;
    case '4':
      return `${dataDigits.slice(0, 4)}00000${dataDigits.slice(4, 5)}`;
    default:
      return `${dataDigits.slice(0, 5)}0000${layoutDigit}`;
  }
}

/** Expands an 8-digit UPC-E to a GTIN-14. Returns null if `digits` is not a valid UPC-E. */
export function expandUpcE(digits: string): string | null {
  if (!/^[01]\d{7}$/.test(digits)) return null;
  const numberSystem = digits.slice(0, 1);
  const checkDigit = digits.slice(7);
  return padToGtin(numberSystem + restoreSuppressedZeros(digits.slice(1, 7)) + checkDigit);
}

/**
 * Lists the GTIN-14 values that `barcode` can denote when its symbology is unknown, the most
 * probable first. Eight digits can be valid as both EAN-8 and UPC-E. With a leading 0, UPC-E is
 * first, because EAN-8 codes with that prefix are restricted to use inside one company.
 */
export function listGtinCandidates(barcode: string): string[] {
  const digits = barcode.replace(/[\s-]/g, '');
  const candidates = digits.startsWith('0')
    ? [expandUpcE(digits), padToGtin(digits)]
    : [padToGtin(digits), expandUpcE(digits)];
  return [...new Set(candidates)].filter((gtin) => gtin !== null);
}

/** Returns the most probable GTIN-14 for any spelling of `barcode`, or null if it is invalid. */
export function normaliseGtin(barcode: string): string | null {
  return listGtinCandidates(barcode)[0] ?? null;
}

/** Returns the shortest standard form of a GTIN-14: EAN-8, UPC-A, EAN-13 or all 14 digits. */
export function shortenGtin(gtin: string): string {
  if (gtin.startsWith('000000')) return gtin.slice(-EAN_8_LENGTH);
  return gtin.replace(/^0{1,2}/, '');
}
