import { formatGtin, readTypedBarcode } from '../barcodeDigits';

it.each([
  ['03017620422003', '3 017620 422003'],
  ['00086420975319', '0 86420 97531 9'],
  ['00000095248165', '9524 8165'],
])('formats %s as it is printed', (gtin, expected) => {
  expect(formatGtin(gtin)).toBe(expected);
});

it.each([
  ['978-0-306 40615-7', '9780306406157'],
  ['123456789', null],
  ['301762042200x', null],
])('reads the typed text %s', (text, expected) => {
  expect(readTypedBarcode(text)).toBe(expected);
});
