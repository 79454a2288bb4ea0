import { findHintCells, isHintAvailable } from '@game/hints';

import { FORKED_MAZE } from '../fixtures/forkedMaze';

test('a hint leads five cells out of a dead end', () => {
  expect(findHintCells(FORKED_MAZE, { r: 3, c: 1 })).toEqual([23, 24, 17, 10, 11]);
});

test('a hint is shorter near the exit', () => {
  expect(findHintCells(FORKED_MAZE, { r: 3, c: 5 })).toEqual([33, 40]);
});

test.each([
  [1999, false],
  [2000, true],
])('%i ms after a hint, the availability of the next is %p', (elapsedMs, expected) => {
  expect(isHintAvailable(500, 500 + elapsedMs)).toBe(expected);
});
