import { scanFromURLAsync, type BarcodeType } from 'expo-camera';
import { decode as decodeJpeg } from 'jpeg-js';

import { readCameraEvent } from '@/core/codes/cameraEvent';
import type { ScannedCode } from '@/core/codes/codePayload';
import {
  DECODER_JPEG_QUALITY,
  DECODER_LONG_EDGE_PIXELS,
  decodeProductBarcode,
} from '@/core/decoder/decodeProductBarcode';

import type { FileStore } from './fileStore';
import { downscaleToJpeg } from './photoEditor';

export const BARCODE_TYPES: BarcodeType[] = [
  'qr',
  'ean13',
  'ean8',
  'upc_a',
  'upc_e',
  'datamatrix',
  'aztec',
  'pdf417',
  'code128',
  'code39',
  'code93',
  'itf14',
  'codabar',
];

export interface PictureCodeReader {
  /** Decodes the picture on the phone. Returns null if it shows no code. */
  readCode(uri: string): Promise<ScannedCode | null>;
}

export function createPictureCodeReader(fileStore: FileStore): PictureCodeReader {
  async function readWithPlatformDecoder(uri: string): Promise<ScannedCode | undefined> {
    const events = await scanFromURLAsync(uri, BARCODE_TYPES);
    return events.map(readCameraEvent).find((code) => code !== null);
  }

  /** The platform decoder of iOS finds only QR codes in a picture. */
  async function readWithFallbackDecoder(uri: string): Promise<ScannedCode | null> {
    const jpeg = await downscaleToJpeg(uri, DECODER_LONG_EDGE_PIXELS, {
      base64: true,
      compress: DECODER_JPEG_QUALITY,
    });
    await fileStore.deleteTemporaryFile(jpeg.uri);
    const jpegBytes = Uint8Array.from(atob(jpeg.base64 ?? ''), (byte) => byte.charCodeAt(0));
    return decodeProductBarcode(decodeJpeg(jpegBytes, { useTArray: true }));
  }

  return {
    readCode: async (uri) => (await readWithPlatformDecoder(uri)) ?? readWithFallbackDecoder(uri),
  };
}
