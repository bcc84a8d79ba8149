import { createPdfFileName, createPdfHtml, getPaperSize } from '../pdfDocument';

it.each([
  ['US', 612],
  ['DE', 595],
  [null, 595],
])('chooses the paper of the region %s', (regionCode, expectedWidth) => {
  expect(getPaperSize(regionCode).width).toBe(expectedWidth);
});

it.each([
  ['Crème brûlée', 'Crème brûlée.pdf'],
  ['../../a/b: 50% "off"?', 'a b 50 off.pdf'],
  ['...', 'Scan.pdf'],
])('derives a file name from the title %j', (title, expected) => {
  expect(createPdfFileName(title, 'Scan')).toBe(expected);
});

it('escapes markup in every text that it is given', () => {
  const markup = '"><script>';
  const sections = [{ heading: markup, language: markup, text: markup }];

  expect(
    createPdfHtml({ title: markup, sections, paperSize: getPaperSize(null), fontBase64: '' }),
  ).not.toContain('<script>');
});
