/** The state of the score grid and its keypad. */
import type { MatchOutcome, ScorePair, ScoreRequest } from '@/api';
import { type CourtSide, getOpposingSide, getWinningSide } from '@/utils/scores';

import { buildWalkoverSets, findScoreError, levelSetsMessage, maxSetCount } from './scoreRules';

export type Score = Omit<ScoreRequest, 'clientId'>;

/** The games of a set or the points of a match tiebreak. An empty cell is null. */
export interface Column extends Record<CourtSide, number | null> {
  isTiebreak: boolean;
}

export interface Cursor {
  columnIndex: number;
  side: CourtSide;
}

interface OutcomeSelection {
  outcome: MatchOutcome;
  /** The side that retired or was absent. Null only for a completed match. */
  forfeitingSide: CourtSide | null;
}

export interface EntryState extends OutcomeSelection {
  /** The side in the first row, which is typed first. */
  topSide: CourtSide;
  columns: Column[];
  /** Restored when `outcome` changes back from `walkover`. */
  columnsBeforeWalkover: Column[];
  cursor: Cursor;
}

export type EntryAction =
  | { type: 'valueEntered'; value: number }
  | { type: 'cellSelected'; cursor: Cursor }
  | ({ type: 'outcomeSelected' } & OutcomeSelection)
  | { type: 'setAdded' | 'tiebreakAdded' | 'lastColumnRemoved' };

const emptySet: Column = { a: null, b: null, isTiebreak: false };
const initialColumns = [emptySet, emptySet];

export function isColumnEmpty({ a, b }: Column): boolean {
  return a === null && b === null;
}

export function isColumnComplete(column: Column): column is Column & ScorePair {
  return column.a !== null && column.b !== null;
}

export function canAddSet({ columns }: EntryState): boolean {
  return columns.length < maxSetCount && !hasTiebreak(columns);
}

export function canAddTiebreak({ outcome, columns }: EntryState): boolean {
  const isBelowSetLimit = removeUnusedExtraSets(columns).length < maxSetCount;
  return outcome === 'completed' && isBelowSetLimit && !hasTiebreak(columns);
}

export function hasTiebreak(columns: Column[]): boolean {
  return columns.some(({ isTiebreak }) => isTiebreak);
}

function removeUnusedExtraSets(columns: Column[]): Column[] {
  return columns.filter((column, index) => index < initialColumns.length || !isColumnEmpty(column));
}

function buildColumns({ sets, tiebreak }: Score): Column[] {
  const columns = sets.map((set) => ({ ...set, isTiebreak: false }));
  return tiebreak ? [...columns.slice(0, -1), { ...tiebreak, isTiebreak: true }] : columns;
}

export function createEntryState(topSide: CourtSide, score: Score | null): EntryState {
  const outcome = score?.outcome ?? 'completed';
  const winner = score && getWinningSide(score.sets);
  return {
    outcome,
    forfeitingSide: winner && outcome !== 'completed' ? getOpposingSide(winner) : null,
    topSide,
    columns: score ? buildColumns(score) : initialColumns,
    columnsBeforeWalkover: initialColumns,
    cursor: { columnIndex: 0, side: topSide },
  };
}

/** Moves the cursor to the first incomplete column of `columns`, or else to the first. */
function replaceColumns(state: EntryState, columns: Column[]): EntryState {
  const incompleteIndex = columns.findIndex((column) => !isColumnComplete(column));
  const cursor = { columnIndex: Math.max(0, incompleteIndex), side: state.topSide };
  return { ...state, columns, cursor };
}

function getNextCursor({ columns, cursor, topSide }: EntryState): Cursor {
  if (cursor.side === topSide) return { ...cursor, side: getOpposingSide(topSide) };
  const column = columns[cursor.columnIndex];
  // The cursor stays on a tied column, so that the next key corrects it.
  if (column?.a === column?.b || cursor.columnIndex === columns.length - 1) return cursor;
  return { columnIndex: cursor.columnIndex + 1, side: topSide };
}

function enterValue(state: EntryState, value: number): EntryState {
  const { columnIndex, side } = state.cursor;
  const columns = state.columns.map((column, index) =>
    index === columnIndex ? { ...column, [side]: value } : column,
  );
  const isLevel = columns.every(isColumnComplete) && findScoreError(columns) === levelSetsMessage;
  const nextState = {
    ...state,
    columns: isLevel && canAddSet(state) ? [...columns, emptySet] : columns,
  };
  return { ...nextState, cursor: getNextCursor(nextState) };
}

function selectOutcome(
  state: EntryState,
  { outcome, forfeitingSide }: OutcomeSelection,
): EntryState {
  if (outcome === state.outcome && forfeitingSide === state.forfeitingSide) return state;
  const typedColumns = state.outcome === 'walkover' ? state.columnsBeforeWalkover : state.columns;
  const nextState = { ...state, outcome, forfeitingSide, columnsBeforeWalkover: typedColumns };
  if (outcome === 'walkover' && forfeitingSide) {
    return replaceColumns(nextState, buildColumns({ sets: buildWalkoverSets(forfeitingSide) }));
  }
  return replaceColumns(
    nextState,
    outcome === 'retired' ? typedColumns.filter(({ isTiebreak }) => !isTiebreak) : typedColumns,
  );
}

export function reduceEntry(state: EntryState, action: EntryAction): EntryState {
  switch (action.type) {
    case 'valueEntered':
      return enterValue(state, action.value);
    case 'cellSelected':
      return { ...state, cursor: action.cursor };
    case 'outcomeSelected':
      return selectOutcome(state, action);
    case 'setAdded':
      return replaceColumns(state, [...state.columns, emptySet]);
    case 'tiebreakAdded':
      return replaceColumns(state, [
        ...removeUnusedExtraSets(state.columns),
        { ...emptySet, isTiebreak: true },
      ]);
    case 'lastColumnRemoved':
      return replaceColumns(state, state.columns.slice(0, -1));
  }
}
