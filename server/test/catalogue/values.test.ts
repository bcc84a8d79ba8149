import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { parseBarcode } from '../../src/catalogue/values/barcode';
import { parsePrice } from '../../src/catalogue/values/price';
import { parseSalePeriod } from '../../src/catalogue/values/salePeriod';

describe('parsePrice', () => {
  const prices: [text: string, amountMinor: number, currency: string][] = [
    ['6.99 EUR', 699, 'EUR'],
    ['6,99 EUR', 699, 'EUR'],
    ['EUR6.9', 690, 'EUR'],
    ['19.989999999 USD', 1999, 'USD'],
    ['1.299,00 €', 129_900, 'EUR'],
    ['$1,299.00 USD', 129_900, 'USD'],
    ['1\u202f299,50 SEK', 129_950, 'SEK'],
    ["1'299.50 CHF", 129_950, 'CHF'],
    ['1,23,456.00 INR', 12_345_600, 'INR'],
    ['1,299 JPY', 1299, 'JPY'],
    ['1299.00 JPY', 1299, 'JPY'],
    ['1.990 CLP', 1990, 'CLP'],
    ['1.250 KWD', 1250, 'KWD'],
  ];
  for (const [text, amountMinor, currency] of prices) {
    it(`reads "${text}" as ${amountMinor} minor units of ${currency}`, () => {
      assert.deepEqual(parsePrice('price', text, {}), { amountMinor, currency });
    });
  }

  const faults: [text: string, expectedReason: RegExp][] = [
    ['1,299 USD', /ambiguous/],
    ['1.299 EUR', /ambiguous/],
    ['1,250 KWD', /ambiguous/],
    ['6.99', /no valid currency/],
    ['6.99 XYZ', /no valid currency/],
    ['£6.99 EUR', /no valid currency/],
    ['-6.99 EUR', /not an amount/],
    ['6 99 EUR', /not an amount/],
    ['6.9.9 EUR', /not an amount/],
    ['5-10 EUR', /not an amount/],
    ['1.3E+02 EUR', /not an amount/],
  ];
  for (const [text, expectedReason] of faults) {
    it(`refuses "${text}"`, () => {
      assert.throws(() => parsePrice('price', text, {}), expectedReason);
    });
  }

  it('decides an ambiguous amount by the stated decimal separator', () => {
    assert.equal(parsePrice('price', '1,299 USD', { decimalSeparator: '.' }).amountMinor, 129_900);
  });

  it('refuses a symbol that contradicts the default currency', () => {
    assert.throws(() => parsePrice('price', '$5.00', { currency: 'EUR' }), /no valid currency/);
  });
});

describe('parseBarcode', () => {
  const spellings = [
    '049000006346',
    '49000006346',
    '00049000006346',
    '04963406',
    '4963406',
    "'049000006346",
    '="049000006346"',
    '49000006346.0',
    '49,000,006,346',
    '4.9000006346E+10',
  ];
  for (const text of spellings) {
    it(`reads ${text} as the same GTIN as its UPC-A`, () => {
      assert.equal(parseBarcode(text), '00049000006346');
    });
  }

  it("reads a shop's own 8-digit code as EAN-8", () => {
    assert.equal(parseBarcode('00529570'), '00000000529570');
  });

  it('refuses a wrong check digit', () => {
    assert.throws(() => parseBarcode('049000006347'), /not a valid GTIN/);
  });

  it('refuses a placeholder of zeros', () => {
    assert.throws(() => parseBarcode('0000000000000'), /not a valid GTIN/);
  });
});

describe('parseSalePeriod', () => {
  it('applies the stated zone', () => {
    const { startsAt } = parseSalePeriod('2026-11-20T16:30+0100 / 2026-11-30T23:59+0100');
    assert.equal(startsAt.toISOString(), '2026-11-20T15:30:00.000Z');
  });

  it('includes the whole last day, in UTC, when no time is stated', () => {
    const { endsAt } = parseSalePeriod('2026-11-20/2026-11-30');
    assert.equal(endsAt.toISOString(), '2026-11-30T23:59:59.999Z');
  });

  for (const text of [
    '2026-02-01/2026-02-30',
    '01/02/2026',
    '2026-11-20',
    '2026-11-20T25:00/2026-11-21',
  ]) {
    it(`refuses "${text}"`, () => {
      assert.throws(() => parseSalePeriod(text), /not an ISO 8601/);
    });
  }
});
