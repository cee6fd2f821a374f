import { buildEventHeader } from '@dev/testing/builders/events';

import { formatOverline } from './nextEventText';

test.each([
  ['18:59', 'Next up · today'],
  ['19:00', 'On now'],
  ['20:30', 'Finished today'],
])('labels an event from 19:00 to 20:30 at %s as "%s"', (time, expectedText) => {
  expect(formatOverline(buildEventHeader(), Date.parse(`2027-01-12T${time}+01:00`))).toBe(
    expectedText,
  );
});
