import { buildCoinScan } from '@/testing/sampleScans';

import {
  adjustCount,
  countUnrecognised,
  getCoinTotal,
  relabelCoin,
  removeCoin,
} from '../coinCount';
import { formatFaceValue } from '../denominationLabels';

const SCAN = buildCoinScan('coins', {
  currency: 'USD',
  lines: [{ denomination: 'Quarter', valueMinor: 25, count: 1 }],
  coins: [
    { x: 0.2, y: 0.2, radius: 0.1, valueMinor: 25 },
    { x: 0.6, y: 0.6, radius: 0.1, valueMinor: null },
  ],
});

it('never counts below zero', () => {
  expect(getCoinTotal(adjustCount(SCAN, 10, -1))).toBe(25);
});

it('counts an unrecognised coin once it is named', () => {
  const scan = relabelCoin(SCAN, 1, 10);

  expect([getCoinTotal(scan), countUnrecognised(scan)]).toEqual([35, 0]);
});

it('leaves the total alone when an unrecognised coin is removed', () => {
  expect(getCoinTotal(removeCoin(SCAN, 1))).toBe(25);
});

it('records no correction when a coin keeps its denomination', () => {
  expect(relabelCoin(SCAN, 0, 25)).toBe(SCAN);
});

it.each([
  [25, 'USD', '25¢'],
  [200, 'GBP', '£2'],
  [5, 'JPY', '¥5'],
] as const)('writes the face value of %i minor units of %s', (valueMinor, currency, expected) => {
  expect(formatFaceValue(valueMinor, currency)).toBe(expected);
});
