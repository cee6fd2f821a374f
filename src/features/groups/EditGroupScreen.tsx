import type { ReactNode } from 'react';

import { useUpdateGroupMutation } from '@/api';
import { useToast } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { navigateBack } from '@/utils/navigation';

import { GroupForm, type GroupValues } from './GroupForm';

export function EditGroupScreen(): ReactNode {
  const { id: groupId, name, sport, description } = useGroup();
  const [updateGroup] = useUpdateGroupMutation();
  const showToast = useToast();

  async function saveGroup(groupRequest: GroupValues): Promise<void> {
    await updateGroup({ groupId, groupRequest }).unwrap();
    showToast('Group details saved');
    navigateBack();
  }

  return (
    <GroupForm
      title="Group details"
      submitLabel="Save changes"
      serverValues={{ name, sport, description }}
      onSubmit={saveGroup}
    />
  );
}
