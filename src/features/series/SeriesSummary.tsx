import type { ReactNode } from 'react';

import type { VenueResponse } from '@/api';
import { HeroCard, Text } from '@/components';
import { formatSeriesType } from '@/utils/labels';
import { countSpots } from '@/utils/matchSides';
import { formatCount } from '@/utils/numbers';

import { DetailLine } from './DetailLine';
import { formatDateRange, formatWeeklyTime } from './seriesDates';
import type { SeriesValues } from './seriesValues';

export function SeriesSummary({
  values,
  venue,
}: {
  values: SeriesValues;
  venue?: VenueResponse;
}): ReactNode {
  const { playType, courts } = values;
  return (
    <HeroCard overline={formatSeriesType(values)}>
      <Text variant="headline" color="onHero">
        {formatWeeklyTime(values)}
      </Text>
      <DetailLine color="onHero" icon="calendar-outline" text={formatDateRange(values)} />
      {venue && <DetailLine color="onHero" icon="location-outline" text={venue.name} />}
      <DetailLine
        color="onHero"
        icon="people-outline"
        text={`${formatCount(courts, 'court')}, ${countSpots(courts, playType)} players`}
      />
    </HeroCard>
  );
}
