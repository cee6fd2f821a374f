import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SeriesListItem } from '@/api';
import { Button, ButtonRow, Card, Pill, ProgressBar, Row, Text } from '@/components';
import { spacing } from '@/theme';
import { formatEventDate } from '@/utils/eventTimes';
import { formatSeriesType, formatWeekNumber } from '@/utils/labels';
import { formatCount } from '@/utils/numbers';

import { DetailLine } from './DetailLine';
import { FinishSeriesButton } from './FinishSeriesButton';
import { formatDateRange, formatWeeklyTime } from './seriesDates';

function SeriesProgress({ series: { nextEvent, weeks } }: { series: SeriesListItem }): ReactNode {
  if (!nextEvent)
    return <DetailLine icon="hourglass-outline" text="Finishes once every result is decided" />;
  return (
    <View style={{ gap: spacing.sm, paddingTop: spacing.xs }}>
      <ProgressBar label="Weeks completed" value={nextEvent.weekNumber - 1} max={weeks} />
      <Row justify="space-between" wrap>
        <Text variant="caption" weight="semibold">
          Week {formatWeekNumber(nextEvent.weekNumber, weeks)}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          Next: {formatEventDate(nextEvent.startsAt)}
        </Text>
      </Row>
    </View>
  );
}

export function SeriesCard({ series }: { series: SeriesListItem }): ReactNode {
  const isActive = series.status === 'active';
  return (
    <Card highlighted={isActive} aria-label={series.name}>
      <Row justify="space-between" wrap>
        <Text role="heading" variant="heading" style={{ flexShrink: 1 }}>
          {series.name}
        </Text>
        <Pill label={formatSeriesType(series)} tone={isActive ? 'success' : 'neutral'} />
      </Row>
      <DetailLine icon="time-outline" text={formatWeeklyTime(series)} />
      <DetailLine icon="calendar-outline" text={formatDateRange(series)} />
      <DetailLine
        icon="location-outline"
        text={`${series.venueName} · ${formatCount(series.courts, 'court')}`}
      />
      {isActive && <SeriesProgress series={series} />}
      <View style={{ paddingTop: spacing.xs }}>
        <ButtonRow>
          <Button
            label="Edit"
            aria-label={`Edit ${series.name}`}
            icon="create-outline"
            variant={isActive ? 'tonal' : 'neutral'}
            compact
            onPress={() => router.push(`/groups/${series.groupId}/series/${series.id}`)}
          />
          {isActive ? (
            <FinishSeriesButton series={series} />
          ) : (
            <Button
              label="Next season"
              aria-label={`Next season after ${series.name}`}
              variant="tonal"
              compact
              onPress={() =>
                router.push(`/groups/${series.groupId}/series/next?seriesId=${series.id}`)
              }
            />
          )}
        </ButtonRow>
      </View>
    </Card>
  );
}
