import { router } from 'expo-router';
import { type ReactNode, useEffect, useReducer } from 'react';

import type { CourtDraft } from '@/api';
import { BusyOverlay, IconButton, Screen } from '@/components';
import { AppHeader } from '@/widgets/AppHeader';
import { DiscardPrompt } from '@/widgets/DiscardPrompt';

import { BoardFooter } from './BoardFooter';
import { BoardSummary } from './BoardSummary';
import { ConflictBanner } from './ConflictBanner';
import { CourtList } from './CourtList';
import { DragArea } from './drag/DragArea';
import { EditorContext } from './EditorContext';
import { createEditorState, hasUnsavedEdits, reduceEditorState } from './editorState';
import { PlayerTray } from './PlayerTray';
import { type RefetchDraft, useDraftRequests } from './useDraftRequests';

interface CourtEditorProps {
  title: string;
  draft: CourtDraft;
  onRefresh: RefetchDraft;
}

export function CourtEditor({ title, draft, onRefresh }: CourtEditorProps): ReactNode {
  const [state, dispatch] = useReducer(reduceEditorState, draft, createEditorState);
  const editor = { state, dispatch };
  const { saveDraft, proposeDraft, publishDraft, isBusy } = useDraftRequests(editor, onRefresh);

  useEffect(() => dispatch({ type: 'draftFetched', draft }), [draft]);

  async function publishAndShowEvent(): Promise<void> {
    const { id, groupId } = draft.event;
    if (await publishDraft()) router.dismissTo(`/groups/${groupId}/events/${id}`);
  }

  const undoButton = (
    <IconButton
      icon="arrow-undo-outline"
      label="Undo"
      disabled={state.undoStack.length === 0}
      onPress={() => dispatch({ type: 'editUndone' })}
    />
  );
  return (
    <EditorContext value={editor}>
      <Screen header={<AppHeader title={title} right={undoButton} />}>
        <ConflictBanner />
        <DragArea>
          <CourtList header={<BoardSummary onPropose={proposeDraft} />} onRefresh={onRefresh} />
          <PlayerTray />
          <BoardFooter onPublish={publishAndShowEvent} />
        </DragArea>
      </Screen>
      <DiscardPrompt hasUnsavedChanges={hasUnsavedEdits(state)} onSaveDraft={saveDraft} />
      <BusyOverlay visible={isBusy} message="Updating courts…" />
    </EditorContext>
  );
}
