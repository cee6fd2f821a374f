import { getShortName } from './names';
import type { CourtSide } from './scores';

export const sideSizes = { singles: 1, doubles: 2 } as const;

interface Player {
  id: number;
  displayName: string;
}

export interface MatchSides {
  sideA: Player[];
  sideB: Player[];
}

export function countSpots(courtCount: number, playType: keyof typeof sideSizes): number {
  return courtCount * 2 * sideSizes[playType];
}

export function getCourtSides(court: {
  sideA: number[];
  sideB: number[];
  players: Player[];
}): MatchSides {
  return {
    sideA: court.players.filter(({ id }) => court.sideA.includes(id)),
    sideB: court.players.filter(({ id }) => court.sideB.includes(id)),
  };
}

export function getSidePlayers(sides: MatchSides, side: CourtSide): Player[] {
  return side === 'a' ? sides.sideA : sides.sideB;
}

/** Returns the side of `memberId`, or side A for a member who is not on the court. */
export function getMemberSide({ sideB }: MatchSides, memberId: number): CourtSide {
  return sideB.some(({ id }) => id === memberId) ? 'b' : 'a';
}

/** `["You", "Marco B."]`: the member `myMemberId` comes first. */
export function listPlayerNames(
  players: Player[],
  myMemberId: number,
  formatName = getShortName,
): string[] {
  const otherNames = players
    .filter(({ id }) => id !== myMemberId)
    .map(({ displayName }) => formatName(displayName));
  return otherNames.length < players.length ? ['You', ...otherNames] : otherNames;
}
