import { splitLinks } from './links';

function listUrls(text) {
  return splitLinks(text).flatMap(({ url }) => url ?? []);
}

test.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(www.example.com)', ['https://www.example.com']],
  ['https://example.com/Padel_(sport)!', ['https://example.com/Padel_(sport)']],
  ['http://a.example and http://b.example', ['http://a.example', 'http://b.example']],
  ['javascript:alert(1) tel:123 upcourt://join/K7M4QX', []],
  ['Awww. Bad luck', []],
])('finds the web addresses in %j', (text, expectedUrls) => {
  expect(listUrls(text)).toEqual(expectedUrls);
});

test('keeps every character of the message', () => {
  const message = '<b>Map</b>: www.example.com, then 🎾';

  expect(
    splitLinks(message)
      .map(({ text }) => text)
      .join(''),
  ).toBe(message);
});
