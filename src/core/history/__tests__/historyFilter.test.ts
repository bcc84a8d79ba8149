import { summariseScan } from '@/core/scans/scanSummary';
import { buildCodeScan, buildTextScan } from '@/testing/sampleScans';

import { filterSummaries } from '../historyFilter';

const SUMMARIES = [buildCodeScan('a', { favourite: true }), buildTextScan('b')].map(summariseScan);

it.each([
  ['all', ['a', 'b']],
  ['favourites', ['a']],
  ['text', ['b']],
  ['coins', []],
] as const)('selects the scans of the filter "%s"', (filter, expectedIds) => {
  expect(filterSummaries(SUMMARIES, filter).map(({ id }) => id)).toEqual(expectedIds);
});
