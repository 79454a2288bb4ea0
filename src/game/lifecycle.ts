import { createMaze, getOptimalLength } from '@maze';

import type { Game, GameRequest } from './types';

export function createGame(request: GameRequest, id: string, startDate: Date): Game {
  const { spec, source, dailyDate, targetTimeMs } = request;
  const maze = createMaze(spec);
  return {
    id,
    spec,
    source,
    status: 'active',
    startedAt: startDate.toISOString(),
    finishedAt: null,
    elapsedMs: 0,
    steps: 0,
    hintsUsed: 0,
    moves: '',
    position: maze.start,
    optimalLength: getOptimalLength(maze),
    dailyDate,
    targetTimeMs,
  };
}

export function endGame(game: Game, status: 'completed' | 'abandoned', endDate: Date): Game {
  return { ...game, status, finishedAt: endDate.toISOString() };
}

/** Another attempt keeps the challenge, but does not count for the daily maze. */
export function createRetryRequest({ spec, source, targetTimeMs }: Game): GameRequest {
  return { spec, source, targetTimeMs };
}

/** Returns optimal length ÷ steps as a rounded percentage. Only a perfect game gives 100. */
export function getEfficiency({ optimalLength, steps }: Pick<Game, 'optimalLength' | 'steps'>) {
  return steps <= optimalLength ? 100 : Math.min(99, Math.round((100 * optimalLength) / steps));
}
