import type { Position } from './types';

export const OPEN = 0;
export const WALL = 1;

/** Up, right, down, left: the direction order of every algorithm. */
export const DIRECTIONS = ['U', 'R', 'D', 'L'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export function getCellIndex(size: number, { r, c }: Position): number {
  return r * size + c;
}

export function getPosition(size: number, cellIndex: number): Position {
  return { r: Math.floor(cellIndex / size), c: cellIndex % size };
}

/** Returns the cell index offset of each entry of `DIRECTIONS`. */
export function getNeighborOffsets(size: number): number[] {
  return [-size, 1, size, -1];
}

/** Returns the direction that leads from cell `from` to the adjacent cell `to`. */
export function getDirectionBetween(size: number, from: number, to: number): Direction {
  return DIRECTIONS[getNeighborOffsets(size).indexOf(to - from)];
}

export function getManhattanDistance(size: number, cellIndex: number, target: Position): number {
  const column = cellIndex % size;
  const row = (cellIndex - column) / size;
  return Math.abs(target.r - row) + Math.abs(target.c - column);
}

/** Counts the cells that have an odd row and an odd column. */
export function countRooms(size: number): number {
  return ((size - 1) / 2) ** 2;
}
