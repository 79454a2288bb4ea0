import * as fc from 'fast-check';

import { ALGORITHMS, createMaze, getRank, OPEN, solveMaze, SOLVERS } from '@maze';

import { assertProperty, seedArbitrary, SIZES, specArbitrary } from '../support/arbitraries';
import { computeDistances, listOpenNeighbors, parseGrid } from '../support/grids';

describe.each(ALGORITHMS)('in %s mazes of every size', algorithm => {
  function assertForEachSize(predicate) {
    for (const size of SIZES) {
      assertProperty([seedArbitrary], seed => predicate(createMaze({ size, algorithm, seed })), 5);
    }
  }

  test('all solvers return the same path', () => {
    assertForEachSize(maze => {
      expect(new Set(SOLVERS.map(solver => solveMaze(maze, solver).path.join())).size).toBe(1);
    });
  });

  test('A* visits no more cells than BFS', () => {
    assertForEachSize(maze => {
      expect(solveMaze(maze, 'astar').visitedCount).toBeLessThanOrEqual(
        solveMaze(maze, 'bfs').visitedCount
      );
    });
  });
});

test.each(SOLVERS)('%s returns adjacent open cells from start to exit', solver => {
  assertProperty([specArbitrary], spec => {
    const maze = createMaze(spec);
    const { path } = solveMaze(maze, solver);
    expect([path[0], path.at(-1)]).toEqual([maze.size + 1, (maze.size - 2) * (maze.size + 1)]);
    expect(
      path.slice(1).every((cell, index) => listOpenNeighbors(maze, path[index]).includes(cell))
    ).toBe(true);
  });
});

test.each(['bfs', 'astar'])('%s finds the shortest path in a maze with loops', solver => {
  assertProperty(
    [specArbitrary, fc.array(fc.tuple(fc.nat(), fc.nat()), { minLength: 60 })],
    (spec, openings) => {
      const maze = createMaze(spec);
      const { size } = maze;
      for (const [row, column] of openings) {
        maze.cells[(1 + (row % (size - 2))) * size + 1 + (column % (size - 2))] = OPEN;
      }
      expect(solveMaze(maze, solver).pathLength).toBe(
        computeDistances(maze).get((size - 2) * (size + 1))
      );
    }
  );
});

const BLOCKED_MAZE = parseGrid(['#####', '#   #', '#####', '#   #', '#####']);

test.each(SOLVERS)('%s returns an empty path when the exit is unreachable', solver => {
  expect(solveMaze(BLOCKED_MAZE, solver)).toMatchObject({
    path: [],
    pathLength: 0,
    visitedCount: 3,
  });
});

test('the right-hand rule stops after 4 × size² moves', () => {
  expect(solveMaze(BLOCKED_MAZE, 'righthand').visitedOrder).toHaveLength(1 + 4 * 5 * 5);
});

test('runs with equal frame counts share a rank', () => {
  const runs = [35, 25, 27, 25].map(frameCount => ({ visitedOrder: new Array(frameCount) }));
  expect(runs.map(run => getRank(run, runs))).toEqual([4, 1, 3, 1]);
});
