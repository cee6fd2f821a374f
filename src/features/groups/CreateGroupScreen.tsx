import type { ReactNode } from 'react';

import { useCreateGroupMutation } from '@/api';
import { openGroup } from '@/utils/navigation';

import { GroupForm, type GroupValues } from './GroupForm';

export function CreateGroupScreen(): ReactNode {
  const [createGroup] = useCreateGroupMutation();

  async function saveGroup(groupRequest: GroupValues): Promise<void> {
    const group = await createGroup({ groupRequest }).unwrap();
    openGroup(group.id);
  }

  return <GroupForm title="Create a group" submitLabel="Create group" onSubmit={saveGroup} />;
}
