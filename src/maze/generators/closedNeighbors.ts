import { WALL } from '../grid';

/**
 * Writes the closed rooms next to `room` into `output` from `startIndex` on, in direction order.
 * Returns the index after the last one written.
 */
export function writeClosedNeighbors(
  cells: Uint8Array,
  size: number,
  room: number,
  output: number[],
  startIndex: number
): number {
  const column = room % size;
  const row = (room - column) / size;
  let endIndex = startIndex;
  if (row > 1 && cells[room - 2 * size] === WALL) output[endIndex++] = room - 2 * size;
  if (column < size - 2 && cells[room + 2] === WALL) output[endIndex++] = room + 2;
  if (row < size - 2 && cells[room + 2 * size] === WALL) output[endIndex++] = room + 2 * size;
  if (column > 1 && cells[room - 2] === WALL) output[endIndex++] = room - 2;
  return endIndex;
}
