import { useIsFocused, useRouter } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectPendingInviteCode } from '@/store/inviteLink';
import { selectLastGroupId, selectUser, selectWasTokenRejected } from '@/store/session';
import type { RootState } from '@/store/types';

function selectStartPath(state: RootState): string {
  const user = selectUser(state);
  const inviteCode = selectPendingInviteCode(state);
  const lastGroupId = selectLastGroupId(state);
  if (selectWasTokenRejected(state)) return '/sign-in';
  if (!user) return '/welcome';
  if (!user.emailVerified) return '/confirm-email';
  if (inviteCode) return `/groups/join?code=${inviteCode}`;
  return lastGroupId === null ? '/groups' : `/groups/${lastGroupId}`;
}

export function StartRedirect(): ReactNode {
  const router = useRouter();
  const isFocused = useIsFocused();
  const startPath = useAppSelector(selectStartPath);

  // <Redirect> misses its focus event when a guard substitutes this route, and never navigates.
  useEffect(() => {
    if (isFocused) router.replace(startPath, { withAnchor: startPath === '/sign-in' });
  }, [router, isFocused, startPath]);

  return null;
}
