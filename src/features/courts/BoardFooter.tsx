import type { ReactNode } from 'react';

import { Banner, Footer, Text, useAnnouncement } from '@/components';
import { maxFontScale } from '@/theme';
import { getFirstName } from '@/utils/names';

import { describeWithdrawals } from './boardLabels';
import { useDragState } from './drag/DragContext';
import { useEditor } from './EditorContext';
import { getPlayerAt, isBoardPublished, listWithdrawnPlayers } from './editorSelectors';
import type { EditorState } from './editorState';
import { PublishButton } from './PublishButton';
import { SelectionBar } from './SelectionBar';

function getHint(state: EditorState): string {
  if (state.selection) {
    const player = getPlayerAt(state, state.selection);
    return player
      ? `Tap where ${getFirstName(player.displayName)} should play`
      : 'Tap a player for this spot';
  }
  if (state.draft.publishedCourts && !state.draft.hasStarted && !isBoardPublished(state))
    return 'Only players whose match changed are told';
  return 'Hold and drag, or tap two players, to swap';
}

export function BoardFooter({ onPublish }: { onPublish: () => void }): ReactNode {
  const { state, dispatch } = useEditor();
  const { source } = useDragState();
  const activeLocation = source ?? state.selection;
  const withdrawnPlayers = listWithdrawnPlayers(state);
  const hint = source ? 'Drop on a player or an open spot' : getHint(state);
  useAnnouncement(state.selection ? hint : undefined);

  return (
    <Footer>
      {state.hasConflict && (
        <Banner
          tone="error"
          message="Another captain changed these courts. You’re now seeing their version."
          action={{ label: 'Use mine', onPress: () => dispatch({ type: 'editUndone' }) }}
        />
      )}
      {withdrawnPlayers.length > 0 && (
        <Banner
          tone="error"
          message={`${describeWithdrawals(withdrawnPlayers)}. Take them off court to publish.`}
        />
      )}
      <Text
        aria-live="polite"
        variant="caption"
        color="onSurfaceVariant"
        align="center"
        maxFontSizeMultiplier={maxFontScale.compact}
      >
        {hint}
      </Text>
      {activeLocation ? (
        <SelectionBar location={activeLocation} />
      ) : (
        <PublishButton onPublish={onPublish} />
      )}
    </Footer>
  );
}
