import { truncateText } from '../truncateText';

it('keeps text of exactly the maximum length', () => {
  expect(truncateText('abc', 3)).toBe('abc');
});

it('cuts longer text at the maximum length', () => {
  expect(truncateText('abcd', 3)).toBe('abc');
});

it('does not split a surrogate pair', () => {
  expect(truncateText('ab🐦', 3)).toBe('ab');
});
