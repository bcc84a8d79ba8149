import { computeCheckDigit } from '@siskin/contract';
import fc from 'fast-check';

import { decodeProductBarcode } from '../decodeProductBarcode';
import { createImage, encodeEan, encodeUpcE, renderBarcode } from './barcodeImages';

const EAN_13 = { symbology: 'ean13', raw: '9521048736153' };
const EAN_13_MODULES = encodeEan(EAN_13.raw);

const ean13Digits = fc
  .stringMatching(/^[1-9]\d{11}$/)
  .map((digits) => digits + computeCheckDigit(digits));

describe('decodeProductBarcode', () => {
  it.each([
    { ...EAN_13, modules: EAN_13_MODULES },
    { symbology: 'upc_a', raw: '086420975319', modules: encodeEan('0086420975319') },
    { symbology: 'ean8', raw: '95248165', modules: encodeEan('95248165') },
    { symbology: 'upc_e', raw: '07384112', modules: encodeUpcE('738411', 'BBAABA') },
  ])('reads $symbology', ({ modules, ...code }) => {
    expect(decodeProductBarcode(renderBarcode(modules))).toEqual(code);
  });

  it.each([90, 180, 270, 12, 45, 115, 200, 330])(
    'reads a code rotated by %i degrees',
    (degrees) => {
      expect(decodeProductBarcode(renderBarcode(EAN_13_MODULES, { degrees }))).toEqual(EAN_13);
    },
  );

  it.each([
    { condition: 'blurred', options: { blurModules: 1.6 } },
    { condition: 'noisy', options: { noise: 25 } },
    { condition: 'small', options: { moduleWidth: 1.5 } },
    { condition: 'faint', options: { contrast: 50 } },
  ])('reads a $condition code', ({ options }) => {
    expect(decodeProductBarcode(renderBarcode(EAN_13_MODULES, options))).toEqual(EAN_13);
  });

  it('reads any EAN-13', () => {
    fc.assert(
      fc.property(ean13Digits, (raw) => {
        expect(decodeProductBarcode(renderBarcode(encodeEan(raw)))?.raw).toBe(raw);
      }),
      { seed: 1, numRuns: 12 },
    );
  });

  it('returns the right code or none, however degraded the picture', () => {
    const degradation = fc.record({
      moduleWidth: fc.integer({ min: 10, max: 24 }).map((tenths) => tenths / 10),
      blurModules: fc.integer({ min: 10, max: 30 }).map((tenths) => tenths / 10),
      noise: fc.integer({ min: 0, max: 60 }),
      degrees: fc.integer({ min: 0, max: 359 }),
    });
    fc.assert(
      fc.property(ean13Digits, degradation, (raw, options) => {
        const code = decodeProductBarcode(renderBarcode(encodeEan(raw), options));
        expect([raw, undefined]).toContain(code?.raw);
      }),
      { seed: 2, numRuns: 8 },
    );
  });

  it('rejects a wrong check digit', () => {
    expect(decodeProductBarcode(renderBarcode(encodeEan('9521048736154')))).toBeNull();
  });

  it('does not read the left half of an EAN-13 as a UPC-E', () => {
    const leftHalf = `${EAN_13_MODULES.slice(0, 50)}1`;

    expect(decodeProductBarcode(renderBarcode(leftHalf))).toBeNull();
  });

  it('rejects a code that only one scan line crosses', () => {
    expect(decodeProductBarcode(renderBarcode(EAN_13_MODULES, { barHeight: 2 }))).toBeNull();
  });

  it('finds nothing in even stripes', () => {
    expect(decodeProductBarcode(renderBarcode('10'.repeat(48)))).toBeNull();
  });

  it('finds nothing in noise', () => {
    expect(decodeProductBarcode(renderBarcode('', { noise: 120 }))).toBeNull();
  });

  it.each([0, 1, 3])('finds nothing in a picture of %i pixels a side', (side) => {
    expect(decodeProductBarcode(createImage(side, () => 0))).toBeNull();
  });
});
