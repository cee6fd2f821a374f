import type { ReactNode } from 'react';

import type { EventSummary } from '@/api';
import { ConfirmSheet } from '@/components';
import { formatEventDate } from '@/utils/eventTimes';
import { pluralizeNoun } from '@/utils/numbers';

interface ReleaseSpotSheetProps {
  /** The events at which the user holds a published slot. */
  events: EventSummary[];
  visible: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ReleaseSpotSheet({
  events,
  visible,
  onConfirm,
  onClose,
}: ReleaseSpotSheetProps): ReactNode {
  const dates = events.map(({ startsAt }) => formatEventDate(startsAt)).join(' and ');
  const noun = pluralizeNoun(events.length, 'spot');

  function confirmRelease(): void {
    onClose();
    onConfirm();
  }

  return (
    <ConfirmSheet
      visible={visible}
      title={`Give up your ${noun}?`}
      message={`You’re on court on ${dates}. We’ll tell the captains and give your ${noun} to whoever is next in line.`}
      confirmLabel="Yes, I’m out"
      cancelLabel={`Keep my ${noun}`}
      destructive
      onConfirm={confirmRelease}
      onClose={onClose}
    />
  );
}
