import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { PlayedMatch } from '@/api';
import { CourtThumbnail, ListCard, ListRow, SectionHeader } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { MatchCard } from '@/widgets/MatchCard';

export function LastMatchSection({ match }: { match: PlayedMatch | null }): ReactNode {
  const group = useGroup();
  const recordAction = {
    label: 'See all',
    onPress: () => router.navigate(`/groups/${group.id}/me`),
  };
  return (
    <>
      <SectionHeader
        title="Last match"
        icon="tennisball-outline"
        action={match ? recordAction : undefined}
      />
      {match ? (
        <MatchCard match={match} />
      ) : (
        <ListCard>
          <ListRow
            leading={<CourtThumbnail sport={group.sport} />}
            title="All to play for"
            subtitle="Your first score shows here once a captain approves it."
          />
        </ListCard>
      )}
    </>
  );
}
