import { MAX_TEXT_LENGTH, truncateText, type OcrResult } from '@siskin/contract';

import type { TextScan } from '../scans/scanSchema';
import { createScanTitle } from '../scans/scanTitle';

export interface TextSelection {
  start: number;
  end: number;
}

export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

/** Replaces the text. The title follows its first line. */
export function setText(scan: TextScan, text: string): TextScan {
  const firstLine = /\S.*/.exec(text)?.[0] ?? '';
  return { ...scan, text, title: createScanTitle(firstLine) };
}

/** Replaces `selection` with as much of `insertion` as fits. Other text is never cut. */
export function insertText(scan: TextScan, selection: TextSelection, insertion: string): TextScan {
  const prefix = scan.text.slice(0, selection.start);
  const suffix = scan.text.slice(selection.end);
  const fittingText = truncateText(insertion, MAX_TEXT_LENGTH - prefix.length - suffix.length);
  const truncated = scan.truncated || fittingText.length < insertion.length;
  return { ...setText(scan, prefix + fittingText + suffix), truncated };
}

export function appendText(scan: TextScan, addition: string): TextScan {
  const end = scan.text.length;
  const separator = end === 0 || addition === '' ? '' : '\n\n';
  return insertText(scan, { start: end, end }, separator + addition);
}

function setPages(scan: TextScan, pages: TextScan['pages']): TextScan {
  const isPending = pages.some((page) => page.status === 'pending');
  // A document from the clipboard has no photo until an added page gives text.
  const firstRecognisedPage = pages.find((page) => page.status === 'recognised');
  const imagePath = firstRecognisedPage?.imagePath ?? scan.imagePath;
  return { ...scan, pages, imagePath, status: isPending ? 'pending' : 'complete' };
}

export function addPage(scan: TextScan, imagePath: string): TextScan {
  return setPages(scan, [...scan.pages, { imagePath, status: 'pending' }]);
}

export function removePage(scan: TextScan, imagePath: string): TextScan {
  const otherPages = scan.pages.filter((page) => page.imagePath !== imagePath);
  return setPages(scan, otherPages);
}

export function findPendingPage(scan: TextScan): TextScan['pages'][number] | undefined {
  return scan.pages.find((page) => page.status === 'pending');
}

/** False while the scan consists only of a photo that has not produced any text. */
export function hasEditableText(scan: TextScan): boolean {
  return scan.imagePath === null || scan.pages.some((page) => page.status === 'recognised');
}

/** Appends the result for the pending page at `imagePath` to the current, possibly edited, text. */
export function applyOcrResult(scan: TextScan, result: OcrResult, imagePath: string): TextScan {
  const pageText = result.text.trim();
  const status = pageText === '' ? ('empty' as const) : ('recognised' as const);
  const pages = scan.pages.map((page) =>
    page.imagePath === imagePath ? { imagePath, status } : page,
  );
  const updatedScan = appendText(setPages(scan, pages), pageText);
  return {
    ...updatedScan,
    sourceLang: scan.sourceLang ?? result.lang,
    truncated: updatedScan.truncated || result.truncated,
  };
}

export function editTranslation(scan: TextScan, translated: string): TextScan {
  if (scan.translation === null) return scan;
  return { ...scan, translation: { ...scan.translation, translated, isEdited: true } };
}
