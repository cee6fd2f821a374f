import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { type ThreadResponse, useSetThreadMutedMutation } from '@/api';
import { BottomSheet, IconButton, ListCard, ListRow, Spinner, useToast } from '@/components';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useGroup } from '@/hooks/useGroup';
import { AppHeader } from '@/widgets/AppHeader';
import { BlockSheet } from '@/widgets/BlockSheet';

export function ThreadHeader({ thread }: { thread: ThreadResponse }): ReactNode {
  const group = useGroup();
  const showToast = useToast();
  const showError = useErrorToast();
  const [openSheet, setOpenSheet] = useState<'options' | 'block' | null>(null);
  const [setThreadMuted, { isLoading }] = useSetThreadMutedMutation();
  const { id: threadId, otherMember, isMuted } = thread;
  const title = otherMember?.displayName ?? group.name;
  const closeSheet = (): void => setOpenSheet(null);

  async function toggleMute(): Promise<void> {
    const { error } = await setThreadMuted({ threadId, muteRequest: { isMuted: !isMuted } });
    closeSheet();
    if (error) showError(error);
    else showToast(isMuted ? 'Conversation unmuted' : 'Conversation muted');
  }

  function openProfile(memberId: number): void {
    closeSheet();
    router.push(`/groups/${group.id}/members/${memberId}`);
  }

  const optionsButton = (
    <IconButton
      icon="ellipsis-horizontal"
      label="Conversation options"
      onPress={() => setOpenSheet('options')}
    />
  );

  return (
    <>
      <AppHeader title={title} right={optionsButton} />
      <BottomSheet visible={openSheet === 'options'} title={title} onClose={closeSheet}>
        <ListCard>
          <ListRow
            title={isMuted ? 'Unmute' : 'Mute'}
            subtitle={`Turn ${isMuted ? 'on' : 'off'} notifications for this conversation`}
            icon={isMuted ? 'notifications-outline' : 'notifications-off-outline'}
            trailing={isLoading && <Spinner />}
            showChevron={false}
            onPress={toggleMute}
          />
          {otherMember && (
            <ListRow
              title="View profile"
              icon="person-outline"
              onPress={() => openProfile(otherMember.id)}
            />
          )}
          {otherMember && (
            <ListRow
              title="Block"
              icon="ban-outline"
              destructive
              onPress={() => setOpenSheet('block')}
            />
          )}
        </ListCard>
      </BottomSheet>
      {otherMember && (
        <BlockSheet member={otherMember} visible={openSheet === 'block'} onClose={closeSheet} />
      )}
    </>
  );
}
