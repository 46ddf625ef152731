/**
 * Runs in the page. Applies a system text size as a phone does, which react-native-web cannot:
 * each text grows by `fontScale`, up to its own `maxFontSizeMultiplier`.
 */
export const scaleText = (fontScale) => {
  const findMaxScale = (element) => {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey]?.return;
    while (fiber && typeof fiber.type !== 'string') {
      const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (maxScale) return maxScale;
      fiber = fiber.return;
    }
    return 1;
  };

  const scaledFontSizes = new WeakMap();
  const scaleElement = (element) => {
    const { style } = element;
    if (!style.fontSize || scaledFontSizes.get(element) === style.fontSize) return;
    const scale = Math.min(fontScale, findMaxScale(element));
    style.fontSize = `${parseFloat(style.fontSize) * scale}px`;
    if (style.lineHeight) style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`;
    scaledFontSizes.set(element, style.fontSize);
  };

  new MutationObserver(() => document.querySelectorAll('[dir=auto]').forEach(scaleElement)).observe(
    document,
    { childList: true, subtree: true },
  );
};
