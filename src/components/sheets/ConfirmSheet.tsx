import type { ReactNode } from 'react';

import { Button } from '../buttons/Button';
import { Text } from '../display/Text';
import { Banner } from '../feedback/Banner';
import { BottomSheet } from './BottomSheet';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  /** Why the last attempt failed. */
  error?: string;
  /** Another attempt cannot succeed: the sheet shows only `error` and a button that closes it. */
  isRefused?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  loading,
  error,
  isRefused = false,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const errorBanner = error ? <Banner tone="error" message={error} /> : null;
  if (isRefused) {
    return (
      <BottomSheet visible={visible} title={title} onClose={onClose}>
        {errorBanner}
        <Button label="Got it" onPress={onClose} />
      </BottomSheet>
    );
  }

  const footer = (
    <>
      {errorBanner}
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        loading={loading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="neutral" onPress={onClose} />
    </>
  );
  return (
    <BottomSheet visible={visible} title={title} onClose={onClose} footer={footer}>
      <Text color="onSurfaceVariant">{message}</Text>
      {children}
    </BottomSheet>
  );
}
