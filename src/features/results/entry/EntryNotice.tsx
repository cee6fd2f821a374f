import type { ReactNode } from 'react';

import type { ResultResponse } from '@/api';
import { Banner } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { getShortName } from '@/utils/names';
import { type CourtSide, preventScoreBreaks } from '@/utils/scores';

import { formatScore } from './scoreText';

interface EntryNoticeProps {
  refusalMessage?: string | null;
  result: ResultResponse | null;
  topSide: CourtSide;
}

/** Says what happened to the previous score of the court, or which score the new one replaces. */
export function EntryNotice({ refusalMessage, result, topSide }: EntryNoticeProps): ReactNode {
  const { myMemberId } = useGroup();
  if (refusalMessage) {
    return <Banner tone="error" title="Not sent" message={preventScoreBreaks(refusalMessage)} />;
  }
  if (!result) return null;
  const score = formatScore(result, topSide);
  if (result.rejectReason) {
    return <Banner tone="warning" title={`${score} was rejected`} message={result.rejectReason} />;
  }
  const { id, displayName } = result.submittedBy;
  if (id === myMemberId) return <Banner message={`Replaces the ${score} you entered`} />;
  return <Banner message={`Replaces ${score} from ${getShortName(displayName)}`} />;
}
