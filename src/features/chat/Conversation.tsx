import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ThreadResponse } from '@/api';
import { Screen } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { selectVisibleMessages } from '@/store/chat/selectors';
import { threadRead } from '@/store/chat/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { isMessageItem } from '@/store/outbox/messages';
import { selectOutboxItems } from '@/store/outbox/slice';

import { type Bubble, buildBubbles } from './bubbles';
import { Composer } from './Composer';
import { HistoryPlaceholder } from './HistoryPlaceholder';
import { MessageList } from './MessageList';
import { ThreadHeader } from './ThreadHeader';
import { useHistoryLoader } from './useHistoryLoader';

export function Conversation({ thread }: { thread: ThreadResponse }): ReactNode {
  const { id: groupId, myMemberId } = useGroup();
  const threadId = thread.id;
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Bubble>>(null);
  const loader = useHistoryLoader({ groupId, threadId });
  const messages = useAppSelector((state) => selectVisibleMessages(state, groupId, threadId));
  const outboxItems = useAppSelector(selectOutboxItems);
  const bubbles = useMemo(() => {
    const messageItems = outboxItems.filter((item) => isMessageItem(item, threadId));
    return buildBubbles(messages, messageItems, myMemberId);
  }, [messages, outboxItems, threadId, myMemberId]);

  const shouldMarkRead = useIsFocused() && thread.unreadCount > 0;
  const sequence = messages.at(-1)?.sequence;
  useEffect(() => {
    if (shouldMarkRead && sequence) dispatch(threadRead({ groupId, threadId, sequence }));
  }, [dispatch, shouldMarkRead, groupId, threadId, sequence]);

  const composer = (
    <Composer groupId={groupId} threadId={threadId} onSend={() => listRef.current?.scrollToEnd()} />
  );

  return (
    // The keyboard covers the home indicator, so the composer's bottom inset may go beneath it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <Screen header={<ThreadHeader thread={thread} />} footer={composer}>
        {bubbles.length > 0 ? (
          <MessageList
            ref={listRef}
            bubbles={bubbles}
            showsSenders={thread.type === 'group'}
            loader={loader}
          />
        ) : (
          <HistoryPlaceholder thread={thread} loader={loader} />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}
