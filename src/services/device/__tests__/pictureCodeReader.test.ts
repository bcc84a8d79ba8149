import { scanFromURLAsync } from 'expo-camera';
import { encode as encodeJpeg } from 'jpeg-js';
import { Platform } from 'react-native';

import { createMemoryFileStore } from '@/testing/memoryFileStore';

import { downscaleToJpeg } from '../photoEditor';
import { createPictureCodeReader } from '../pictureCodeReader';

jest.mock('../photoEditor', () => ({ downscaleToJpeg: jest.fn() }));

/** The modules of the EAN-8 96385074, between quiet zones. */
const EAN_8_MODULES = `${'0'.repeat(12)}1010001011010111101111010110111010101001110111001010001001011100101${'0'.repeat(12)}`;
const MODULE_PIXELS = 4;

function mockPicture(modules: string) {
  const width = modules.length * MODULE_PIXELS;
  const height = 120;
  const data = Uint8Array.from({ length: width * height * 4 }, (_, index) => {
    const x = Math.floor(index / 4) % width;
    return modules[Math.floor(x / MODULE_PIXELS)] === '1' ? 0 : 255;
  });
  const base64 = encodeJpeg({ data, width, height }, 90).data.toString('base64');
  jest.mocked(downscaleToJpeg).mockResolvedValue({ uri: 'downscaled.jpg', width, height, base64 });
  jest.mocked(scanFromURLAsync).mockResolvedValue([]);
}

it("reads a QR code from the platform's own result", async () => {
  const raw = 'WIFI:S:Cafe;P:pa55word;;';
  const event =
    Platform.OS === 'ios' ? { type: 'qr', data: raw } : { type: 256, data: 'Cafe pa55word', raw };
  jest.mocked(scanFromURLAsync).mockResolvedValue([event as never]);

  expect(await createPictureCodeReader(createMemoryFileStore()).readCode('picture.jpg')).toEqual({
    symbology: 'qr',
    raw,
  });
});

it('decodes a product barcode that the platform misses', async () => {
  mockPicture(EAN_8_MODULES);

  expect(await createPictureCodeReader(createMemoryFileStore()).readCode('picture.jpg')).toEqual({
    symbology: 'ean8',
    raw: '96385074',
  });
});

it('deletes its downscaled copy of a picture without a code', async () => {
  mockPicture('0'.repeat(40));
  const fileStore = createMemoryFileStore();

  expect(await createPictureCodeReader(fileStore).readCode('picture.jpg')).toBeNull();
  expect(fileStore.deletedTemporaryUris).toEqual(['downscaled.jpg']);
});
