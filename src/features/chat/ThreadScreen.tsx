import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { useListThreadsQuery } from '@/api';
import { EmptyState } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useIdParam } from '@/hooks/useIdParam';
import { useIsQueryCurrent } from '@/hooks/useIsQueryCurrent';
import { selectThreads } from '@/store/chat/selectors';
import { useAppSelector } from '@/store/hooks';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryScreen } from '@/widgets/QueryScreen';

import { Conversation } from './Conversation';
import { HistorySkeleton } from './HistoryPlaceholder';

function UnavailableThread(): ReactNode {
  const chatPath = `/groups/${useGroup().id}/chat`;
  return (
    <EmptyState
      icon="chatbubbles-outline"
      iconTone="neutral"
      title="This conversation isn’t available"
      message="If you’ve blocked this member, you can unblock them in Settings."
      action={{ label: 'Back to Chat', onPress: () => router.dismissTo(chatPath) }}
    />
  );
}

export function ThreadScreen(): ReactNode {
  const group = useGroup();
  const threadId = useIdParam('threadId');
  const query = useListThreadsQuery({ groupId: group.id });
  const thread = useAppSelector(
    (state) => selectThreads(state, group).find(({ id }) => id === threadId),
    shallowEqual,
  );
  // A stale list also lacks a thread that has just been created.
  const isListCurrent = useIsQueryCurrent(query);

  return (
    <QueryScreen
      query={{ ...query, currentData: thread }}
      header={<AppHeader title="Chat" />}
      skeleton={isListCurrent ? <UnavailableThread /> : <HistorySkeleton />}
    >
      {(loadedThread) => <Conversation key={threadId} thread={loadedThread} />}
    </QueryScreen>
  );
}
