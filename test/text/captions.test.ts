import * as fc from 'fast-check';

import { createMaze, recordGeneration, solveMaze } from '@maze';
import { formatDifference, formatTime } from '@text/format';
import { getGenerationCaption } from '@text/generationCaptions';
import { getSolverCaption } from '@text/solverCaptions';

import { FORKED_MAZE } from '../fixtures/forkedMaze';
import { assertProperty, specArbitrary } from '../support/arbitraries';
import { computeDistances } from '../support/grids';

const getCaption = (solver, frame) =>
  getSolverCaption(FORKED_MAZE, solveMaze(FORKED_MAZE, solver), frame);

test("the A* caption's numbers are the current cell's g, h and their sum", () => {
  assertProperty([specArbitrary, fc.nat()], (spec, frameSeed) => {
    const maze = createMaze(spec);
    const run = solveMaze(maze, 'astar');
    const frame = 1 + (frameSeed % (run.visitedOrder.length - 1));
    const cell = run.visitedOrder[frame - 1];
    const g = computeDistances(maze).get(cell);
    const h = maze.exit.r - Math.floor(cell / maze.size) + maze.exit.c - (cell % maze.size);
    expect(getSolverCaption(maze, run, frame).detail.match(/\d+/g).map(Number)).toEqual([
      g,
      h,
      g + h,
    ]);
  });
});

test('the DFS caption counts the stack', () => {
  expect(getCaption('dfs', 3).detail).toBe('2 steps from the start, 2 cells on the stack');
});

test('the BFS caption gives the distance and counts the queue', () => {
  expect(getCaption('bfs', 5).detail).toBe('3 steps from the start, 2 cells in the queue');
});

test.each([
  [2, 'turns left', 'Facing right after 1 move'],
  [3, 'goes straight on', 'Facing right after 2 moves'],
  [4, 'turns right', 'Facing down after 3 moves'],
  [8, 'turns back', 'Facing right after 7 moves'],
])('at frame %i Right-Hand %s', (frame, turn, detail) => {
  expect(getCaption('righthand', frame)).toEqual({ title: expect.stringContaining(turn), detail });
});

test.each([
  ['dfs', '4 of 49 rooms open.'],
  ['prim', '4 of 49 rooms open.'],
  ['kruskal', '46 groups left.'],
  ['division', 'wall pieces added.'],
])('after three steps the %s caption says %p', (algorithm, text) => {
  const generation = recordGeneration({ size: 15, algorithm, seed: 0 });
  expect(getGenerationCaption(algorithm, generation, 3).detail).toContain(text);
});

test.each([
  [0, '00:00'],
  [67_999, '01:07'],
  [4_510_000, '75:10'],
])('a time of %i ms reads %s', (durationMs, expectedText) => {
  expect(formatTime(durationMs)).toBe(expectedText);
});

test.each([
  [4, '0.004 s'],
  [250, '0.25 s'],
  [12_400, '12 s'],
  [59_600, '1 min'],
  [72_000, '1 min 12 s'],
])('a difference of %i ms reads %s', (differenceMs, expectedText) => {
  expect(formatDifference(differenceMs)).toBe(expectedText);
});
