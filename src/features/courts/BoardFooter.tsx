import type { ReactNode } from 'react';

import { Footer, Text, useAnnouncement } from '@/components';
import { maxFontScale } from '@/theme';
import { getFirstName } from '@/utils/names';

import { listMemberIds } from './board';
import { useDragState } from './drag/DragContext';
import { useEditor } from './EditorContext';
import {
  countAutoFilledSlots,
  getPlayerAt,
  isBoardPublished,
  listWithdrawnPlayers,
} from './editorSelectors';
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
  if (listWithdrawnPlayers(state).length > 0) return 'Everyone on court must be In to publish';
  if (countAutoFilledSlots(state) > 0 || listMemberIds(state.board).length === 0)
    return 'Tap a player, then an open spot';
  if (state.draft.publishedCourts && !state.draft.hasStarted && !isBoardPublished(state))
    return 'Only players whose match changed are told';
  return 'Tap two players to swap, or hold and drag';
}

export function BoardFooter({ onPublish }: { onPublish: () => void }): ReactNode {
  const { state } = useEditor();
  const { source } = useDragState();
  const activeLocation = source ?? state.selection;
  const hint = source ? 'Drop on a player or an open spot' : getHint(state);
  useAnnouncement(state.selection ? hint : undefined);

  return (
    <Footer>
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
