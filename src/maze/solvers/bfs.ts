import { getNeighborOffsets, OPEN } from '../grid';
import type { Maze } from '../types';
import { createInitialSearchState, type Search, UNDISCOVERED } from './search';

/** Breadth-first search: visits the oldest frontier cell. */
export function searchWithBfs(maze: Maze): Search {
  const { cells, size } = maze;
  const { startCell, exitCell, parents, discoveryFrames } = createInitialSearchState(maze);
  const offsets = getNeighborOffsets(size);
  // Entries before `visitedCount` have left the queue, and the others are the frontier.
  const queue = [startCell];
  let visitedCount = 0;

  while (visitedCount < queue.length) {
    const cell = queue[visitedCount++];
    if (cell === exitCell) break;
    for (let index = 0; index < 4; index++) {
      const neighbor = cell + offsets[index];
      if (cells[neighbor] === OPEN && discoveryFrames[neighbor] === UNDISCOVERED) {
        discoveryFrames[neighbor] = visitedCount;
        parents[neighbor] = cell;
        queue.push(neighbor);
      }
    }
  }
  queue.length = visitedCount;
  return { visitedOrder: queue, visitedCount, parents, discoveryFrames };
}
