import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectPendingInviteCode } from '@/store/inviteLink';
import { selectLastGroupId, selectUser, selectWasTokenRejected } from '@/store/session';

export function StartRedirect(): ReactNode {
  const user = useAppSelector(selectUser);
  const wasTokenRejected = useAppSelector(selectWasTokenRejected);
  const lastGroupId = useAppSelector(selectLastGroupId);
  const inviteCode = useAppSelector(selectPendingInviteCode);
  if (wasTokenRejected) return <Redirect href="/sign-in" withAnchor />;
  if (!user) return <Redirect href="/welcome" />;
  if (!user.emailVerified) return <Redirect href="/confirm-email" />;
  if (inviteCode) return <Redirect href={`/groups/join?code=${inviteCode}`} />;
  return <Redirect href={lastGroupId === null ? '/groups' : `/groups/${lastGroupId}`} />;
}
