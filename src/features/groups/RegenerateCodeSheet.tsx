import type { ReactNode } from 'react';

import { api, useRegenerateInviteCodeMutation } from '@/api';
import { useToast } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useAppDispatch } from '@/store/hooks';
import { ConfirmRequestSheet } from '@/widgets/ConfirmRequestSheet';

interface RegenerateCodeSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function RegenerateCodeSheet(props: RegenerateCodeSheetProps): ReactNode {
  const groupId = useGroup().id;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [regenerateInviteCode] = useRegenerateInviteCodeMutation();

  async function replaceCode(): Promise<void> {
    const updatedGroup = await regenerateInviteCode({ groupId }).unwrap();
    dispatch(
      api.util.updateQueryData('listGroups', undefined, ({ items }) => {
        const group = items.find(({ id }) => id === groupId);
        if (group) Object.assign(group, updatedGroup);
      }),
    );
    showToast('Your new code is ready');
  }

  return (
    <ConfirmRequestSheet
      {...props}
      title="Get a new code?"
      message="The current code, link and QR code will stop working. Members stay in the group, and invitations can still be accepted in the app."
      confirmLabel="Replace code"
      destructive
      onConfirm={replaceCode}
    />
  );
}
