import type { ReactNode } from 'react';

import type { RosterMember } from '@/api';
import { Pill } from '@/components';
import { roleLabels } from '@/utils/labels';

/** Regular players with an account have no pill, so that the others stand out in a list. */
export function MemberPills({ member }: { member: RosterMember }): ReactNode {
  return (
    <>
      {member.role === 'captain' && <Pill label={roleLabels.captain} tone="success" />}
      {member.kind === 'guest' && <Pill label="Guest" />}
      {member.kind === 'email' && <Pill label="By email" />}
      {member.isSub && <Pill label="Sub" tone="warning" />}
    </>
  );
}
