import { fireEvent, screen } from '@testing-library/react-native';

import { ALGORITHMS, createMaze, createMazeSpec } from '@maze';
import { ALGORITHM_LABELS } from '@text/labels';

import { createGameFixture, getShortestMoves, SMALL_SPEC } from '../fixtures/games';
import {
  advanceTime,
  expectHeading,
  expectNoText,
  expectText,
  getButton,
  launchApp,
  openNewMaze,
  pressButtons,
  selectOption,
  typeText,
} from '../support/appDriver';
import { getPreviewedMaze } from '../support/boardPixels';
import { expectPerfectMaze } from '../support/grids';

const SEED_ERROR = 'Use a whole number from 0 to 4294967295';
const GAME_IN_PROGRESS = createGameFixture(SMALL_SPEC, getShortestMoves(SMALL_SPEC).slice(0, 10));

test('starts at 21 × 21 with DFS', async () => {
  await launchApp();
  await pressButtons('New Maze');
  expectText('21 × 21');
  expect(screen.getByRole('radio', { name: 'DFS' })).toBeChecked();
});

test.each([
  [37, 'Increase size', [39, 41, 41]],
  [19, 'Decrease size', [17, 15, 15]],
])(
  'from %i, %s gives the odd sizes %p and stops (acceptance check 2)',
  async (size, button, expectedSizes) => {
    await openNewMaze({ ...SMALL_SPEC, size });
    for (const expectedSize of expectedSizes) {
      await pressButtons(button);
      expectText(`${expectedSize} × ${expectedSize}`);
    }
  }
);

test('Kruskal at 25 with seed 12345 gives the same grid and code twice (acceptance check 3)', async () => {
  await launchApp();
  const mazes = [];
  for (let attempt = 0; attempt < 2; attempt++) {
    await pressButtons('New Maze', 'Increase size', 'Increase size');
    await selectOption('Kruskal');
    await typeText('Seed', '12345');
    await pressButtons('Play', 'Pause', 'Share');
    expectText('M1-25-K-9IX-9');
    mazes.push(getPreviewedMaze(25));
    await pressButtons('Back', 'Quit');
  }
  expect(mazes[1]).toEqual(mazes[0]);
});

test.each([15, 41])(
  'each algorithm shows a perfect maze at size %i (acceptance check 4)',
  async size => {
    await openNewMaze({ ...SMALL_SPEC, size });
    for (const algorithm of ALGORITHMS) {
      await selectOption(ALGORITHM_LABELS[algorithm]);
      expect(getPreviewedMaze(size)).toEqual(createMaze({ size, algorithm, seed: 0 }));
      expectPerfectMaze(getPreviewedMaze(size));
    }
  }
);

test('with a blank seed, Play opens the previewed maze also after Visualise', async () => {
  const { store } = await launchApp();
  await pressButtons('New Maze');
  const previewedMaze = getPreviewedMaze(21);
  await pressButtons('Visualise', 'Back', 'Play');
  expect(createMaze(store.getJson('active').spec)).toEqual(previewedMaze);
});

test('a blank seed is drawn again after a game starts', async () => {
  const { store } = await launchApp();
  await pressButtons('New Maze', 'Play', 'Pause', 'Quit', 'New Maze', 'Play');
  expect(store.getJson('active').spec.seed).not.toBe(store.getJson('history')[0].spec.seed);
});

test('the dice fills the field with the seed of the preview', async () => {
  await openNewMaze(SMALL_SPEC);
  await pressButtons('Random seed');
  const seed = Number(screen.getByLabelText('Seed').props.value);
  expect(seed).not.toBe(SMALL_SPEC.seed);
  expect(getPreviewedMaze(15)).toEqual(createMaze({ ...SMALL_SPEC, seed }));
});

test('an invalid seed shows the error and disables both buttons', async () => {
  await openNewMaze(SMALL_SPEC);
  expectNoText(SEED_ERROR);
  await typeText('Seed', '4294967296');
  expectText(SEED_ERROR);
  expect(getButton('Play')).toBeDisabled();
  expect(getButton('Visualise')).toBeDisabled();
});

test('the spinner shows from 200 ms until the game is saved', async () => {
  const { store } = await openNewMaze(SMALL_SPEC);
  store.writeDelayMs = 500;
  await pressButtons('Play');
  await advanceTime(199);
  expectNoText('Getting your maze ready…');
  await advanceTime(1);
  expectText('Getting your maze ready…');
  await advanceTime(300);
  expectHeading('15 × 15 · Kruskal');
});

test('a double tap starts one game', async () => {
  const { store } = await openNewMaze(SMALL_SPEC);
  store.writeDelayMs = 50;
  await fireEvent.press(getButton('Play'));
  await fireEvent.press(getButton('Play'));
  await advanceTime(500);
  expect(store.writtenKeys).toEqual(['active']);
});

describe('with a game in progress', () => {
  const spec = createMazeSpec({ size: 17, algorithm: 'prim', seed: 5 });
  const options = { stored: { active: GAME_IN_PROGRESS } };

  test('Keep it leaves that game active', async () => {
    const { store } = await openNewMaze(spec, options);
    await pressButtons('Play');
    expectText('Your 15 × 15 game (00:05, 10 steps) will move to History as abandoned.');
    await pressButtons('Keep it');
    expectHeading('New Maze');
    expect(store.writtenKeys).toEqual([]);
  });

  test('Start new abandons that game', async () => {
    const { store } = await openNewMaze(spec, options);
    await pressButtons('Play', 'Start new');
    expect(store.getJson('active').spec).toEqual(spec);
    expect(store.getJson('history')).toMatchObject([
      { id: 'fixture', status: 'abandoned', steps: 10 },
    ]);
  });

  test('visualising leaves that game alone', async () => {
    const { store } = await openNewMaze(spec, options);
    await pressButtons('Visualise', 'Step');
    expect(store.writtenKeys).toEqual([]);
  });
});
