import type { GroupOverview } from '@/api';
import { joinDetails } from '@/utils/labels';
import { formatCount } from '@/utils/numbers';

export function describeSeries({ activeSeriesCount, finishedSeriesCount }: GroupOverview): string {
  const counts = joinDetails(
    activeSeriesCount > 0 && `${activeSeriesCount} running`,
    finishedSeriesCount > 0 && `${finishedSeriesCount} finished`,
  );
  return counts || 'Schedule your first weeks';
}

export function describeRoster({ regularCount, subCount, invitationCount }: GroupOverview): string {
  return joinDetails(
    formatCount(regularCount, 'player'),
    subCount > 0 && formatCount(subCount, 'sub'),
    invitationCount > 0 && `${invitationCount} invited`,
  );
}

export function describeVenues({ venueNames }: GroupOverview): string {
  return venueNames.join(', ') || 'Add where you play';
}
