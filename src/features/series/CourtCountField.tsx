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
  return (
    <StepperField
      {...field}
      label="Number of courts"
      helperText={`Room for ${countSpots(field.value, playType)} players.`}
      min={seriesBounds.courts.minimum}
      max={venue?.courtCount ?? seriesBounds.courts.maximum}
    />
  );
}
