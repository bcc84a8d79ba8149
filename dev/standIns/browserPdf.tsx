import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { Asset } from 'expo-asset';
import type { ReactElement } from 'react';

import type { PdfPrinter } from '@/services/device/pdfPrinter';
import type { PdfViewerProps } from '@/services/device/pdfViewer';

// A web page cannot write a PDF. The stand-in file is the document's HTML, and sharing it opens the
// browser's print dialog, which can save it as a PDF.

const PAPER_STYLE = '<style>@media screen { body { margin: 9vw; font-size: 2.6vw; } }</style>';

export const browserPdfPrinter: PdfPrinter = {
  async readFontBase64() {
    const response = await fetch(Asset.fromModule(AtkinsonHyperlegibleNext_400Regular).uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
  printToFile: async (html) =>
    URL.createObjectURL(new Blob([html, PAPER_STYLE], { type: 'text/html' })),
};

export function BrowserPdfViewer({ uri }: PdfViewerProps): ReactElement {
  return (
    <iframe
      title="PDF"
      src={uri}
      style={{ aspectRatio: '17 / 22', maxHeight: '100%', border: 0, background: 'white' }}
    />
  );
}

export async function printInNewTab(uri: string): Promise<void> {
  const tab = window.open(uri);
  tab?.addEventListener('load', () => tab.print());
}
