import { expect } from '@playwright/test';

import { createHistoryFixture } from '../../test/fixtures/games';
import { test } from '../appDriver';

const ROW_NAME = /^15 × 15/;

async function swipeFirstRow(app, deltaX) {
  const { x, y, width } = await app.getButton(ROW_NAME).first().boundingBox();
  await app.dragTouch({ x: x + width / 2 - deltaX / 2, y: y + 30 }, deltaX, 0, 8);
  await app.liftTouch();
}

test.beforeEach(async ({ app }) => {
  await app.open({ stored: { history: createHistoryFixture(2) } });
  await app.tapButton('History');
});

test('a row that is swiped left is gone after a reload', async ({ app, page }) => {
  await swipeFirstRow(app, -220);
  await expect(app.getButton('Undo')).toBeVisible();
  await expect(app.getButton('Undo')).toBeHidden();
  await page.reload();
  await app.tapButton('History');
  await expect(app.getButton(ROW_NAME)).toHaveText([/01:01/]);
});

test('Undo puts a swiped row back, closed', async ({ app }) => {
  const expectedBox = await app.getButton(ROW_NAME).first().boundingBox();
  await swipeFirstRow(app, -220);
  await app.tapButton('Undo');
  await expect(app.getButton(ROW_NAME)).toHaveText([/01:00/, /01:01/]);
  expect(await app.getButton(ROW_NAME).first().boundingBox()).toEqual(expectedBox);
});
