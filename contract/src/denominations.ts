import type { CoinCurrency } from './coins';

export type CoinColour = 'copper' | 'silver' | 'gold' | 'bimetal-gold-ring' | 'bimetal-silver-ring';

export interface Denomination {
  valueMinor: number;
  denomination: string;
  diameterMm: number;
  colour: CoinColour;
  /** Diameter of the central hole; absent for a solid coin. */
  holeMm?: number;
  /** Legal tender that is seldom found in change. */
  isRare?: boolean;
}

/** The circulating coins of each currency, in ascending value. */
export const DENOMINATIONS: Record<CoinCurrency, readonly Denomination[]> = {
  USD: [
    { valueMinor: 1, denomination: 'Penny', diameterMm: 19.05, colour: 'copper' },
    { valueMinor: 5, denomination: 'Nickel', diameterMm: 21.21, colour: 'silver' },
    { valueMinor: 10, denomination: 'Dime', diameterMm: 17.91, colour: 'silver' },
    { valueMinor: 25, denomination: 'Quarter', diameterMm: 24.26, colour: 'silver' },
    {
      valueMinor: 50,
      denomination: 'Half dollar',
      diameterMm: 30.61,
      colour: 'silver',
      isRare: true,
    },
    { valueMinor: 100, denomination: 'Dollar', diameterMm: 26.49, colour: 'gold', isRare: true },
  ],
  EUR: [
    { valueMinor: 1, denomination: '1c', diameterMm: 16.25, colour: 'copper' },
    { valueMinor: 2, denomination: '2c', diameterMm: 18.75, colour: 'copper' },
    { valueMinor: 5, denomination: '5c', diameterMm: 21.25, colour: 'copper' },
    { valueMinor: 10, denomination: '10c', diameterMm: 19.75, colour: 'gold' },
    { valueMinor: 20, denomination: '20c', diameterMm: 22.25, colour: 'gold' },
    { valueMinor: 50, denomination: '50c', diameterMm: 24.25, colour: 'gold' },
    { valueMinor: 100, denomination: '€1', diameterMm: 23.25, colour: 'bimetal-gold-ring' },
    { valueMinor: 200, denomination: '€2', diameterMm: 25.75, colour: 'bimetal-silver-ring' },
  ],
  GBP: [
    { valueMinor: 1, denomination: '1p', diameterMm: 20.3, colour: 'copper' },
    { valueMinor: 2, denomination: '2p', diameterMm: 25.9, colour: 'copper' },
    { valueMinor: 5, denomination: '5p', diameterMm: 18, colour: 'silver' },
    { valueMinor: 10, denomination: '10p', diameterMm: 24.5, colour: 'silver' },
    { valueMinor: 20, denomination: '20p', diameterMm: 21.4, colour: 'silver' },
    { valueMinor: 50, denomination: '50p', diameterMm: 27.3, colour: 'silver' },
    { valueMinor: 100, denomination: '£1', diameterMm: 23.43, colour: 'bimetal-gold-ring' },
    { valueMinor: 200, denomination: '£2', diameterMm: 28.4, colour: 'bimetal-gold-ring' },
  ],
  CAD: [
    { valueMinor: 1, denomination: 'Penny', diameterMm: 19.05, colour: 'copper', isRare: true },
    { valueMinor: 5, denomination: 'Nickel', diameterMm: 21.2, colour: 'silver' },
    { valueMinor: 10, denomination: 'Dime', diameterMm: 18.03, colour: 'silver' },
    { valueMinor: 25, denomination: 'Quarter', diameterMm: 23.88, colour: 'silver' },
    { valueMinor: 50, denomination: '50c', diameterMm: 27.13, colour: 'silver', isRare: true },
    { valueMinor: 100, denomination: 'Loonie', diameterMm: 26.5, colour: 'gold' },
    { valueMinor: 200, denomination: 'Toonie', diameterMm: 28, colour: 'bimetal-silver-ring' },
  ],
  AUD: [
    { valueMinor: 5, denomination: '5c', diameterMm: 19.41, colour: 'silver' },
    { valueMinor: 10, denomination: '10c', diameterMm: 23.6, colour: 'silver' },
    { valueMinor: 20, denomination: '20c', diameterMm: 28.65, colour: 'silver' },
    { valueMinor: 50, denomination: '50c', diameterMm: 31.65, colour: 'silver' },
    { valueMinor: 100, denomination: '$1', diameterMm: 25, colour: 'gold' },
    { valueMinor: 200, denomination: '$2', diameterMm: 20.5, colour: 'gold' },
  ],
  JPY: [
    { valueMinor: 1, denomination: '¥1', diameterMm: 20, colour: 'silver' },
    { valueMinor: 5, denomination: '¥5', diameterMm: 22, colour: 'gold', holeMm: 5 },
    { valueMinor: 10, denomination: '¥10', diameterMm: 23.5, colour: 'copper' },
    { valueMinor: 50, denomination: '¥50', diameterMm: 21, colour: 'silver', holeMm: 4 },
    { valueMinor: 100, denomination: '¥100', diameterMm: 22.6, colour: 'silver' },
    { valueMinor: 500, denomination: '¥500', diameterMm: 26.5, colour: 'gold' },
  ],
};
