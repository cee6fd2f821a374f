import type { ReactNode } from 'react';

import { Banner, ConfirmSheet } from '@/components';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectOutboxItems } from '@/store/outbox/slice';
import { signedOut } from '@/store/session';
import { formatCount } from '@/utils/numbers';

interface SignOutSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function SignOutSheet({ visible, onClose }: SignOutSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(selectOutboxItems).length;
  const hasUnsentItems = unsentCount > 0;

  return (
    <ConfirmSheet
      visible={visible}
      title="Sign out?"
      message="Your groups and results will be here when you sign in again."
      confirmLabel={hasUnsentItems ? 'Discard and sign out' : 'Sign out'}
      cancelLabel="Stay signed in"
      destructive={hasUnsentItems}
      onConfirm={() => dispatch(signedOut())}
      onClose={onClose}
    >
      {hasUnsentItems && (
        <Banner
          tone="warning"
          title={`${formatCount(unsentCount, 'item')} not sent yet`}
          message="Answers, scores and messages still waiting on this phone will be lost."
        />
      )}
    </ConfirmSheet>
  );
}
