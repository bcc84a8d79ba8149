import fc from 'fast-check';

import { createScanTitle } from '../scanTitle';

it('joins lines and collapses white space and control characters', () => {
  expect(createScanTitle('\n Opening\thours\r\n\u0000Monday ')).toBe('Opening hours Monday');
});

it('returns an empty title for blank text', () => {
  expect(createScanTitle(' \n ')).toBe('');
});

it('keeps a text of exactly 120 code units', () => {
  expect(createScanTitle('a'.repeat(120))).toBe('a'.repeat(120));
});

it('ends a longer text with an ellipsis, within 120 code units', () => {
  expect(createScanTitle('a'.repeat(121))).toBe(`${'a'.repeat(119)}…`);
});

it.each([
  ['a surrogate pair', '😀'],
  ['a skin tone', '👍🏽'],
  ['a ZWJ sequence', '👨‍👩‍👧‍👦'],
  ['a flag', '🇪🇸'],
  ['a tag sequence', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'],
  ['a keycap', '1️⃣'],
  ['a combining accent', 'e\u0301'],
])('never splits %s, at any offset', (_name, grapheme) => {
  for (let offset = 0; offset < grapheme.length; offset += 1) {
    const prefix = 'a'.repeat(offset);
    const expectedCount = Math.floor((119 - offset) / grapheme.length);
    const title = createScanTitle(prefix + grapheme.repeat(100));
    expect(title).toBe(`${prefix}${grapheme.repeat(expectedCount)}…`);
  }
});

it('returns one well-formed line of at most 120 code units for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (text) => {
      const title = createScanTitle(text);
      expect(title.length).toBeLessThanOrEqual(120);
      expect(title).not.toMatch(/[\n\r\u2028\u2029\p{Surrogate}]/u);
    }),
    { seed: 1 },
  );
});
