import { readFileSync } from 'node:fs';
import { captureState, expect, openApp, pressButton, test } from '../support/index.js';

function readProjectFile(path) {
  return readFileSync(new URL(`../../${path}`, import.meta.url));
}

/** The system draws the splash, so it is composed here from the values in app.json. */
function createSplashHtml() {
  const { plugins } = JSON.parse(readProjectFile('app.json')).expo;
  const [, splash] = plugins.find(([name]) => name === 'expo-splash-screen');
  const imageUrl = `data:image/png;base64,${readProjectFile(splash.image).toString('base64')}`;
  const background = `light-dark(${splash.backgroundColor}, ${splash.dark.backgroundColor})`;
  return `
    <div style="position: fixed; inset: 0; display: grid; place-items: center; background: ${background}">
      <img alt="Kenlet" src="${imageUrl}" width="${splash.imageWidth}">
    </div>`;
}

test('splash', async ({ page }) => {
  await openApp(page);
  await page.evaluate((html) => {
    document.getElementById('root').style.display = 'none';
    document.body.insertAdjacentHTML('beforeend', html);
  }, createSplashHtml());
  await captureState(page, 'app-splash');
});

test('crash screen', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    // React and the crash reporter both log the error that this test causes.
    console.error = () => {};
    window.kenletDev.services.Camera = () => {
      throw new Error('Camera failed to render');
    };
  });
  await pressButton(page, 'Food');
  await expect(page.getByRole('heading', { name: 'Kenlet hit a problem' })).toBeVisible();
  await captureState(page, 'app-crash');
});

test('unknown route', async ({ page }) => {
  await openApp(page, '/no/such/page');
  await captureState(page, 'app-unknown-route');
});
