import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ThreadResponse } from '@/api';
import { Avatar, CountBadge, Icon, IconTile, Row, Text, Touchable } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useAppSelector } from '@/store/hooks';
import { isMessageItem } from '@/store/outbox/messages';
import { selectOutboxItems } from '@/store/outbox/slice';
import type { RootState } from '@/store/types';
import { cardPadding, createStyles, maxFontScale } from '@/theme';
import { formatTimestamp } from '@/utils/dates';
import { getShortName } from '@/utils/names';

const avatarSize = 48;

function selectPreview(state: RootState, thread: ThreadResponse, myMemberId: number): string {
  const item = selectOutboxItems(state).findLast((other) => isMessageItem(other, thread.id));
  if (item) return `${item.status === 'refused' ? 'Not sent' : 'Pending'}: ${item.command.text}`;
  if (!thread.lastMessage) return 'Say hello to the group';
  const { sender, text } = thread.lastMessage;
  if (sender.id === myMemberId) return `You: ${text}`;
  return thread.type === 'group' ? `${getShortName(sender.displayName)}: ${text}` : text;
}

export function ThreadRow({ thread }: { thread: ThreadResponse }): ReactNode {
  const styles = useStyles();
  const group = useGroup();
  const preview = useAppSelector((state) => selectPreview(state, thread, group.myMemberId));
  const { otherMember, lastMessage, unreadCount, isMuted } = thread;
  const title = otherMember?.displayName ?? group.name;
  const isUnread = unreadCount > 0;
  const labelParts = [title, isMuted && 'muted', isUnread && `${unreadCount} unread`];

  return (
    <Touchable onPress={() => router.push(`/groups/${group.id}/threads/${thread.id}`)}>
      <Row gap="md" style={styles.row}>
        {otherMember ? (
          <Avatar name={title} size={avatarSize} />
        ) : (
          <IconTile icon="people" size={avatarSize} />
        )}
        <View style={styles.lines}>
          <Row>
            <Text
              aria-label={labelParts.filter(Boolean).join(', ')}
              weight="semibold"
              numberOfLines={1}
              style={styles.text}
            >
              {title}
            </Text>
            {lastMessage && (
              <Text
                variant="caption"
                color={isUnread ? 'primary' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={maxFontScale.compact}
              >
                {formatTimestamp(lastMessage.sentAt)}
              </Text>
            )}
          </Row>
          <Row>
            <Text
              variant="bodySmall"
              weight={isUnread ? 'medium' : 'regular'}
              color={isUnread ? 'onSurface' : 'onSurfaceVariant'}
              numberOfLines={1}
              style={styles.text}
            >
              {preview}
            </Text>
            {isMuted && <Icon name="notifications-off-outline" size={16} />}
            <CountBadge count={unreadCount} />
          </Row>
        </View>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: { padding: cardPadding },
  lines: { flex: 1, gap: 2 },
  text: { flex: 1 },
}));
