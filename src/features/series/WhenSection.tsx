import { isPast } from 'date-fns/isPast';
import type { ReactNode } from 'react';

import type { SeriesDetail } from '@/api';
import { Banner, DateField, Pill, Row, TimeField } from '@/components';
import { formatShortDate } from '@/utils/dates';
import { getDeviceTimeZone } from '@/utils/deviceLocale';
import { formatCount } from '@/utils/numbers';
import { FormField } from '@/widgets/FormField';

import { FieldRow } from './FieldRow';
import { FormSection } from './FormSection';
import { getWeekday, listStartTimes, moveToWeekday } from './seriesDates';
import { SeriesStepper } from './SeriesStepper';
import type { SeriesSectionProps } from './seriesValues';
import { WeekdayField } from './WeekdayField';

export function WhenSection({
  form,
  values,
  series,
}: SeriesSectionProps & { series?: SeriesDetail }): ReactNode {
  const startTimes = listStartTimes(values);
  const pastEventCount = startTimes.filter((startTime) => isPast(startTime)).length;
  const timeZoneText =
    series && series.timeZone !== getDeviceTimeZone()
      ? `Local time in ${series.timeZone.replaceAll('_', ' ')}.`
      : undefined;

  return (
    <FormSection title="When" icon="calendar-outline">
      <FormField form={form} name="firstDate">
        {(field) => (
          <>
            <WeekdayField
              value={getWeekday(field.value)}
              onChange={(weekday) => field.onChange(moveToWeekday(field.value, weekday))}
            />
            <DateField {...field} label="First date" />
          </>
        )}
      </FormField>
      <FieldRow>
        <FormField form={form} name="startTime">
          {(field) => <TimeField {...field} label="Start time" helperText={timeZoneText} />}
        </FormField>
        <SeriesStepper form={form} name="durationMinutes" label="Minutes of play" step={15} />
      </FieldRow>
      <SeriesStepper form={form} name="weeks" label="Number of weeks" />
      <Row wrap role="group" aria-label="Dates">
        {startTimes.map((startTime, weekIndex) => (
          <Pill
            key={weekIndex}
            label={formatShortDate(startTime)}
            tone={isPast(startTime) ? 'neutral' : 'success'}
          />
        ))}
      </Row>
      {!series && pastEventCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(pastEventCount, 'event')} will be in the past. You can still add courts and results.`}
        />
      )}
    </FormSection>
  );
}
