import { type ReactNode, useState } from 'react';

import type { EventSummary, RsvpStatus } from '@/api';
import { Button, ButtonRow, type IconName } from '@/components';
import { useRsvp } from '@/hooks/useRsvp';

import { ReleaseSpotSheet } from './ReleaseSpotSheet';

/** The button variants of each surface, by the current answer. */
const buttonVariants = {
  hero: {
    none: { in: 'onHero', out: 'onHeroTranslucent' },
    in: { in: 'accent', out: 'onHeroTranslucent' },
    out: { in: 'onHeroTranslucent', out: 'onHero' },
  },
  footer: {
    none: { in: 'tonal', out: 'neutral' },
    in: { in: 'primary', out: 'neutral' },
    out: { in: 'neutral', out: 'dangerTonal' },
  },
} as const;

function getInButtonContent(rsvp: RsvpStatus): { label: string; icon?: IconName } {
  if (rsvp.answer !== 'in') return { label: 'In' };
  if (rsvp.isStandby) return { label: 'On standby' };
  if (rsvp.waitlistPosition !== null) return { label: 'Waitlisted' };
  return { label: 'You’re in', icon: 'checkmark-circle' };
}

interface RsvpButtonsProps {
  event: EventSummary;
  surface: keyof typeof buttonVariants;
}

export function RsvpButtons({ event, surface }: RsvpButtonsProps): ReactNode {
  const { rsvp, sendAnswer } = useRsvp(event);
  const [isConfirming, setIsConfirming] = useState(false);
  const variants = buttonVariants[surface][rsvp.answer];
  const isOut = rsvp.answer === 'out';

  function requestOut(): void {
    if (rsvp.answer === 'in' && rsvp.courtNumber !== null) setIsConfirming(true);
    else sendAnswer('out');
  }

  return (
    <>
      <ButtonRow>
        <Button
          {...getInButtonContent(rsvp)}
          variant={variants.in}
          selected={rsvp.answer === 'in'}
          onPress={() => sendAnswer('in')}
        />
        <Button
          label={isOut ? 'You’re out' : 'Out'}
          variant={variants.out}
          selected={isOut}
          onPress={requestOut}
        />
      </ButtonRow>
      <ReleaseSpotSheet
        events={[event]}
        visible={isConfirming}
        onConfirm={() => sendAnswer('out')}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
