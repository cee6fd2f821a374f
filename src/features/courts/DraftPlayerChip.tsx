import type { ComponentProps, ReactNode } from 'react';

import type { DraftPlayer } from '@/api';
import { PlayerChip } from '@/components';
import { useGroup } from '@/hooks/useGroup';

interface DraftPlayerChipProps extends Omit<
  ComponentProps<typeof PlayerChip>,
  'player' | 'isCurrentUser'
> {
  player: DraftPlayer | null;
}

export function DraftPlayerChip({ player, ...chipProps }: DraftPlayerChipProps): ReactNode {
  const { myMemberId } = useGroup();
  return (
    <PlayerChip
      {...chipProps}
      player={player && { id: player.id, name: player.displayName }}
      isCurrentUser={player?.id === myMemberId}
    />
  );
}
