import type { RgbImage } from '../images/decodeImage';
import type { LineBox, RecognisedLine } from './layout/lineBox';

/** A line that has been located and straightened, but not yet read. */
export interface UnreadLine {
  box: LineBox;
  lineImage: RgbImage;
}

/** A page starts with its photo. Lines that the first task leaves unread come back in batches. */
export type OcrTaskInput = { imageBytes: Uint8Array } | { batch: UnreadLine[] };

export interface OcrTaskOutput {
  lines: RecognisedLine[];
  /** The lines after `lines`, in reading order. */
  unreadBatches: UnreadLine[][];
}
