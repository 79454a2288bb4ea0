import { expect } from '@playwright/test';

import { test } from '../appDriver';

// The same calendar date, 46 hours apart.
for (const [timezoneId, timestamp] of [
  ['Pacific/Auckland', '2027-01-10T00:30:00+13:00'],
  ['Pacific/Honolulu', '2027-01-10T23:30:00-10:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('gets the maze of its local date', async ({ app, page }) => {
      await page.clock.setSystemTime(new Date(timestamp));
      await app.open();
      await app.tapButton(/^Daily maze, Sunday, Jan 10/);
      await expect
        .poll(async () => (await app.getStored('active'))?.spec.code)
        .toBe('M1-33-K-C2GIM-K');
    });
  });
}
