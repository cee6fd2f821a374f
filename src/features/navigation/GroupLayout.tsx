import { Redirect, useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { type GroupListItem, useListGroupsQuery } from '@/api';
import { ListSkeleton, SheetHost } from '@/components';
import { GroupContext } from '@/hooks/useGroup';
import { useIdParam } from '@/hooks/useIdParam';
import { useIsQueryCurrent } from '@/hooks/useIsQueryCurrent';
import { useAppDispatch } from '@/store/hooks';
import { groupOpened } from '@/store/session';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryScreen } from '@/widgets/QueryScreen';

import { MembershipEndedScreen } from './MembershipEndedScreen';
import { StackLayout } from './StackLayout';

function GroupScreens({ group }: { group: GroupListItem }): ReactNode {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) dispatch(groupOpened(group.id));
  }, [dispatch, isFocused, group.id]);

  return (
    <GroupContext value={group}>
      {/* A host inside the context lets sheet content call useGroup. */}
      <SheetHost>
        <StackLayout />
      </SheetHost>
    </GroupContext>
  );
}

/** Provides the group in the path to every screen below it. */
export function GroupLayout(): ReactNode {
  const groupId = useIdParam('groupId');
  const query = useListGroupsQuery();
  const group = query.currentData?.items.find(({ id }) => id === groupId);
  const isListCurrent = useIsQueryCurrent(query);
  // A stale list also lacks a group that the user has just joined.
  const hasMembershipEnded = !group && isListCurrent;
  const hasRemovalNotice = query.currentData?.removalNotices.some(
    (notice) => notice.groupId === groupId,
  );

  // RemovalNoticeSheet gives the reason.
  if (hasRemovalNotice) return <Redirect href="/groups" />;
  if (hasMembershipEnded) return <MembershipEndedScreen />;
  return (
    <QueryScreen
      query={{ ...query, currentData: group }}
      header={<AppHeader left={null} />}
      skeleton={<ListSkeleton />}
    >
      {(loadedGroup) => <GroupScreens key={groupId} group={loadedGroup} />}
    </QueryScreen>
  );
}
