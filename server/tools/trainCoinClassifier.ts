import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Command } from 'commander';

import { runCommand } from '../src/cli/runCommand';
import { CLASSIFIER_PATH } from '../src/coins/loadClassifier';
import { createBatchSampler } from './coinClassifier/createBatchSampler';
import { createTrainer } from './coinClassifier/createTrainer';
import { loadTrainingData } from './coinClassifier/loadTrainingData';
import { mineFalseRims } from './coinClassifier/mineFalseRims';
import { createRandom } from './support/random';

interface TrainingOptions {
  data: string;
  photos: string;
  output: string;
  exclude: string[];
}

const SEEDS = { data: 1, weights: 2, batches: 3, text: 4 };
const STEP_COUNT = 3600;
const BATCH_SIZE = 64;
const PEAK_LEARNING_RATE = 0.015;
const WARM_UP_STEP_COUNT = 30;
const DECAY_SHARE = 0.7;
const FINAL_RATE_FACTOR = 0.01;
const REPORT_INTERVAL = 100;

/** These sources show the same physical coins as some of the evaluation's photos. */
const EVALUATION_SOURCES = ['sup', 'tjm', 'col'];

function computeLearningRate(step: number): number {
  const decay = (1 - step / STEP_COUNT) / DECAY_SHARE + FINAL_RATE_FACTOR;
  return PEAK_LEARNING_RATE * Math.min(step / WARM_UP_STEP_COUNT, 1, decay);
}

async function trainClassifier({ data, photos, output, exclude }: TrainingOptions): Promise<void> {
  const pictures = await loadTrainingData(path.join(data, 'crops'), createRandom(SEEDS.data));
  const coins = pictures.coins.filter(({ source }) => !exclude.includes(source));
  console.log(`Training on ${coins.length} of ${pictures.coins.length} crops.`);
  const falseRims = await mineFalseRims(photos, createRandom(SEEDS.text));
  const sampleBatch = createBatchSampler(
    { ...pictures, coins, falseRims },
    createRandom(SEEDS.batches),
  );
  const trainer = await createTrainer(createRandom(SEEDS.weights));

  let lossSum = 0;
  for (let step = 1; step <= STEP_COUNT; step++) {
    lossSum += await trainer.trainBatch(sampleBatch(BATCH_SIZE), computeLearningRate(step));
    if (step % REPORT_INTERVAL !== 0) continue;
    console.log(`Step ${step} of ${STEP_COUNT}: loss ${(lossSum / REPORT_INTERVAL).toFixed(3)}`);
    lossSum = 0;
  }
  await writeFile(output, trainer.exportModel());
  console.log(`Wrote ${output}.`);
}

const command = new Command('trainCoinClassifier')
  .requiredOption(
    '--data <directory>',
    'contains crops/<currency>/<valueMinor>/<source>_<name>.jpg',
  )
  .requiredOption('--photos <directory>', 'contains JPEG photos that have no coins')
  .option('--output <file>', 'the model to write', CLASSIFIER_PATH)
  .option('--exclude <sources...>', 'the sources to leave out', EVALUATION_SOURCES);

await runCommand(() => trainClassifier(command.parse().opts<TrainingOptions>()));
