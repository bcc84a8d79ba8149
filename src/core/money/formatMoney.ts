import { getCurrencyExponent } from '@siskin/contract';

// Constructing an `Intl.NumberFormat` crosses into native code on Hermes, so instances are reused.
const formatters = new Map<string, Intl.NumberFormat>();

export function formatMoney(amountMinor: number, currency: string, locale: string): string {
  const exponent = getCurrencyExponent(currency);
  const formatterKey = `${locale} ${currency}`;
  const formatter =
    formatters.get(formatterKey) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: exponent,
      maximumFractionDigits: exponent,
    });
  formatters.set(formatterKey, formatter);
  return formatter.format(amountMinor / 10 ** exponent);
}
