import { OPEN, WALL } from '../grid';
import type { DrawInt } from '../random';
import type { StepListener } from '../types';

/** Kruskal: visits the walls in random order and opens each that joins two separate groups. */
export function generateWithKruskal(
  size: number,
  drawInt: DrawInt,
  onStep?: StepListener
): Uint8Array {
  const cells = new Uint8Array(size * size).fill(WALL);
  // Disjoint-set forest: rooms with the same root are connected.
  const parents = new Int16Array(size * size);
  for (let row = 1; row < size; row += 2) {
    for (let room = row * size + 1; room < (row + 1) * size; room += 2) {
      cells[room] = OPEN;
      parents[room] = room;
    }
  }

  const walls = listInnerWalls(size);
  shuffleInPlace(walls, drawInt);
  for (let index = 0; index < walls.length; index++) {
    const wall = walls[index];
    const isInEvenColumn = (wall % size) % 2 === 0;
    const roomOffset = isInEvenColumn ? 1 : size;
    const from = wall - roomOffset;
    const to = wall + roomOffset;
    const fromRoot = findRoot(parents, from);
    const toRoot = findRoot(parents, to);
    if (fromRoot !== toRoot) {
      parents[fromRoot] = toRoot;
      cells[wall] = OPEN;
    }
    onStep?.({ kind: fromRoot !== toRoot ? 'carve' : 'skip', from, to });
  }
  return cells;
}

/** Lists the walls that lie between two rooms, by ascending cell index. */
function listInnerWalls(size: number): number[] {
  const walls: number[] = [];
  for (let row = 1; row < size - 1; row++) {
    for (let column = 1 + (row % 2); column < size - 1; column += 2) {
      walls.push(row * size + column);
    }
  }
  return walls;
}

function shuffleInPlace(values: number[], drawInt: DrawInt): void {
  for (let index = values.length - 1; index > 0; index--) {
    const otherIndex = drawInt(index + 1);
    const value = values[index];
    values[index] = values[otherIndex];
    values[otherIndex] = value;
  }
}

/** Finds the root of `room`, and halves the path to it for later calls. */
function findRoot(parents: Int16Array, room: number): number {
  let current = room;
  while (parents[current] !== current) {
    parents[current] = parents[parents[current]];
    current = parents[current];
  }
  return current;
}
