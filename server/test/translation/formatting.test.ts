import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import fc from 'fast-check';

import { translatePreservingFormat } from '../../src/translation/text/translatePreservingFormat';

function translateWith(text: string, translateSegment: (segment: string) => string) {
  return translatePreservingFormat(text, 'en', async (segments) => segments.map(translateSegment));
}

async function listEngineInputs(text: string): Promise<string[]> {
  const inputs: string[] = [];
  await translateWith(text, (segment) => {
    inputs.push(segment);
    return segment;
  });
  return inputs;
}

describe('layout', () => {
  it('keeps paragraphs, indentation and line endings', async () => {
    const translation = await translateWith('one\r\n\r\n  two\n', () => 'word');
    assert.equal(translation, 'word\r\n\r\n  word\n');
  });

  it('translates list items without their markers', async () => {
    const inputs = await listEngineInputs('- eggs\n• milk\n12. rice\nb) salt\n🍞 bread');
    assert.deepEqual(inputs, ['eggs', 'milk', 'rice', 'salt', 'bread']);
  });

  it('translates the labels of a receipt without their prices', async () => {
    const inputs = await listEngineInputs('eggs 1.99 A\nmilk\t€2\nrice ...... 3,50 €');
    assert.deepEqual(inputs, ['eggs', 'milk', 'rice']);
  });

  it('joins the lines of wrapped prose', async () => {
    const inputs = await listEngineInputs(
      'The museum is open every day of the year except\non holidays.',
    );
    assert.deepEqual(inputs, ['The museum is open every day of the year except on holidays.']);
  });

  it('keeps a list item apart from a long line before it', async () => {
    const text = 'Bring the following things with you to the camp\na) warm socks';
    assert.equal(await translateWith(text, (segment) => segment), text);
  });

  it('does not split a sentence at a title', async () => {
    const inputs = await listEngineInputs('We met Dr. Smith today. He was late.');
    assert.deepEqual(inputs, ['We met Dr. Smith today.', 'He was late.']);
  });

  it('translates a repeated line once', async () => {
    assert.deepEqual(await listEngineInputs('eggs\nmilk\neggs'), ['eggs', 'milk']);
  });

  it('sends nothing for lines without words', async () => {
    assert.deepEqual(await listEngineInputs('-----\n12:30\n😀\nhttps://example.com\n'), []);
  });
});

describe('protected tokens', () => {
  for (const token of [
    'https://example.com/a_b?x=1&y=[2]',
    'example.org/menu',
    'ana.perez+shop@example.co.uk',
    'US$1,299.00',
    '3,50 €',
    '+44 20 7946 0958',
    '12/03/2026',
    '-20°C',
    '👨‍👩‍👧',
    '東京',
    'Łódź',
    'X7',
    'a'.repeat(60),
  ]) {
    it(`hides ${token} from the engine and restores it`, async () => {
      const translation = await translateWith(`We saw ${token} there.`, (segment) => {
        assert.equal(segment, 'We saw X1 there.');
        return 'Allí vimos X1.';
      });
      assert.equal(translation, `Allí vimos ${token}.`);
    });
  }

  it('follows the engine when it reorders tokens', async () => {
    const translation = await translateWith('Pay $5 to @ana now.', () => 'A X2 paga X1.');
    assert.equal(translation, 'A @ana paga $5.');
  });

  it('separates a token from an adjacent word only for the engine', async () => {
    const translation = await translateWith('so good😀 today', (segment) =>
      segment.replace('good X1', 'bueno X1'),
    );
    assert.equal(translation, 'so bueno😀 today');
  });

  it('restores a decimal separator that the engine localised', async () => {
    const translation = await translateWith('It takes 1.5 hours.', () => 'Tarda 1,5 horas.');
    assert.equal(translation, 'Tarda 1.5 horas.');
  });

  it('masks a number that the engine altered', async () => {
    const translation = await translateWith('We need 4817 cups.', (segment) =>
      segment.replace('4817', '481').replace('cups', 'tazas'),
    );
    assert.equal(translation, 'We need 4817 tazas.');
  });

  it('translates around a token whose placeholder the engine drops', async () => {
    const translation = await translateWith('write to a@example.com today', (segment) =>
      segment.replace('X1', '').replace('today', 'hoy'),
    );
    assert.equal(translation, 'write to a@example.com hoy');
  });

  it('does not repeat a token whose placeholder the engine repeats', async () => {
    const translation = await translateWith('pay $5 today', (segment) =>
      segment.replace('X1', 'X1 X1'),
    );
    assert.equal(translation, 'pay $5 today');
  });

  it('returns any text unchanged from an engine that changes nothing', async () => {
    const pieces = fc.constantFrom(
      ...['word', 'año', ' X1 ', 'x2', '7', '1,5', '$', '$&', '😀', '東', '\0', 'a@b.co'],
      ...[' ', '  ', '\t', '.\n', '.', '-', '(', ')', '/', '\\', '<b>', '[', ']', '~'],
    );
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: pieces, maxLength: 30 }), async (text) => {
        assert.equal(await translateWith(text, (segment) => segment), text);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('letter case and punctuation', () => {
  it('sends an upper-case sign in sentence case', async () => {
    assert.deepEqual(await listEngineInputs('CAUTION: WET FLOOR'), ['Caution: wet floor']);
  });

  it('returns an upper-case sign in upper case, except for its tokens', async () => {
    const translation = await translateWith('VISIT example.com TODAY', () => 'Visita X1 hoy');
    assert.equal(translation, 'VISITA example.com HOY');
  });

  it('sends a short label in lower case and capitalises its translation', async () => {
    const translation = await translateWith('Bread', (segment) => segment.replace('bread', 'pan'));
    assert.equal(translation, 'Pan');
  });

  it('keeps the case of names and acronyms', async () => {
    const inputs = await listEngineInputs('John Smith\nShe works at NASA.');
    assert.deepEqual(inputs, ['John Smith', 'She works at NASA.']);
  });

  it('removes a dash and a full stop that the engine added', async () => {
    assert.equal(await translateWith('Coffee', () => '- Café.'), 'Café');
  });

  it('keeps a segment whose translation is empty', async () => {
    assert.equal(await translateWith('Coffee', () => ''), 'Coffee');
  });
});
