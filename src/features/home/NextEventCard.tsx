import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { NextEvent } from '@/api';
import { Banner, HeroCard, Icon, ProgressBar, Row, Text, Touchable } from '@/components';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useGroup } from '@/hooks/useGroup';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useRsvp } from '@/hooks/useRsvp';
import { createStyles, radii, spacing } from '@/theme';
import { formatWeekNumber } from '@/utils/labels';
import { getEventPhase } from '@/utils/eventPhase';
import { OutboxStatus } from '@/widgets/OutboxStatus';
import { describeQueueStatus } from '@/widgets/queueStatus';
import { RsvpButtons } from '@/widgets/RsvpButtons';

import { describeMatchup, formatHeadline, formatOverline } from './nextEventText';

/** With less width than this beside the court number, the names move below it. */
const minMatchupWidth = 120;

export function NextEventCard({ event }: { event: NextEvent }): ReactNode {
  const styles = useStyles();
  const { myMemberId } = useGroup();
  const isNarrow = useIsNarrowScreen();
  const { fontScale } = useWindowDimensions();
  const currentTime = useCurrentTime();
  const { rsvp, unsentItem } = useRsvp(event);
  const isOpen = getEventPhase(event, currentTime) === 'upcoming';
  const myCourt = rsvp.courtNumber === null ? null : event.myCourt;
  const queueStatus = isOpen ? describeQueueStatus(rsvp) : null;
  const question =
    event.takenSpotCount < event.capacity ? 'Are you playing?' : 'Join the waitlist?';

  return (
    <HeroCard overline={formatOverline(event, currentTime)}>
      <Touchable
        style={styles.summary}
        onPress={() => router.push(`/groups/${event.groupId}/events/${event.id}`)}
      >
        <Row gap="xs">
          <Text
            variant={isNarrow ? 'headline' : 'display'}
            color="onHero"
            style={styles.wrappingText}
          >
            {formatHeadline(event.startsAt, currentTime)}
          </Text>
          <Icon name="chevron-forward" color="onHero" />
        </Row>
        <Text variant="bodySmall" color="onHero">
          {event.seriesName} · week {formatWeekNumber(event.weekNumber, event.weekCount)}
        </Text>
        <Row gap="xs">
          <Icon name="location-outline" size={16} color="onHero" />
          <Text variant="bodySmall" color="onHero" style={styles.wrappingText}>
            {event.venue.name}
          </Text>
        </Row>
      </Touchable>
      <ProgressBar
        label="Spots taken"
        value={event.takenSpotCount}
        max={event.capacity}
        variant="onHero"
      />
      <Row justify="space-between" wrap style={styles.statusRow}>
        <Text variant="caption" color="onHero">
          {event.takenSpotCount} of {event.capacity} spots taken
        </Text>
        {unsentItem && <OutboxStatus item={unsentItem} />}
        {!unsentItem && (rsvp.answer === 'none' || !isOpen) && (
          <Text variant="caption" color="onHero">
            {isOpen ? question : 'Answers are closed'}
          </Text>
        )}
      </Row>
      {myCourt && (
        <Row gap="md" wrap style={styles.panel}>
          <Text variant="heading" color="accent">
            Court {myCourt.courtNumber}
          </Text>
          <Text
            variant="bodySmall"
            color="onHero"
            style={[styles.wrappingText, { minWidth: minMatchupWidth * fontScale }]}
          >
            {describeMatchup(myCourt, myMemberId)}
          </Text>
        </Row>
      )}
      {isOpen && <RsvpButtons event={event} surface="hero" />}
      {queueStatus && (
        <Text variant="bodySmall" color="onHero" style={styles.panel}>
          {queueStatus}
        </Text>
      )}
      {unsentItem?.refusalMessage ? (
        <Banner tone="error" message={unsentItem.refusalMessage} />
      ) : null}
    </HeroCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: {
    gap: 2,
    margin: -spacing.sm,
    marginBottom: -spacing.xs,
    padding: spacing.sm,
    paddingTop: spacing.xs,
    borderRadius: radii.control,
  },
  wrappingText: { flex: 1 },
  // As tall as the outbox badge, so that its appearance does not move the buttons.
  statusRow: { minHeight: 24, alignContent: 'center', marginTop: -2 },
  panel: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.heroStart,
  },
}));
