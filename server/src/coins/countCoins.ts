import type { CoinCurrency, CoinResult } from '@siskin/contract';

import type { RgbImage } from '../images/decodeImage';
import { classifyRims } from './classifyRims';
import { findRims } from './findRims';
import { buildPyramid } from './imagePyramid';
import { labelCoins } from './labelCoins';
import type { Classifier } from './loadClassifier';
import { selectCandidates } from './selectCandidates';
import { summariseCoins } from './summariseCoins';

export async function countCoins(
  image: RgbImage,
  currency: CoinCurrency,
  classify: Classifier,
  checkCancellation: () => Promise<void>,
): Promise<CoinResult> {
  const pyramid = buildPyramid(image);
  const rims = findRims(pyramid);
  await checkCancellation();
  const candidates = selectCandidates(await classifyRims(pyramid, rims, classify));
  await checkCancellation();
  return summariseCoins(labelCoins(candidates, currency, image), currency, image);
}
