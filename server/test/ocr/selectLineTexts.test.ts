import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { selectLineTexts } from '../../src/ocr/recognition/selectLineTexts';

/** Reads one word that has a space inside it with `spaceProbability`. */
function selectReading(firstPart: string, secondPart: string, spaceProbability: number) {
  const candidates = [
    { text: firstPart + secondPart, probability: 1 - spaceProbability },
    { text: `${firstPart} ${secondPart}`, probability: spaceProbability },
  ];
  return selectLineTexts([{ words: [candidates], confidence: 1 }])[0];
}

describe('selectLineTexts', () => {
  it('separates two listed words at a faint space', () => {
    assert.equal(selectReading('very', 'cold', 0.05), 'very cold');
  });

  it('keeps a listed compound whole at a faint space', () => {
    assert.equal(selectReading('some', 'thing', 0.05), 'something');
  });
});
