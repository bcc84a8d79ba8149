import {
  DENOMINATIONS,
  coinCurrencySchema,
  type CoinCurrency,
  type CoinResult,
} from '@siskin/contract';

import { formatMoney } from '../money/formatMoney';
import type { CoinScan } from '../scans/scanSchema';

/** Returns the setting, or else the region's currency if it is supported, or else USD. */
export function resolveCoinCurrency(
  setting: CoinCurrency | null,
  regionCurrency: string | null,
): CoinCurrency {
  return setting ?? coinCurrencySchema.catch('USD').parse(regionCurrency);
}

export function getCoinTotal({ lines }: CoinScan): number {
  return lines.reduce((total, line) => total + line.valueMinor * line.count, 0);
}

export function countCoins({ lines }: CoinScan): number {
  return lines.reduce((total, line) => total + line.count, 0);
}

export function countUnrecognised({ coins }: CoinScan): number {
  return coins.filter((coin) => coin.valueMinor === null).length;
}

export function getDenominationCount({ lines }: CoinScan, valueMinor: number): number {
  return lines.find((line) => line.valueMinor === valueMinor)?.count ?? 0;
}

/** A counted scan is titled with its total. */
export function updateCoinTitle(scan: CoinScan, locale: string): CoinScan {
  const total = formatMoney(getCoinTotal(scan), scan.currency, locale);
  return { ...scan, title: scan.status === 'pending' ? '' : total };
}

export function applyCoinResult(scan: CoinScan, { lines, coins }: CoinResult): CoinScan {
  return { ...scan, status: 'complete', lines, coins, hasCorrections: false };
}

/** Discards the count, so that the photo is counted again in `currency`. */
export function changeCoinCurrency(scan: CoinScan, currency: CoinCurrency): CoinScan {
  return { ...scan, status: 'pending', currency, lines: [], coins: [], hasCorrections: false };
}

/** Adds `change` to the count of one denomination. A null `valueMinor` changes no count. */
export function adjustCount(scan: CoinScan, valueMinor: number | null, change: number): CoinScan {
  const lines = DENOMINATIONS[scan.currency]
    .map((entry) => ({
      denomination: entry.denomination,
      valueMinor: entry.valueMinor,
      count:
        getDenominationCount(scan, entry.valueMinor) +
        (entry.valueMinor === valueMinor ? change : 0),
    }))
    .filter((line) => line.count > 0)
    .reverse();
  return { ...scan, lines, hasCorrections: true };
}

export function removeCoin(scan: CoinScan, coinIndex: number): CoinScan {
  const coin = scan.coins[coinIndex];
  if (coin === undefined) return scan;
  const coins = scan.coins.filter((_, index) => index !== coinIndex);
  return { ...adjustCount(scan, coin.valueMinor, -1), coins };
}

export function relabelCoin(scan: CoinScan, coinIndex: number, valueMinor: number): CoinScan {
  const coin = scan.coins[coinIndex];
  if (coin === undefined || coin.valueMinor === valueMinor) return scan;
  const coins = scan.coins.map((other) => (other === coin ? { ...coin, valueMinor } : other));
  return { ...adjustCount(adjustCount(scan, coin.valueMinor, -1), valueMinor, 1), coins };
}
