import fc from 'fast-check';

import { formatMoney } from '../formatMoney';

it.each([
  [499, 'USD', 'en-US', '$4.99'],
  [499, 'EUR', 'de-DE', '4,99\u00a0€'],
  [499, 'JPY', 'en-US', '¥499'],
  [1499, 'KWD', 'en-US', 'KWD\u00a01.499'],
])('formats %i minor units of %s in %s', (amountMinor, currency, locale, expected) => {
  expect(formatMoney(amountMinor, currency, locale)).toBe(expected);
});

it('shows exactly the digits of the amount', () => {
  fc.assert(
    fc.property(
      fc.nat(1e9),
      fc.constantFrom('USD', 'JPY', 'KWD', 'HUF'),
      (amountMinor, currency) => {
        expect(Number(formatMoney(amountMinor, currency, 'en-US').replace(/\D/g, ''))).toBe(
          amountMinor,
        );
      },
    ),
    { seed: 1 },
  );
});
