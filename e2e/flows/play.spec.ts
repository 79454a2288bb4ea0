import { expect } from '@playwright/test';

import { createMazeSpec } from '@maze';
import { formatTime } from '@text/format';

import { createGameFixture, getShortestMoves, SMALL_SPEC } from '../../test/fixtures/games';
import { test } from '../appDriver';

async function openSmallGame(app, settings = {}) {
  await app.open({ stored: { active: createGameFixture(SMALL_SPEC, ''), settings } });
  await app.tapButton(/^Resume/);
  await app.page.getByTestId('board').waitFor();
}

test('a 41 × 41 maze is played to the exit by swipes, across a reload', async ({ app, page }) => {
  const moves = getShortestMoves(createMazeSpec({ size: 41, algorithm: 'prim', seed: 4294967295 }));
  await app.open({ stored: { settings: { defaultSize: 41, defaultAlgorithm: 'prim' } } });
  await app.tapButton('New Maze');
  await app.getLabelled('Seed').fill('4294967295');
  await app.tapButton('Play');
  await app.swipeMoves(moves.slice(0, 29));
  await expect(app.getLabelled('Time 00:00')).toBeHidden();
  await app.swipeMoves(moves[29]);
  await expect(app.getLabelled('Steps 30')).toBeVisible();
  const boardLabel = await page.getByTestId('board').getAttribute('aria-label');

  await page.reload();
  const { elapsedMs } = await app.getStored('active');
  expect(elapsedMs).toBeGreaterThanOrEqual(1000);
  await app.tapButton(`Resume, 41 × 41 · Prim, ${formatTime(elapsedMs)} · 30 steps`);
  await expect(app.getLabelled(boardLabel)).toBeVisible();
  await expect(app.getLabelled('Steps 30')).toBeVisible();
  expect(await app.getLabelled(/^Time \d/).getAttribute('aria-label')).not.toBe('Time 00:00');

  await app.swipeMoves(moves.slice(30));
  await expect(app.getLabelled('Efficiency 100%')).toBeVisible();
  expect(await app.getStored('history')).toMatchObject([{ status: 'completed', moves }]);
});

test('holding a swipe follows the corridor to the junction', async ({ app }) => {
  await openSmallGame(app);
  await app.dragInDirection('D');
  await expect(app.getLabelled('Steps 6')).toBeVisible();
  await app.liftTouch();
  expect((await app.getStored('active')).moves).toBe('DDRRRR');
});

test('holding an arrow button follows the corridor to the junction', async ({ app }) => {
  await openSmallGame(app, { arrowButtons: true });
  const { x, y } = await app.getButton('Move down').boundingBox();
  await app.dragTouch({ x: x + 30, y: y + 20 }, 0, 0, 0);
  await expect(app.getLabelled('Steps 6')).toBeVisible();
  await app.liftTouch();
  expect((await app.getStored('active')).moves).toBe('DDRRRR');
});

test('a swipe that starts on the Hint button moves and gives no hint', async ({ app }) => {
  await openSmallGame(app);
  const { x, y } = await app.getButton('Hint').boundingBox();
  await app.dragTouch({ x: x + 100, y: y + 4 }, 0, 44);
  await app.liftTouch();
  await expect(app.getLabelled('Steps 1')).toBeVisible();
  await expect(app.getLabelled('Hints 0')).toBeVisible();
});
