import { getCurrencyExponent } from '@siskin/contract';

import type { DecimalSeparator } from '../import/importOptions';
import { RowError } from '../import/importReport';

const MAX_AMOUNT_MINOR = 1e13;
const GROUP_LENGTH = 3;

/** Each ISO 4217 code with its narrow symbol: USD → $. */
const SYMBOL_BY_CURRENCY = new Map(
  Intl.supportedValuesOf('currency').map((currency) => {
    const format = new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
    });
    return [currency, format.formatToParts(1).find((part) => part.type === 'currency')?.value];
  }),
);

/** An amount between an optional prefix and suffix: "$1,299.00 USD". */
const PRICE_PATTERN = /^([\p{L}\p{Sc}]*)\s*([.,]?\d(?:[\d.,'’\s]*\d)?)\s*([\p{L}\p{Sc}]*)$/u;

/** The integer part is plain, or grouped in thousands or in the Indian way: 1,23,456. */
const AMOUNT_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,'’\s]\d{2,3})*[,'’\s]\d{3})(?:\.(\d+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d+))?$/,
};

export interface Price {
  amountMinor: number;
  currency: string;
}

export interface PriceContext {
  /** Applies to an amount that names no currency. */
  currency?: string;
  decimalSeparator?: DecimalSeparator;
}

export function isCurrencyCode(code: string): boolean {
  return SYMBOL_BY_CURRENCY.has(code);
}

/** `marks` are the texts around the amount. Returns null if one contradicts the currency. */
function resolveCurrency(marks: string[], defaultCurrency: string): string | null {
  const currency =
    marks.map((mark) => mark.toUpperCase()).find(isCurrencyCode) ??
    (marks.includes('€') ? 'EUR' : defaultCurrency);
  const spellings = ['', currency, currency.toLowerCase(), SYMBOL_BY_CURRENCY.get(currency)];
  const isValid = isCurrencyCode(currency) && marks.every((mark) => spellings.includes(mark));
  return isValid ? currency : null;
}

/** Returns the amount in minor units, rounded half up, or null if `separator` does not fit. */
function convertToMinor(
  amount: string,
  separator: DecimalSeparator,
  exponent: number,
): number | null {
  const match = AMOUNT_PATTERNS[separator].exec(amount);
  if (match === null) return null;
  const [, integerPart = '', fractionDigits = ''] = match;
  const minorDigits = fractionDigits.padEnd(exponent, '0').slice(0, exponent);
  const roundingIncrement = Number(fractionDigits[exponent] ?? 0) >= 5 ? 1 : 0;
  return Number(integerPart.replace(/\D/g, '') + minorDigits) + roundingIncrement;
}

/**
 * Parses "6.99 EUR", "EUR 6,99" or "1.299,00 €" without floating-point arithmetic. Throws a
 * `RowError` that names `fieldName` unless `text` has exactly one reading.
 */
export function parsePrice(fieldName: string, text: string, context: PriceContext): Price {
  if (text === '') throw new RowError(`no ${fieldName}`);
  const [, prefix = '', amount, suffix = ''] = PRICE_PATTERN.exec(text) ?? [];
  if (amount === undefined) throw new RowError(`the ${fieldName} is not an amount`, text);

  const currency = resolveCurrency([prefix, suffix], context.currency?.toUpperCase() ?? '');
  if (currency === null) {
    throw new RowError(`the ${fieldName} has no valid currency; add one or set --currency`, text);
  }

  const exponent = getCurrencyExponent(currency);
  const withPoint = context.decimalSeparator === ',' ? null : convertToMinor(amount, '.', exponent);
  const withComma = context.decimalSeparator === '.' ? null : convertToMinor(amount, ',', exponent);
  let amountMinor = withPoint ?? withComma;
  // Two readings differ only for one separator before three digits: 1,299 or 1.299.
  if (withPoint !== null && withComma !== null && withPoint !== withComma) {
    if (exponent === 0) amountMinor = Math.max(withPoint, withComma);
    else if (exponent !== GROUP_LENGTH || amount.includes(',')) {
      throw new RowError(`the ${fieldName} is ambiguous; set --decimal-separator`, text);
    }
  }
  if (amountMinor === null || amountMinor > MAX_AMOUNT_MINOR) {
    throw new RowError(`the ${fieldName} is not an amount`, text);
  }
  return { amountMinor, currency };
}
