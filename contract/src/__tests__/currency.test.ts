import { getCurrencyExponent } from '../currency';

it.each([
  ['USD', 2],
  ['HUF', 2],
  ['JPY', 0],
  ['KWD', 3],
])('gives %s the ISO 4217 exponent %i', (currency, expected) => {
  expect(getCurrencyExponent(currency)).toBe(expected);
});
