import { useGetProfileQuery, type UserResponse } from '@/api';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';

import { useRefetchWhenStale } from './useRefetchWhenStale';

/** Returns the session's user at once, and updates it with changes made on another device. */
export function useProfile(): UserResponse | null {
  useRefetchWhenStale(useGetProfileQuery());
  return useAppSelector(selectUser);
}
