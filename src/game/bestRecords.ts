import type { BestRecord, Game } from './types';

export type RecordOutcome =
  | { kind: 'hintsUsed' }
  | { kind: 'firstRecord' }
  | { kind: 'newBest'; savedMs: number; savedSteps: number }
  | { kind: 'notBeaten'; best: BestRecord };

/** Returns null unless the game was completed without hints. */
export function createBestRecord(game: Game): BestRecord | null {
  if (game.status !== 'completed' || game.hintsUsed > 0) return null;
  return { code: game.spec.code, bestMs: game.elapsedMs, bestSteps: game.steps };
}

/** The lower time wins, and steps break a tie. An equal record is not better. */
export function isBetterRecord(candidate: BestRecord, best: BestRecord | null): boolean {
  return !best || (candidate.bestMs - best.bestMs || candidate.bestSteps - best.bestSteps) < 0;
}

export function getRecordOutcome(game: Game, previousBest: BestRecord | null): RecordOutcome {
  const record = createBestRecord(game);
  if (!record) return { kind: 'hintsUsed' };
  if (!previousBest) return { kind: 'firstRecord' };
  if (!isBetterRecord(record, previousBest)) return { kind: 'notBeaten', best: previousBest };
  return {
    kind: 'newBest',
    savedMs: previousBest.bestMs - record.bestMs,
    savedSteps: previousBest.bestSteps - record.bestSteps,
  };
}
