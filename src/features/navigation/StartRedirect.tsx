import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectLastGroupId, selectUser } from '@/store/session';

export function StartRedirect(): ReactNode {
  const user = useAppSelector(selectUser);
  const lastGroupId = useAppSelector(selectLastGroupId);
  if (!user) return <Redirect href="/welcome" />;
  if (!user.emailVerified) return <Redirect href="/confirm-email" />;
  return <Redirect href={lastGroupId === null ? '/groups' : `/groups/${lastGroupId}`} />;
}
