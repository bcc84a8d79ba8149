import fc from 'fast-check';

import { replaceChunkContent, splitIntoChunks } from '../textChunks';

const textArbitrary = fc.string({
  unit: fc.constantFrom('a', 'word', ' ', '. ', '\n', '\n\n', '😀'),
  maxLength: 80,
});

function assertForAnyText(check: (text: string, chunks: string[]) => void) {
  fc.assert(
    fc.property(textArbitrary, (text) => check(text, splitIntoChunks(text, 15))),
    { seed: 1 },
  );
}

it('loses no character', () => {
  assertForAnyText((text, chunks) => expect(chunks.join('')).toBe(text));
});

it('keeps every chunk within the limit', () => {
  assertForAnyText((_text, chunks) =>
    expect(chunks.filter((chunk) => chunk.length > 15)).toEqual([]),
  );
});

it('never splits a surrogate pair', () => {
  assertForAnyText((_text, chunks) => expect(chunks.join('|')).not.toMatch(/[\uD800-\uDBFF]\|/));
});

it('prefers the end of a paragraph to the end of a sentence', () => {
  expect(splitIntoChunks('One two three.\n\nFour. Five six.', 24)).toEqual([
    'One two three.\n\n',
    'Four. Five six.',
  ]);
});

it.each([
  [' Hello.\n\n', 'Hola.', ' Hola.\n\n'],
  ['\n\n', '', '\n\n'],
])('keeps the whitespace around the chunk %j', (chunk, replacement, expected) => {
  expect(replaceChunkContent(chunk, replacement)).toBe(expected);
});
