import type { ReactNode } from 'react';

import { api, useDismissRemovalNoticeMutation } from '@/api';
import { BottomSheet, Button, Text } from '@/components';
import { useAppDispatch } from '@/store/hooks';

/** Tells a removed member so, on any screen, until they dismiss the notice. */
export function RemovalNoticeSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const notice = api.endpoints.listGroups.useQueryState().currentData?.removalNotices[0];
  const [dismissRemovalNotice, { isLoading: isDismissing }] = useDismissRemovalNoticeMutation();

  function dismissNotice(): void {
    if (!notice) return;
    void dismissRemovalNotice({ groupId: notice.groupId });
    dispatch(
      api.util.updateQueryData('listGroups', undefined, ({ removalNotices }) => {
        removalNotices.shift();
      }),
    );
  }

  return (
    <BottomSheet
      visible={notice !== undefined && !isDismissing}
      title="You are no longer in this group"
      onClose={dismissNotice}
      footer={<Button label="OK" onPress={dismissNotice} />}
    >
      <Text color="onSurfaceVariant">
        A captain removed you from <Text weight="semibold">{notice?.groupName}</Text>. If that’s a
        surprise, ask them to invite you again.
      </Text>
    </BottomSheet>
  );
}
