import type { OcrResult } from '@siskin/contract';

import { decodeImage } from '../images/decodeImage';
import { detectLanguage } from '../language/detectLanguage';
import { readTextLines } from './readTextLines';

export default async function runOcrTask(imageBytes: Uint8Array): Promise<OcrResult> {
  const lines = await readTextLines(await decodeImage(imageBytes), { detectionLongEdge: 1280 });
  const text = lines
    .sort((a, b) => a.centre.y - b.centre.y)
    .map((line) => line.text)
    .join('\n');
  return { text, lang: detectLanguage(text), truncated: false };
}
