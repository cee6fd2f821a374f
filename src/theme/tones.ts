import type { ColorToken } from './colors';

export interface ColorPair {
  background: ColorToken;
  foreground: ColorToken;
}

export type Tone = 'success' | 'warning' | 'error' | 'neutral';

export const toneColors: Record<Tone, ColorPair> = {
  success: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
};
