import type { CoinCurrency, CoinResult } from '@siskin/contract';

import { decodeImage } from '../images/decodeImage';
import { findCandidates } from './findCandidates';
import { findRims } from './findRims';
import { buildPyramid } from './imagePyramid';
import { labelCoins } from './labelCoins';
import { type Classifier, loadClassifier } from './loadClassifier';
import { summariseCoins } from './summariseCoins';

export interface CoinsTaskInput {
  imageBytes: Uint8Array;
  currency: CoinCurrency;
}

let classifier: Promise<Classifier> | undefined;

function getClassifier(): Promise<Classifier> {
  return (classifier ??= loadClassifier());
}

export async function warmUp(): Promise<void> {
  await getClassifier();
}

export default async function countCoins(
  { imageBytes, currency }: CoinsTaskInput,
  checkCancellation: () => Promise<void>,
): Promise<CoinResult> {
  const image = await decodeImage(imageBytes);
  const pyramid = buildPyramid(image);
  const rims = findRims(pyramid);
  await checkCancellation();
  const candidates = await findCandidates(pyramid, rims, await getClassifier());
  await checkCancellation();
  const coins = labelCoins(candidates, currency, Math.max(image.width, image.height));
  return summariseCoins(coins, currency, image);
}
