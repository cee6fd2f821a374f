import { createContext, use } from 'react';

import type { GroupListItem } from '@/api';

export const GroupContext = createContext<GroupListItem | null>(null);

/** Returns the group of the current route, with the user's member id and role in it. */
export function useGroup(): GroupListItem {
  const group = use(GroupContext);
  if (!group) throw new Error('useGroup requires a route under /groups/[groupId]');
  return group;
}
