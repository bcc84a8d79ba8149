import type { ScannedCode } from '../codes/codePayload';
import { decodeRuns } from './decodeRuns';
import { measureRunWidths, sharpenProfile } from './runWidths';
import { sampleScanLines, type RgbaImage } from './scanLines';

/** Downscale larger pictures to this. An EAN-13 then needs about a sixth of the long edge. */
export const DECODER_LONG_EDGE_PIXELS = 1024;

/** The quality, from 0 to 1, at which to encode the downscaled picture. */
export const DECODER_JPEG_QUALITY = 0.9;

/** The most common orientations come first. Each line is read in both directions. */
const SCAN_ANGLES_DEGREES = [0, 90, 15, -15, 75, -75, 35, -35, 55, -55];

/** The attempts at each line: the first tolerates noise, and the others increasing blur. */
const LINE_PASSES = [
  { sharpeningRadius: 0, minRangeShare: 0.3 },
  { sharpeningRadius: 0, minRangeShare: 0.1 },
  { sharpeningRadius: 1, minRangeShare: 0.15 },
  { sharpeningRadius: 2, minRangeShare: 0.1 },
];

/** Blur merges some of the 33 runs of a UPC-E, but a line with fewer than this has no barcode. */
const MIN_RUN_COUNT_TO_CONTINUE = 20;

const MIN_AGREEING_LINES = 2;

/** A code needs this many times the votes of any similar code, which may be its true value. */
const MIN_VOTE_RATIO = 4;

const MAX_MISREAD_DIGITS = 4;

interface Candidate {
  code: ScannedCode;
  voteCount: number;
}

function decodeScanLine(profile: Float32Array): ScannedCode[] {
  for (const { sharpeningRadius, minRangeShare } of LINE_PASSES) {
    const samples = sharpeningRadius === 0 ? profile : sharpenProfile(profile, sharpeningRadius);
    const runs = measureRunWidths(samples, minRangeShare);
    if (runs.length < MIN_RUN_COUNT_TO_CONTINUE) break;
    const codes = decodeRuns(runs);
    if (codes.length > 0) return codes;
  }
  return [];
}

/** Tests whether two codes can be readings of one symbol, not two symbols in one picture. */
function areSimilar(left: ScannedCode, right: ScannedCode): boolean {
  const [leftDigits = '', rightDigits = ''] = [left, right].map(({ raw }) => raw.padStart(13, '0'));
  const differenceCount = [...leftDigits].filter(
    (digit, index) => digit !== rightDigits[index],
  ).length;
  return differenceCount <= MAX_MISREAD_DIGITS;
}

function selectAgreedCode(candidates: Candidate[]): ScannedCode | null {
  const [best, ...others] = candidates.sort((left, right) => right.voteCount - left.voteCount);
  if (best === undefined || best.voteCount < MIN_AGREEING_LINES) return null;
  const isContested = others.some(
    ({ code, voteCount }) =>
      areSimilar(code, best.code) && voteCount * MIN_VOTE_RATIO > best.voteCount,
  );
  return isContested ? null : best.code;
}

/**
 * Reads an EAN-13, EAN-8, UPC-A or UPC-E at any rotation. Returns null unless several scan lines
 * agree on a code. Of several barcodes, it returns the one that the most lines read.
 */
export function decodeProductBarcode(image: RgbaImage): ScannedCode | null {
  const candidates = new Map<string, Candidate>();
  for (const angleDegrees of SCAN_ANGLES_DEGREES) {
    for (const profile of sampleScanLines(image, angleDegrees)) {
      for (const code of decodeScanLine(profile)) {
        const key = `${code.symbology}:${code.raw}`;
        candidates.set(key, { code, voteCount: (candidates.get(key)?.voteCount ?? 0) + 1 });
      }
    }
    const code = selectAgreedCode([...candidates.values()]);
    if (code !== null) return code;
  }
  return null;
}
