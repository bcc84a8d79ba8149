import { createScanFilePath } from '@/core/scans/scanFiles';
import type { TextScan } from '@/core/scans/scanSchema';
import {
  createPdfFileName,
  createPdfHtml,
  getPaperSize,
  type PdfSection,
} from '@/core/text/pdfDocument';
import { useDependencies } from '@/providers/DependenciesProvider';

import { useScanUpdater } from './useScan';

interface PdfLabels {
  /** The file name if the scan has no title. */
  fallbackName: string;
  translationHeading: string;
}

function listSections(scan: TextScan, translationHeading: string): PdfSection[] {
  const sections: PdfSection[] = [{ heading: null, language: scan.sourceLang, text: scan.text }];
  if (scan.translation?.translated) {
    const { targetLang, translated } = scan.translation;
    sections.push({ heading: translationHeading, language: targetLang, text: translated });
  }
  return sections;
}

/** Returns a function that writes the scan's PDF. The previous file is deleted afterwards. */
export function usePdfWriter(scan: TextScan): (labels: PdfLabels) => Promise<void> {
  const { pdfPrinter, scanRepository, region, createId } = useDependencies();
  const updateScan = useScanUpdater(scan);

  return async ({ fallbackName, translationHeading }) => {
    const paperSize = getPaperSize(region.regionCode);
    const html = createPdfHtml({
      title: scan.title,
      sections: listSections(scan, translationHeading),
      paperSize,
      fontBase64: await pdfPrinter.readFontBase64(),
    });
    const sourceUri = await pdfPrinter.printToFile(html, paperSize);

    // A new directory lets the file keep its name while the previous version still exists.
    const fileName = createPdfFileName(scan.title, fallbackName);
    const path = createScanFilePath(scan.id, `${createId()}/${fileName}`);
    await scanRepository.importScanFile(scan.id, { sourceUri, path });
    updateScan((current) => ({ ...current, pdfPath: path }));
  };
}
