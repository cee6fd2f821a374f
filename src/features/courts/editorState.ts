import type { CourtDraft, DraftPlayer } from '@/api';

import {
  type Board,
  type BoardLocation,
  buildBoard,
  canSwap,
  isSameBoard,
  isSameLocation,
  rebaseBoard,
  swapLocations,
} from './board';

export interface EditorState {
  /** The newest draft from the server. */
  draft: CourtDraft;
  board: Board;
  /** Includes the players of earlier drafts, because `board` and `undoStack` can still hold them. */
  playersById: Record<number, DraftPlayer>;
  undoStack: Board[];
  selection: BoardLocation | null;
  /** A newer `draft` replaced unsaved edits, which are now on top of `undoStack`. */
  hasConflict: boolean;
}

export type EditorAction =
  | { type: 'locationPressed'; location: BoardLocation }
  | { type: 'selectionCleared' }
  | { type: 'playerDropped'; source: BoardLocation; target: BoardLocation }
  | { type: 'boardReplaced'; board: Board }
  | { type: 'editUndone' }
  /** The reply to a read. */
  | { type: 'draftFetched'; draft: CourtDraft }
  /** The reply to this editor's own save, proposal or publication. */
  | { type: 'draftStored'; draft: CourtDraft };

function buildDraftBoard(draft: CourtDraft): Board {
  return buildBoard(draft.courts, draft.event.playType);
}

function indexPlayers(players: DraftPlayer[]): EditorState['playersById'] {
  return Object.fromEntries(players.map((player) => [player.id, player]));
}

export function createEditorState(draft: CourtDraft): EditorState {
  return {
    draft,
    board: buildDraftBoard(draft),
    playersById: indexPlayers(draft.players),
    undoStack: [],
    selection: null,
    hasConflict: false,
  };
}

export function hasUnsavedEdits({ board, draft }: EditorState): boolean {
  return !isSameBoard(board, buildDraftBoard(draft));
}

function pushBoard(state: EditorState, board: Board): EditorState {
  const undoStack = [...state.undoStack, state.board];
  return { ...state, board, undoStack, selection: null, hasConflict: false };
}

function undoEdit(state: EditorState): EditorState {
  const board = state.undoStack.at(-1);
  if (!board) return state;
  const undoStack = state.undoStack.slice(0, -1);
  return { ...state, board, undoStack, selection: null, hasConflict: false };
}

function pressLocation(state: EditorState, location: BoardLocation): EditorState {
  const { board, selection } = state;
  if (selection && canSwap(board, selection, location))
    return pushBoard(state, swapLocations(board, selection, location));
  return { ...state, selection: isSameLocation(selection, location) ? null : location };
}

/** Takes everything from `draft` except the players' positions on unlocked courts. */
function rebaseState(state: EditorState, draft: CourtDraft): EditorState {
  const latest = buildDraftBoard(draft);
  const earlierPlayers = Object.values(state.playersById).map((player) => ({
    ...player,
    isIn: false,
  }));
  return {
    ...state,
    draft,
    board: rebaseBoard(state.board, latest),
    playersById: indexPlayers([...earlierPlayers, ...draft.players]),
    undoStack: state.undoStack.map((board) => rebaseBoard(board, latest)),
  };
}

function adoptDraft(state: EditorState, draft: CourtDraft): EditorState {
  const rebased = rebaseState(state, draft);
  return hasUnsavedEdits(rebased) ? pushBoard(rebased, buildDraftBoard(draft)) : rebased;
}

export function mergeFetchedDraft(state: EditorState, draft: CourtDraft): EditorState {
  // A read can be overtaken by a save that started after it.
  if (draft === state.draft || draft.version < state.draft.version) return state;

  const rebased = rebaseState(state, draft);
  if (!hasUnsavedEdits(rebased)) return rebased;
  if (!hasUnsavedEdits(state))
    return { ...rebased, board: buildDraftBoard(draft), selection: null };
  if (draft.version === state.draft.version) return rebased;
  return { ...adoptDraft(state, draft), hasConflict: true };
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  switch (action.type) {
    case 'locationPressed':
      return pressLocation(state, action.location);
    case 'selectionCleared':
      return { ...state, selection: null };
    case 'playerDropped':
      if (!canSwap(state.board, action.source, action.target)) return state;
      return pushBoard(state, swapLocations(state.board, action.source, action.target));
    case 'boardReplaced':
      return pushBoard(state, action.board);
    case 'editUndone':
      return undoEdit(state);
    case 'draftFetched':
      return mergeFetchedDraft(state, action.draft);
    case 'draftStored':
      return adoptDraft(state, action.draft);
  }
}
