import type { ReactNode } from 'react';

import type { RosterMember } from '@/api';
import { Pill } from '@/components';
import { roleLabels } from '@/utils/labels';

/** Regular players have no pill, so that captains and subs stand out in a list. */
export function MemberPills({ member }: { member: RosterMember }): ReactNode {
  return (
    <>
      {member.role === 'captain' && <Pill label={roleLabels.captain} tone="success" />}
      {member.isSub && <Pill label="Sub" tone="warning" />}
    </>
  );
}
