/**
 * Runs in the page. A browser ignores the phone's font scale, so this multiplies the size of each
 * text as React Native would, up to the `maxFontSizeMultiplier` among its React props.
 */
export function installTextScale(scale) {
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  function scaleTexts() {
    for (const element of document.querySelectorAll('#root [dir=auto]:not([data-scaled])')) {
      element.dataset.scaled = '';
      const factor = Math.min(scale, getMaxScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      if (lineHeight !== 'normal')
        element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }

  new MutationObserver(scaleTexts).observe(document, { childList: true, subtree: true });
}
