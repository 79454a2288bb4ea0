import { getDailySpec } from '@game/daily';

import { createGameFixture, getShortestMoves } from '../fixtures/games';
import {
  advanceTime,
  expectLabel,
  getButton,
  launchApp,
  pressButtons,
  resumeStoredGame,
  swipeMoves,
} from '../support/appDriver';

const TODAY = '2027-01-10';
const CARD_NAME = /^Daily maze/;

const expectCard = text => expect(getButton(CARD_NAME)).toHaveTextContent(text, { exact: false });

/** Finishes the daily maze of `date` and returns to Home. */
async function finishDailyMaze(date, overrides, stored) {
  const spec = getDailySpec(date);
  const moves = getShortestMoves(spec);
  const services = await resumeStoredGame(createGameFixture(spec, moves.slice(0, -1), overrides), {
    stored,
  });
  await swipeMoves(moves.slice(-1));
  await advanceTime(600);
  await pressButtons('Home');
  return services;
}

test("the card starts the maze of today's date", async () => {
  const { store } = await launchApp();
  expectCard('33 × 33 · Kruskal');
  await pressButtons(CARD_NAME);
  expect(store.getJson('active')).toMatchObject({
    spec: { code: 'M1-33-K-C2GIM-K' },
    dailyDate: TODAY,
  });
});

test('the card resumes a daily game in progress', async () => {
  await launchApp();
  await pressButtons(CARD_NAME);
  await swipeMoves(getShortestMoves(getDailySpec(TODAY)).slice(0, 2), 1000);
  await pressButtons('Pause', 'Quit');
  expectCard('In progress · 00:01');
  await pressButtons(CARD_NAME);
  expectLabel('Steps 2');
});

test('Restart keeps the date', async () => {
  const { store } = await launchApp();
  await pressButtons(CARD_NAME, 'Pause', 'Restart');
  expect(store.getJson('active').dailyDate).toBe(TODAY);
});

test('solving shows the time and extends the streak', async () => {
  await finishDailyMaze(
    TODAY,
    { dailyDate: TODAY, elapsedMs: 67_000 },
    { daily: { '2027-01-09': 1 } }
  );
  expectCard('Solved in 01:07');
  expectCard('2 days');
});

test('the same maze does not count unless it was started from the card', async () => {
  const { store } = await finishDailyMaze(TODAY, {});
  expect(store.getJson('daily')).toBeNull();
});

test("a game finished after midnight counts for its card's date", async () => {
  const { store } = await finishDailyMaze('2027-01-09', {
    dailyDate: '2027-01-09',
    elapsedMs: 5000,
  });
  expect(store.getJson('daily')).toEqual({ '2027-01-09': 5000 });
  expectCard('33 × 33 · Kruskal');
});

test('a missed day ends the streak', async () => {
  await launchApp({ stored: { daily: { '2027-01-07': 1, '2027-01-08': 1 } } });
  expect(getButton(CARD_NAME)).not.toHaveTextContent(/\d days?/);
});

test.each([
  ['an ordinary day', '2027-01-10T23:59:58-05:00', '33 × 33 · Kruskal', '17 × 17 · Division'],
  ['a day of 23 hours', '2027-03-14T23:59:58-04:00', '33 × 33 · Kruskal', '17 × 17 · Division'],
  ['a day of 25 hours', '2027-11-07T23:59:58-05:00', '33 × 33 · Division', '17 × 17 · DFS'],
])('the open card rolls over at midnight of %s', async (_, timestamp, textBefore, textAfter) => {
  jest.setSystemTime(new Date(timestamp));
  await launchApp();
  await advanceTime(1999);
  expectCard(textBefore);
  await advanceTime(1);
  expectCard(textAfter);
});
