import { type ReactNode, useState } from 'react';

import { Button, ConfirmSheet } from '@/components';
import { navigateBack } from '@/utils/navigation';
import { formatCount } from '@/utils/numbers';

import { listMemberIds } from './board';
import { describeAutoFill } from './boardLabels';
import { useEditor } from './EditorContext';
import { countAutoFilledSlots, isBoardPublished, listWithdrawnPlayers } from './editorSelectors';
import { type EditorState, hasUnsavedEdits } from './editorState';

function getPublishLabel(state: EditorState): string {
  if (state.draft.publishedCourts) return 'Publish again';
  const assignedCount = listMemberIds(state.board).length;
  if (assignedCount === 0) return 'Publish';
  return `Publish to ${formatCount(assignedCount + countAutoFilledSlots(state), 'player')}`;
}

export function PublishButton({ onPublish }: { onPublish: () => void }): ReactNode {
  const { state } = useEditor();
  const [isConfirming, setIsConfirming] = useState(false);
  const autoFilledCount = countAutoFilledSlots(state);

  function confirmAutoFill(): void {
    setIsConfirming(false);
    onPublish();
  }

  if (isBoardPublished(state) && !hasUnsavedEdits(state))
    return <Button label="Done" variant="tonal" onPress={navigateBack} />;
  return (
    <>
      <Button
        label={getPublishLabel(state)}
        disabled={listMemberIds(state.board).length === 0 || listWithdrawnPlayers(state).length > 0}
        onPress={autoFilledCount > 0 ? () => setIsConfirming(true) : onPublish}
      />
      <ConfirmSheet
        visible={isConfirming}
        title="Fill the open spots?"
        message={describeAutoFill(autoFilledCount)}
        confirmLabel="Fill and publish"
        cancelLabel="Keep editing"
        onConfirm={confirmAutoFill}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
