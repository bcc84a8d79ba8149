import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { Size } from '@/core/geometry';
import { PDF_MARGIN } from '@/core/text/pdfDocument';

export interface PdfPrinter {
  /** Returns the bundled font, for embedding in the document. */
  readFontBase64(): Promise<string>;
  /** Returns the URI of a temporary PDF file. `paperSize` is in points. */
  printToFile(html: string, paperSize: Size): Promise<string>;
}

export const nativePdfPrinter: PdfPrinter = {
  async readFontBase64() {
    const asset = await Asset.fromModule(AtkinsonHyperlegibleNext_400Regular).downloadAsync();
    return new File(asset.localUri ?? asset.uri).base64();
  },

  async printToFile(html, paperSize) {
    // iOS takes the margins from this option, and Android from the document's @page rule.
    const margins = { top: PDF_MARGIN, right: PDF_MARGIN, bottom: PDF_MARGIN, left: PDF_MARGIN };
    return (await printToFileAsync({ html, ...paperSize, margins })).uri;
  },
};
