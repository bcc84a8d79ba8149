import { truncateText } from '@siskin/contract';

import type { Size } from '../geometry';

/** Sizes and the margin are in points (1/72 inch). */
const A4_SIZE: Size = { width: 595, height: 842 };
const LETTER_SIZE: Size = { width: 612, height: 792 };
export const PDF_MARGIN = 54;

/** The regions that use US Letter, according to CLDR. */
const LETTER_REGIONS = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

const MAX_FILE_NAME_LENGTH = 60;

export function getPaperSize(regionCode: string | null): Size {
  return regionCode !== null && LETTER_REGIONS.has(regionCode) ? LETTER_SIZE : A4_SIZE;
}

/** Derives a file name that is valid on every platform. */
export function createPdfFileName(title: string, fallbackName: string): string {
  const safeTitle = title.replace(/[\\/:*?"<>|#%[\]{}^`.\s\u0000-\u001f]+/g, ' ').trim();
  return `${truncateText(safeTitle, MAX_FILE_NAME_LENGTH).trim() || fallbackName}.pdf`;
}

export interface PdfSection {
  heading: string | null;
  language: string | null;
  text: string;
}

export interface PdfContent {
  title: string;
  sections: PdfSection[];
  paperSize: Size;
  fontBase64: string;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function createSectionHtml({ heading, language, text }: PdfSection): string {
  const headingHtml = heading === null ? '' : `<h2>${escapeHtml(heading)}</h2>`;
  const paragraphs = text
    .split(/\r?\n\s*\n/)
    .map((part) => `<p dir="auto">${escapeHtml(part)}</p>`);
  return `<section lang="${escapeHtml(language ?? '')}">${headingHtml}${paragraphs.join('')}</section>`;
}

export function createPdfHtml({ title, sections, paperSize, fontBase64 }: PdfContent): string {
  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>
@font-face { font-family: Document; src: url(data:font/ttf;base64,${fontBase64}); }
@page { size: ${paperSize.width}pt ${paperSize.height}pt; margin: ${PDF_MARGIN}pt; }
body { margin: 0; color: #1C211E; font: 12pt/1.5 Document, sans-serif; font-variant-ligatures: none; }
p { margin: 0 0 10pt; white-space: pre-wrap; overflow-wrap: break-word; orphans: 2; widows: 2; }
h2 { margin: 24pt 0 10pt; padding-top: 12pt; border-top: 1pt solid #D6DCD5; color: #59625C; font: inherit; break-after: avoid; }
</style>
</head>
<body>${sections.map(createSectionHtml).join('')}</body>
</html>`;
}
