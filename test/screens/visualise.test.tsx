import { screen } from '@testing-library/react-native';

import { createMaze, createMazeSpec, solveMaze, SOLVERS } from '@maze';
import { THEMES } from '@styles/themes';
import { SOLVER_LABELS } from '@text/labels';

import { SMALL_SPEC } from '../fixtures/games';
import mazeVectors from '../fixtures/mazes.json';
import {
  advanceTime,
  emitAppState,
  expectHeading,
  expectLabel,
  expectText,
  getButton,
  openNewMaze,
  pressButtons,
  scrubTo,
  selectOption,
  typeText,
} from '../support/appDriver';
import { drawBoard, isEndpoint } from '../support/boardPixels';
import { listOpenNeighbors, sortCells } from '../support/grids';

const VECTOR = mazeVectors.find(vector => vector.code === 'M1-25-P-9IX-E');
const MAZE = createMaze(SMALL_SPEC);
const COLORS = THEMES.light.board;

async function openVisualise(spec, options) {
  const services = await openNewMaze(spec, options);
  await pressButtons('Visualise');
  return services;
}

async function runSolver(label) {
  await selectOption(label);
  await pressButtons('Play');
  await advanceTime(2000);
}

const listTableRows = () =>
  screen.queryAllByLabelText(/: Visited \d+/).map(row => row.props['aria-label']);
const listInnerCells = cells => sortCells(cells).filter(cell => !isEndpoint(15, cell));

test('BFS and A* at Fast give equal path lengths, and A* visits no more (acceptance check 8)', async () => {
  await openVisualise(VECTOR);
  await selectOption('Fast');
  await runSolver('BFS');
  await runSolver('A*');
  expect(listTableRows()).toEqual(['BFS: Visited 285, Path 52', 'A*: Visited 227, Path 52']);
});

test.each(SOLVERS)('the counters and the table row of %s equal the vector', async solver => {
  const { visitedCount, frameCount } = VECTOR.solvers[solver];
  await openVisualise(VECTOR, { stored: { settings: { speed: 'fast' } } });
  await runSolver(SOLVER_LABELS[solver]);
  [`Visited ${visitedCount}`, 'Path length 52', `Frame ${frameCount}/${frameCount}`].forEach(
    expectLabel
  );
  expect(listTableRows()).toEqual([`${SOLVER_LABELS[solver]}: Visited ${visitedCount}, Path 52`]);
});

describe('playback', () => {
  test.each([
    ['Slow', 12],
    ['Normal', 40],
    ['Fast', 150],
  ])('at %s shows %i cells after one second', async (speed, frameIndex) => {
    await openVisualise(VECTOR);
    await selectOption(speed);
    await pressButtons('Play');
    await advanceTime(1000);
    expectLabel(`Frame ${frameIndex}/169`);
  });

  test.each([false, true])(
    'moves the board in step with the counters (Reduce Motion: %p)',
    async isMotionReduced => {
      await openVisualise(SMALL_SPEC, { isMotionReduced, stored: { settings: { speed: 'slow' } } });
      await pressButtons('Play');
      await advanceTime(1060);
      expectLabel('Frame 12/59');
      expect((await drawBoard(15)).findCells(COLORS.solution)).toEqual([
        solveMaze(MAZE, 'dfs').visitedOrder[11],
      ]);
    }
  );

  test('does not jump when the speed changes', async () => {
    await openVisualise(SMALL_SPEC);
    await pressButtons('Play');
    await advanceTime(500);
    await selectOption('Slow');
    expectLabel('Frame 20/59');
    await advanceTime(560);
    expectLabel('Frame 26/59');
    expect((await drawBoard(15)).findCells(COLORS.solution)).toEqual([
      solveMaze(MAZE, 'dfs').visitedOrder[25],
    ]);
  });

  test.each([
    ['the Pause button', () => pressButtons('Pause')],
    ['the background state', () => emitAppState('change', 'background')],
    ['another screen', () => pressButtons('Share', 'Back')],
  ])('stops on the exact frame for %s', async (_, triggerPause) => {
    await openVisualise(SMALL_SPEC);
    await pressButtons('Play');
    await advanceTime(275);
    await triggerPause();
    await advanceTime(500);
    expectLabel('Frame 11/59');
    expect(getButton('Play')).toBeOnTheScreen();
  });

  test('moves one cell for Step and Step back', async () => {
    await openVisualise(SMALL_SPEC);
    await pressButtons('Step', 'Step', 'Step', 'Step back');
    expectLabel('Frame 2/59');
  });

  test('starts over when Play is pressed at the last frame, and replaces the row', async () => {
    await openVisualise(SMALL_SPEC);
    await scrubTo(59);
    await pressButtons('Play');
    await advanceTime(100);
    expectLabel('Frame 4/59');
    await advanceTime(1500);
    expect(listTableRows()).toEqual(['DFS: Visited 59, Path 32']);
  });

  test.each([
    ['Reset', () => pressButtons('Reset')],
    ['a change of solver', () => selectOption('BFS')],
  ])('leaves no tint and no table row after %s mid-run', async (_, interruptRun) => {
    await openVisualise(SMALL_SPEC);
    await pressButtons('Play');
    await advanceTime(700);
    await interruptRun();
    await advanceTime(2500);
    expect((await drawBoard(15)).findTintedCells(MAZE)).toEqual([]);
    expect(listTableRows()).toEqual([]);
  });
});

test('the table stays with its maze until another maze is visualised', async () => {
  await openVisualise(SMALL_SPEC);
  await scrubTo(59);
  await pressButtons('Back', 'Visualise');
  expect(listTableRows()).toHaveLength(1);
  await pressButtons('Back');
  await typeText('Seed', '1');
  await pressButtons('Visualise');
  expect(listTableRows()).toEqual([]);
});

describe('the pixels of the board', () => {
  const run = solveMaze(MAZE, 'bfs');

  async function drawFrame(frameIndex) {
    await scrubTo(frameIndex);
    await advanceTime(700);
    return drawBoard(15);
  }

  beforeEach(async () => {
    await openVisualise(SMALL_SPEC);
    await selectOption('BFS');
  });

  test('show the visited cells, the frontier and the current cell', async () => {
    const visitedCells = run.visitedOrder.slice(0, 30);
    const frontierCells = visitedCells
      .flatMap(cell => listOpenNeighbors(MAZE, cell))
      .filter(cell => !visitedCells.includes(cell));
    const board = await drawFrame(30);
    expect(board.findTintedCells(MAZE)).toEqual(listInnerCells(visitedCells));
    expect(board.findCells(COLORS.frontier, 0.37)).toEqual(sortCells(frontierCells));
    expect(board.findCells(COLORS.solution)).toEqual([visitedCells.at(-1)]);
  });

  test('show the path at the last frame', async () => {
    expect((await drawFrame(74)).findCells(COLORS.solution)).toEqual(listInnerCells(run.path));
  });

  test('are the same for a frame reached by any route', async () => {
    const { pixels } = await drawFrame(30);
    await drawFrame(74);
    await scrubTo(31);
    await pressButtons('Step back');
    await advanceTime(50);
    expect((await drawBoard(15)).pixels.equals(pixels)).toBe(true);
  });
});

test('Right-Hand draws its heading', async () => {
  await openVisualise(SMALL_SPEC);
  await selectOption('Right-Hand');
  await scrubTo(5);
  await advanceTime(50);
  const { getColor } = await drawBoard(15);
  const currentCell = 3 * 15 + 3;
  expectText('Facing right after 4 moves');
  expect(getColor(currentCell, -0.3, 0.38)).toBe(COLORS.solution);
  expect(getColor(currentCell, 0.3, 0.38)).not.toBe(COLORS.solution);
});

test('the end of a run gives the lesson, and for Right-Hand the moves walked', async () => {
  await openVisualise(SMALL_SPEC);
  await selectOption('Right-Hand');
  await scrubTo(105);
  expectText('Right-Hand walked 104 moves to reach the exit.');
  expectText(/solvers differ in work and not in path/);
});

test('the info sheet explains the selected solver', async () => {
  await openVisualise(SMALL_SPEC);
  await selectOption('A*');
  await pressButtons('How it works');
  expectHeading('A* search');
  expectText('Finds the shortest path, even with loops');
});

test('the maze on screen can be played', async () => {
  const { store } = await openVisualise(SMALL_SPEC);
  await pressButtons('Play this maze');
  expect(store.getJson('active').spec).toEqual(SMALL_SPEC);
});

describe('Solver Race', () => {
  beforeEach(async () => {
    await openVisualise(VECTOR);
    await pressButtons('Solver Race');
  });

  test('runs the four solvers on one clock', async () => {
    await scrubTo(175);
    [
      'DFS: 169 steps · 169 cells, 1st',
      'BFS: 175 steps · 175 cells',
      'A*: 175 steps · 175 cells',
      'Right-Hand: 175 steps · 101 cells',
    ].forEach(expectLabel);
  });

  test('ends with the totals of the single runs, and equal counts share a rank', async () => {
    await selectOption('Fast');
    await pressButtons('Play');
    await advanceTime(2000);
    [
      'DFS: 169 steps · 169 cells, 1st',
      'A*: 227 steps · 227 cells, 2nd',
      'BFS: 285 steps · 285 cells, 3rd',
      'Right-Hand: 285 steps · 169 cells, 3rd',
    ].forEach(expectLabel);
  });

  test('fills the table of Visualise', async () => {
    await scrubTo(285);
    await pressButtons('Back');
    expect(listTableRows()).toEqual(
      SOLVERS.map(
        solver =>
          `${SOLVER_LABELS[solver]}: Visited ${VECTOR.solvers[solver].visitedCount}, Path 52`
      )
    );
  });
});

test.each([
  ['Visualise', [], 1],
  ['Solver Race', ['Solver Race'], 4],
])(
  'at 41 × 41 on Fast the boards of %s do not render through React',
  async (_, buttons, boardCount) => {
    await openVisualise(createMazeSpec({ size: 41, algorithm: 'prim', seed: 1 }), {
      stored: { settings: { speed: 'fast' } },
    });
    await pressButtons(...buttons, 'Play');
    const listElements = () => screen.getAllByTestId('canvas').map(canvas => canvas.props.children);
    const elements = listElements();
    await advanceTime(1000);

    expect(screen.getByTestId('scrubber').props.value).toBe(150);
    expect(listElements().filter((element, index) => element === elements[index])).toHaveLength(
      boardCount
    );
  }
);
