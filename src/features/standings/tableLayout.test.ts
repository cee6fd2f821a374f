import { buildStanding } from '@dev/testing/builders/standings';

import { computeTableLayout } from './tableLayout';

test.each([
  { width: 390, fontScale: 1, expected: false },
  { width: 320, fontScale: 1, expected: true },
  { width: 390, fontScale: 2, expected: true },
])(
  'isStacked is $expected at width $width and font scale $fontScale',
  ({ expected, ...dimensions }) => {
    expect(computeTableLayout([buildStanding()], dimensions).isStacked).toBe(expected);
  },
);

test('widens a column for its longest value', () => {
  const dimensions = { width: 390, fontScale: 1 };
  const narrow = computeTableLayout([buildStanding({ points: 2 })], dimensions);

  const wide = computeTableLayout(
    [buildStanding({ points: 104 }), buildStanding({ points: 2 })],
    dimensions,
  );

  expect(wide.pointsWidth).toBeGreaterThan(narrow.pointsWidth);
});
