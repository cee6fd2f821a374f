import type { ReactNode } from 'react';

import { Banner } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import type { MatchSides } from '@/utils/matchSides';
import type { CourtSide } from '@/utils/scores';

import type { Evaluation } from './evaluateEntry';
import { describeWinner, formatScore } from './scoreText';

interface EvaluationBannerProps {
  evaluation: Evaluation;
  sides: MatchSides;
  topSide: CourtSide;
}

/** Names the winner of a valid score, or else what is missing or wrong. */
export function EvaluationBanner({ evaluation, sides, topSide }: EvaluationBannerProps): ReactNode {
  const { myMemberId } = useGroup();
  if (evaluation.status !== 'valid') {
    const tone = evaluation.status === 'invalid' ? 'error' : 'info';
    return <Banner tone={tone} message={evaluation.message} />;
  }
  const { score } = evaluation;
  const winner = describeWinner(score.sets, sides, myMemberId);
  const text =
    score.outcome === 'retired'
      ? { title: winner, message: `Recorded as ${formatScore(score, topSide)}` }
      : { message: score.outcome === 'walkover' ? `${winner} by walkover` : winner };
  return <Banner tone="success" icon="trophy" {...text} />;
}
