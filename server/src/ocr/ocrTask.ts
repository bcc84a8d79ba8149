import { decodeImage } from '../images/decodeImage';
import { detectTextRegions } from './detection/detectTextRegions';
import { locatePageLines } from './detection/locatePageLines';
import { arrangeRegions } from './layout/arrangeRegions';
import type { LineBox, RecognisedLine } from './layout/lineBox';
import type { OcrTaskInput, OcrTaskOutput, UnreadLine } from './ocrProtocol';
import type { DecodedLine } from './recognition/decodeFrames';
import { isLegible, recogniseLine } from './recognition/recogniseLine';
import { LINE_IMAGE_HEIGHT, sampleLineImage } from './recognition/sampleLineImage';
import { selectLineTexts } from './recognition/selectLineTexts';

/** The summed width of a batch's line images: about 800 characters, or one CPU second. */
const BATCH_WIDTH = 15_000;

/** A page of up to this many batches is read in its first task, without queueing again. */
const MAX_SINGLE_TASK_BATCH_COUNT = 2;

function splitBatches(lines: readonly UnreadLine[]): UnreadLine[][] {
  const batches: UnreadLine[][] = [];
  let batchWidth = Infinity;
  for (const line of lines) {
    if (batchWidth >= BATCH_WIDTH) {
      batches.push([]);
      batchWidth = 0;
    }
    batches.at(-1)!.push(line);
    batchWidth += line.lineImage.width;
  }
  return batches;
}

async function readLines(
  unreadLines: readonly UnreadLine[],
  checkCancellation: () => Promise<void>,
): Promise<RecognisedLine[]> {
  const lines: (DecodedLine & { box: LineBox })[] = [];
  for (const { box, lineImage } of unreadLines) {
    await checkCancellation();
    const line = await recogniseLine(lineImage);
    if (isLegible(line)) lines.push({ ...line, box });
  }
  return selectLineTexts(lines).map((text, index) => ({ ...lines[index]!.box, text }));
}

export default async function runOcrTask(
  input: OcrTaskInput,
  checkCancellation: () => Promise<void>,
): Promise<OcrTaskOutput> {
  if ('batch' in input) {
    return { lines: await readLines(input.batch, checkCancellation), unreadBatches: [] };
  }
  const photo = await decodeImage(input.imageBytes);
  const { image, regions, angle, characterAspectRatio } = await locatePageLines(
    photo,
    checkCancellation,
  );
  const unreadLines = arrangeRegions(regions, angle).map(({ region, ...box }) => ({
    box,
    lineImage: sampleLineImage(image, region, characterAspectRatio),
  }));
  const batches = splitBatches(unreadLines);
  return batches.length <= MAX_SINGLE_TASK_BATCH_COUNT
    ? { lines: await readLines(unreadLines, checkCancellation), unreadBatches: [] }
    : { lines: [], unreadBatches: batches };
}

export async function warmUp(): Promise<void> {
  const size = LINE_IMAGE_HEIGHT;
  const blankImage = { pixels: new Uint8Array(3 * size * size), width: size, height: size };
  await detectTextRegions(blankImage, size);
  await recogniseLine(blankImage);
}
