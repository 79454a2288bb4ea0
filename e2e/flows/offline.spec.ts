import { expect } from '@playwright/test';

import { test } from '../appDriver';

test("no request leaves the page's origin on any screen", async ({ app, baseURL }) => {
  await app.open({ scenario: 'sample' });
  for (const name of [
    ...['Settings', 'How to play', 'Skip', 'Back', 'Import Code', 'Back'],
    ...['History', /^25 × 25/, 'Share', 'Back', 'Back', 'Back'],
    ...['New Maze', 'Watch it being built', 'Visualise this maze', 'Solver Race', 'Back'],
    ...['Play this maze', 'Start new', 'Hint'],
  ]) {
    await app.tapButton(name);
  }
  expect([...new Set(app.requestedUrls.map(url => new URL(url).origin))]).toEqual([baseURL]);
});
