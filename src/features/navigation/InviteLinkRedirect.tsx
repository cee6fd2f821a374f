import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { codeLength } from '@/components';
import { useAppDispatch } from '@/store/hooks';
import { inviteLinkOpened } from '@/store/inviteLink';
import { resetHistory } from '@/utils/navigation';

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

  useFocusEffect(
    useCallback(() => {
      dispatch(inviteLinkOpened(sanitizeCode(code)));
      // A plain redirect would mount a second copy of the app's stack above the open one.
      resetHistory('/');
    }, [dispatch, code]),
  );

  return null;
}
