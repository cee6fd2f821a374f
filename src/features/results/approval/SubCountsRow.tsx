import type { ReactNode } from 'react';

import { api, type CourtPlayer, useUpdateSubSlotMutation } from '@/api';
import { CheckboxRow } from '@/components';
import { useAppDispatch } from '@/store/hooks';

import { useResultErrorHandler } from './useResultErrorHandler';

interface SubCountsRowProps {
  eventId: number;
  assignmentId: number;
  sub: CourtPlayer;
}

export function SubCountsRow({ eventId, assignmentId, sub }: SubCountsRowProps): ReactNode {
  const dispatch = useAppDispatch();
  const handleError = useResultErrorHandler();
  const [updateSubSlot, { isLoading }] = useUpdateSubSlotMutation();

  function updateCachedSlot(countsInStandings: boolean): void {
    dispatch(
      api.util.updateQueryData('getEvent', { eventId }, ({ courts }) => {
        const player = courts.flatMap(({ players }) => players).find(({ id }) => id === sub.id);
        if (player) player.countsInStandings = countsInStandings;
      }),
    );
  }

  function handleChange(countsInStandings: boolean): void {
    updateSubSlot({ assignmentId, memberId: sub.id, updateSlotRequest: { countsInStandings } })
      .unwrap()
      .then(() => updateCachedSlot(countsInStandings), handleError);
  }

  return (
    <CheckboxRow
      title="Sub’s result counts"
      subtitle={`For ${sub.displayName}, playing as a sub`}
      value={sub.countsInStandings}
      disabled={isLoading}
      onChange={handleChange}
    />
  );
}
