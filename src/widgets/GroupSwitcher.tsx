import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useListGroupsQuery } from '@/api';
import {
  BottomSheet,
  Button,
  CourtThumbnail,
  HeaderPill,
  Icon,
  ListCard,
  ListRow,
  SectionLabel,
  Text,
} from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { roleLabels, sportLabels } from '@/utils/labels';
import { openGroup } from '@/utils/navigation';
import { formatCount } from '@/utils/numbers';

import { LeaveGroupSheet } from './LeaveGroupSheet';

export function GroupSwitcher(): ReactNode {
  const currentGroup = useGroup();
  const { items: groups = [], invitations = [] } = useListGroupsQuery().data ?? {};
  const [openSheet, setOpenSheet] = useState<'switch' | 'leave' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function selectGroup(groupId: number): void {
    closeSheet();
    if (groupId !== currentGroup.id) openGroup(groupId);
  }

  function openScreen(path: string): void {
    closeSheet();
    router.push(path);
  }

  return (
    <>
      <HeaderPill
        label={currentGroup.name}
        aria-label={`${currentGroup.name}, switch group`}
        onPress={() => setOpenSheet('switch')}
      />
      <BottomSheet
        visible={openSheet === 'switch'}
        title="Switch group"
        onClose={closeSheet}
        footer={
          <Button
            label="Join or create a group"
            variant="tonal"
            onPress={() => openScreen('/groups')}
          />
        }
      >
        <ListCard>
          {groups.map((group) => (
            <ListRow
              key={group.id}
              role="radio"
              aria-checked={group.id === currentGroup.id}
              title={group.name}
              subtitle={`${sportLabels[group.sport]} · ${roleLabels[group.myRole]}`}
              leading={<CourtThumbnail sport={group.sport} />}
              trailing={
                group.id === currentGroup.id && <Icon name="checkmark-circle" color="primary" />
              }
              showChevron={false}
              onPress={() => selectGroup(group.id)}
            />
          ))}
          {invitations.map((invitation) => (
            <ListRow
              key={invitation.id}
              title={invitation.groupName}
              subtitle={`${invitation.inviterName} invited you`}
              leading={<CourtThumbnail sport={invitation.sport} />}
              onPress={() => openScreen('/groups')}
            />
          ))}
        </ListCard>
        <SectionLabel>{currentGroup.name}</SectionLabel>
        {currentGroup.description !== '' && (
          <Text variant="bodySmall">{currentGroup.description}</Text>
        )}
        <ListCard>
          <ListRow
            icon="people-outline"
            title="Roster"
            subtitle={formatCount(currentGroup.memberCount, 'member')}
            onPress={() => openScreen(`/groups/${currentGroup.id}/roster`)}
          />
          <ListRow
            icon="exit-outline"
            title="Leave group"
            destructive
            onPress={() => setOpenSheet('leave')}
          />
        </ListCard>
      </BottomSheet>
      <LeaveGroupSheet visible={openSheet === 'leave'} onClose={closeSheet} />
    </>
  );
}
