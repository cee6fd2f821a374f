import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

export type CourtSport = 'tennis' | 'padel';

interface CourtMarkingsProps {
  sport: CourtSport;
  /** Distance from the parent's edges to the court outline. */
  inset: number;
}

/** The lines and net of a court seen from above, with the net vertical. Fills the parent. */
export function CourtMarkings({ sport, inset }: CourtMarkingsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.container, { top: inset, right: inset, bottom: inset, left: inset }]}>
      <View style={styles.outline}>
        {sport === 'tennis' && <View style={styles.singlesSidelines} />}
        <View style={[styles.serviceBoxes, styles[sport]]}>
          <View style={styles.centerLine} />
        </View>
      </View>
      <View style={styles.net} />
    </View>
  );
}

const lineWidth = 1.5;

const useStyles = createStyles(({ colors }) => ({
  container: { position: 'absolute', pointerEvents: 'none' },
  outline: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: lineWidth,
    borderColor: colors.onCourt,
    opacity: 0.6,
  },
  singlesSidelines: {
    position: 'absolute',
    width: '100%',
    height: '75%',
    borderTopWidth: lineWidth,
    borderBottomWidth: lineWidth,
    borderColor: colors.onCourt,
  },
  serviceBoxes: {
    justifyContent: 'center',
    borderLeftWidth: lineWidth,
    borderRightWidth: lineWidth,
    borderColor: colors.onCourt,
  },
  // Service lines are 6.40 m from the net of a 23.77 m court.
  tennis: { width: '53.8%', height: '75%' },
  // Service lines are 6.95 m from the net of a 20 m court.
  padel: { width: '69.5%', height: '100%' },
  centerLine: { borderTopWidth: lineWidth, borderColor: colors.onCourt },
  net: {
    position: 'absolute',
    left: '50%',
    marginLeft: -1.5,
    top: -5,
    bottom: -5,
    width: 3,
    borderRadius: 2,
    backgroundColor: colors.onCourt,
  },
}));
