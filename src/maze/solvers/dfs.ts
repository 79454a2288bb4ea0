import { getNeighborOffsets, OPEN } from '../grid';
import type { Maze } from '../types';
import { createInitialSearchState, type Search, UNDISCOVERED } from './search';

/** Depth-first search: visits the newest frontier cell. */
export function searchWithDfs(maze: Maze): Search {
  const { cells, size } = maze;
  const { startCell, exitCell, visitedOrder, parents, discoveryFrames } =
    createInitialSearchState(maze);
  // The stack reverses the order, so left is pushed first and up is visited first.
  const offsets = getNeighborOffsets(size).reverse();
  const stack = [startCell];

  for (let cell = stack.pop(); cell !== undefined; cell = stack.pop()) {
    const frame = visitedOrder.push(cell);
    if (cell === exitCell) break;
    for (let index = 0; index < 4; index++) {
      const neighbor = cell + offsets[index];
      if (cells[neighbor] === OPEN && discoveryFrames[neighbor] === UNDISCOVERED) {
        discoveryFrames[neighbor] = frame;
        parents[neighbor] = cell;
        stack.push(neighbor);
      }
    }
  }
  return { visitedOrder, visitedCount: visitedOrder.length, parents, discoveryFrames };
}
