import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { codeLength } from '@/components';
import { useAppDispatch } from '@/store/hooks';
import { inviteLinkOpened } from '@/store/inviteLink';

function sanitizeCode(linkedCode: string): string {
  return linkedCode
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, codeLength);
}

/** Stores the link's code. `StartRedirect` opens Join with it once the user has an account. */
export function InviteLinkRedirect(): ReactNode {
  const dispatch = useAppDispatch();
  const { code } = useLocalSearchParams<{ code: string }>();

  useEffect(() => {
    dispatch(inviteLinkOpened(sanitizeCode(code)));
  }, [dispatch, code]);

  return <Redirect href="/" />;
}
