import FlatQueue from 'flatqueue';

import { getManhattanDistance, getNeighborOffsets, OPEN } from '../grid';
import type { Maze } from '../types';
import { createInitialSearchState, type Search, UNDISCOVERED } from './search';

/**
 * A*: visits the frontier cell with the lowest `g + h`, where `g` is its distance from the start
 * and `h` its Manhattan distance to the exit. Ties go to the lower `h`, then the lower cell index.
 */
export function searchWithAstar(maze: Maze): Search {
  const { cells, size, exit } = maze;
  const { startCell, exitCell, visitedOrder, parents, discoveryFrames } =
    createInitialSearchState(maze);
  const offsets = getNeighborOffsets(size);
  const cellCount = size * size;
  const distances = new Int16Array(cellCount);
  const isVisited = new Uint8Array(cellCount);
  const frontier = new FlatQueue<number>();
  frontier.push(startCell, 0);

  for (let cell = frontier.pop(); cell !== undefined; cell = frontier.pop()) {
    // A cell is queued again when a shorter route to it is found, which needs a cycle.
    if (isVisited[cell]) continue;
    isVisited[cell] = 1;
    const frame = visitedOrder.push(cell);
    if (cell === exitCell) break;

    const g = distances[cell] + 1;
    for (let index = 0; index < 4; index++) {
      const neighbor = cell + offsets[index];
      if (cells[neighbor] !== OPEN) continue;
      if (discoveryFrames[neighbor] === UNDISCOVERED) discoveryFrames[neighbor] = frame;
      else if (distances[neighbor] <= g) continue;

      distances[neighbor] = g;
      parents[neighbor] = cell;
      const h = getManhattanDistance(size, neighbor, exit);
      // The three sort keys are the digits of one number in base `cellCount`.
      frontier.push(neighbor, ((g + h) * cellCount + h) * cellCount + neighbor);
    }
  }
  return { visitedOrder, visitedCount: visitedOrder.length, parents, discoveryFrames };
}
