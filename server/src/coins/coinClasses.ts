import {
  type CoinCurrency,
  coinCurrencySchema,
  type Denomination,
  DENOMINATIONS,
} from '@siskin/contract';

export interface CoinClass extends Denomination {
  currency: CoinCurrency;
}

/** The classifier's outputs in order. A change to `DENOMINATIONS` requires new weights. */
export const COIN_CLASSES: readonly CoinClass[] = coinCurrencySchema.options.flatMap((currency) =>
  DENOMINATIONS[currency].map((denomination) => ({ ...denomination, currency })),
);

/** The output for a coin of an unsupported currency. */
export const OTHER_COIN_INDEX = COIN_CLASSES.length;
export const NOT_A_COIN_INDEX = OTHER_COIN_INDEX + 1;
export const CLASS_COUNT = NOT_A_COIN_INDEX + 1;
