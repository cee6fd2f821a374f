import type { ReactNode } from 'react';

import { type BlockedUser, useListBlockedUsersQuery, useUnblockUserMutation } from '@/api';
import {
  Button,
  EmptyState,
  ListCard,
  ListRow,
  ListSkeleton,
  ScrollScreen,
  Text,
  useToast,
} from '@/components';
import { useErrorToast } from '@/hooks/useErrorToast';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryContent } from '@/widgets/QueryContent';

function BlockedUserRow({ user: { id, displayName } }: { user: BlockedUser }): ReactNode {
  const showToast = useToast();
  const showError = useErrorToast();
  const [unblockUser, { isLoading }] = useUnblockUserMutation();

  async function requestUnblock(): Promise<void> {
    const { error } = await unblockUser({ userId: id });
    if (error) showError(error);
    else showToast(`${displayName} is unblocked`);
  }

  return (
    <ListRow
      title={displayName}
      titleLineCount={2}
      avatar={{ name: displayName }}
      trailing={
        <Button
          label="Unblock"
          aria-label={`Unblock ${displayName}`}
          variant="tonal"
          compact
          loading={isLoading}
          onPress={requestUnblock}
        />
      }
    />
  );
}

function BlockedUserList({ users }: { users: BlockedUser[] }): ReactNode {
  if (users.length === 0) {
    return (
      <EmptyState
        icon="ban-outline"
        iconTone="neutral"
        title="You haven’t blocked anyone"
        message="To block someone, press and hold one of their messages, or open their profile."
      />
    );
  }
  return (
    <>
      <Text variant="bodySmall" color="onSurfaceVariant">
        You don’t see messages from these people in any group, and they can’t message you directly.
        They aren’t told.
      </Text>
      <ListCard>
        {users.map((user) => (
          <BlockedUserRow key={user.id} user={user} />
        ))}
      </ListCard>
    </>
  );
}

export function BlockedUsersScreen(): ReactNode {
  const query = useListBlockedUsersQuery();
  return (
    <ScrollScreen header={<AppHeader title="Blocked users" />} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {({ items }) => <BlockedUserList users={items} />}
      </QueryContent>
    </ScrollScreen>
  );
}
