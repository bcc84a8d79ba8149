import fc from 'fast-check';

import {
  computeCheckDigit,
  expandUpcE,
  listGtinCandidates,
  normaliseGtin,
  shortenGtin,
} from '../gtin';

const payloadArbitrary = fc.stringMatching(/^\d{12}$/);

describe('normaliseGtin', () => {
  it.each(['086420975319', '0086420975319', '00086420975319', '0 86420-97531 9', '86420975319'])(
    'gives one GTIN-14 for the spelling %s',
    (barcode) => {
      expect(normaliseGtin(barcode)).toBe('00086420975319');
    },
  );

  it.each(['', '1234567', '301762042200x', '301762042200300'])('rejects %j', (barcode) => {
    expect(normaliseGtin(barcode)).toBeNull();
  });

  it('rejects every wrong check digit', () => {
    fc.assert(
      fc.property(payloadArbitrary, fc.integer({ min: 1, max: 9 }), (payload, offset) => {
        const wrongDigit = (computeCheckDigit(payload) + offset) % 10;
        expect(normaliseGtin(payload + wrongDigit)).toBeNull();
      }),
      { seed: 1 },
    );
  });

  it('restores the GTIN-14 from its shortest form', () => {
    fc.assert(
      fc.property(payloadArbitrary, (payload) => {
        const gtin = `0${payload}${computeCheckDigit(payload)}`;
        expect(listGtinCandidates(shortenGtin(gtin))).toContain(gtin);
      }),
      { seed: 1 },
    );
  });
});

describe('expandUpcE', () => {
  it.each([
    ['07384112', '00073100008412'],
    ['07384139', '00073800000419'],
    ['01234543', '00012340000053'],
    ['07385179', '00073851000079'],
  ])('expands %s', (digits, expected) => {
    expect(expandUpcE(digits)).toBe(expected);
  });
});

describe('listGtinCandidates', () => {
  it('lists UPC-E before EAN-8 when eight digits with a leading zero are valid as both', () => {
    expect(listGtinCandidates('07385179')).toEqual(['00073851000079', '00000007385179']);
  });
});
