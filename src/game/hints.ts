import { findShortestPath, type Maze, type Position } from '@maze';

const HINT_CELL_COUNT = 5;
export const HINT_COOLDOWN_MS = 2000;

export function isHintAvailable(lastHintAtMs: number | null, nowMs: number): boolean {
  return lastHintAtMs === null || nowMs - lastHintAtMs >= HINT_COOLDOWN_MS;
}

/** Returns the next cells of the shortest path from `position`: five, or fewer near the exit. */
export function findHintCells(maze: Maze, position: Position): number[] {
  return findShortestPath(maze, position).slice(1, 1 + HINT_CELL_COUNT);
}
