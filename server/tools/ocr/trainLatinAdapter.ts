import { writeFile } from 'node:fs/promises';

import { Command } from 'commander';
import { z } from 'zod';

import { LATIN_ADAPTER_PATH } from '../../src/ocr/recognition/recogniseLine';
import { runPaddleRecogniser } from '../../src/ocr/recognition/runPaddleRecogniser';
import { createRandom } from '../support/random';
import { fitAdapter, type Sample } from './fitAdapter';
import { generateLineText, loadCorpus } from './generateLineText';
import { listFontFamilies, renderLineImage } from './renderLineImage';

const SEED = 1;

const command = new Command('npx tsx server/tools/ocr/trainLatinAdapter.ts')
  .description('Trains the Latin adapter on rendered lines, and replaces latinAdapter.onnx.')
  .option(
    '--share-directory <directory>',
    'holds fonts/, dict/ and debian-reference/',
    '/usr/share',
  )
  .option('--lines <count>', 'the number of lines to render, each about 0.4 MB in memory', '9000')
  .option('--epochs <count>', 'the number of passes over the lines', '8');
const countSchema = z.coerce.number().int().positive();
const { shareDirectory, lines, epochs } = z
  .object({ shareDirectory: z.string(), lines: countSchema, epochs: countSchema })
  .parse(command.parse().opts());

const random = createRandom(SEED);
const corpus = await loadCorpus(shareDirectory);
const fontFamilies = listFontFamilies(shareDirectory);
console.log(`Rendering ${lines} lines in ${fontFamilies.length} font families.`);

const samples: Sample[] = [];
while (samples.length < lines) {
  const text = generateLineText(corpus, random);
  const lineImage = await renderLineImage(text, random.pick(random.pick(fontFamilies)), random);
  samples.push({ text, ...(await runPaddleRecogniser(lineImage)) });
}

await writeFile(LATIN_ADAPTER_PATH, await fitAdapter(samples, epochs, createRandom(SEED)));
console.log(`Wrote ${LATIN_ADAPTER_PATH}.`);
