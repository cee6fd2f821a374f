import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { cardPadding, createStyles, radii, shadows, spacing } from '@/theme';

import { Touchable } from '../buttons/Touchable';

const edgeWidth = 4;

interface CardProps {
  /** Draws a green left edge. */
  highlighted?: boolean;
  /** `false` lets rows reach the card's border. */
  padded?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  highlighted = false,
  padded = true,
  onPress,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    padded ? styles.padded : styles.clipped,
    highlighted && styles.edge,
    highlighted && padded && styles.paddedBesideEdge,
    style,
  ];

  if (onPress) return <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />;
  return (
    <View {...viewProps} role={viewProps['aria-label'] ? 'group' : undefined} style={cardStyle} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  padded: { padding: cardPadding, gap: spacing.sm },
  clipped: { overflow: 'hidden' },
  edge: { borderLeftWidth: edgeWidth, borderLeftColor: colors.primary },
  paddedBesideEdge: { paddingLeft: cardPadding + 1 - edgeWidth },
}));
