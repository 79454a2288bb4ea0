import { expect } from '@playwright/test';

import { test } from '../appDriver';

test('dragging the scrubber to the middle shows that frame and finishes no run', async ({
  app,
}) => {
  await app.open({ stored: { settings: { defaultSize: 25, defaultAlgorithm: 'prim' } } });
  await app.tapButton('New Maze');
  await app.getLabelled('Seed').fill('12345');
  await app.tapButton('Visualise');
  await app.scrubTo(0.55);
  await expect(app.getLabelled(/^Frame 9\d\/169$/)).toBeVisible();
  await expect(app.getText('Comparison')).toBeHidden();
});
