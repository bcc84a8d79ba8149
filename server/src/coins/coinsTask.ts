import type { CoinCurrency, CoinResult } from '@siskin/contract';

import { decodeImage } from '../images/decodeImage';
import { countCoins } from './countCoins';
import { type Classifier, loadClassifier } from './loadClassifier';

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

export default async function runCoinsTask(
  { imageBytes, currency }: CoinsTaskInput,
  checkCancellation: () => Promise<void>,
): Promise<CoinResult> {
  const image = await decodeImage(imageBytes);
  return countCoins(image, currency, await getClassifier(), checkCancellation);
}
