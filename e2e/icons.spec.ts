// Renders the app icons and the splash image in assets/ from the logo.
import { expect, test } from '@playwright/test';

import { createLogoSvg } from '@styles/logo';

const IMAGES = [
  ['icon', 1024, createLogoSvg({ tileRadius: 0 })],
  ['splash', 448, createLogoSvg()],
  // Android masks an adaptive icon to its central two thirds.
  ['adaptive-foreground', 432, createLogoSvg({ tileRadius: null, markScale: 0.66 })],
  ['adaptive-background', 432, createLogoSvg({ tileRadius: 0, markScale: 0 })],
];

test.use({ isMobile: false });

for (const [name, width, svg] of IMAGES) {
  test(`renders ${name}.png`, async ({ page }) => {
    await page.setViewportSize({ width, height: width });
    await page.setContent(`<body style="margin: 0">${svg}</body>`);
    expect(await page.locator('svg').boundingBox()).toMatchObject({ width, height: width });
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  });
}
