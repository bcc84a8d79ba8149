import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { detectLanguage } from '../../src/language/detectLanguage';

describe('detectLanguage', () => {
  it('names the language of a sentence', () => {
    assert.equal(detectLanguage('La biblioteca cierra los domingos por la tarde.'), 'es');
  });

  it('names the language of a sentence in capitals', () => {
    assert.equal(detectLanguage('BITTE DIE TÜR IMMER GESCHLOSSEN HALTEN'), 'de');
  });

  it('returns null for a few words', () => {
    assert.equal(detectLanguage('Taxi Hotel'), null);
  });

  it('returns null for numbers', () => {
    assert.equal(detectLanguage('12.50 13.75 2027-01-10 0044 20 7946 0000'), null);
  });
});
