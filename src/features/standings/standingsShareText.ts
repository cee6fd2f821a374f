import type { StandingResponse, StandingsSeries } from '@/api';
import { formatCount } from '@/utils/numbers';

import { describeProgress, formatStats } from './standingLabels';

/** One line for each player: chat apps use proportional fonts, so columns would not align. */
export function formatStandingsShareText(
  series: StandingsSeries,
  standings: StandingResponse[],
): string {
  const lines = standings.map((standing) => {
    const points = formatCount(standing.points, 'pt');
    return `${standing.rank}. ${standing.displayName} · ${points} (${formatStats(standing).matches})`;
  });
  return [`🏆 ${series.name} standings`, describeProgress(series), '', ...lines].join('\n');
}
