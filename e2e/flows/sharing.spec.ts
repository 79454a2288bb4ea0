import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { createMazeSpec } from '@maze';

import { createGameFixture } from '../../test/fixtures/games';
import { test } from '../appDriver';

const SPEC = createMazeSpec({ size: 41, algorithm: 'division', seed: 4294967295 });
const RECORD = { code: SPEC.code, bestMs: 67_000, bestSteps: 120 };

test.use({ viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 });

for (const [theme, record, expectedLink] of [
  ['light', null, 'mazeline://import/M1-41-R-1Z141Z3-A'],
  ['dark', RECORD, 'mazeline://import/M1-41-R-1Z141Z3-A?timeMs=67000'],
]) {
  test(`the QR code in a ${theme} screenshot decodes to ${expectedLink}`, async ({ app, page }) => {
    await app.open({
      stored: {
        active: createGameFixture(SPEC, ''),
        settings: { theme },
        [`best:${SPEC.code}`]: record,
      },
    });
    for (const name of [/^Resume/, 'Pause', 'Share']) await app.tapButton(name);

    await expect(async () => {
      const { data, width, height } = PNG.sync.read(await page.screenshot());
      expect(jsQR(new Uint8ClampedArray(data), width, height)?.data).toBe(expectedLink);
    }).toPass({ timeout: 15_000 });
  });
}
