/**
 * Emulates the system's font scale, which react-native-web ignores. Runs in the page.
 * The scale of each text element is capped by its `maxFontSizeMultiplier`, read from React's fiber tree.
 */
function applyFontScale(fontScale) {
  function getElementScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(maxFontSizeMultiplier, fontScale);
    }
    return fontScale;
  }

  document.querySelector('#font-scale')?.remove();
  if (fontScale === 1) return;
  const rules = [...document.querySelectorAll('[dir], input, textarea')].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getElementScale(element);
    element.dataset.textIndex = `${performance.now()}-${index}`;
    return `[data-text-index="${element.dataset.textIndex}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  const styleElement = Object.assign(document.createElement('style'), { id: 'font-scale' });
  styleElement.textContent = rules.join('\n');
  document.head.append(styleElement);
}

export async function setFontScale(page, fontScale) {
  await page.evaluate(applyFontScale, fontScale);
}
