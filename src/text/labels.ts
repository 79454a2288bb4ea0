import type { GameSource } from '@game/types';
import type { Algorithm, Direction, MazeParameters, Solver } from '@maze';
import type { Speed } from '@storage/settingsStorage';

import { formatCount, formatSize, formatTime, joinWithDots } from './format';

export const ALGORITHM_LABELS: Record<Algorithm, string> = {
  dfs: 'DFS',
  prim: 'Prim',
  kruskal: 'Kruskal',
  division: 'Division',
};

export const SOLVER_LABELS: Record<Solver, string> = {
  dfs: 'DFS',
  bfs: 'BFS',
  astar: 'A*',
  righthand: 'Right-Hand',
};

export const SPEED_LABELS: Record<Speed, string> = { slow: 'Slow', normal: 'Normal', fast: 'Fast' };

export const SOURCE_LABELS: Record<GameSource, string> = {
  generated: 'Generated',
  imported: 'Imported',
};

export const DIRECTION_LABELS: Record<Direction, string> = {
  U: 'up',
  R: 'right',
  D: 'down',
  L: 'left',
};

export function formatMazeTitle({ size, algorithm }: MazeParameters): string {
  return joinWithDots(formatSize(size), ALGORITHM_LABELS[algorithm]);
}

export function formatTimeAndSteps(durationMs: number, stepCount: number): string {
  return joinWithDots(formatTime(durationMs), formatCount(stepCount, 'step'));
}
