import type { ReactNode } from 'react';

import { useGroup } from '@/hooks/useGroup';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';
import { roleLabels } from '@/utils/labels';
import { TabHeader } from '@/widgets/TabHeader';

import { ProfileRow } from './ProfileRow';
import { RecordScreen } from './RecordScreen';

export function MeScreen(): ReactNode {
  const { myMemberId, myRole } = useGroup();
  const user = useAppSelector(selectUser);
  // Keeps Settings reachable when the record fails to load.
  const fallbackProfile = user && (
    <ProfileRow
      member={{ id: myMemberId, displayName: user.displayName }}
      subtitle={roleLabels[myRole]}
    />
  );
  return (
    <RecordScreen memberId={myMemberId} header={<TabHeader />} fallbackProfile={fallbackProfile} />
  );
}
