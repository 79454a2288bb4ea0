import { getEfficiency } from '@game/lifecycle';
import { applyMove, getAutoMoveDirection, traceGame, traceMoves } from '@game/moves';
import { createRoute, createRouteTracker } from '@game/route';
import { createMaze } from '@maze';

import { FORKED_MAZE } from '../fixtures/forkedMaze';
import {
  createGameFixture,
  getMovesWithDetours,
  getShortestMoves,
  SMALL_SPEC,
} from '../fixtures/games';

const NEW_GAME = { position: FORKED_MAZE.start, steps: 0, moves: '' };

describe('applyMove', () => {
  test('does not count a move into a wall', () => {
    expect(applyMove(NEW_GAME, FORKED_MAZE, 'D')).toBeNull();
  });

  test('counts a return to a visited cell', () => {
    const game = applyMove(applyMove(NEW_GAME, FORKED_MAZE, 'R'), FORKED_MAZE, 'L');
    expect(game).toEqual({ position: FORKED_MAZE.start, steps: 2, moves: 'RL' });
  });
});

test.each([
  ['continues along a corridor', { r: 1, c: 2 }, 'R', 'R'],
  ['follows a bend', { r: 1, c: 5 }, 'R', 'D'],
  ['stops at a junction', { r: 1, c: 3 }, 'R', null],
  ['stops at a dead end', { r: 3, c: 1 }, 'L', null],
  ['stops at the exit, although the corridor goes on', { r: 5, c: 5 }, 'D', null],
])('an auto-move %s', (_, position, lastDirection, expectedDirection) => {
  expect(getAutoMoveDirection(FORKED_MAZE, position, lastDirection)).toBe(expectedDirection);
});

test.each([
  ['pass through a wall', 'RD'],
  ['contain another letter', 'Rr'],
  ['continue past the exit', 'RRRRDDDDL'],
])('traceMoves rejects moves that %s', (_, moves) => {
  expect(traceMoves(FORKED_MAZE, moves)).toBeNull();
});

test.each([{ steps: 3 }, { position: { r: 1, c: 1 } }, { status: 'abandoned' }])(
  'traceGame rejects a completed game with %j',
  change => {
    const game = createGameFixture(SMALL_SPEC, getShortestMoves(SMALL_SPEC));
    expect(traceGame(createMaze(SMALL_SPEC), game)).toHaveLength(33);
    expect(traceGame(createMaze(SMALL_SPEC), { ...game, ...change })).toBeNull();
  }
);

describe('a route', () => {
  test('separates the path from the cells that were backed out of', () => {
    expect(createRoute(FORKED_MAZE, 'RRDDUUR')).toEqual({
      path: [8, 9, 10, 11],
      backtrackedCells: [24, 17],
    });
  });

  test('returns a re-entered cell to the path', () => {
    expect(createRoute(FORKED_MAZE, 'RRLLR')).toEqual({ path: [8, 9], backtrackedCells: [10] });
  });

  test('is the same when tracked move by move', () => {
    const maze = createMaze(SMALL_SPEC);
    const moves = getMovesWithDetours(SMALL_SPEC);
    const trackRoute = createRouteTracker(maze);
    for (let count = 0; count <= moves.length; count++) {
      expect(trackRoute(moves.slice(0, count))).toEqual(createRoute(maze, moves.slice(0, count)));
    }
  });
});

test.each([
  [104, 104, 100],
  [104, 120, 87],
  [500, 502, 99],
])('an optimal length of %i in %i steps is %i%% efficient', (optimalLength, steps, expected) => {
  expect(getEfficiency({ optimalLength, steps })).toBe(expected);
});
