import type { MazeSpec, Position } from '@maze';

export const GAME_SOURCES = ['generated', 'imported'] as const;
export type GameSource = (typeof GAME_SOURCES)[number];

/** What a new game is started from. */
export interface GameRequest {
  spec: MazeSpec;
  source: GameSource;
  /** The date, as YYYY-MM-DD, of the daily maze that this game counts for. */
  dailyDate?: string;
  /** The challenger's time. */
  targetTimeMs?: number;
}

export interface Game extends GameRequest {
  id: string;
  status: 'active' | 'completed' | 'abandoned';
  startedAt: string;
  finishedAt: string | null;
  elapsedMs: number;
  steps: number;
  hintsUsed: number;
  /** One of the letters U, R, D and L for each step. */
  moves: string;
  position: Position;
  optimalLength: number;
}

export interface BestRecord {
  code: string;
  bestMs: number;
  bestSteps: number;
}
