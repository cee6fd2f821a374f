import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { PairRecord } from '@/api';
import { type IconName, ListCard, ListRow, Pill, SectionHeader } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import type { Tone } from '@/theme';
import { formatCount } from '@/utils/numbers';

const collapsedRowCount = 3;

function getRecordTone({ won, lost }: PairRecord): Tone {
  if (won === lost) return 'neutral';
  return won > lost ? 'success' : 'error';
}

function PairRow({ pair }: { pair: PairRecord }): ReactNode {
  const group = useGroup();
  const { id, displayName, groupId, won, lost } = pair;
  const isInGroup = groupId === group.id;
  return (
    <ListRow
      avatar={{ name: displayName }}
      title={displayName}
      subtitle={formatCount(won + lost, 'match', 'matches')}
      trailing={<Pill label={`${won}–${lost}`} tone={getRecordTone(pair)} />}
      aria-label={`${displayName}: won ${won}, lost ${lost}`}
      onPress={isInGroup ? () => router.push(`/groups/${groupId}/members/${id}`) : undefined}
    />
  );
}

interface PairListProps {
  title: string;
  icon: IconName;
  pairs: PairRecord[];
}

/** Wins and losses with each partner, or against each opponent. */
export function PairList({ title, icon, pairs }: PairListProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (pairs.length === 0) return null;
  const toggleAction = {
    label: isExpanded ? 'Show less' : 'See all',
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <>
      <SectionHeader
        icon={icon}
        title={title}
        action={pairs.length > collapsedRowCount ? toggleAction : undefined}
      />
      <ListCard>
        {(isExpanded ? pairs : pairs.slice(0, collapsedRowCount)).map((pair) => (
          <PairRow key={pair.id} pair={pair} />
        ))}
      </ListCard>
    </>
  );
}
