import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StandingResponse } from '@/api';
import { Avatar, HeroCard, Icon, Text } from '@/components';
import { createStyles, maxFontScale, radii, spacing } from '@/theme';
import { getShortName } from '@/utils/names';
import { formatCount } from '@/utils/numbers';

const badgeSize = 22;

interface PodiumEntryProps {
  rank: number;
  standings: StandingResponse[];
}

function PodiumEntry({ rank, standings }: PodiumEntryProps): ReactNode {
  const styles = useStyles();
  // A member without a match can outrank one who only lost. The podium ends before that member.
  const isDecided = standings.slice(0, rank).every(({ played }) => played > 0);
  const standing = isDecided ? standings[rank - 1] : undefined;
  const isLeader = rank === 1;
  const size = isLeader ? 60 : 46;

  return (
    <View style={styles.entry}>
      <View style={[styles.ring, isLeader && styles.leader]}>
        {standing ? (
          <Avatar name={standing.displayName} size={size} />
        ) : (
          <View style={[styles.placeholder, { width: size, height: size }]}>
            <Icon name="person-outline" color="onHero" />
          </View>
        )}
      </View>
      <View style={[styles.badge, isLeader && styles.leader]}>
        <Text variant="caption" weight="bold" color="onHeroControl" allowFontScaling={false}>
          {rank}
        </Text>
      </View>
      <Text
        variant="bodySmall"
        weight="semibold"
        color="onHero"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.compact}
      >
        {standing ? getShortName(standing.displayName) : 'Open'}
      </Text>
      <Text variant="caption" color="onHero" maxFontSizeMultiplier={maxFontScale.compact}>
        {standing ? formatCount(standing.points, 'pt') : '–'}
      </Text>
    </View>
  );
}

/** The top three. Hidden from screen readers, because the table repeats them. */
export function Podium({ standings }: { standings: StandingResponse[] }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden>
      <HeroCard contentStyle={styles.podium}>
        {[2, 1, 3].map((rank) => (
          <PodiumEntry key={rank} rank={rank} standings={standings} />
        ))}
      </HeroCard>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  podium: { flexDirection: 'row', alignItems: 'flex-end', padding: spacing.md },
  entry: { flex: 1, alignItems: 'center' },
  ring: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.heroOutline },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.heroStart,
  },
  badge: {
    width: badgeSize,
    height: badgeSize,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -badgeSize / 2,
    marginBottom: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.heroControl,
  },
  leader: { backgroundColor: colors.accent },
}));
