import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import {
  type ReportResponse,
  useDismissReportMutation,
  useRemoveReportedMessageMutation,
} from '@/api';
import { Banner, Button, Row, useToast } from '@/components';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useGroup } from '@/hooks/useGroup';
import { ConfirmRequestSheet } from '@/widgets/ConfirmRequestSheet';

const buttonStyle = { flexGrow: 1 };

export function ReportActions({ report }: { report: ReportResponse }): ReactNode {
  const group = useGroup();
  const showToast = useToast();
  const showError = useErrorToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [dismissReport, dismissal] = useDismissReportMutation();
  const [removeMessage] = useRemoveReportedMessageMutation();

  async function requestDismissal(): Promise<void> {
    const { error } = await dismissReport({ reportId: report.id });
    if (error) showError(error);
    else showToast('Report dismissed');
  }

  async function requestRemoval(): Promise<void> {
    await removeMessage({ reportId: report.id }).unwrap();
    showToast('The message has been removed');
  }

  if (!report.canDecide) {
    return <Banner message="This report is about you, so another captain decides it." />;
  }
  return (
    <Row wrap>
      <Button
        label="Dismiss"
        variant="neutral"
        loading={dismissal.isLoading}
        style={buttonStyle}
        onPress={requestDismissal}
      />
      {report.message ? (
        <Button
          label="Remove message"
          variant="dangerTonal"
          style={buttonStyle}
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <Button
          label="Open roster"
          variant="tonal"
          style={buttonStyle}
          onPress={() => router.push(`/groups/${group.id}/roster`)}
        />
      )}
      <ConfirmRequestSheet
        visible={isConfirming}
        title="Remove this message?"
        message="It disappears for everyone in the conversation. This can’t be undone."
        confirmLabel="Remove"
        destructive
        onConfirm={requestRemoval}
        onClose={() => setIsConfirming(false)}
      />
    </Row>
  );
}
