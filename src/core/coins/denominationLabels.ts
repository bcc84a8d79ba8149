import {
  DENOMINATIONS,
  getCurrencyExponent,
  type CoinCurrency,
  type Denomination,
} from '@siskin/contract';

const UNIT_SYMBOLS: Record<CoinCurrency, { major: string; minor: string }> = {
  USD: { major: '$', minor: '¢' },
  CAD: { major: '$', minor: '¢' },
  AUD: { major: '$', minor: 'c' },
  EUR: { major: '€', minor: 'c' },
  GBP: { major: '£', minor: 'p' },
  JPY: { major: '¥', minor: '' },
};

/** Formats a coin's value as people write it, such as "25¢", "£2" or "¥500". */
export function formatFaceValue(valueMinor: number, currency: CoinCurrency): string {
  const minorUnitsPerMajor = 10 ** getCurrencyExponent(currency);
  const symbols = UNIT_SYMBOLS[currency];
  return valueMinor < minorUnitsPerMajor
    ? `${valueMinor}${symbols.minor}`
    : `${symbols.major}${valueMinor / minorUnitsPerMajor}`;
}

/** Lists the common coins of `currency` by descending value, followed by the rare ones. */
export function listDenominations(currency: CoinCurrency): Denomination[] {
  const denominations = DENOMINATIONS[currency];
  const commonCoins = denominations.filter((entry) => !entry.isRare).reverse();
  return [...commonCoins, ...denominations.filter((entry) => entry.isRare)];
}
