import type { ReactNode } from 'react';

import { type ApproveResultsResponse, useApproveResultsMutation } from '@/api';
import { Button, useToast } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { formatCount } from '@/utils/numbers';

import { useResultErrorHandler } from './useResultErrorHandler';

export function ApproveAllButton({ resultIds }: { resultIds: number[] }): ReactNode {
  const group = useGroup();
  const showToast = useToast();
  const handleError = useResultErrorHandler();
  const [approveResults, { isLoading }] = useApproveResultsMutation();

  function showOutcome({ approvedCount, skippedCount }: ApproveResultsResponse): void {
    const summary = `${formatCount(approvedCount, 'score')} approved`;
    if (skippedCount === 0) showToast(summary);
    else showToast(`${summary}. ${skippedCount} changed in the meantime.`, { tone: 'info' });
  }

  function handlePress(): void {
    approveResults({ groupId: group.id, approveResultsRequest: { resultIds } })
      .unwrap()
      .then(showOutcome, handleError);
  }

  return (
    <Button
      label={resultIds.length === 2 ? 'Approve both' : `Approve all ${resultIds.length}`}
      icon="checkmark-done"
      loading={isLoading}
      onPress={handlePress}
    />
  );
}
