import type { ComponentProps, ReactNode } from 'react';

import type { PlayType, VenueResponse } from '@/api';
import { StepperField } from '@/components';
import { countSpots } from '@/utils/matchSides';

import { seriesBounds } from './seriesValues';

type ControlProps = Pick<
  ComponentProps<typeof StepperField>,
  'value' | 'onChange' | 'error' | 'ref'
>;

export function CourtCountField({
  venue,
  playType,
  ...field
}: ControlProps & { venue?: VenueResponse; playType: PlayType }): ReactNode {
  const spotsText = `Room for ${countSpots(field.value, playType)} players.`;
  const usesEveryCourt = field.value === venue?.courtCount;
  return (
    <StepperField
      {...field}
      label="Number of courts"
      helperText={usesEveryCourt ? `${spotsText} That’s every court at this venue.` : spotsText}
      min={seriesBounds.courts.minimum}
      max={venue?.courtCount ?? seriesBounds.courts.maximum}
    />
  );
}
