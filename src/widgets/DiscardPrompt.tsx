import { usePreventRemove } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { BottomSheet, Button, ConfirmSheet, Text } from '@/components';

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

  const sheetProps = {
    visible: blockedNavigation !== null,
    onClose: () => setBlockedNavigation(null),
  };
  if (onSaveDraft) {
    return (
      <BottomSheet {...sheetProps} title="Save your changes?">
        <Text color="onSurfaceVariant">Only captains can see a draft.</Text>
        <Button label="Save draft" onPress={saveDraft} />
        <Button label="Discard" variant="dangerTonal" onPress={resumeNavigation} />
        <Button label="Keep editing" variant="neutral" onPress={sheetProps.onClose} />
      </BottomSheet>
    );
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={resumeNavigation}
    />
  );
}
