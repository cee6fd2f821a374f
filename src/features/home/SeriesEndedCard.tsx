import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, HeroCard, Text } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { spacing } from '@/theme';

/** Replaces the next event for a member who has played and has no event left. */
export function SeriesEndedCard(): ReactNode {
  const group = useGroup();
  const isCaptain = group.myRole === 'captain';
  return (
    <HeroCard overline="Nothing more scheduled">
      <Text role="heading" variant="headline" color="onHero">
        Game, set and match
      </Text>
      <Text variant="bodySmall" color="onHero">
        {isCaptain
          ? 'Schedule the next series, and we’ll send the invitations.'
          : 'Your next match shows up here as soon as a captain schedules it.'}
      </Text>
      {isCaptain && (
        <Button
          label="Schedule a series"
          variant="accent"
          style={{ marginTop: spacing.sm }}
          onPress={() => router.push(`/groups/${group.id}/series/new`)}
        />
      )}
    </HeroCard>
  );
}
