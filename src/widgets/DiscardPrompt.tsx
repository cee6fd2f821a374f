import { usePreventRemove } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components';

interface DiscardPromptProps {
  hasUnsavedChanges: boolean;
}

/** Asks before any navigation closes a screen with unsaved changes. */
export function DiscardPrompt({ hasUnsavedChanges }: DiscardPromptProps): ReactNode {
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const [isDiscarded, setIsDiscarded] = useState(false);
  usePreventRemove(hasUnsavedChanges && !isDiscarded, setBlockedNavigation);

  function discardChanges(): void {
    setIsDiscarded(true);
    setBlockedNavigation(null);
    blockedNavigation?.repeat();
  }

  return (
    <ConfirmSheet
      visible={blockedNavigation !== null}
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={discardChanges}
      onClose={() => setBlockedNavigation(null)}
    />
  );
}
