import { parseCoordinates } from './coordinates';

test.each([
  '51.4625, -0.3025',
  '51.4625,-0.3025',
  ' 51.4625\t-0.3025\n',
  '(51.4625, −0.3025)',
  '51.46250000012, -0.30249999987',
  '51,4625, -0,3025',
  '51,4625; -0,3025',
  'Lat: 51.4625, Long: -0.3025',
  '51.4625° N, 0.3025° W',
  'N 51.4625 W 0.3025',
  `51°27'45.0"N 0°18'09.0"W`,
  '51° 27′ 45″ N, 0° 18′ 9″ W',
  `N51°27.75' W0°18.15'`,
  'geo:51.4625,-0.3025',
  'geo:0,0?q=51.4625,-0.3025(Club)',
  'https://maps.apple.com/?ll=51.4625,-0.3025&q=Club',
  'https://www.google.com/maps/@51.4625,-0.3025,17z',
  'https://www.google.com/maps/search/?api=1&query=51.4625%2C-0.3025',
  'https://www.google.com/maps/place/Club/@51.4,-0.2,17z/data=!3d51.4625!4d-0.3025',
  'https://www.openstreetmap.org/#map=17/51.4625/-0.3025',
])('parses %j', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 51.4625, lng: -0.3025 });
});

test('makes a southern latitude negative', () => {
  expect(parseCoordinates('37.82 S, 144.98 E')).toEqual({ lat: -37.82, lng: 144.98 });
});

test.each([
  '',
  '51.4625',
  '51,4625',
  '91, 0',
  '0, 181',
  '1.5, 2.5, 3.5',
  '14 Mill Lane 2',
  'https://maps.app.goo.gl/a1b2',
])('rejects %j', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
