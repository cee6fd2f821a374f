import type { ComponentProps, ReactNode } from 'react';

import type { MemberSummary } from '@/api';
import { PlayerChip } from '@/components';
import { useGroup } from '@/hooks/useGroup';

interface MemberChipProps extends Omit<
  ComponentProps<typeof PlayerChip>,
  'name' | 'isCurrentUser'
> {
  player: MemberSummary | null;
}

export function MemberChip({ player, ...chipProps }: MemberChipProps): ReactNode {
  const { myMemberId } = useGroup();
  return (
    <PlayerChip
      {...chipProps}
      name={player?.displayName ?? null}
      isCurrentUser={player?.id === myMemberId}
    />
  );
}
