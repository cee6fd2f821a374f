import { formatCount, formatOrdinal } from './numbers';

test.each([
  [1, '1st'],
  [2, '2nd'],
  [4, '4th'],
  [11, '11th'],
  [23, '23rd'],
  [112, '112th'],
])('formatOrdinal(%i) is %s', (value, expected) => {
  expect(formatOrdinal(value)).toBe(expected);
});

test.each([
  [0, '0 courts'],
  [1, '1 court'],
  [2, '2 courts'],
])('formatCount(%i) is %s', (count, expected) => {
  expect(formatCount(count, 'court')).toBe(expected);
});

test('formatCount uses an explicit plural', () => {
  expect(formatCount(2, 'match', 'matches')).toBe('2 matches');
});
