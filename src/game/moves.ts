import { type Direction, DIRECTIONS, getCellIndex, type Maze, OPEN, type Position } from '@maze';

import type { Game } from './types';

export const DIRECTION_VECTORS: Record<Direction, Position> = {
  U: { r: -1, c: 0 },
  R: { r: 0, c: 1 },
  D: { r: 1, c: 0 },
  L: { r: 0, c: -1 },
};

const OPPOSITE_DIRECTIONS: Record<Direction, Direction> = { U: 'D', R: 'L', D: 'U', L: 'R' };

export function isAtExit({ exit }: Maze, { r, c }: Position): boolean {
  return r === exit.r && c === exit.c;
}

/** The move rule. Returns null if a wall is in the way or `from` is the exit. */
function getMoveTarget(maze: Maze, from: Position, direction: Direction): Position | null {
  const vector = DIRECTION_VECTORS[direction];
  const target = { r: from.r + vector.r, c: from.c + vector.c };
  const isOpen = maze.cells[getCellIndex(maze.size, target)] === OPEN;
  return isOpen && !isAtExit(maze, from) ? target : null;
}

/** Returns the game after the move, or null if the move is blocked. */
export function applyMove(game: Game, maze: Maze, direction: Direction): Game | null {
  const position = getMoveTarget(maze, game.position, direction);
  return position && { ...game, position, steps: game.steps + 1, moves: game.moves + direction };
}

export function getOpenDirections(maze: Maze, position: Position): Direction[] {
  return DIRECTIONS.filter(direction => getMoveTarget(maze, position, direction));
}

/** Returns the only way forward, or null at a junction, a dead end or the exit. */
export function getAutoMoveDirection(
  maze: Maze,
  position: Position,
  lastDirection: Direction
): Direction | null {
  const forwardDirections = getOpenDirections(maze, position).filter(
    direction => direction !== OPPOSITE_DIRECTIONS[lastDirection]
  );
  return forwardDirections.length === 1 ? forwardDirections[0] : null;
}

/** Returns the cell index of `from` and the one after each move, or null if a move is illegal. */
export function traceMoves(maze: Maze, moves: string, from = maze.start): number[] | null {
  if (/[^URDL]/.test(moves)) return null;

  const cells = [getCellIndex(maze.size, from)];
  let position: Position | null = from;
  for (let index = 0; index < moves.length; index++) {
    position = getMoveTarget(maze, position, moves[index] as Direction);
    if (!position) return null;
    cells.push(getCellIndex(maze.size, position));
  }
  return cells;
}

/** Like `traceMoves`, but also null if the moves contradict the steps, position or status. */
export function traceGame(maze: Maze, game: Game): number[] | null {
  const cells = traceMoves(maze, game.moves);
  const isConsistent =
    cells !== null &&
    game.steps === game.moves.length &&
    cells[game.steps] === getCellIndex(maze.size, game.position) &&
    isAtExit(maze, game.position) === (game.status === 'completed');
  return isConsistent ? cells : null;
}
