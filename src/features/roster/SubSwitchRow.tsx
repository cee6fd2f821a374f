import { type ReactNode, useState } from 'react';

import { getErrorMessage, type RosterMember } from '@/api';
import { SwitchRow, useToast } from '@/components';

import { useMemberUpdate } from './useMemberUpdate';

export function SubSwitchRow({ member }: { member: RosterMember }): ReactNode {
  const saveMember = useMemberUpdate();
  const showToast = useToast();
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  async function saveSubFlag(isSub: boolean): Promise<void> {
    if (pendingValue !== null) return;
    setPendingValue(isSub);
    try {
      await saveMember(member.id, { isSub });
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'error' });
    }
    setPendingValue(null);
  }

  return (
    <SwitchRow
      icon="swap-horizontal-outline"
      title="Substitute"
      subtitle="Fills in when spots are open"
      value={pendingValue ?? member.isSub}
      onChange={saveSubFlag}
    />
  );
}
