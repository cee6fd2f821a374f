import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { CourtMarkings, type CourtSport } from './CourtMarkings';

interface CourtThumbnailProps {
  sport: CourtSport;
}

/** A small court that identifies a group's sport. */
export function CourtThumbnail({ sport }: CourtThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = colors[`${sport}Court`];
  return (
    <View
      aria-hidden
      style={{ width: 76, height: 52, borderRadius: radii.control, backgroundColor }}
    >
      <CourtMarkings sport={sport} inset={spacing.sm} />
    </View>
  );
}
