import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row, Text, TextLink } from '@/components';
import { createStyles, spacing } from '@/theme';
import { formatEventDateTime } from '@/utils/eventTimes';

import { BoardNotices } from './BoardNotices';
import { useEditor } from './EditorContext';

/** The event and the notices above the courts. */
export function BoardSummary({ onPropose }: { onPropose: () => void }): ReactNode {
  const styles = useStyles();
  const { event, assignRule } = useEditor().state.draft;
  return (
    <View style={styles.summary}>
      <Row wrap justify="space-between">
        <View style={styles.event}>
          <Text variant="bodySmall" weight="semibold" numberOfLines={1}>
            {event.seriesName}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {formatEventDateTime(event.startsAt)}
          </Text>
        </View>
        <TextLink
          icon="refresh"
          label={assignRule === 'manual' ? 'Clear courts' : 'Redraw'}
          onPress={onPropose}
        />
      </Row>
      <BoardNotices />
    </View>
  );
}

const useStyles = createStyles(() => ({
  summary: { gap: spacing.sm },
  event: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
}));
