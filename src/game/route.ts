import { getCellIndex, getPosition, type Maze } from '@maze';

import { traceMoves } from './moves';

export interface Route {
  /** Cell indexes from the start to the player, without the dead ends. */
  path: number[];
  /** Visited cells that are not on `path`. */
  backtrackedCells: number[];
}

/**
 * Creates a function that returns the route of one game's moves, or null if a move is illegal.
 * Each call must extend the `moves` of the call before. Only the new letters are traced, so the
 * cost of a move does not grow with the length of the game.
 */
export function createRouteTracker(maze: Maze): (moves: string) => Route | null {
  const path = [getCellIndex(maze.size, maze.start)];
  const backtrackedCells: number[] = [];
  let tracedMoveCount = 0;

  return moves => {
    const position = getPosition(maze.size, path[path.length - 1]);
    const cells = traceMoves(maze, moves.slice(tracedMoveCount), position);
    if (!cells) return null;

    for (let index = 1; index < cells.length; index++) {
      if (cells[index] === path[path.length - 2]) {
        path.pop();
        backtrackedCells.push(cells[index - 1]);
      } else {
        path.push(cells[index]);
        const backtrackedIndex = backtrackedCells.lastIndexOf(cells[index]);
        if (backtrackedIndex !== -1) backtrackedCells.splice(backtrackedIndex, 1);
      }
    }
    tracedMoveCount = moves.length;
    return { path: path.slice(), backtrackedCells: backtrackedCells.slice() };
  };
}

export function createRoute(maze: Maze, moves: string): Route | null {
  return createRouteTracker(maze)(moves);
}
