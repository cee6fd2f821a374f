import type { ReactNode } from 'react';

import { BottomSheet, Button, Text } from '@/components';

interface FileErrorSheetProps {
  /** Null hides the sheet. */
  message: string | null;
  onClose: () => void;
}

export function FileErrorSheet({ message, onClose }: FileErrorSheetProps): ReactNode {
  return (
    <BottomSheet visible={message !== null} title="We couldn’t read that file" onClose={onClose}>
      <Text color="onSurfaceVariant">{message}</Text>
      <Button label="Got it" onPress={onClose} />
    </BottomSheet>
  );
}
