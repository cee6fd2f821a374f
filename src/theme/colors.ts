/** Colours of brand surfaces, which look the same in both themes. */
const brandColors = {
  accent: '#ddf247',
  onAccent: '#0a2412',
  heroStart: '#014d24',
  heroEnd: '#008236',
  onHero: '#ffffff',
  heroControl: '#ffffff',
  onHeroControl: '#016630',
  heroTranslucent: '#ffffff14',
  heroOutline: '#ffffff66',
  heroTrack: '#ffffff38',
  tabBarStart: '#00752f',
  tabBarEnd: '#016630',
  onTabBar: '#dcfce7',
  padelCourt: '#1d5fb8',
  tennisCourt: '#2e7d4f',
  onCourt: '#ffffff',
  courtChip: '#ffffff',
  onCourtChip: '#0a0a0a',
  courtOpenSpot: '#123440',
  transparent: 'transparent',
};

export const lightColors = {
  ...brandColors,
  primary: '#008236',
  onPrimary: '#ffffff',
  primaryContainer: '#e6f3e8',
  onPrimaryContainer: '#016630',
  background: '#f9fafb',
  surface: '#ffffff',
  surfaceVariant: '#f3f4f6',
  onSurface: '#0a0a0a',
  onSurfaceVariant: '#4a5565',
  placeholder: '#666e7d',
  inverseSurface: '#16211a',
  inverseOnSurface: '#f1f5f2',
  inversePrimary: '#5fd98a',
  outline: '#8a93a1',
  outlineVariant: '#e5e7eb',
  error: '#c10007',
  onError: '#ffffff',
  errorContainer: '#fef2f2',
  warning: '#bb4d00',
  warningContainer: '#fffbeb',
  ripple: '#7a8a8033',
  backdrop: '#04140a80',
};

export type Colors = typeof lightColors;
export type ColorToken = keyof Colors;

export const darkColors: Colors = {
  ...brandColors,
  primary: '#5fd98a',
  onPrimary: '#04210f',
  primaryContainer: '#16301f',
  onPrimaryContainer: '#b9f8cf',
  background: '#0c120e',
  surface: '#161e19',
  surfaceVariant: '#202a24',
  onSurface: '#f1f5f2',
  onSurfaceVariant: '#a5b3aa',
  placeholder: '#8b9a90',
  inverseSurface: '#f1f5f2',
  inverseOnSurface: '#0a0a0a',
  inversePrimary: '#016630',
  outline: '#647369',
  outlineVariant: '#2a352e',
  error: '#ffa2a2',
  onError: '#3a1719',
  errorContainer: '#3a1719',
  warning: '#ffc46b',
  warningContainer: '#35270f',
  ripple: '#7a8a8047',
  backdrop: '#000000a6',
};

export const avatarColors = [
  { background: '#dcfce7', foreground: '#016630' },
  { background: '#cefafe', foreground: '#005f78' },
  { background: '#fef3c6', foreground: '#973c00' },
  { background: '#f3e8ff', foreground: '#6e11b0' },
  { background: '#dbeafe', foreground: '#1447e6' },
  { background: '#ffe4e6', foreground: '#a50036' },
] as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 1px 2px #0a241212',
  chip: '0 2px 4px #00000033',
  hero: '0 8px 16px #014d2429',
  floating: '0 10px 20px #00000059',
} as const;
