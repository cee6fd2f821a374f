export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28, xxxl: 40 } as const;

/** Horizontal padding between screen content and the screen edge. */
export const gutter = spacing.lg;

export const cardPadding = 14;

export const radii = { control: 10, card: 14, hero: 18, sheet: 24, pill: 999 } as const;

export const minTouchTarget = 48;

export const durationsMs = { short: 150, standard: 220 } as const;
