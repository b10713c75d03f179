/**
 * Scales the visible text as a phone does; react-native-web ignores the font scale. Runs in the page.
 * The scale of each text element is capped by its `maxFontSizeMultiplier`, read from React's fiber tree.
 */
function applyTextScale(fontScale) {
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

/** Removes the scale of `scaleText`, and sets the `fontScale` that the app reads after the next resize. */
export async function setRootFontScale(page, fontScale) {
  await page.evaluate((scale) => {
    document.querySelector('#font-scale')?.remove();
    document.documentElement.style.fontSize = `${scale * 100}%`;
  }, fontScale);
}

export async function scaleText(page, fontScale) {
  await page.evaluate(applyTextScale, fontScale);
}
