import type { RecordSummary } from '@/api';
import { roleLabels } from '@/utils/labels';
import { formatOrdinal } from '@/utils/numbers';

/** "Captain · 3rd in Winter Ladder". */
export function describeMember({ member, ranks: [mainRank] }: RecordSummary): string {
  if (!member.isActive) return 'No longer in this group';
  const role = member.isSub && member.role === 'player' ? 'Sub' : roleLabels[member.role];
  return mainRank ? `${role} · ${formatOrdinal(mainRank.rank)} in ${mainRank.seriesName}` : role;
}

/** "3 wins in a row". The record must have a match. */
export function describeStreak({ recentForm, streakLength }: RecordSummary): string {
  const isWinning = recentForm.at(-1);
  if (streakLength === 1) return `${isWinning ? 'Won' : 'Lost'} the last match`;
  return `${streakLength} ${isWinning ? 'wins' : 'losses'} in a row`;
}
