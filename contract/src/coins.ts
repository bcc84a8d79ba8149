import { z } from 'zod';

export const coinCurrencySchema = z.enum(['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY']);
export type CoinCurrency = z.infer<typeof coinCurrencySchema>;

export const coinLineSchema = z
  .object({
    denomination: z.string(),
    valueMinor: z.int().positive(),
    count: z.int().nonnegative(),
  })
  .meta({ id: 'CoinLine' });
export type CoinLine = z.infer<typeof coinLineSchema>;

export const detectedCoinSchema = z
  .object({
    x: z.number().describe('Centre, as a fraction of the image width'),
    y: z.number().describe('Centre, as a fraction of the image height'),
    radius: z.number().positive().describe('As a fraction of the image width'),
    valueMinor: z.int().positive().nullable().describe('Null if unrecognised'),
  })
  .meta({ id: 'DetectedCoin' });
export type DetectedCoin = z.infer<typeof detectedCoinSchema>;

export const coinResultSchema = z
  .object({
    lines: z.array(coinLineSchema).describe('The denominations found, highest value first'),
    unrecognised: z.int().nonnegative(),
    coins: z.array(detectedCoinSchema),
  })
  .meta({ id: 'CoinResult' });
export type CoinResult = z.infer<typeof coinResultSchema>;
