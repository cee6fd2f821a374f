import type { ReactNode } from 'react';

import type { RosterMember } from '@/api';
import { SwitchRow } from '@/components';
import { useOptimisticSwitch } from '@/hooks/useOptimisticSwitch';

import { useMemberUpdate } from './useMemberUpdate';

export function SubSwitchRow({ member }: { member: RosterMember }): ReactNode {
  const saveMember = useMemberUpdate();
  const switchProps = useOptimisticSwitch(member.isSub, (isSub) =>
    saveMember(member.id, { isSub }),
  );

  return (
    <SwitchRow
      icon="swap-horizontal-outline"
      title="Substitute"
      subtitle="Fills in when spots are open"
      {...switchProps}
    />
  );
}
