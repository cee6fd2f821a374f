import type { CourtRequest, DraftCourt, PlayType } from '@/api';
import { sideSizes } from '@/utils/matchSides';

export interface BoardCourt {
  courtNumber: number;
  isLocked: boolean;
  /** Member ids of side A, then of side B. An open slot is `null`. */
  slots: (number | null)[];
}

/** The courts of an event as the captain edits them. */
export type Board = BoardCourt[];

export type BoardLocation =
  | { type: 'slot'; courtNumber: number; slotIndex: number }
  /** A player who is off court, or with `null` the target that takes a player off court. */
  | { type: 'tray'; memberId: number | null };

export function buildBoard(courts: DraftCourt[], playType: PlayType): Board {
  function padSide(side: number[]): BoardCourt['slots'] {
    return Array.from({ length: sideSizes[playType] }, (_, index) => side[index] ?? null);
  }
  return courts.map(({ courtNumber, isLocked, sideA, sideB }) => ({
    courtNumber,
    isLocked,
    slots: [...padSide(sideA), ...padSide(sideB)],
  }));
}

export function convertToCourtRequest({ courtNumber, slots }: BoardCourt): CourtRequest {
  const sideSize = slots.length / 2;
  return {
    courtNumber,
    sideA: slots.slice(0, sideSize).filter((memberId) => memberId !== null),
    sideB: slots.slice(sideSize).filter((memberId) => memberId !== null),
  };
}

export function listMemberIds(courts: BoardCourt[]): number[] {
  return courts.flatMap((court) => court.slots.filter((memberId) => memberId !== null));
}

export function countOpenSlots(courts: BoardCourt[]): number {
  return courts.flatMap((court) => court.slots.filter((memberId) => memberId === null)).length;
}

/** Compares what the server stores, which excludes the position of an open slot within a side. */
export function isSameBoard(first: Board, second: Board): boolean {
  const [firstJson, secondJson] = [first, second].map((board) =>
    JSON.stringify(board.map(convertToCourtRequest)),
  );
  return firstJson === secondJson;
}

export function isSameLocation(first: BoardLocation | null, second: BoardLocation | null): boolean {
  if (first?.type === 'slot' && second?.type === 'slot')
    return first.courtNumber === second.courtNumber && first.slotIndex === second.slotIndex;
  if (first?.type === 'tray' && second?.type === 'tray') return first.memberId === second.memberId;
  return first === second;
}

function findCourt(board: Board, courtNumber: number): BoardCourt | undefined {
  return board.find((court) => court.courtNumber === courtNumber);
}

export function getMemberId(board: Board, location: BoardLocation): number | null {
  if (location.type === 'tray') return location.memberId;
  return findCourt(board, location.courtNumber)?.slots[location.slotIndex] ?? null;
}

/** The tray is derived from the courts, so writing to it changes nothing. */
function setMemberId(board: Board, location: BoardLocation, memberId: number | null): Board {
  if (location.type === 'tray') return board;
  return board.map((court) => {
    if (court.courtNumber !== location.courtNumber) return court;
    const slots = court.slots.map((id, index) => (index === location.slotIndex ? memberId : id));
    return { ...court, slots };
  });
}

export function canSwap(board: Board, first: BoardLocation, second: BoardLocation): boolean {
  const slots = [first, second].filter((location) => location.type === 'slot');
  return (
    slots.length > 0 &&
    slots.every((slot) => findCourt(board, slot.courtNumber)?.isLocked === false) &&
    getMemberId(board, first) !== getMemberId(board, second)
  );
}

export function swapLocations(board: Board, first: BoardLocation, second: BoardLocation): Board {
  const firstMemberId = getMemberId(board, first);
  const secondMemberId = getMemberId(board, second);
  return setMemberId(setMemberId(board, first, secondMemberId), second, firstMemberId);
}

/** Applies the court count and the locked courts of `latest` to `edited`. */
export function rebaseBoard(edited: Board, latest: Board): Board {
  const lockedIds = new Set<number | null>(listMemberIds(latest.filter((court) => court.isLocked)));
  return latest.map((court) => {
    if (court.isLocked) return court;
    const slots = findCourt(edited, court.courtNumber)?.slots ?? court.slots.map(() => null);
    return { ...court, slots: slots.map((id) => (lockedIds.has(id) ? null : id)) };
  });
}
