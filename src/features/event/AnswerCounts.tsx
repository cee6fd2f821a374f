import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import type { EventDetail, RsvpAnswer } from '@/api';
import { SectionLabel } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useAppSelector } from '@/store/hooks';
import { selectRsvpItem } from '@/store/outbox/rsvps';
import { spacing } from '@/theme';

/** Counts the answers to `event`, including those that are still in the outbox. */
export function AnswerCounts({ event }: { event: EventDetail }): ReactNode {
  const { myMemberId } = useGroup();
  const answers = useAppSelector(
    (state) =>
      event.attendees.map(({ id, rsvp }) => {
        const item = selectRsvpItem(state, event.id, id === myMemberId ? undefined : id);
        return item && item.status !== 'refused' ? item.command.answer : rsvp.answer;
      }),
    shallowEqual,
  );

  function countAnswers(answer: RsvpAnswer): number {
    return answers.filter((other) => other === answer).length;
  }

  return (
    <SectionLabel style={{ paddingVertical: spacing.md }}>
      {`${countAnswers('in')} in · ${countAnswers('out')} out · ${countAnswers('none')} to answer`}
    </SectionLabel>
  );
}
