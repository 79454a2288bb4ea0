import { getCellIndex } from './grid';
import { searchWithAstar } from './solvers/astar';
import { searchWithBfs } from './solvers/bfs';
import { searchWithDfs } from './solvers/dfs';
import { searchWithRightHand } from './solvers/rightHand';
import { type Search, tracePath } from './solvers/search';
import { type Maze, type Solver, type SolverRun, SOLVERS } from './types';

const SEARCHES: Record<Solver, (maze: Maze) => Search> = {
  dfs: searchWithDfs,
  bfs: searchWithBfs,
  astar: searchWithAstar,
  righthand: searchWithRightHand,
};

export function solveMaze(maze: Maze, solver: Solver): SolverRun {
  if (!SOLVERS.includes(solver)) {
    throw new RangeError(`solver must be one of ${SOLVERS.join(', ')}, received ${solver}`);
  }
  const { visitedOrder, visitedCount, parents, discoveryFrames } = SEARCHES[solver](maze);
  const lastCell = visitedOrder[visitedOrder.length - 1];
  const path = lastCell === getCellIndex(maze.size, maze.exit) ? tracePath(parents, lastCell) : [];
  const pathLength = Math.max(path.length - 1, 0);
  return { solver, visitedOrder, path, visitedCount, pathLength, parents, discoveryFrames };
}

/** Returns the cell indexes of the shortest path from `from` to the exit, both included. */
export function findShortestPath(maze: Maze, from = maze.start): number[] {
  return solveMaze({ ...maze, start: from }, 'bfs').path;
}

export function getOptimalLength(maze: Maze): number {
  return findShortestPath(maze).length - 1;
}
