import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StandingResponse } from '@/api';
import { Avatar, HeroCard, Text } from '@/components';
import { createStyles, maxFontScale, radii, spacing } from '@/theme';
import { getShortName } from '@/utils/names';
import { formatCount } from '@/utils/numbers';

const badgeSize = 22;

function PodiumEntry({ standing }: { standing: StandingResponse | undefined }): ReactNode {
  const styles = useStyles();
  // A member without a match can outrank one who only lost, but has not earned the podium.
  if (!standing?.played) return <View style={styles.entry} />;

  const isLeader = standing.rank === 1;
  return (
    <View style={styles.entry}>
      <View style={[styles.ring, isLeader && styles.leader]}>
        <Avatar id={standing.memberId} name={standing.displayName} size={isLeader ? 60 : 46} />
      </View>
      <View style={[styles.badge, isLeader && styles.leader]}>
        <Text variant="caption" weight="bold" color="onHeroControl" allowFontScaling={false}>
          {standing.rank}
        </Text>
      </View>
      <Text
        variant="bodySmall"
        weight="semibold"
        color="onHero"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.compact}
      >
        {getShortName(standing.displayName)}
      </Text>
      <Text variant="caption" color="onHero" maxFontSizeMultiplier={maxFontScale.compact}>
        {formatCount(standing.points, 'pt')}
      </Text>
    </View>
  );
}

/** The top three. Hidden from screen readers, because the table repeats them. */
export function Podium({ standings }: { standings: StandingResponse[] }): ReactNode {
  const styles = useStyles();
  const [first, second, third] = standings;
  return (
    <View aria-hidden>
      <HeroCard contentStyle={styles.podium}>
        <PodiumEntry standing={second} />
        <PodiumEntry standing={first} />
        <PodiumEntry standing={third} />
      </HeroCard>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  podium: { flexDirection: 'row', alignItems: 'flex-end', padding: spacing.md },
  entry: { flex: 1, alignItems: 'center' },
  ring: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.heroOutline },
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
