// Writes screenshots/DEVICE-THEME/STATE.png for every state of every screen.
import { test } from '../appDriver';
import { CAPTURE_SEQUENCES, NOW } from './sequences';
import { installTextScale } from './textScale';

const PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20 } };

const DEVICES = {
  phone: PHONE,
  small: SMALL_PHONE,
  tablet: { width: 1180, height: 820, insets: { top: 24, bottom: 20 }, pixelRatio: 1 },
  'large-text': { ...PHONE, textScale: 2 },
  'small-large-text': { ...SMALL_PHONE, textScale: 2 },
};

/** Longer than every transition. */
const SETTLE_MS = 750;

for (const [deviceName, device] of Object.entries(DEVICES)) {
  for (const colorScheme of ['light', 'dark']) {
    const { width, height, insets, textScale, pixelRatio = 2 } = device;
    const variant = `${deviceName}-${colorScheme}`;

    test.describe(`[${variant}]`, () => {
      test.use({
        viewport: { width, height },
        deviceScaleFactor: pixelRatio,
        colorScheme,
        timezoneId: 'UTC',
      });

      for (const [sequenceName, runSequence] of Object.entries(CAPTURE_SEQUENCES)) {
        test(sequenceName, async ({ app, page }) => {
          await app.session.send('Emulation.setSafeAreaInsetsOverride', { insets });
          await page.clock.setSystemTime(NOW);
          if (textScale) await page.addInitScript(installTextScale, textScale);

          await runSequence(app, async (stateName, settleMs = SETTLE_MS) => {
            await page.waitForTimeout(settleMs);
            await page.screenshot({ path: `screenshots/${variant}/${stateName}.png` });
          });
        });
      }
    });
  }
}
