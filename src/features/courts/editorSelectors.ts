import type { DraftPlayer } from '@/api';

import {
  type Board,
  type BoardCourt,
  type BoardLocation,
  buildBoard,
  convertToCourtRequest,
  countOpenSlots,
  getMemberId,
  isSameBoard,
  listMemberIds,
} from './board';
import type { EditorState } from './editorState';

export function getPlayerAt(
  state: EditorState,
  location: BoardLocation | null,
): DraftPlayer | null {
  const memberId = location && getMemberId(state.board, location);
  return memberId === null ? null : (state.playersById[memberId] ?? null);
}

export function listCourtPlayers(state: EditorState, courts: BoardCourt[]): DraftPlayer[] {
  return listMemberIds(courts).flatMap((memberId) => state.playersById[memberId] ?? []);
}

export function listTrayPlayers(state: EditorState): DraftPlayer[] {
  const assignedIds = new Set(listMemberIds(state.board));
  return state.draft.players.filter(
    (player) => !assignedIds.has(player.id) && !isWithdrawn(state, player),
  );
}

/** Before the start, a player who is no longer In blocks publishing. */
export function isWithdrawn({ draft }: EditorState, player: DraftPlayer): boolean {
  return !player.isIn && !draft.hasStarted;
}

export function listWithdrawnPlayers(state: EditorState, courts = state.board): DraftPlayer[] {
  const unlockedCourts = courts.filter((court) => !court.isLocked);
  return listCourtPlayers(state, unlockedCourts).filter((player) => isWithdrawn(state, player));
}

/** Returns the board with each withdrawn player's slot given to the next tray player, or open. */
export function replaceWithdrawnPlayers(state: EditorState): Board {
  const withdrawnPlayers = listWithdrawnPlayers(state);
  const trayPlayers = listTrayPlayers(state);

  function getReplacementId(memberId: number | null): number | null {
    const index = withdrawnPlayers.findIndex(({ id }) => id === memberId);
    return index === -1 ? memberId : (trayPlayers[index]?.id ?? null);
  }
  return state.board.map((court) => ({ ...court, slots: court.slots.map(getReplacementId) }));
}

export function listPartialCourts({ board }: EditorState): BoardCourt[] {
  return board.filter((court) => countOpenSlots([court]) > 0 && listMemberIds([court]).length > 0);
}

export function countEmptyCourts({ board }: EditorState): number {
  return board.filter((court) => listMemberIds([court]).length === 0).length;
}

/** How many open slots the server gives to players of the tray when the board is published. */
export function countAutoFilledSlots(state: EditorState): number {
  if (state.draft.hasStarted) return 0;
  return Math.min(countOpenSlots(state.board), listTrayPlayers(state).length);
}

/** A pair is two partners in doubles and two opponents in singles. */
export function hasRepeatedPair({ draft }: EditorState, court: BoardCourt): boolean {
  const { sideA, sideB } = convertToCourtRequest(court);
  const pairs = draft.event.playType === 'singles' ? [[...sideA, ...sideB]] : [sideA, sideB];
  return draft.previousPairs.some((previousPair) =>
    pairs.some((pair) => previousPair.every((memberId) => pair.includes(memberId))),
  );
}

export function getPublishedBoard({ draft }: EditorState): Board | null {
  return draft.publishedCourts && buildBoard(draft.publishedCourts, draft.event.playType);
}

export function isBoardPublished(state: EditorState): boolean {
  const publishedBoard = getPublishedBoard(state);
  return publishedBoard !== null && isSameBoard(state.board, publishedBoard);
}
