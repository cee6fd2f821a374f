import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useListThreadsQuery } from '@/api';
import {
  Card,
  EmptyState,
  ListCardItem,
  ListSkeleton,
  Row,
  Screen,
  SectionLabel,
  TextLink,
  useRefreshControl,
} from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { selectThreads } from '@/store/chat/selectors';
import { useAppSelector } from '@/store/hooks';
import { isMessageItem } from '@/store/outbox/messages';
import { selectOutboxItems } from '@/store/outbox/slice';
import { createStyles, gutter, spacing } from '@/theme';
import { QueryScreen } from '@/widgets/QueryScreen';
import { TabHeader } from '@/widgets/TabHeader';

import { ThreadRow } from './ThreadRow';

function ThreadList({ onRefresh }: { onRefresh: () => unknown }): ReactNode {
  const styles = useStyles();
  const group = useGroup();
  const refreshControl = useRefreshControl(onRefresh);
  const [groupThread, ...directThreads] = useAppSelector((state) => selectThreads(state, group));
  const outboxItems = useAppSelector(selectOutboxItems);
  const startedThreads = directThreads.filter(
    ({ id, lastMessage }) => lastMessage ?? outboxItems.some((item) => isMessageItem(item, id)),
  );
  const newMessageAction = {
    label: 'New message',
    onPress: () => router.push(`/groups/${group.id}/threads/new`),
  };

  return (
    <FlashList
      data={startedThreads}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === startedThreads.length - 1}>
          <ThreadRow thread={item} />
        </ListCardItem>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {groupThread && (
            <Card highlighted padded={false}>
              <ThreadRow thread={groupThread} />
            </Card>
          )}
          {startedThreads.length > 0 && (
            <Row justify="space-between" wrap>
              <SectionLabel style={styles.label}>Direct messages</SectionLabel>
              <TextLink {...newMessageAction} icon="create-outline" />
            </Row>
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="chatbubbles-outline"
          title="No direct messages yet"
          message="Find a partner or arrange a lift."
          action={newMessageAction}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

export function ChatScreen(): ReactNode {
  const query = useListThreadsQuery({ groupId: useGroup().id });
  return (
    <QueryScreen query={query} header={<TabHeader />} skeleton={<ListSkeleton />}>
      {() => (
        <Screen header={<TabHeader />}>
          <ThreadList onRefresh={query.refetch} />
        </Screen>
      )}
    </QueryScreen>
  );
}

const useStyles = createStyles(() => ({
  content: { flexGrow: 1, padding: gutter },
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
  label: { marginTop: 0 },
}));
