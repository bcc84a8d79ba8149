import { coinCurrencySchema } from '@siskin/contract';
import { z } from 'zod';

export const settingsSchema = z.object({
  vibrate: z.boolean(),
  autoOpenUrl: z.boolean(),
  /** ISO 639-1. Null follows the device's language. */
  translateTo: z.string().nullable(),
  /** Null follows the device's region. */
  coinCurrency: coinCurrencySchema.nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  vibrate: true,
  autoOpenUrl: false,
  translateTo: null,
  coinCurrency: null,
};
