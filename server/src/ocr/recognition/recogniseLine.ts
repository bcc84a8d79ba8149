import type { RgbImage } from '../../images/decodeImage';
import { decodeFrames, type LineReading } from './decodeFrames';
import { runPaddleRecogniser } from './runPaddleRecogniser';

export async function recogniseLine(lineImage: RgbImage): Promise<LineReading> {
  return decodeFrames((await runPaddleRecogniser(lineImage)).probabilities);
}
