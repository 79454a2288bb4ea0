import type { Game } from './types';

export interface ChallengeOutcome {
  kind: 'won' | 'lost' | 'tie' | 'hintsUsed';
  /** The absolute difference between the two times. */
  differenceMs: number;
}

/** Returns null if the game is not a challenge. A game with hints can neither win nor tie. */
export function getChallengeOutcome(game: Game): ChallengeOutcome | null {
  if (game.targetTimeMs === undefined) return null;

  const differenceMs = Math.abs(game.elapsedMs - game.targetTimeMs);
  if (game.elapsedMs > game.targetTimeMs) return { kind: 'lost', differenceMs };
  if (game.hintsUsed > 0) return { kind: 'hintsUsed', differenceMs };
  return { kind: differenceMs === 0 ? 'tie' : 'won', differenceMs };
}
