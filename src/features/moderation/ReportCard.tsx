import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ReportResponse } from '@/api';
import { Avatar, Card, Icon, Pill, Row, Text } from '@/components';
import { createStyles, radii, spacing } from '@/theme';
import { formatTimestamp } from '@/utils/dates';

import { ReportActions } from './ReportActions';

const sourceLabels = { group: 'Group chat', direct: 'Direct message' };

export function ReportCard({ report }: { report: ReportResponse }): ReactNode {
  const styles = useStyles();
  const { reportedMember, reporter, message, state } = report;
  const source = message ? sourceLabels[message.threadType] : 'Member profile';

  return (
    <Card highlighted={state === 'open'} style={styles.card}>
      <Row gap="md">
        <Avatar name={reportedMember.displayName} />
        <View style={styles.text}>
          <Text weight="semibold">{reportedMember.displayName}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {`${source} · ${formatTimestamp(report.createdAt)}`}
          </Text>
        </View>
      </Row>
      {message && (
        <View style={styles.quote}>
          <Text color={message.text ? 'onSurface' : 'onSurfaceVariant'}>
            {message.text || 'The sender has erased this message.'}
          </Text>
        </View>
      )}
      <Row style={styles.reason}>
        <Icon name="flag" size={18} color="warning" />
        <View style={styles.text}>
          <Text variant="bodySmall" weight="semibold">
            {report.reason}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {`Reported by ${reporter?.displayName ?? 'a member'}`}
          </Text>
        </View>
      </Row>
      {/* The key keeps a recycled row from confirming the removal of another report's message. */}
      {state === 'open' && <ReportActions key={report.id} report={report} />}
      {state === 'dismissed' && <Pill label="Dismissed" icon="checkmark" style={styles.outcome} />}
      {state === 'actioned' && (
        <Pill label="Message removed" tone="error" icon="trash-outline" style={styles.outcome} />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md },
  text: { flex: 1 },
  quote: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  reason: { alignItems: 'flex-start' },
  outcome: { alignSelf: 'flex-start' },
}));
