import { preventScoreBreaks } from './scores';

test('inserts a word joiner into scores only', () => {
  expect(preventScoreBreaks('A–B entered 6–3 [10–8]')).toBe('A–B entered 6–\u20603 [10–\u20608]');
});
