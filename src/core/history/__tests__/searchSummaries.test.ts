import fc from 'fast-check';

import { summariseScan, type ScanSummary } from '@/core/scans/scanSummary';
import { buildTextScan } from '@/testing/sampleScans';

import { searchSummaries } from '../searchSummaries';

function buildSummaries(titles: string[]): ScanSummary[] {
  return titles.map((title, index) => summariseScan(buildTextScan(`scan-${index}`, { title })));
}

async function searchTitles(titles: string[], query: string): Promise<string[]> {
  const { signal } = new AbortController();
  const matches = await searchSummaries(buildSummaries(titles), query, signal);
  return matches.map(({ title }) => title);
}

it.each([
  ['case', 'Oat Drink', 'OAT'],
  ['accents in the title', 'Crème brûlée', 'creme brulee'],
  ['accents in the query', 'Ile de Re', 'île ré'],
  ['letters without a decomposition', 'Łódź Straße', 'lodz strasse'],
  ['the style of an apostrophe', 'I’m at the gate', "i'm"],
  ['word order', 'Oat drink', 'drink oat'],
  ['a missing letter', 'Dark chocolate', 'choclate'],
  ['two swapped letters in a short word', 'Rye bread', 'braed'],
  ['two errors in a long word', 'Strawberry jam', 'strowbery'],
  ['the position in the title', `${'word '.repeat(20)}invoice`, 'invoce'],
])('ignores %s', async (_name, title, query) => {
  expect(await searchTitles([title, 'Parking ticket'], query)).toEqual([title]);
});

it.each([
  ['a word of three letters', 'Oat drink', 'cat'],
  ['a number', '4006381333931', '4006381333932'],
  ['every word of the query', 'Oat drink', 'oat biscuit'],
  ['punctuation', 'Oat drink', '.*'],
])('requires a match of %s', async (_name, title, query) => {
  expect(await searchTitles([title], query)).toEqual([]);
});

it('finds text in a script without spaces', async () => {
  expect(await searchTitles(['東京駅の地図', '大阪'], '駅')).toEqual(['東京駅の地図']);
});

it('returns every scan for a blank query', async () => {
  expect(await searchTitles(['Menu', ''], '  ')).toEqual(['Menu', '']);
});

it('keeps a newer approximate match before an older exact one', async () => {
  expect(await searchTitles(['Cofee', 'Coffee'], 'coffee')).toEqual(['Cofee', 'Coffee']);
});

it('finds a word with one letter replaced at any position', async () => {
  await fc.assert(
    fc.asyncProperty(fc.stringMatching(/^[a-y]{4,20}$/), fc.nat(), async (word, number) => {
      const index = number % word.length;
      const query = `${word.slice(0, index)}z${word.slice(index + 1)}`;
      expect(await searchTitles([`A ${word}`], query)).toHaveLength(1);
    }),
    { seed: 1 },
  );
});

it('yields to the event loop, where an abort ends the search', async () => {
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 5));
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);
  const summaries = buildSummaries(Array.from({ length: 500 }, () => 'Menu'));
  await expect(searchSummaries(summaries, 'menu', controller.signal)).rejects.toThrow('aborted');
});

afterEach(() => jest.restoreAllMocks());
