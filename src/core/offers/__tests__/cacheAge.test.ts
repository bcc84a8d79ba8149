import { isCacheFresh } from '../cacheAge';

const NOW_MS = Date.parse('2027-01-10T12:00:00Z');

it.each([
  ['just under 24 hours old', '2027-01-09T12:00:01Z', true],
  ['24 hours old', '2027-01-09T12:00:00Z', false],
  ['dated in the future', '2027-01-10T13:00:00Z', false],
])('judges data that is %s', (_description, fetchedAt, expected) => {
  expect(isCacheFresh(fetchedAt, NOW_MS)).toBe(expected);
});
