import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type MemberSummary, useListContactsQuery } from '@/api';
import {
  EmptyState,
  ListCardItem,
  ListRow,
  ListSkeleton,
  Screen,
  SearchField,
  Spinner,
  useRefreshControl,
} from '@/components';
import { useDirectThread } from '@/hooks/useDirectThread';
import { useGroup } from '@/hooks/useGroup';
import { gutter } from '@/theme';
import { matchesSearch } from '@/utils/search';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryScreen } from '@/widgets/QueryScreen';

const noMatchState = (
  <EmptyState
    icon="people-outline"
    title="No one by that name"
    message="Check the spelling and try again."
  />
);

function NoContactsState(): ReactNode {
  const { id: groupId, myRole } = useGroup();
  const inviteAction = {
    label: 'Add players',
    onPress: () => router.push(`/groups/${groupId}/invite`),
  };
  return (
    <EmptyState
      icon="people-outline"
      title="No one to message yet"
      message="Players appear here once they join the group."
      action={myRole === 'captain' ? inviteAction : undefined}
    />
  );
}

interface ContactListProps {
  contacts: MemberSummary[];
  onRefresh: () => unknown;
}

function ContactList({ contacts, onRefresh }: ContactListProps): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const { openThread, pendingMemberId } = useDirectThread((path) => router.replace(path));
  const matches = contacts.filter(({ displayName }) => matchesSearch(displayName, searchText));

  return (
    <>
      <View style={{ padding: gutter }}>
        {contacts.length > 0 && (
          <SearchField label="Search members" value={searchText} onChange={setSearchText} />
        )}
      </View>
      <FlashList
        data={matches}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item: { id, displayName }, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === matches.length - 1}>
            <ListRow
              title={displayName}
              avatar={{ name: displayName }}
              trailing={pendingMemberId === id && <Spinner />}
              onPress={() => openThread(id)}
            />
          </ListCardItem>
        )}
        ListEmptyComponent={contacts.length > 0 ? noMatchState : <NoContactsState />}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: gutter + insets.bottom }}
      />
    </>
  );
}

export function NewMessageScreen(): ReactNode {
  const query = useListContactsQuery({ groupId: useGroup().id });
  const header = <AppHeader title="New message" />;
  return (
    <QueryScreen query={query} header={header} skeleton={<ListSkeleton />}>
      {({ items }) => (
        <Screen header={header}>
          <ContactList contacts={items} onRefresh={query.refetch} />
        </Screen>
      )}
    </QueryScreen>
  );
}
