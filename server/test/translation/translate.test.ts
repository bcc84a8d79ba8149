import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';

import { MAX_TRANSLATION_LENGTH, type LanguagePair } from '@siskin/contract';

import { createTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
before(async () => {
  server = await createTestServer();
});
after(() => server.close());

async function requestTranslation(text: string, from: string | null, to: string) {
  const response = await server.app.request('/translate', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ text, from, to }),
  });
  return (await response.json()) as {
    translated: string;
    from: string;
    isApproximate: boolean;
    error?: { code: string };
  };
}

it('offers every pair of the seven Apertium languages as approximate', async () => {
  const pairs = (await (await server.app.request('/languages')).json()) as LanguagePair[];
  assert.equal(pairs.length, 7 * 6);
  assert.ok(pairs.every((pair) => pair.isApproximate));
});

it('translates English to Spanish with no model imported', async () => {
  assert.deepEqual(await requestTranslation('The house is big.', 'en', 'es'), {
    translated: 'La casa es grande.',
    from: 'en',
    isApproximate: true,
  });
});

it('translates an upper-case sign', async () => {
  const { translated } = await requestTranslation('CAUTION: WET FLOOR', 'en', 'es');
  assert.equal(translated, 'PRECAUCIÓN: PISO MOJADO');
});

it('keeps the layout, prices, addresses and emoji', async () => {
  const text =
    'Milk 🥛\n\n- Bread\t$1,299.50\n- Water and a@example.com or https://example.com/?a=[1]';
  const { translated } = await requestTranslation(text, 'en', 'es');
  assert.equal(
    translated,
    'Leche 🥛\n\n- Pan\t$1,299.50\n- Agua y a@example.com o https://example.com/?a=[1]',
  );
});

it("keeps the characters of Apertium's stream format", async () => {
  const symbols = '\\ [ ] ^ $ @ < > { } ~ * # \0';
  const { translated } = await requestTranslation(`milk ${symbols} milk/water`, 'en', 'es');
  assert.ok(translated.includes(` ${symbols} `), translated);
  assert.match(translated, /leche\/agua$|agua\/de leche$/);
});

it('translates a text of the maximum length', async () => {
  const lines = Array.from({ length: 400 }, (_, index) => `The house has ${index + 2} doors.`);
  const text = lines.join('\n').slice(0, MAX_TRANSLATION_LENGTH);
  const { translated } = await requestTranslation(text, 'en', 'es');
  assert.equal(translated.split('\n')[150], 'La casa tiene 152 puertas.');
});

for (const [language, sentence] of Object.entries({
  ca: 'El gos és negre.',
  fr: 'Le chien est noir.',
  gl: 'O can é negro.',
  it: 'Il cane è nero.',
  pt: 'O cão é negro.',
})) {
  it(`translates English to ${language}`, async () => {
    const { translated } = await requestTranslation('The dog is black.', 'en', language);
    assert.equal(translated, sentence);
  });

  it(`translates ${language} to English`, async () => {
    const { translated } = await requestTranslation(sentence, language, 'en');
    assert.equal(translated, 'The dog is black.');
  });
}

it('detects the language of a sentence', async () => {
  const { from } = await requestTranslation('Los niños beben agua todos los días.', null, 'en');
  assert.equal(from, 'es');
});

it('ignores a URL when it detects the language', async () => {
  const text = 'Prohibido fumar https://example.com/the/house/rules/and/other/things/worth/knowing';
  assert.equal((await requestTranslation(text, null, 'en')).from, 'es');
});

it('takes a short word that the detector does not know for English', async () => {
  assert.equal((await requestTranslation('EXIT', null, 'es')).translated, 'SALIDA');
});

it('refuses to detect the language of text without words', async () => {
  const { error } = await requestTranslation('12.50 😀', null, 'es');
  assert.equal(error?.code, 'undetected_language');
});

it('refuses a detected language that has no route', async () => {
  const { error } = await requestTranslation('Дети каждый день пьют чистую воду.', null, 'en');
  assert.equal(error?.code, 'unsupported_language');
});

it('refuses a pair that has no route', async () => {
  const { error } = await requestTranslation('The house is big.', 'en', 'de');
  assert.equal(error?.code, 'unsupported_language');
});

it('returns the text when the source is the target language', async () => {
  assert.deepEqual(await requestTranslation('Das Haus', 'de', 'de'), {
    translated: 'Das Haus',
    from: 'de',
    isApproximate: false,
  });
});

it('returns empty text unchanged', async () => {
  assert.equal((await requestTranslation('', 'en', 'es')).translated, '');
});
