import { useMemo } from 'react';

import { type Maze, solveMaze, type SolverRun, SOLVERS } from '@maze';

/** Returns one run for each entry of `SOLVERS`. */
export function useSolverRuns(maze: Maze): SolverRun[] {
  return useMemo(() => SOLVERS.map(solver => solveMaze(maze, solver)), [maze]);
}
