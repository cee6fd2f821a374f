import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import {
  getErrorMessage,
  type ReportResponse,
  useDismissReportMutation,
  useRemoveReportedMessageMutation,
} from '@/api';
import { Banner, Button, ConfirmSheet, Row, useToast } from '@/components';
import { useGroup } from '@/hooks/useGroup';

const buttonStyle = { flexGrow: 1 };

export function ReportActions({ report }: { report: ReportResponse }): ReactNode {
  const group = useGroup();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [dismissReport, dismissal] = useDismissReportMutation();
  const [removeMessage, removal] = useRemoveReportedMessageMutation();

  async function sendDecision(request: typeof dismissReport, successText: string): Promise<void> {
    const { error } = await request({ reportId: report.id });
    setIsConfirming(false);
    if (error) showToast(getErrorMessage(error), { tone: 'error' });
    else showToast(successText);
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
        onPress={() => sendDecision(dismissReport, 'Report dismissed')}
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
      <ConfirmSheet
        visible={isConfirming}
        title="Remove this message?"
        message="It disappears for everyone in the conversation. This can’t be undone."
        confirmLabel="Remove"
        destructive
        loading={removal.isLoading}
        onConfirm={() => sendDecision(removeMessage, 'The message has been removed')}
        onClose={() => setIsConfirming(false)}
      />
    </Row>
  );
}
