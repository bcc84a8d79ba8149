import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { MAX_TEXT_LENGTH } from '@siskin/contract';

import { truncateText } from '../../src/ocr/truncateText';

describe('truncateText', () => {
  const longestText = 'a'.repeat(MAX_TEXT_LENGTH);

  it('keeps text of exactly the maximum length', () => {
    assert.equal(truncateText(longestText), longestText);
  });

  it('cuts longer text at the maximum length', () => {
    assert.equal(truncateText(`${longestText}b`), longestText);
  });

  it('does not split a surrogate pair', () => {
    assert.equal(truncateText(`${longestText.slice(1)}🐦`), longestText.slice(1));
  });
});
