import {
  buildCodeScan,
  buildCoinScan,
  buildProductScan,
  buildTextScan,
  buildVisualScan,
} from '@/testing/sampleScans';

import { isSameSummary, scanSummarySchema, summariseScan } from '../scanSummary';

it('gives a code scan the kind of its payload', () => {
  expect(summariseScan(buildCodeScan('a')).codeKind).toBe('url');
});

it('gives a product its catalogue image and its lowest total with shipping', () => {
  expect(summariseScan(buildProductScan('a'))).toMatchObject({
    imageUrl: '/images/1',
    lowestTotals: [{ currency: 'EUR', totalMinor: 249, offerCount: 1 }],
  });
});

it("gives a visual scan its photo instead of the candidate's image", () => {
  const { imagePath, imageUrl } = summariseScan(buildVisualScan('a'));
  expect([imagePath, imageUrl]).toEqual(['scans/a/photo.jpg', undefined]);
});

it('marks a text scan that has a PDF', () => {
  expect(summariseScan(buildTextScan('a', { pdfPath: 'scans/a/1/Menu.pdf' })).hasPdf).toBe(true);
});

it('counts the coins in the lines, without unrecognised ones', () => {
  expect(summariseScan(buildCoinScan('a')).coinCount).toBe(3);
});

it('marks a scan that awaits a response', () => {
  expect(summariseScan(buildTextScan('a', { status: 'pending' })).isPending).toBe(true);
});

it.each([buildCodeScan, buildProductScan, buildVisualScan, buildTextScan, buildCoinScan])(
  'equals its stored form for %p',
  (buildScan) => {
    const summary = summariseScan(buildScan('a'));
    expect(isSameSummary(summary, scanSummarySchema.parse(summary))).toBe(true);
  },
);
