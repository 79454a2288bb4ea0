import { getLocalDate } from '@game/daily';
import type { Game } from '@game/types';
import { ALGORITHMS, createMazeSpec } from '@maze';

import { createGameFixture, getMovesWithDetours } from '../test/fixtures/games';

const HOUR_MS = 60 * 60 * 1000;
const SIZES = [21, 25, 31, 19, 15, 41, 17];

export const SAMPLE_SPEC = createMazeSpec({ size: 21, algorithm: 'dfs', seed: 7 });

export function createSampleHistory(gameCount: number, now: Date): Game[] {
  return Array.from({ length: gameCount }, (_, index) => {
    const size = SIZES[index % SIZES.length];
    const spec = createMazeSpec({
      size,
      algorithm: ALGORITHMS[index % ALGORITHMS.length],
      seed: 100 + index,
    });
    const allMoves = getMovesWithDetours(spec);
    const isAbandoned = index % 5 === 2;
    const moves = isAbandoned ? allMoves.slice(0, 34) : allMoves;
    return createGameFixture(spec, moves, {
      id: `sample-${index}`,
      status: isAbandoned ? 'abandoned' : 'completed',
      source: index % 3 === 1 ? 'imported' : 'generated',
      startedAt: new Date(now.getTime() - (index + 1) * 7.3 * HOUR_MS).toISOString(),
      elapsedMs: moves.length * 560,
      hintsUsed: index % 3,
    });
  });
}

/** The stored values of a player with a game in progress, a history and a streak of four days. */
export function createSampleData(now: Date) {
  const previousDates = [1, 2, 3, 4].map(dayCount =>
    getLocalDate(new Date(now.getFullYear(), now.getMonth(), now.getDate() - dayCount))
  );
  const moves = getMovesWithDetours(SAMPLE_SPEC).slice(0, 54);
  return {
    active: createGameFixture(SAMPLE_SPEC, moves, { elapsedMs: 42_000 }),
    history: createSampleHistory(6, now),
    daily: Object.fromEntries(previousDates.map(date => [date, 90_000])),
  };
}
