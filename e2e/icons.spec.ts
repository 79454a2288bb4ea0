// Renders the app icons and the splash image in assets/ from the logo.
import { expect, test } from '@playwright/test';

import { createLogoSvg } from '@styles/logo';

const IMAGE_WIDTH = 1024;

const IMAGES = {
  icon: createLogoSvg({ tileRadius: 0 }),
  splash: createLogoSvg(),
  // Android masks an adaptive icon to its central two thirds.
  'adaptive-foreground': createLogoSvg({ tileRadius: null, markScale: 0.66 }),
  'adaptive-background': createLogoSvg({ tileRadius: 0, markScale: 0 }),
};

test.use({ viewport: { width: IMAGE_WIDTH, height: IMAGE_WIDTH }, isMobile: false });

for (const [name, svg] of Object.entries(IMAGES)) {
  test(`renders ${name}.png`, async ({ page }) => {
    await page.setContent(`<body style="margin: 0">${svg}</body>`);
    expect(await page.locator('svg').boundingBox()).toMatchObject({
      width: IMAGE_WIDTH,
      height: IMAGE_WIDTH,
    });
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  });
}
