import { OPEN, WALL } from '../grid';
import type { DrawInt } from '../random';
import type { StepListener } from '../types';
import { writeClosedNeighbors } from './closedNeighbors';

/** Depth-first search: carves into a random closed room, and backtracks when there is none. */
export function generateWithDfs(size: number, drawInt: DrawInt, onStep?: StepListener): Uint8Array {
  const cells = new Uint8Array(size * size).fill(WALL);
  const neighbors: number[] = [];
  const stack = [size + 1];
  let topIndex = 0;
  cells[size + 1] = OPEN;

  while (topIndex >= 0) {
    const room = stack[topIndex];
    const neighborCount = writeClosedNeighbors(cells, size, room, neighbors, 0);
    if (neighborCount > 0) {
      const nextRoom = neighbors[drawInt(neighborCount)];
      cells[(room + nextRoom) / 2] = OPEN;
      cells[nextRoom] = OPEN;
      stack[++topIndex] = nextRoom;
      onStep?.({ kind: 'carve', from: room, to: nextRoom });
    } else if (--topIndex >= 0) {
      onStep?.({ kind: 'backtrack', from: room, to: stack[topIndex] });
    }
  }
  return cells;
}
