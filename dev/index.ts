import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense } from 'react';

declare global {
  /** Set by public/index.html. Undefined on a phone, where Skia is native. */
  var canvasKitReady: Promise<void> | undefined;
}

// Skia reads CanvasKit when it is imported, so the app is imported after that has loaded.
const DevApp = lazy(async () => {
  await globalThis.canvasKitReady;
  const { createDevApp } = await import('./createDevApp');
  return { default: await createDevApp() };
});

registerRootComponent(() => createElement(Suspense, null, createElement(DevApp)));
