import { usePreventRemove } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button, ConfirmSheet } from '@/components';

interface DiscardPromptProps {
  hasUnsavedChanges: boolean;
  /** Adds "Save draft". The screen closes only if this resolves to true. */
  onSaveDraft?: () => Promise<boolean>;
}

/** Asks before any navigation closes a screen with unsaved changes. */
export function DiscardPrompt({ hasUnsavedChanges, onSaveDraft }: DiscardPromptProps): ReactNode {
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);
  usePreventRemove(hasUnsavedChanges && !isLeaving, setBlockedNavigation);

  function resumeNavigation(): void {
    setIsLeaving(true);
    setBlockedNavigation(null);
    blockedNavigation?.repeat();
  }

  async function saveDraft(): Promise<void> {
    setBlockedNavigation(null);
    if (await onSaveDraft?.()) resumeNavigation();
  }

  return (
    <ConfirmSheet
      visible={blockedNavigation !== null}
      title={onSaveDraft ? 'Save your changes?' : 'Discard your changes?'}
      message={
        onSaveDraft ? 'Only captains can see a draft.' : 'What you entered here hasn’t been saved.'
      }
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={resumeNavigation}
      onClose={() => setBlockedNavigation(null)}
    >
      {onSaveDraft && <Button label="Save draft" onPress={saveDraft} />}
    </ConfirmSheet>
  );
}
