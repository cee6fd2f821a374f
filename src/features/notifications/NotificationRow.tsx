import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { NotificationKind, NotificationResponse } from '@/api';
import { type IconName, IconTile, Row, Text, Touchable } from '@/components';
import { cardPadding, createStyles, maxFontScale, radii, spacing, type Tone } from '@/theme';
import { formatTime } from '@/utils/dates';
import { formatEventDateTime } from '@/utils/eventTimes';
import { preventScoreBreaks } from '@/utils/scores';

import { getNotificationRoute } from './routes';

const iconsByKind: Partial<Record<NotificationKind, { icon: IconName; tone?: Tone }>> = {
  eventInvite: { icon: 'mail-open-outline' },
  eventReminder: { icon: 'alarm-outline' },
  lastCall: { icon: 'megaphone-outline', tone: 'warning' },
  eventChanged: { icon: 'calendar-outline', tone: 'warning' },
  eventCancelled: { icon: 'close-circle-outline', tone: 'error' },
  seriesChanged: { icon: 'calendar-outline', tone: 'warning' },
  seriesShortened: { icon: 'close-circle-outline', tone: 'error' },
  courtsPublished: { icon: 'tennisball-outline' },
  spotGiven: { icon: 'checkmark-circle-outline' },
  spotLost: { icon: 'hourglass-outline', tone: 'warning' },
  playerDroppedOut: { icon: 'person-remove-outline', tone: 'warning' },
  resultSubmitted: { icon: 'checkmark-done-outline', tone: 'neutral' },
  resultApproved: { icon: 'trophy-outline' },
  resultRejected: { icon: 'alert-circle-outline', tone: 'error' },
  resultCorrected: { icon: 'create-outline', tone: 'warning' },
  reportOpened: { icon: 'flag-outline', tone: 'error' },
};

interface NotificationRowProps {
  notification: NotificationResponse;
  isNew: boolean;
}

export function NotificationRow({ notification, isNew }: NotificationRowProps): ReactNode {
  const styles = useStyles();
  const { target, title, body, event, createdAt } = notification;
  const eventLabel = event && `${event.seriesName} · ${formatEventDateTime(event.startsAt)}`;
  const timeLabel = formatTime(createdAt);
  return (
    <Touchable
      aria-label={[isNew && 'New', title, timeLabel, body, eventLabel].filter(Boolean).join(', ')}
      onPress={() => router.push(getNotificationRoute(target))}
      style={styles.row}
    >
      <IconTile icon="notifications-outline" {...iconsByKind[target.kind]} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text weight={isNew ? 'bold' : 'semibold'} style={styles.title}>
            {title}
          </Text>
          <Row gap="xs" style={styles.time}>
            <Text
              variant="caption"
              color={isNew ? 'primary' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={maxFontScale.compact}
            >
              {timeLabel}
            </Text>
            {isNew && <View style={styles.dot} />}
          </Row>
        </View>
        <Text variant="bodySmall">{preventScoreBreaks(body)}</Text>
        {eventLabel ? (
          <Text variant="caption" color="onSurfaceVariant">
            {eventLabel}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: cardPadding,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
  time: { marginTop: 3 },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
