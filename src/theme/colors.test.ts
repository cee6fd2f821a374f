import { avatarColors, darkColors, lightColors } from './colors';
import { toneColors } from './tones';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textTokens = [
  'onSurface',
  'onSurfaceVariant',
  'placeholder',
  'primary',
  'onPrimaryContainer',
  'error',
  'warning',
];

const tokenPairs = [
  ...textTokens.flatMap((token) => [
    [token, 'background'],
    [token, 'surface'],
  ]),
  ...Object.values(toneColors).map(({ foreground, background }) => [foreground, background]),
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onAccent', 'accent'],
  ['onSurfaceVariant', 'primaryContainer'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
  ['onHero', 'heroEnd'],
  ['accent', 'heroStart'],
  ['onHeroControl', 'heroControl'],
  ['accent', 'tabBarStart'],
  ['onTabBar', 'tabBarStart'],
  ['onCourt', 'padelCourt'],
  ['onCourt', 'tennisCourt'],
  ['onCourtChip', 'courtChip'],
  ['onCourtChip', 'accent'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_scheme, colors) => {
  test.each(tokenPairs)('%s on %s reaches 4.5:1', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(avatarColors)(
  'avatar initials on $background reach 4.5:1',
  ({ foreground, background }) => {
    expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
  },
);
