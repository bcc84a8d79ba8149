/** An encoder and renderer that share no table with the decoder. Modules are 1 for a bar. */

import type { RgbaImage } from '../scanLines';

const SET_A =
  '0001101 0011001 0010011 0111101 0100011 0110001 0101111 0111011 0110111 0001011'.split(' ');
const SET_C = SET_A.map((modules) =>
  modules.replace(/./g, (module) => (module === '1' ? '0' : '1')),
);
const SETS: Record<string, string[]> = {
  A: SET_A,
  B: SET_C.map((modules) => [...modules].reverse().join('')),
  C: SET_C,
};

/** For each leading digit of an EAN-13, a bit for each left-half digit that is in set B. */
const SET_B_MASKS = [0, 11, 13, 14, 19, 25, 28, 21, 22, 26];

const IMAGE_SIDE = 280;
const BLUR_SAMPLE_COUNT = 8;

function encodeDigits(digits: string, sets: string): string {
  return [...digits].map((digit, index) => SETS[sets[index]!]![Number(digit)]).join('');
}

/** Encodes 8 or 13 digits. */
export function encodeEan(digits: string): string {
  const halfLength = Math.floor(digits.length / 2);
  const mask = digits.length === 13 ? SET_B_MASKS[Number(digits[0])]! : 0;
  const leftSets = mask.toString(2).padStart(6, '0').replace(/0/g, 'A').replace(/1/g, 'B');
  const left = encodeDigits(digits.slice(-2 * halfLength, -halfLength), leftSets);
  return `101${left}01010${encodeDigits(digits.slice(-halfLength), 'CCCCCC')}101`;
}

export function encodeUpcE(dataDigits: string, sets: string): string {
  return `101${encodeDigits(dataDigits, sets)}010101`;
}

export function createImage(
  side: number,
  getLuminance: (x: number, y: number) => number,
): RgbaImage {
  const pixels = new Uint8ClampedArray(side * side * 4).fill(255);
  for (let index = 0; index < side * side; index += 1) {
    const luminance = getLuminance((index % side) - side / 2, Math.floor(index / side) - side / 2);
    pixels.fill(luminance, index * 4, index * 4 + 3);
  }
  return { data: new Uint8Array(pixels.buffer), width: side, height: side };
}

export function renderBarcode(
  modules: string,
  {
    moduleWidth = 2.3,
    barHeight = 90,
    degrees = 0,
    blurModules = 0.6,
    noise = 0,
    contrast = 180,
  } = {},
): RgbaImage {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  const halfHeight = barHeight / 2;
  const { floor } = Math;
  let randomState = 1;
  return createImage(IMAGE_SIDE, (x, y) => {
    const position = (x * cosine + y * sine) / moduleWidth + modules.length / 2;
    const height = y * cosine - x * sine;
    const isWithinBars = height >= -halfHeight && height < halfHeight;
    let barSampleCount = 0;
    for (let sample = 0; isWithinBars && sample < BLUR_SAMPLE_COUNT; sample += 1) {
      const offset = ((sample + 0.5) / BLUR_SAMPLE_COUNT - 0.5) * blurModules;
      if (modules[floor(position + offset)] === '1') barSampleCount += 1;
    }
    randomState = (randomState * 48271) % 2147483647;
    const noiseOffset = (randomState / 2147483647 - 0.5) * 2 * noise;
    return 215 - (contrast * barSampleCount) / BLUR_SAMPLE_COUNT + noiseOffset;
  });
}
