import type { ReactNode } from 'react';

import type { RecordSummary } from '@/api';
import { SectionHeader } from '@/components';
import { getFirstName } from '@/utils/names';

import { LadderChart } from './LadderChart';
import { PairList } from './PairList';
import { RankList } from './RankList';
import { TotalsCard } from './TotalsCard';

interface RecordOverviewProps {
  record: RecordSummary;
  isOwn: boolean;
  memberActions: ReactNode;
}

/** The statistics above the match history. */
export function RecordOverview({ record, isOwn, memberActions }: RecordOverviewProps): ReactNode {
  const ladder = record.ranks.find(({ ladderWeeks }) => ladderWeeks.length > 1);
  const possessive = isOwn ? 'Your' : `${getFirstName(record.member.displayName)}’s`;
  return (
    <>
      <TotalsCard record={record} />
      {memberActions}
      {ladder && <LadderChart title={`${possessive} climb`} series={ladder} />}
      <RankList ranks={record.ranks} />
      <PairList title="Best partners" icon="people-outline" pairs={record.bestPartners} />
      <PairList title="Head-to-head" icon="swap-horizontal" pairs={record.opponents} />
      <SectionHeader icon="time-outline" title="Match history" />
    </>
  );
}
