import { OPEN, WALL } from '../grid';
import type { DrawInt } from '../random';
import type { StepListener } from '../types';
import { writeClosedNeighbors } from './closedNeighbors';

/** Randomised Prim: grows one tree by a random edge from an open room to a closed room. */
export function generateWithPrim(
  size: number,
  drawInt: DrawInt,
  onStep?: StepListener
): Uint8Array {
  const cells = new Uint8Array(size * size).fill(WALL);
  const edgeSources: number[] = [];
  const edgeTargets: number[] = [];
  let edgeCount = 0;

  function openRoom(room: number): void {
    cells[room] = OPEN;
    const endIndex = writeClosedNeighbors(cells, size, room, edgeTargets, edgeCount);
    while (edgeCount < endIndex) edgeSources[edgeCount++] = room;
  }

  openRoom(size + 1);
  while (edgeCount > 0) {
    const edgeIndex = drawInt(edgeCount);
    const from = edgeSources[edgeIndex];
    const to = edgeTargets[edgeIndex];
    edgeCount--;
    edgeSources[edgeIndex] = edgeSources[edgeCount];
    edgeTargets[edgeIndex] = edgeTargets[edgeCount];

    const isClosed = cells[to] === WALL;
    if (isClosed) {
      cells[(from + to) / 2] = OPEN;
      openRoom(to);
    }
    onStep?.({ kind: isClosed ? 'carve' : 'skip', from, to });
  }
  return cells;
}
