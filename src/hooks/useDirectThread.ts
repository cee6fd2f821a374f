import { useOpenDirectThreadMutation } from '@/api';

import { useErrorToast } from './useErrorToast';
import { useGroup } from './useGroup';

interface DirectThreadOpener {
  openThread: (memberId: number) => Promise<void>;
  /** The member whose thread is being requested. */
  pendingMemberId: number | undefined;
}

/** Passes the path of the direct thread with a member to `navigate`, or shows why there is none. */
export function useDirectThread(navigate: (path: string) => void): DirectThreadOpener {
  const group = useGroup();
  const showError = useErrorToast();
  const [openDirectThread, { isLoading, originalArgs }] = useOpenDirectThreadMutation();

  async function openThread(memberId: number): Promise<void> {
    if (isLoading) return;
    const { data, error } = await openDirectThread({ memberId });
    if (data) navigate(`/groups/${group.id}/threads/${data.id}`);
    else showError(error);
  }

  return { openThread, pendingMemberId: isLoading ? originalArgs?.memberId : undefined };
}
