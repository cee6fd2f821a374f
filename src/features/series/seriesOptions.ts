import type { AssignRule, PlayType, SeriesFormat, WaitlistPolicy } from '@/api';
import type { SelectOption } from '@/components';
import { formatLabels, playTypeLabels } from '@/utils/labels';

export const formatOptions: SelectOption<SeriesFormat>[] = [
  {
    value: 'roundRobin',
    label: formatLabels.roundRobin,
    description: 'A new draw every week. Nobody moves up or down.',
  },
  {
    value: 'ladder',
    label: formatLabels.ladder,
    description: 'Start in ranking order. Each week, winners move up a court and losers move down.',
  },
  {
    value: 'progressive',
    label: formatLabels.progressive,
    description:
      'Start with all levels mixed. Each week, winners move up a court and losers move down.',
  },
];

export const playTypeOptions: SelectOption<PlayType>[] = [
  { value: 'doubles', label: playTypeLabels.doubles, description: 'Four players on each court.' },
  { value: 'singles', label: playTypeLabels.singles, description: 'Two players on each court.' },
];

export const assignRuleOptions: SelectOption<AssignRule>[] = [
  {
    value: 'ranking',
    label: 'Ranking',
    description: 'Players of similar rank meet, with the highest on court 1.',
  },
  {
    value: 'rotation',
    label: 'Rotation',
    description: 'Partners and opponents change each week, with as few repeats as possible.',
  },
  { value: 'manual', label: 'Manual', description: 'You place every player yourself.' },
];

export const waitlistPolicyOptions: SelectOption<WaitlistPolicy>[] = [
  {
    value: 'earliestAnswer',
    label: 'First to answer',
    description: 'The earliest answers play, and the rest join the waitlist.',
  },
  {
    value: 'mostByesFirst',
    label: 'Take turns',
    description: 'Players who have sat out most often get the first spots.',
  },
];
