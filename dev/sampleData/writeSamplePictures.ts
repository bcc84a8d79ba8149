import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { drawCodePicture } from './drawCodePicture';
import { drawCoinPicture } from './drawCoinPicture';
import { renderOnTable } from './drawing/table';
import { drawProductPhoto } from './drawProductPhoto';
import { drawTextPage } from './drawTextPage';
import { getProductDefinition } from './products/productDefinitions';
import { SAMPLE_BARCODES } from './sampleProducts';

const SAMPLE_QR_CONTENTS = {
  link: 'https://example.com/menu?table=12',
  wifi: 'WIFI:T:WPA;S:Cafe\\;Net;P:pa55word;;',
  contact: [
    'BEGIN:VCARD',
    'VERSION:3.0',
    'FN:Ada Testwell',
    'ORG:Fern Street Cafe',
    'TITLE:Head baker',
    'TEL:+1 202 555 0101',
    'EMAIL:ada@example.com',
    'ADR:;;12 Fern Street;Springfield;;;',
    'URL:https://example.com',
    'END:VCARD',
  ].join('\r\n'),
};

function drawProductBarcode(barcode: string): Promise<Buffer> {
  const { brand, name, netContent, pack } = getProductDefinition(barcode);
  const [backgroundColour, textColour] = pack?.colours ?? ['#fff', '#000'];
  const card = { heading: brand, title: name, footer: netContent, backgroundColour, textColour };
  return drawCodePicture({ symbology: 'ean13', raw: barcode }, card);
}

function drawUnknownBarcode(): Promise<Buffer> {
  return drawCodePicture(
    { symbology: 'ean13', raw: SAMPLE_BARCODES.unknown },
    {
      heading: 'Farm stall',
      title: 'Quince Paste',
      footer: '120 g',
      backgroundColour: '#9c3d2e',
      textColour: '#fff3e0',
    },
  );
}

function drawCafeCard(raw: string, title: string, footer: string): Promise<Buffer> {
  return drawCodePicture(
    { symbology: 'qr', raw },
    {
      heading: 'Fern Street Cafe',
      title,
      footer,
      backgroundColour: '#1f4a3d',
      textColour: '#fbf3df',
    },
  );
}

const PICTURES = {
  'barcode-nutella.jpg': () => drawProductBarcode(SAMPLE_BARCODES.nutella),
  'barcode-sample.jpg': () => drawProductBarcode(SAMPLE_BARCODES.featured),
  'barcode-unknown.jpg': drawUnknownBarcode,
  'qr-link.jpg': () => drawCafeCard(SAMPLE_QR_CONTENTS.link, 'See the menu', 'Table 12'),
  'qr-wifi.jpg': () => drawCafeCard(SAMPLE_QR_CONTENTS.wifi, 'Guest Wi-Fi', 'Scan to join'),
  'qr-contact.jpg': () => drawCafeCard(SAMPLE_QR_CONTENTS.contact, 'Ada Testwell', 'Head baker'),
  'product-photo.jpg': () => drawProductPhoto(getProductDefinition(SAMPLE_BARCODES.featured)),
  'text-page.jpg': drawTextPage,
  'coins.jpg': drawCoinPicture,
  'empty-table.jpg': () => renderOnTable('').jpeg().toBuffer(),
};

export type SamplePictureName = keyof typeof PICTURES;

/** Writes 1080×1440 JPEGs for gallery import and for Chromium's fake camera. */
export async function writeSamplePictures(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  await Promise.all(
    Object.entries(PICTURES).map(async ([fileName, drawPicture]) => {
      await writeFile(join(outputDirectory, fileName), await drawPicture());
    }),
  );
}
