import { getFirstName, getInitials, getShortName } from './names';

test.each([
  ['Marco Bianchi', 'MB'],
  ['Ana de la Cruz', 'AC'],
  [' élodie ', 'É'],
  ['🎾 Fan', '🎾F'],
  ['', ''],
])('getInitials(%j) is %j', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});

test.each([
  ['Marco Bianchi', 'Marco B.'],
  ['Ana de la Cruz', 'Ana C.'],
  ['Mei', 'Mei'],
  ['Former member', 'Former member'],
])('getShortName(%j) is %j', (displayName, expected) => {
  expect(getShortName(displayName)).toBe(expected);
});

test('getFirstName ignores leading whitespace', () => {
  expect(getFirstName('  Lucía Ferrer')).toBe('Lucía');
});
