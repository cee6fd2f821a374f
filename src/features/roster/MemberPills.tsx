import type { ReactNode } from 'react';

import type { RosterMember } from '@/api';
import { Pill } from '@/components';
import { roleLabels } from '@/utils/labels';

export function MemberPills({ member }: { member: RosterMember }): ReactNode {
  const isCaptain = member.role === 'captain';
  if (!isCaptain && !member.isSub) return <Pill label={roleLabels.player} />;
  return (
    <>
      {isCaptain && <Pill label={roleLabels.captain} tone="success" />}
      {member.isSub && <Pill label="Sub" tone="warning" />}
    </>
  );
}
