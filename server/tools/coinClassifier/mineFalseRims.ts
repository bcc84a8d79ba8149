import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { NOT_A_COIN_INDEX } from '../../src/coins/coinClasses';
import { composeEllipses, createCircle, getMeanRadius } from '../../src/coins/ellipse';
import { findRims } from '../../src/coins/findRims';
import { buildPyramid } from '../../src/coins/imagePyramid';
import { decodeImage } from '../../src/images/decodeImage';
import type { Random } from '../support/random';
import { drawTextPicture } from './drawDistractors';
import type { Crop } from './loadTrainingData';

const MAX_PHOTO_COUNT = 500;
const TEXT_PICTURE_COUNT = 80;
const MAX_LONG_EDGE = 640;
const MIN_EDGE_SCORE = 0.52;
const MAX_RIMS_PER_PICTURE = 10;

/** In pixels. A smaller object is a featureless disc, which a distant coin is too. */
const MIN_RADIUS = 14;
const MAX_RADIUS = 80;

async function findFalseRims(imageBytes: Buffer, source: string): Promise<Crop[]> {
  const pyramid = buildPyramid(await decodeImage(imageBytes, MAX_LONG_EDGE));
  return findRims(pyramid)
    .filter((rim) => rim.edgeScore >= MIN_EDGE_SCORE && getMeanRadius(rim.ellipse) >= MIN_RADIUS)
    .slice(0, MAX_RIMS_PER_PICTURE)
    .map(({ ellipse }) => {
      const level = Math.max(0, Math.ceil(Math.log2(getMeanRadius(ellipse) / MAX_RADIUS)));
      const outline = composeEllipses(createCircle(0, 0, 2 ** -level), ellipse);
      return { classIndex: NOT_A_COIN_INDEX, source, images: [pyramid[level]!], outline };
    });
}

/**
 * Collects what the detector finds in pictures that have no coins: in the JPEG photos under
 * `photoDirectory`, and in drawn text, whose round letters resemble rims.
 */
export async function mineFalseRims(photoDirectory: string, random: Random): Promise<Crop[]> {
  const files = (await readdir(photoDirectory, { recursive: true }))
    .filter((file) => file.endsWith('.jpg'))
    .sort();
  const crops: Crop[] = [];
  for (let index = 0; index < files.length; index += Math.ceil(files.length / MAX_PHOTO_COUNT)) {
    const imageBytes = await readFile(path.join(photoDirectory, files[index]!));
    crops.push(...(await findFalseRims(imageBytes, 'photo')));
  }
  for (let index = 0; index < TEXT_PICTURE_COUNT; index++) {
    crops.push(...(await findFalseRims(await drawTextPicture(random), 'text')));
  }
  return crops;
}
