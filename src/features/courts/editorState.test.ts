import { buildCourtDraft, buildDraftCourt } from '@dev/testing/builders/courtDrafts';

import type { CourtDraft } from '@/api';

import type { BoardLocation } from './board';
import {
  createEditorState,
  type EditorAction,
  type EditorState,
  hasUnsavedEdits,
  reduceEditorState,
} from './editorState';

function buildSlot(courtNumber: number, slotIndex: number): BoardLocation {
  return { type: 'slot', courtNumber, slotIndex };
}

function buildPress(location: BoardLocation): EditorAction {
  return { type: 'locationPressed', location };
}

function buildDrop(source: BoardLocation, target: BoardLocation): EditorAction {
  return { type: 'playerDropped', source, target };
}

function buildFetch(overrides: Partial<CourtDraft>): EditorAction {
  return { type: 'draftFetched', draft: buildCourtDraft(overrides) };
}

function applyActions(actions: EditorAction[], draft = buildCourtDraft()) {
  return actions.reduce(reduceEditorState, createEditorState(draft));
}

/** "1 2 | 3 _": the member ids of each court, with "_" for an open slot. */
function formatBoard({ board }: EditorState) {
  return board.map((court) => court.slots.map((id) => id ?? '_').join(' ')).join(' | ');
}

const swapFirstAndLast = buildDrop(buildSlot(1, 0), buildSlot(2, 1));
const otherCourts = [buildDraftCourt(1, [1], [3]), buildDraftCourt(2, [2], [4])];
const courtsWithLock = [
  { ...buildDraftCourt(1, [1], [2]), isLocked: true },
  buildDraftCourt(2, [3], [4]),
];

test('two presses swap two players', () => {
  const state = applyActions([buildPress(buildSlot(1, 0)), buildPress(buildSlot(2, 1))]);

  expect(formatBoard(state)).toBe('4 2 | 3 1');
});

test('a second press on the selected player clears the selection', () => {
  const state = applyActions([buildPress(buildSlot(1, 0)), buildPress(buildSlot(1, 0))]);

  expect(state.selection).toBeNull();
});

test('a drop on an open slot moves the player', () => {
  const draft = buildCourtDraft({
    courts: [buildDraftCourt(1, [1], [2]), buildDraftCourt(2, [3], [])],
  });

  expect(formatBoard(applyActions([swapFirstAndLast], draft))).toBe('_ 2 | 3 1');
});

test('a player from the tray replaces the player in the slot', () => {
  const state = applyActions([buildDrop({ type: 'tray', memberId: 5 }, buildSlot(1, 1))]);

  expect(formatBoard(state)).toBe('1 5 | 3 4');
});

test('a drop within the tray adds no undo step', () => {
  const state = applyActions([
    buildDrop({ type: 'tray', memberId: 5 }, { type: 'tray', memberId: 6 }),
  ]);

  expect(state.undoStack).toEqual([]);
});

test('a locked court ignores a swap', () => {
  const state = applyActions([swapFirstAndLast], buildCourtDraft({ courts: courtsWithLock }));

  expect(formatBoard(state)).toBe('1 2 | 3 4');
});

test('undoing the only edit leaves nothing unsaved', () => {
  expect(hasUnsavedEdits(applyActions([swapFirstAndLast, { type: 'editUndone' }]))).toBe(false);
});

test('undo restores the edits that a new proposal replaced', () => {
  const draft = buildCourtDraft({ version: 1, courts: otherCourts });

  const state = applyActions([
    swapFirstAndLast,
    { type: 'draftStored', draft },
    { type: 'editUndone' },
  ]);

  expect(formatBoard(state)).toBe('4 2 | 3 1');
});

test('an unedited board follows the server without a conflict', () => {
  const state = applyActions([buildFetch({ version: 1, courts: otherCourts })]);

  expect([formatBoard(state), state.hasConflict]).toEqual(['1 3 | 2 4', false]);
});

test('edits survive a refetch of the same version', () => {
  const state = applyActions([swapFirstAndLast, buildFetch({ courts: otherCourts })]);

  expect(formatBoard(state)).toBe('4 2 | 3 1');
});

test('a newer version replaces edits and reports a conflict', () => {
  const state = applyActions([swapFirstAndLast, buildFetch({ version: 1, courts: otherCourts })]);

  expect([formatBoard(state), state.hasConflict]).toEqual(['1 3 | 2 4', true]);
});

test('a newer version that equals the edits is no conflict', () => {
  const courts = [buildDraftCourt(1, [4], [2]), buildDraftCourt(2, [3], [1])];

  expect(applyActions([swapFirstAndLast, buildFetch({ version: 1, courts })]).hasConflict).toBe(
    false,
  );
});

test('an older version is ignored', () => {
  const state = applyActions(
    [buildFetch({ version: 1, courts: otherCourts })],
    buildCourtDraft({ version: 2 }),
  );

  expect(formatBoard(state)).toBe('1 2 | 3 4');
});

test('a court that becomes locked takes its players back from the edits', () => {
  const state = applyActions([swapFirstAndLast, buildFetch({ courts: courtsWithLock })]);

  expect(formatBoard(state)).toBe('1 2 | 3 _');
});

test('a player whom the server no longer lists is not In', () => {
  const courts = [buildDraftCourt(1, [1], [2]), buildDraftCourt(2, [3], [])];

  expect(applyActions([swapFirstAndLast, buildFetch({ courts })]).playersById[4]?.isIn).toBe(false);
});
