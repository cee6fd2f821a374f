import { addWeeks } from 'date-fns/addWeeks';
import { z } from 'zod';

import {
  type AssignRule,
  constraints,
  type SeriesFormat,
  type SeriesRequest,
  type VenueResponse,
} from '@/api';
import type { ApiForm } from '@/hooks/useApiForm';
import { formatPickerValue } from '@/utils/pickerValues';
import { createTextSchema } from '@/utils/validation';

import { getWeekday } from './seriesDates';

export const seriesBounds = constraints.SeriesRequest;

const defaultCourtCount = 2;

/** Numbers have no bounds here, because a `StepperField` emits only values within its own. */
export const seriesSchema = z
  .object({
    name: createTextSchema(seriesBounds.name, 'Give your series a name.'),
    format: z.enum(['roundRobin', 'ladder', 'progressive']),
    playType: z.enum(['singles', 'doubles']),
    firstDate: z.iso.date('Choose a date.'),
    startTime: z.iso.time('Choose a time.'),
    durationMinutes: z.number(),
    weeks: z.number(),
    venueId: z.number(),
    courts: z.number(),
    assignRule: z.enum(['ranking', 'rotation', 'manual']),
    waitlistPolicy: z.enum(['earliestAnswer', 'mostByesFirst']),
    inviteHoursBefore: z.number(),
    reminderHoursBefore: z.number(),
    lastCallHoursBefore: z.number(),
    pointsWin: z.number(),
    pointsLoss: z.number(),
  })
  .refine((values) => values.reminderHoursBefore < values.inviteHoursBefore, {
    path: ['reminderHoursBefore'],
    error: 'The reminder must come after the invitation.',
  })
  .refine((values) => values.lastCallHoursBefore < values.reminderHoursBefore, {
    path: ['lastCallHoursBefore'],
    error: 'The last call must come after the reminder.',
  });

export type SeriesValues = z.infer<typeof seriesSchema>;

export interface SeriesSectionProps {
  form: ApiForm<SeriesValues>;
  values: SeriesValues;
}

export function getDefaultRule(format: SeriesFormat): AssignRule {
  return format === 'ladder' ? 'ranking' : 'rotation';
}

export function buildDefaultValues(venue: VenueResponse, now: Date): SeriesValues {
  return {
    name: '',
    format: 'roundRobin',
    playType: 'doubles',
    firstDate: formatPickerValue(addWeeks(now, 1), 'date'),
    startTime: '19:00',
    durationMinutes: seriesBounds.durationMinutes.default,
    weeks: 10,
    venueId: venue.id,
    courts: Math.min(defaultCourtCount, venue.courtCount),
    assignRule: getDefaultRule('roundRobin'),
    waitlistPolicy: seriesBounds.waitlistPolicy.default,
    inviteHoursBefore: seriesBounds.inviteHoursBefore.default,
    reminderHoursBefore: seriesBounds.reminderHoursBefore.default,
    lastCallHoursBefore: seriesBounds.lastCallHoursBefore.default,
    pointsWin: seriesBounds.pointsWin.default,
    pointsLoss: seriesBounds.pointsLoss.default,
  };
}

export function buildSeriesRequest(values: SeriesValues): SeriesRequest {
  return { ...values, weekday: getWeekday(values.firstDate) };
}
