import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectPendingInviteCode } from '@/store/inviteLink';
import { selectLastGroupId, selectUser } from '@/store/session';

export function StartRedirect(): ReactNode {
  const user = useAppSelector(selectUser);
  const lastGroupId = useAppSelector(selectLastGroupId);
  const inviteCode = useAppSelector(selectPendingInviteCode);
  if (!user) return <Redirect href="/welcome" />;
  if (!user.emailVerified) return <Redirect href="/confirm-email" />;
  if (inviteCode) return <Redirect href={`/groups/join?code=${inviteCode}`} />;
  return <Redirect href={lastGroupId === null ? '/groups' : `/groups/${lastGroupId}`} />;
}
