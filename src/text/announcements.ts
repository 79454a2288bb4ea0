import { getOpenDirections } from '@game/moves';
import { type Direction, getCellIndex, getDirectionBetween, type Maze, type Position } from '@maze';

import { DIRECTION_LABELS } from './labels';

const formatDirections = (directions: Direction[]) =>
  directions.map(direction => DIRECTION_LABELS[direction]).join(', ');

export function describePosition(maze: Maze, position: Position): string {
  const openDirections = formatDirections(getOpenDirections(maze, position));
  return `Open: ${openDirections}. Row ${position.r}, column ${position.c}.`;
}

export function describeBoard(maze: Maze, position: Position): string {
  const { exit } = maze;
  return `Maze. The exit is at row ${exit.r}, column ${exit.c}. ${describePosition(maze, position)}`;
}

export function describeHint({ size }: Maze, position: Position, hintCells: number[]): string {
  const cells = [getCellIndex(size, position), ...hintCells];
  const directions = hintCells.map((cell, index) => getDirectionBetween(size, cells[index], cell));
  return `Hint: ${formatDirections(directions)}.`;
}
