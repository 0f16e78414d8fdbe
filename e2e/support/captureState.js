import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';
import { findAxeViolations, findSmallTargets } from './accessibility.js';
import { setColorScheme } from './colorScheme.js';
import { setFontScale } from './largeText.js';
import { writeContactSheet } from './writeContactSheet.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../artifacts/screenshots', import.meta.url));
const SMALL_PHONE = { width: 320, height: 568 };
const MEDIUM_PHONE = { width: 390, height: 844 };
const LARGE_PHONE = { width: 430, height: 932 };
const LARGE_FONT_SCALE = 2;

/** Waits for fonts and images, and for the renders that follow a change of size or color scheme. */
async function waitForStableLayout(page) {
  await page.evaluate(async () => {
    const stableFrameCount = 3;
    // A spinner or a live value never stops changing.
    const maxFrameCount = 30;
    await document.fonts.ready;
    // The safe area is measured again at the end of a CSS transition.
    const transitions = document
      .getAnimations()
      .filter((animation) => animation.transitionProperty);
    await Promise.allSettled(transitions.map((transition) => transition.finished));
    await Promise.allSettled([...document.images].map((image) => image.decode()));

    let previousHtml;
    let unchangedCount = 0;
    for (let frame = 0; frame < maxFrameCount && unchangedCount < stableFrameCount; frame += 1) {
      await new Promise(requestAnimationFrame);
      const html = document.body.innerHTML;
      unchangedCount = html === previousHtml ? unchangedCount + 1 : 0;
      previousHtml = html;
    }
  });
}

async function takeScreenshot(page, stateName, variantName) {
  await waitForStableLayout(page);
  const png = await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, stateName, `${variantName}.png`),
    style: '#preview-note { display: none; }',
  });
  return { png, ...page.viewportSize() };
}

/** Screenshots the end of whatever scrolls, and restores the scroll positions. */
async function takeScrolledScreenshot(page, stateName, variantName) {
  const scrollPositions = await page.evaluateHandle(() =>
    [...document.querySelectorAll('div')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => ({ element, top: element.scrollTop })),
  );
  await scrollPositions.evaluate((positions) =>
    positions.forEach(({ element }) => {
      element.scrollTop = element.scrollHeight;
    }),
  );
  const screenshot = await takeScreenshot(page, stateName, variantName);
  await scrollPositions.evaluate((positions) =>
    positions.forEach(({ element, top }) => {
      element.scrollTop = top;
    }),
  );
  return screenshot;
}

/** Returns the light screenshot at 200% text, and the dark one scrolled to the end. */
async function takeSmallPhoneLargeTextScreenshots(page, stateName) {
  await page.setViewportSize(SMALL_PHONE);
  await setColorScheme(page, 'light');
  await waitForStableLayout(page);
  await setFontScale(page, LARGE_FONT_SCALE);
  const light = await takeScreenshot(page, stateName, 'light-320-large-text');
  await setColorScheme(page, 'dark');
  const dark = await takeScrolledScreenshot(page, stateName, 'dark-320-large-text-scrolled');
  await setFontScale(page, 1);
  return { light, dark };
}

/**
 * Captures the current state into artifacts/screenshots/<stateName>/, and joins the pictures in
 * <stateName>.png. First row: light at 320, 390 and 430 points, then 200% text at 390 and 320.
 * Second row: dark at the same three widths, then scrolled to the end at 390, and at 320 with 200%
 * text. Axe violations and small targets fail the test at its end.
 */
export async function captureState(page, stateName) {
  const rows = { light: [], dark: [] };
  const problems = [];
  const initialSize = page.viewportSize();

  for (const size of [SMALL_PHONE, MEDIUM_PHONE, LARGE_PHONE]) {
    await page.setViewportSize(size);
    for (const colorScheme of ['dark', 'light']) {
      await setColorScheme(page, colorScheme);
      rows[colorScheme].push(await takeScreenshot(page, stateName, `${colorScheme}-${size.width}`));
      if (size === LARGE_PHONE) {
        const ruleIds = colorScheme === 'dark' ? ['color-contrast'] : undefined;
        problems.push(...(await findAxeViolations(page, ruleIds)));
      }
    }
    problems.push(...(await findSmallTargets(page)));
  }

  await page.setViewportSize(MEDIUM_PHONE);
  await setFontScale(page, LARGE_FONT_SCALE);
  rows.light.push(await takeScreenshot(page, stateName, 'light-390-large-text'));
  await setFontScale(page, 1);
  await setColorScheme(page, 'dark');
  rows.dark.push(await takeScrolledScreenshot(page, stateName, 'dark-390-scrolled'));

  const { light, dark } = await takeSmallPhoneLargeTextScreenshots(page, stateName);
  rows.light.push(light);
  rows.dark.push(dark);
  await setColorScheme(page, 'light');
  await page.setViewportSize(initialSize);

  await writeContactSheet([rows.light, rows.dark], path.join(OUTPUT_DIRECTORY, `${stateName}.png`));
  expect.soft([...new Set(problems)], `accessibility of "${stateName}"`).toEqual([]);
}

/** Waits for `text`, a string or a RegExp, scrolls it into view and captures the state. */
export async function captureStateAtText(page, stateName, text) {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  await captureState(page, stateName);
}
