/** Runs in the page. Scales every text as a phone does, honoring the props that limit scaling. */
function scaleText(fontScale) {
  // react-native-web drops both props from the DOM, so they are read from React's tree.
  function getTextScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return Math.min(fontScale, maxFontSizeMultiplier ?? 1);
      }
    }
    return fontScale;
  }

  const elements = document.body.querySelectorAll('[dir], input, textarea, span');
  const rules = [...elements].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getTextScale(element);
    const scaledLineHeight =
      lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`;
    element.dataset.textIndex = index;
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important; line-height: ${scaledLineHeight} !important; }`;
  });
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(rules.join('\n'));
  document.adoptedStyleSheets = [styleSheet];
}

/** Imitates the system's text size setting for what is on the screen now. 1 restores it. */
export async function setFontScale(page, fontScale) {
  await page.evaluate(async (scale) => {
    document.adoptedStyleSheets = [];
    window.kenletDev.setFontScale(scale);
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  }, fontScale);
  if (fontScale !== 1) {
    await page.evaluate(scaleText, fontScale);
  }
}
