import { fireEvent, screen } from '@testing-library/react-native';

import { createMaze, findShortestPath } from '@maze';
import { THEMES } from '@styles/themes';

import { createGameFixture, createHistoryFixture, SMALL_SPEC } from '../fixtures/games';
import {
  advanceTime,
  expectHeading,
  expectNoText,
  expectText,
  getButton,
  launchApp,
  pressButtons,
  queryButton,
  relaunchApp,
  scrubTo,
  selectOption,
} from '../support/appDriver';
import { drawBoard } from '../support/boardPixels';

const ROW_NAME = /^15 × 15 · Kruskal, /;
const HISTORY = createHistoryFixture(3);
const ABANDONED_GAME = createGameFixture(SMALL_SPEC, 'DDRR', {
  status: 'abandoned',
  source: 'imported',
  hintsUsed: 1,
});
const PATH = findShortestPath(createMaze(SMALL_SPEC));

async function openHistory(history, stored = {}) {
  const services = await launchApp({ stored: { history, ...stored } });
  await pressButtons('History');
  return services;
}

async function openReplay(game) {
  const services = await openHistory([game]);
  await pressButtons(ROW_NAME);
  return services;
}

const listRows = () => screen.queryAllByRole('button', { name: ROW_NAME });
const listRowTimes = () =>
  screen.queryAllByText(/ steps · /).map(text => text.children.join('').slice(0, 5));
const findPlayerCells = async () => (await drawBoard(15)).findCells(THEMES.light.board.player);

async function swipeRowAway(rowIndex) {
  await fireEvent(listRows()[rowIndex], 'swipeableOpen');
  await advanceTime(0);
}

test('a fresh install shows "No games yet" and a New Maze button (acceptance check 1)', async () => {
  await launchApp();
  await pressButtons('History');
  expectText('No games yet');
  await pressButtons('New Maze');
  expectHeading('New Maze');
});

test('a game replays to the exit, and is gone after a swipe and a restart (acceptance check 12)', async () => {
  const services = await openReplay(HISTORY[0]);
  await pressButtons('Play');
  await advanceTime(1140);
  expect(await findPlayerCells()).toEqual([PATH[6]]);
  await advanceTime(4500);
  expect(await findPlayerCells()).toEqual([PATH.at(-1)]);

  await pressButtons('Back');
  await swipeRowAway(0);
  await advanceTime(5000);
  await relaunchApp(services);
  await pressButtons('History');
  expectText('No games yet');
});

test('a row shows size, algorithm, status, time, steps, hints, date and source', async () => {
  await openHistory([ABANDONED_GAME]);
  ['15 × 15 · Kruskal', 'Abandoned', '00:02 · 4 steps · 1 hint', /Jan.*20.* · Imported$/].forEach(
    text => expect(listRows()[0]).toHaveTextContent(text, { exact: false })
  );
});

test('the active game is not listed', async () => {
  await openHistory([], { active: createGameFixture(SMALL_SPEC, 'DD') });
  expectText('No games yet');
});

test('corrupt entries are skipped and the rest are shown', async () => {
  await openHistory([
    null,
    HISTORY[0],
    'text',
    { ...HISTORY[1], startedAt: 'yesterday' },
    HISTORY[0],
    HISTORY[2],
  ]);
  expect(listRowTimes()).toEqual(['01:00', '01:02']);
});

test('only a window of 200 games is rendered', async () => {
  await openHistory(createHistoryFixture(200));
  expect(listRows()).toHaveLength(8);
});

test.each([
  ['All', ['01:00', '00:02']],
  ['Completed', ['01:00']],
  ['Abandoned', ['00:02']],
])('the filter %s lists its games', async (filter, expectedTimes) => {
  await openHistory([HISTORY[0], ABANDONED_GAME]);
  await selectOption(filter);
  expect(listRowTimes()).toEqual(expectedTimes);
});

test.each([
  ['Completed', ABANDONED_GAME, 'No completed games'],
  ['Abandoned', HISTORY[0], 'No abandoned games'],
])('the empty filter %s has its own text', async (filter, game, text) => {
  await openHistory([game]);
  await selectOption(filter);
  expectText(text);
});

describe('deleting', () => {
  test('is saved at once', async () => {
    const { store } = await openHistory(HISTORY);
    await swipeRowAway(1);
    expect(store.getJson('history')).toEqual([HISTORY[0], HISTORY[2]]);
  });

  test('is offered to screen readers as an action', async () => {
    const { screenReader } = await openHistory(HISTORY);
    await fireEvent(listRows()[0], 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    expect(listRowTimes()).toEqual(['01:01', '01:02']);
    expect(screenReader.announcements).toEqual(['Game deleted. Undo is available.']);
  });

  test('two games in quick succession is undone as one, in date order', async () => {
    const { store } = await openHistory(HISTORY);
    await swipeRowAway(0);
    await advanceTime(4000);
    await swipeRowAway(1);
    await advanceTime(4000);
    expectText('2 games deleted');
    await pressButtons('Undo');
    expect(store.getJson('history')).toEqual(HISTORY);
    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });

  test('can be undone for 5 s only', async () => {
    await openHistory(HISTORY);
    await swipeRowAway(0);
    await advanceTime(4999);
    expect(getButton('Undo')).toBeOnTheScreen();
    await advanceTime(1);
    await swipeRowAway(0);
    await pressButtons('Undo');
    expect(listRowTimes()).toEqual(['01:01', '01:02']);
  });

  test('keeps Undo on screen when the save fails, and reports the failure afterwards', async () => {
    const { store } = await openHistory(HISTORY);
    store.shouldFailWrite = () => true;
    await swipeRowAway(0);
    expectNoText("Couldn't save history");
    await pressButtons('Undo');
    expectText("Couldn't save history");
  });
});

describe('Clear all', () => {
  test('changes nothing when cancelled', async () => {
    await openHistory(HISTORY);
    await pressButtons('Clear all', 'Cancel');
    expect(listRows()).toHaveLength(3);
  });

  test('deletes the games and keeps the best records and the streak', async () => {
    const records = {
      daily: { '2027-01-10': 1 },
      [`best:${SMALL_SPEC.code}`]: { code: SMALL_SPEC.code, bestMs: 1, bestSteps: 32 },
    };
    const { store } = await openHistory(HISTORY, records);
    await pressButtons('Clear all');
    expectText(/best records and daily streak are kept/);
    await pressButtons('Clear all');
    expect(
      Object.fromEntries([...store.values.keys()].map(key => [key, store.getJson(key)]))
    ).toEqual({ history: [], ...records });
  });
});

describe('Replay', () => {
  test.each([
    ['1×', 6],
    ['2×', 12],
    ['4×', 24],
  ])('at %s plays %i moves a second', async (speed, moveCount) => {
    await openReplay(HISTORY[0]);
    await selectOption(speed);
    await pressButtons('Play');
    await advanceTime(1000);
    expectText(`Move ${moveCount} of 32`);
  });

  test('follows the scrubber', async () => {
    await openReplay(HISTORY[0]);
    await scrubTo(20);
    await advanceTime(200);
    expect(await findPlayerCells()).toEqual([PATH[20]]);
  });

  test('shows an abandoned game as far as it went', async () => {
    await openReplay(ABANDONED_GAME);
    await pressButtons('Play');
    await advanceTime(1000);
    expect(await findPlayerCells()).toEqual([PATH[4]]);
  });

  test.each([
    ['No moves to replay', createGameFixture(SMALL_SPEC, '', { status: 'abandoned' })],
    ["Can't replay this game", { ...HISTORY[0], moves: 'U'.repeat(32) }],
  ])('says %p and still offers Play again', async (text, game) => {
    const { store } = await openReplay(game);
    expectText(text);
    await pressButtons('Play again');
    expect(store.getJson('active').spec).toEqual(SMALL_SPEC);
  });

  test('shares the maze', async () => {
    await openReplay(HISTORY[0]);
    await pressButtons('Share');
    expectText(SMALL_SPEC.code);
  });
});
