import { ALGORITHMS, createMaze, OPEN, recordGeneration, WALL } from '@maze';

import { assertProperty, seedArbitrary, SIZES, specArbitrary } from '../support/arbitraries';
import { expectPerfectMaze } from '../support/grids';

const IS_INITIALLY_OPEN = {
  dfs: (row, column) => row === 1 && column === 1,
  prim: (row, column) => row === 1 && column === 1,
  kruskal: (row, column) => row % 2 === 1 && column % 2 === 1,
  division: (row, column, size) => Math.min(row, column) > 0 && Math.max(row, column) < size - 1,
};

describe.each(ALGORITHMS)('%s', algorithm => {
  test.each(SIZES)('generates a perfect maze of size %i', size => {
    assertProperty(
      [seedArbitrary],
      seed => expectPerfectMaze(createMaze({ size, algorithm, seed })),
      6
    );
  });
});

test('applying the recorded steps to the initial grid gives the maze', () => {
  assertProperty([specArbitrary], spec => {
    const { size, algorithm } = spec;
    const cells = Uint8Array.from({ length: size * size }, (_, cell) =>
      IS_INITIALLY_OPEN[algorithm](Math.floor(cell / size), cell % size, size) ? OPEN : WALL
    );
    for (const { kind, from, to } of recordGeneration(spec).steps) {
      const value = { carve: OPEN, wall: WALL }[kind];
      if (value !== undefined) cells[from] = cells[(from + to) / 2] = cells[to] = value;
    }
    expect(cells.join('')).toBe(createMaze(spec).cells.join(''));
  });
});

test.each([13, 16, 43, 21.5, NaN])('rejects size %p, naming the parameter and value', size => {
  expect(() => createMaze({ size, algorithm: 'dfs', seed: 0 })).toThrow(
    new RangeError(`size must be an odd integer in [15, 41], received ${size}`)
  );
});

test.each([-1, 2 ** 32, 0.5, NaN])('rejects seed %p, naming the parameter and value', seed => {
  expect(() => createMaze({ size: 15, algorithm: 'dfs', seed })).toThrow(
    new RangeError(`seed must be an integer in [0, 4294967295], received ${seed}`)
  );
});

test('rejects an unknown algorithm', () => {
  expect(() => createMaze({ size: 15, algorithm: 'wilson', seed: 0 })).toThrow(
    /^algorithm .* received wilson$/
  );
});
