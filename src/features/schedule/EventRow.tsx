import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { EventSummary } from '@/api';
import { Button, Card, Pill, Row, Text, Touchable } from '@/components';
import { useRsvp } from '@/hooks/useRsvp';
import { cardPadding, createStyles, maxFontScale, minTouchTarget, spacing } from '@/theme';
import type { EventPhase } from '@/utils/eventPhase';
import { formatEventDateTime, formatEventTime } from '@/utils/eventTimes';
import { OutboxStatus } from '@/widgets/OutboxStatus';

import { DayTile } from './DayTile';
import { getEventPill } from './statusPills';

interface EventRowProps {
  event: EventSummary;
  phase: EventPhase;
  isNext: boolean;
}

export const EventRow = memo(function EventRow({ event, phase, isNext }: EventRowProps): ReactNode {
  const styles = useStyles();
  const { rsvp, unsentItem, sendAnswer } = useRsvp(event);
  const isCancelled = phase === 'cancelled';
  const needsAnswer = phase === 'upcoming' && rsvp.answer === 'none' && !unsentItem;
  const status = getEventPill(event, phase, rsvp);
  const courtLabel = rsvp.courtNumber === null || isCancelled ? null : `Court ${rsvp.courtNumber}`;
  const dateTime = formatEventDateTime(event.startsAt);
  const isStacked = useWindowDimensions().fontScale > maxFontScale.compact;
  const statusStyle = isStacked ? styles.stackedStatus : [styles.status, styles.trailing];
  const savedStatus = !needsAnswer && !unsentItem && (
    <View style={statusStyle}>
      <Pill {...status} />
      {courtLabel && (
        <Text variant="caption" weight="semibold">
          {courtLabel}
        </Text>
      )}
    </View>
  );

  return (
    <Card padded={false} highlighted={isNext} testID="event-row">
      <View style={[!isStacked && styles.row, !isNext && styles.withoutEdge]}>
        <Touchable
          style={styles.link}
          onPress={() => router.push(`/groups/${event.groupId}/events/${event.id}`)}
        >
          <DayTile startsAt={event.startsAt} />
          <View style={styles.text}>
            <Text
              weight="semibold"
              color={isCancelled ? 'onSurfaceVariant' : 'onSurface'}
              numberOfLines={2}
              style={isCancelled && styles.cancelledTitle}
            >
              {event.seriesName}
            </Text>
            <Text
              aria-label={`${dateTime}, ${event.cancelReason || event.venue.name}`}
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={needsAnswer ? 1 : 2}
            >
              {event.cancelReason || `${formatEventTime(event.startsAt)} · ${event.venue.name}`}
            </Text>
            {needsAnswer && (
              <Text variant="caption" color="onSurfaceVariant">
                {status.label}
              </Text>
            )}
          </View>
          {!isStacked && savedStatus}
        </Touchable>
        {isStacked && savedStatus}
        {needsAnswer && (
          <Row gap="xs" style={isStacked ? styles.stackedStatus : styles.trailing}>
            <Button
              label="In"
              aria-label={`In for ${dateTime}`}
              variant="tonal"
              compact
              style={styles.answerButton}
              onPress={() => sendAnswer('in')}
            />
            <Button
              label="Out"
              aria-label={`Out for ${dateTime}`}
              variant="neutral"
              compact
              style={styles.answerButton}
              onPress={() => sendAnswer('out')}
            />
          </Row>
        )}
        {unsentItem && (
          <View style={statusStyle}>
            <Pill {...status} />
            <OutboxStatus key={unsentItem.id} item={unsentItem} />
          </View>
        )}
      </View>
      {unsentItem?.refusalMessage ? (
        <Text variant="caption" color="error" style={styles.refusal}>
          {unsentItem.refusalMessage}
        </Text>
      ) : null}
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  // Aligns the content with that of the highlighted card.
  withoutEdge: { paddingLeft: 3 },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    // The height of an unanswered row, so that answering does not move the rows below.
    minHeight: 74,
    paddingVertical: 10,
    paddingLeft: spacing.sm,
  },
  text: { flex: 1, paddingLeft: 10 },
  cancelledTitle: { textDecorationLine: 'line-through' },
  status: { maxWidth: '45%', alignItems: 'flex-end', gap: spacing.xs },
  trailing: { paddingLeft: spacing.xs, paddingRight: spacing.md },
  stackedStatus: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: 0,
  },
  answerButton: { flexGrow: 1, minHeight: minTouchTarget, paddingHorizontal: spacing.sm },
  refusal: {
    paddingHorizontal: cardPadding,
    paddingVertical: spacing.sm,
    backgroundColor: colors.errorContainer,
  },
}));
