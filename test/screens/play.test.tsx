import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createMaze, findShortestPath } from '@maze';
import { THEMES } from '@styles/themes';

import { createMemoryStore } from '../fakes/memoryStore';
import { createGameFixture, getShortestMoves, SMALL_SPEC } from '../fixtures/games';
import {
  advanceTime,
  emitAppState,
  expectHeading,
  expectLabel,
  expectNoText,
  expectText,
  getButton,
  launchApp,
  pressAndroidBack,
  pressButtons,
  relaunchApp,
  resumeStoredGame,
  setWindowSize,
  startNewGame,
  swipeMoves,
} from '../support/appDriver';
import { drawBoard } from '../support/boardPixels';
import { sortCells } from '../support/grids';

const MOVES = getShortestMoves(SMALL_SPEC);
const PATH = findShortestPath(createMaze(SMALL_SPEC));
const COLORS = THEMES.light.board;

const findCells = async color => (await drawBoard(15)).findCells(color);

describe('a swipe into a wall', () => {
  test('buzzes, and neither counts nor starts the timer (acceptance check 5)', async () => {
    const { haptics } = await startNewGame();
    await swipeMoves('U');
    await advanceTime(1500);
    expectLabel('Steps 0');
    expectLabel('Time 00:00');
    expect(haptics.effects).toEqual(['collision']);
  });

  test('bumps the character towards the wall and back', async () => {
    await startNewGame();
    const getColorAbovePlayer = async () => (await drawBoard(15)).getColor(PATH[0], 0, -0.7);
    await swipeMoves('U');
    await advanceTime(66);
    expect(await getColorAbovePlayer()).toBe(COLORS.player);
    await advanceTime(300);
    expect(await getColorAbovePlayer()).not.toBe(COLORS.player);
  });
});

test('the board draws the character at the end of its path', async () => {
  await startNewGame();
  await swipeMoves(MOVES.slice(0, 6));
  await advanceTime(200);
  expect(await findCells(COLORS.player)).toEqual([PATH[6]]);
  expect(await findCells(COLORS.path)).toEqual(sortCells(PATH.slice(1, 6)));
});

test('reaching the exit shows Result and adds a completed game to History (acceptance check 6)', async () => {
  const { haptics } = await startNewGame();
  await swipeMoves(MOVES, 100);
  await advanceTime(600);

  expect(haptics.effects).toEqual(['success']);
  ['Time 00:03', 'Steps 32', 'Optimal 32', 'Efficiency 100%', 'Hints 0'].forEach(expectLabel);
  await pressButtons('Home', 'History');
  expect(getButton(/^15 × 15 · Kruskal, Completed, 00:03 · 32 steps · 0 hints/)).toBeOnTheScreen();
});

test('during the celebration the game is already saved and swipes do nothing', async () => {
  const { store, haptics } = await resumeStoredGame(
    createGameFixture(SMALL_SPEC, MOVES.slice(0, -1))
  );
  await swipeMoves(MOVES.slice(-1) + 'LUD');
  await advanceTime(599);
  expectHeading('15 × 15 · Kruskal');
  expect(store.getJson('history')).toMatchObject([{ status: 'completed', moves: MOVES }]);
  expect(haptics.effects).toEqual(['success']);
});

describe('a hint', () => {
  test('highlights five path cells and ignores a second tap within 2 s (acceptance check 7)', async () => {
    const { store } = await startNewGame();
    await pressButtons('Hint');
    await advanceTime(1999);
    await pressButtons('Hint');
    expect(await findCells(COLORS.hint)).toEqual(sortCells(PATH.slice(1, 6)));
    expectLabel('Hints 1');
    expect(store.getJson('active').hintsUsed).toBe(1);
  });

  test('does not return after fading when the device rotates', async () => {
    await startNewGame();
    await pressButtons('Hint');
    await advanceTime(3500);
    await act(() => setWindowSize(1180, 820));
    await advanceTime(0);
    expect(await findCells(COLORS.hint)).toEqual([]);
  });

  test('is available again after 2 s, and does not start the timer', async () => {
    await startNewGame();
    await pressButtons('Hint');
    await advanceTime(2000);
    await pressButtons('Hint');
    expectLabel('Hints 2');
    expectLabel('Time 00:00');
  });

  test.each([false, true])(
    'stays for 3 s and then fades (Reduce Motion: %p)',
    async isMotionReduced => {
      await startNewGame(SMALL_SPEC, { isMotionReduced });
      await pressButtons('Hint');
      await advanceTime(2900);
      expect(await findCells(COLORS.hint)).toHaveLength(5);
      await advanceTime(600);
      expect((await drawBoard(15)).getColor(PATH[3])).toBeNull();
    }
  );
});

test('after a kill, resuming restores position, steps and time (acceptance check 11)', async () => {
  const services = await startNewGame();
  await swipeMoves(MOVES.slice(0, 10), 500);
  await relaunchApp(services);
  await pressButtons('Resume, 15 × 15 · Kruskal, 00:04 · 10 steps');

  expectLabel('Steps 10');
  expectLabel('Time 00:04');
  expect(await findCells(COLORS.player)).toEqual([PATH[10]]);
});

test('the timer ignores a change of the calendar time', async () => {
  await startNewGame();
  await swipeMoves(MOVES[0]);
  jest.setSystemTime(Date.now() + 3_600_000);
  await advanceTime(2000);
  expectLabel('Time 00:02');
});

describe('Pause', () => {
  const triggers = [
    ['the Pause button', () => pressButtons('Pause')],
    ['the background state', () => emitAppState('change', 'background')],
    ...Platform.select({
      ios: [['the inactive state', () => emitAppState('change', 'inactive')]],
      android: [
        ['the notification shade', () => emitAppState('blur')],
        ['Back', pressAndroidBack],
      ],
    }),
  ];

  test.each(triggers)('opens on %s and saves the time', async (_, triggerPause) => {
    const { store } = await startNewGame();
    await swipeMoves(MOVES[0]);
    await advanceTime(1234);
    await triggerPause();
    await advanceTime(1000);
    expectHeading('Paused');
    expect(store.getJson('active').elapsedMs).toBe(1234);
  });

  test('hides the maze and ignores swipes', async () => {
    const { store } = await startNewGame();
    await pressButtons('Pause');
    await swipeMoves(MOVES[0]);
    expect(screen.getByTestId('canvas', { includeHiddenElements: true })).toHaveStyle({
      opacity: 0,
    });
    expect(store.getJson('active').steps).toBe(0);
  });

  test.each([
    ['the menu', ['Resume']],
    ['Home', ['Quit', /^Resume/]],
  ])('stops the timer until a resume from %s', async (_, buttons) => {
    await startNewGame();
    await swipeMoves(MOVES[0]);
    await advanceTime(1000);
    await pressButtons('Pause');
    await advanceTime(5000);
    await pressButtons(...buttons);
    await advanceTime(1000);
    expectLabel('Time 00:02');
  });

  test('Restart abandons the game and starts the same maze without asking', async () => {
    const { store } = await startNewGame();
    await swipeMoves(MOVES.slice(0, 3));
    await pressButtons('Pause', 'Restart');
    await swipeMoves(MOVES[0]);
    expectLabel('Steps 1');
    expect(store.getJson('active').spec).toEqual(SMALL_SPEC);
    expect(store.getJson('history')).toMatchObject([{ status: 'abandoned', steps: 3 }]);
  });

  test('Share shows the code and returns to the paused game', async () => {
    await startNewGame();
    await pressButtons('Pause', 'Share');
    expectText(SMALL_SPEC.code);
    await pressButtons('Back');
    expectHeading('Paused');
  });
});

test('with every save failing, the game can be finished and the message shows once', async () => {
  const store = createMemoryStore({ settings: { defaultSize: 15, defaultAlgorithm: 'kruskal' } });
  store.shouldFailWrite = () => true;
  const { screenReader } = await startNewGame(SMALL_SPEC, { store });
  expectText("Couldn't save history");

  await swipeMoves(MOVES, 150);
  await advanceTime(600);
  expectHeading(/^Maze solved/);
  expectNoText("Couldn't save history");
  expect(screenReader.announcements.filter(text => text === "Couldn't save history")).toHaveLength(
    1
  );
});

test('a failing vibrator does not disturb the game', async () => {
  await startNewGame(SMALL_SPEC, {
    haptics: { playEffect: () => Promise.reject(new Error('no vibrator')) },
  });
  await swipeMoves('U' + MOVES[0]);
  expectLabel('Steps 1');
});

test('a render error shows a screen that leads back to Home with the game intact', async () => {
  const createSeed = () => {
    throw new Error('createSeed failed');
  };
  await launchApp({
    stored: { active: createGameFixture(SMALL_SPEC, MOVES[0]) },
    random: { createSeed },
  });
  await pressButtons('New Maze');
  expectHeading('We hit a dead end');
  // React reports each error that a boundary catches.
  console.error.mockClear();

  await pressButtons('Back to Home', /^Resume/);
  expectLabel('Steps 1');
});
