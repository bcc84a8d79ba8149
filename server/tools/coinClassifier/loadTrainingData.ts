import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { COIN_CLASSES, NOT_A_COIN_INDEX } from '../../src/coins/coinClasses';
import { createCircle, type Ellipse } from '../../src/coins/ellipse';
import { buildPyramid } from '../../src/coins/imagePyramid';
import { decodeImage, type RgbImage } from '../../src/images/decodeImage';
import {
  drawDistractorPicture,
  DRAWING_RADIUS,
  DRAWING_SIZE,
  drawSurfacePicture,
} from './drawDistractors';
import { locateCoinInCrop } from './locateCoinInCrop';
import type { Random } from '../support/random';

/** Each picture is also stored at these widths, as a distant or blurred coin would appear. */
const REDUCED_WIDTHS = [96, 72, 54, 40, 30];
const DISTRACTOR_COUNT = 2000;
const SURFACE_COUNT = 500;

export interface Crop {
  classIndex: number;
  /** The prefix of the file name, which identifies the data set. */
  source: string;
  /** The picture at full size, followed by its reductions. */
  images: RgbImage[];
  /** The object's outline in the first image. */
  outline: Ellipse;
}

export interface TrainingData {
  coins: Crop[];
  distractors: Crop[];
  surfaces: Crop[];
}

async function decodeWithReductions(bytes: Buffer, random: Random): Promise<RgbImage[]> {
  const images = [await decodeImage(bytes)];
  for (const width of REDUCED_WIDTHS) {
    const quality = Math.round(random.uniform(55, 95));
    images.push(await decodeImage(await sharp(bytes).resize(width).jpeg({ quality }).toBuffer()));
  }
  return images;
}

async function loadCoins(cropDirectory: string, random: Random): Promise<Crop[]> {
  const classDirectories = [
    ...COIN_CLASSES.map(({ currency, valueMinor }) => `${currency}/${valueMinor}`),
    'OTHER/0',
  ];
  const crops: Crop[] = [];
  for (const [classIndex, classDirectory] of classDirectories.entries()) {
    const directory = path.join(cropDirectory, classDirectory);
    for (const fileName of (await readdir(directory)).toSorted()) {
      const bytes = await readFile(path.join(directory, fileName));
      const images = await decodeWithReductions(bytes, random);
      const outline = locateCoinInCrop(buildPyramid(images[0]!));
      crops.push({ classIndex, source: fileName.split('_')[0]!, images, outline });
    }
  }
  return crops;
}

async function drawCrops(
  count: number,
  drawPicture: (random: Random) => Promise<Buffer>,
  random: Random,
): Promise<Crop[]> {
  const outline = createCircle(DRAWING_SIZE / 2, DRAWING_SIZE / 2, DRAWING_RADIUS);
  const crops: Crop[] = [];
  while (crops.length < count) {
    const images = await decodeWithReductions(await drawPicture(random), random);
    crops.push({ classIndex: NOT_A_COIN_INDEX, source: 'drawn', images, outline });
  }
  return crops;
}

/** Reads `<cropDirectory>/<currency>/<valueMinor>/<source>_<name>.jpg` and draws the non-coins. */
export async function loadTrainingData(
  cropDirectory: string,
  random: Random,
): Promise<TrainingData> {
  return {
    coins: await loadCoins(cropDirectory, random),
    distractors: await drawCrops(DISTRACTOR_COUNT, drawDistractorPicture, random),
    surfaces: await drawCrops(SURFACE_COUNT, drawSurfacePicture, random),
  };
}
