import { type Direction, DIRECTIONS, getNeighborOffsets, OPEN } from '../grid';
import type { Maze } from '../types';
import { createInitialSearchState, type Search, UNDISCOVERED } from './search';

export const INITIAL_HEADING: Direction = 'D';

/** Right-hand rule: takes the first open cell of right, ahead, left and back. */
export function searchWithRightHand(maze: Maze): Search {
  const { cells, size } = maze;
  const { startCell, exitCell, visitedOrder, parents, discoveryFrames } =
    createInitialSearchState(maze);
  const offsets = getNeighborOffsets(size);
  const maxMoveCount = 4 * size * size;
  let heading = DIRECTIONS.indexOf(INITIAL_HEADING);
  let cell = startCell;
  let visitedCount = 1;
  visitedOrder.push(cell);

  for (let moveCount = 0; cell !== exitCell && moveCount < maxMoveCount; moveCount++) {
    heading = (heading + 1) % 4;
    while (cells[cell + offsets[heading]] !== OPEN) heading = (heading + 3) % 4;

    const nextCell = cell + offsets[heading];
    const frame = visitedOrder.push(nextCell);
    if (discoveryFrames[nextCell] === UNDISCOVERED) {
      discoveryFrames[nextCell] = frame;
      parents[nextCell] = cell;
      visitedCount++;
    }
    cell = nextCell;
  }
  return { visitedOrder, visitedCount, parents, discoveryFrames };
}
