/** Each weight is a separate font file, so styles set `fontFamily` and never `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const typeScale = {
  display: { fontSize: 30, lineHeight: 36, letterSpacing: -0.6, fontFamily: fontFamilies.bold },
  headline: { fontSize: 24, lineHeight: 30, letterSpacing: -0.5, fontFamily: fontFamilies.bold },
  title: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3, fontFamily: fontFamilies.bold },
  heading: { fontSize: 18, lineHeight: 24, letterSpacing: -0.2, fontFamily: fontFamilies.bold },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.1, fontFamily: fontFamilies.regular },
  bodySmall: { fontSize: 14, lineHeight: 20, letterSpacing: 0, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, fontFamily: fontFamilies.regular },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    fontFamily: fontFamilies.semibold,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typeScale;

/** Upper bounds for the system font scale. `compact` applies to fixed-size bars and diagrams. */
export const maxFontScale = { content: 2, compact: 1.3 } as const;
