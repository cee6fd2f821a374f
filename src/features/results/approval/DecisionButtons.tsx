import { type ReactNode, useState } from 'react';

import { type ResultResponse, useApproveResultMutation } from '@/api';
import { Avatar, BottomSheet, Button, ButtonRow, Row, Text, useToast } from '@/components';
import { useGroup } from '@/hooks/useGroup';

import { RejectForm } from './RejectForm';
import { useResultErrorHandler } from './useResultErrorHandler';

/** The submitter of the pending `result`, with Reject and Approve. */
export function DecisionButtons({ result }: { result: ResultResponse }): ReactNode {
  const { myMemberId } = useGroup();
  const showToast = useToast();
  const handleError = useResultErrorHandler();
  const [approveResult, { isLoading }] = useApproveResultMutation();
  // Fixed when the sheet opens, so that the reason never applies to a replacement of that result.
  const [resultIdToReject, setResultIdToReject] = useState<number | null>(null);
  const { id: resultId, submittedBy } = result;

  function handleApprove(): void {
    approveResult({ resultId })
      .unwrap()
      .then(() => showToast('Score approved'), handleError);
  }

  function closeSheet(): void {
    setResultIdToReject(null);
  }

  return (
    <>
      <Row>
        <Avatar name={submittedBy.displayName} size={24} />
        <Text variant="caption" color="onSurfaceVariant" style={{ flex: 1 }}>
          Entered by {submittedBy.id === myMemberId ? 'you' : submittedBy.displayName}
        </Text>
      </Row>
      <ButtonRow>
        <Button
          label="Reject"
          variant="dangerTonal"
          onPress={() => setResultIdToReject(resultId)}
        />
        <Button
          label="Approve"
          variant="tonal"
          icon="checkmark"
          loading={isLoading}
          onPress={handleApprove}
        />
      </ButtonRow>
      <BottomSheet
        visible={resultIdToReject !== null}
        title="Reject this score?"
        onClose={closeSheet}
      >
        {resultIdToReject !== null && (
          <RejectForm resultId={resultIdToReject} onRejected={closeSheet} />
        )}
      </BottomSheet>
    </>
  );
}
