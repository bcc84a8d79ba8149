import { readFileSync } from 'node:fs';

import { prepareZXingModule, writeBarcode, type WriterOptions } from 'zxing-wasm/writer';

import type { ScannedCode } from '../../../src/core/codes/codePayload';
import { fillPath, transform, type Size } from './svg';

const WRITER_FORMATS: Record<string, WriterOptions['format']> = {
  aztec: 'Aztec',
  codabar: 'Codabar',
  code39: 'Code39',
  code93: 'Code93',
  code128: 'Code128',
  datamatrix: 'DataMatrix',
  ean8: 'EAN8',
  ean13: 'EAN13',
  itf14: 'ITF',
  qr: 'QRCode',
  upc_a: 'UPCA',
  upc_e: 'UPCE',
};

const SQUARE_SYMBOLOGIES = ['aztec', 'datamatrix', 'qr'];

// Without `wasmBinary`, zxing-wasm downloads its WebAssembly from a CDN.
const wasmFile = readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmFile).buffer } });

export function isSquareSymbology(symbology: string): boolean {
  return SQUARE_SYMBOLOGIES.includes(symbology);
}

/**
 * Draws the modules of `code`, without a quiet zone, centred on the origin. Modules are a whole
 * number of pixels wide, so the symbol can be smaller than `maxSize`.
 */
export async function drawSymbol(code: ScannedCode, maxSize: Size): Promise<string> {
  const format = WRITER_FORMATS[code.symbology];
  if (format === undefined) throw new Error(`Cannot draw symbology ${code.symbology}.`);
  const { symbol, error } = await writeBarcode(code.raw, { format, addQuietZones: false });
  if (error !== '') throw new Error(`Cannot encode the ${code.symbology} code: ${error}`);

  const isSquare = isSquareSymbology(code.symbology);
  const moduleWidth = Math.floor(maxSize.width / symbol.width);
  const moduleHeight = isSquare ? moduleWidth : maxSize.height;
  const rowCount = isSquare ? symbol.height : 1;
  let pathData = '';
  for (let row = 0; row < rowCount; row += 1) {
    for (let column = 0; column < symbol.width; column += 1) {
      if (symbol.data[row * symbol.width + column] === 0) {
        pathData += `M${column * moduleWidth} ${row * moduleHeight}h${moduleWidth}v${moduleHeight}h${-moduleWidth}Z`;
      }
    }
  }
  const left = -Math.round((symbol.width * moduleWidth) / 2);
  const top = -Math.round((rowCount * moduleHeight) / 2);
  return transform(fillPath(pathData, '#15171a'), left, top);
}
