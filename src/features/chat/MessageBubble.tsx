import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar, Pill, Text } from '@/components';
import { useOpenLink } from '@/hooks/useOpenLink';
import { createStyles, gutter, radii, spacing } from '@/theme';
import { formatDayHeading, formatTime } from '@/utils/dates';
import { OutboxStatus } from '@/widgets/OutboxStatus';

import type { Bubble } from './bubbles';
import { splitLinks } from './links';

const avatarSize = 30;
const accessibilityActions = [{ name: 'longpress', label: 'Message options' }];

interface MessageBubbleProps {
  bubble: Bubble;
  /** Whether other members' messages carry a name and an avatar. */
  showsSenders: boolean;
  onOpenOptions: (bubble: Bubble) => void;
}

export function MessageBubble({
  bubble,
  showsSenders,
  onOpenOptions,
}: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  const openLink = useOpenLink();
  const { text, sentAt, message, outboxItem, isMine, startsDay, startsRun, endsRun } = bubble;
  const sender = showsSenders && !isMine ? message?.sender : undefined;
  const color = isMine ? 'onPrimary' : 'onSurface';
  const openOptions = (): void => onOpenOptions(bubble);

  const segments = splitLinks(text).map(({ text: segmentText, url }, index) =>
    url ? (
      <Text
        key={index}
        role="link"
        color={isMine ? color : 'primary'}
        style={styles.link}
        onPress={() => openLink(url)}
        onLongPress={openOptions}
      >
        {segmentText}
      </Text>
    ) : (
      segmentText
    ),
  );

  return (
    <View style={styles.container}>
      {startsDay && <Pill label={formatDayHeading(sentAt)} style={styles.day} />}
      <View style={[styles.row, isMine && styles.myRow]}>
        {sender && (
          <View style={styles.avatar}>
            {endsRun && <Avatar name={sender.displayName} size={avatarSize} />}
          </View>
        )}
        <Pressable
          aria-label={`${isMine ? 'You' : message?.sender.displayName}, ${formatTime(sentAt)}: ${text}`}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={openOptions}
          onLongPress={openOptions}
          style={({ pressed }) => [
            styles.bubble,
            isMine ? styles.myBubble : styles.otherBubble,
            !startsRun && (isMine ? styles.myContinuation : styles.otherContinuation),
            pressed && styles.pressed,
          ]}
        >
          {sender && startsRun && (
            <Text variant="caption" weight="semibold" color="onPrimaryContainer" numberOfLines={1}>
              {sender.displayName}
            </Text>
          )}
          <Text color={color}>{segments}</Text>
        </Pressable>
      </View>
      {(outboxItem ?? endsRun) && (
        <View
          style={[styles.row, styles.status, isMine && styles.myRow, sender && styles.indented]}
        >
          {outboxItem ? (
            <OutboxStatus key={outboxItem.id} item={outboxItem} />
          ) : (
            <Text aria-hidden variant="caption" color="onSurfaceVariant" style={styles.time}>
              {formatTime(sentAt)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { paddingHorizontal: gutter, paddingTop: 2 },
  day: { alignSelf: 'center', marginTop: spacing.xs, marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  myRow: { justifyContent: 'flex-end' },
  avatar: { width: avatarSize },
  bubble: {
    maxWidth: '78%',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.hero,
    borderWidth: 1,
  },
  myBubble: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
    borderBottomRightRadius: spacing.xs,
  },
  otherBubble: {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderBottomLeftRadius: spacing.xs,
  },
  myContinuation: { borderTopRightRadius: spacing.xs },
  otherContinuation: { borderTopLeftRadius: spacing.xs },
  pressed: { opacity: 0.75 },
  link: { textDecorationLine: 'underline' },
  status: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  indented: { paddingLeft: avatarSize + spacing.sm },
  time: { paddingHorizontal: spacing.xs },
}));
