import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { prepareZXingModule, readBarcodes, type ReadResult } from 'zxing-wasm/reader';

import type { RgbImage } from '../images/decodeImage';

const MAX_SYMBOL_COUNT = 4;
/** As a fraction of the image's side. A code further out is on a shelf label or another item. */
const MAX_CENTRE_OFFSET = 0.45;

let preparation: Promise<unknown> | undefined;

async function prepareReader(): Promise<unknown> {
  // Without `wasmBinary`, zxing-wasm downloads its WebAssembly from a CDN.
  const path = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  const wasmBinary = new Uint8Array(await readFile(path)).buffer;
  return prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
}

function addAlphaChannel(pixels: Uint8Array): Uint8ClampedArray<ArrayBuffer> {
  const rgba = new Uint8ClampedArray((pixels.length / 3) * 4).fill(255);
  for (let source = 0, target = 0; source < pixels.length; source += 3, target += 4) {
    rgba[target] = pixels[source]!;
    rgba[target + 1] = pixels[source + 1]!;
    rgba[target + 2] = pixels[source + 2]!;
  }
  return rgba;
}

function measureCentreOffset({ position }: ReadResult, { width, height }: RgbImage): number {
  const x = (position.topLeft.x + position.bottomRight.x) / 2;
  const y = (position.topLeft.y + position.bottomRight.y) / 2;
  return Math.hypot(x / width - 0.5, y / height - 0.5);
}

/** Returns the digits of the product barcode that is nearest to the centre of `image`. */
export async function readBarcode(image: RgbImage): Promise<string | null> {
  await (preparation ??= prepareReader());
  const { pixels, width, height } = image;
  const symbols = await readBarcodes(
    { data: addAlphaChannel(pixels), width, height, colorSpace: 'srgb' },
    {
      formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE'],
      maxNumberOfSymbols: MAX_SYMBOL_COUNT,
      tryInvert: false,
    },
  );
  const [nearest] = symbols
    .map((symbol) => ({ digits: symbol.text, offset: measureCentreOffset(symbol, image) }))
    .filter(({ offset }) => offset <= MAX_CENTRE_OFFSET)
    .sort((left, right) => left.offset - right.offset);
  return nearest?.digits ?? null;
}
