import type { RgbImage } from '../../images/decodeImage';
import { readTextLines, type TextLine } from '../../ocr/readTextLines';
import { splitWords, type PackageWord } from './packageWords';

const MAX_LINE_COUNT = 16;
const MAX_WORD_COUNT = 40;
/** As a fraction of the image's side. Text near the edges is usually on neighbouring packs. */
const CENTRE_DEVIATION = 0.35;

/** Returns the distinct words of `lines`, the most prominent first. */
function extractPackageWords(
  lines: TextLine[],
  { width, height }: Omit<RgbImage, 'pixels'>,
): PackageWord[] {
  const wordLines = lines.filter(({ text }) => splitWords(text).length > 0);
  const maxHeight = Math.max(...wordLines.map((line) => line.height));
  return wordLines
    .flatMap((line) => {
      const offset = Math.hypot(line.centre.x / width - 0.5, line.centre.y / height - 0.5);
      const centrality = Math.exp(-((offset / CENTRE_DEVIATION) ** 2) / 2);
      const prominence = line.confidence * centrality * Math.sqrt(line.height / maxHeight);
      return splitWords(line.text).map((text) => ({ text, prominence }));
    })
    .sort((left, right) => right.prominence - left.prominence)
    .filter((word, index, words) => words.findIndex(({ text }) => text === word.text) === index)
    .slice(0, MAX_WORD_COUNT);
}

export async function readPackageWords(
  image: RgbImage,
  detectionLongEdge: number,
): Promise<PackageWord[]> {
  const lines = await readTextLines(image, { detectionLongEdge, maxLineCount: MAX_LINE_COUNT });
  return extractPackageWords(lines, image);
}
