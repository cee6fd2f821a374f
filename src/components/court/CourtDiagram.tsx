import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '@/theme';
import { sideSizes } from '@/utils/matchSides';
import type { CourtSide } from '@/utils/scores';

import { CourtMarkings, type CourtSport } from './CourtMarkings';

const sides: CourtSide[] = ['a', 'b'];

interface CourtDiagramProps {
  sport: CourtSport;
  playType: keyof typeof sideSizes;
  /** `position` is the player's zero-based index within `side`. */
  renderSlot: (side: CourtSide, position: number) => ReactNode;
}

export function CourtDiagram({ sport, playType, renderSlot }: CourtDiagramProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.court, styles[sport]]}>
      <CourtMarkings sport={sport} inset={spacing.sm} />
      {sides.map((side) => (
        <View key={side} role="group" aria-label={`Side ${side.toUpperCase()}`} style={styles.side}>
          {Array.from({ length: sideSizes[playType] }, (_, position) => (
            <View key={position} style={styles.slot}>
              {renderSlot(side, position)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  court: { flexDirection: 'row', minHeight: 132, padding: spacing.sm, borderRadius: radii.control },
  tennis: { backgroundColor: colors.tennisCourt },
  padel: { backgroundColor: colors.padelCourt },
  side: { flex: 1, alignItems: 'center', justifyContent: 'space-around', paddingHorizontal: 6 },
  slot: { width: '100%', maxWidth: 128 },
}));
