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
} from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { roleLabels, sportLabels } from '@/utils/labels';
import { openGroup } from '@/utils/navigation';

export function GroupSwitcher(): ReactNode {
  const currentGroup = useGroup();
  const groups = useListGroupsQuery().data?.items ?? [];
  const [isOpen, setIsOpen] = useState(false);

  function selectGroup(groupId: number): void {
    setIsOpen(false);
    if (groupId !== currentGroup.id) openGroup(groupId);
  }

  function showAllGroups(): void {
    setIsOpen(false);
    router.push('/groups');
  }

  return (
    <>
      <HeaderPill
        label={currentGroup.name}
        aria-label={`${currentGroup.name}, switch group`}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title="Switch group"
        onClose={() => setIsOpen(false)}
        footer={<Button label="All groups" variant="tonal" onPress={showAllGroups} />}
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
        </ListCard>
      </BottomSheet>
    </>
  );
}
