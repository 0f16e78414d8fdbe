import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { SAMPLES } from '../../dev/samples/index.js';

/** Includes Metro's first bundle when the flows run on `npm run dev`. */
const BUNDLE_TIMEOUT_MS = 150_000;
const BUNDLE_URL = /\/index(\.bundle\?|-\w+\.js)/;

/** Runs `navigate`, then waits for the first screen. A bundling error fails with Metro's message. */
async function launchApp(page, navigate) {
  const [bundleResponse] = await Promise.all([
    page.waitForResponse(BUNDLE_URL, { timeout: BUNDLE_TIMEOUT_MS }),
    navigate(),
  ]);
  if (bundleResponse.status() >= 400) {
    const errorResponse = await fetch(bundleResponse.url());
    throw new Error(`The app does not bundle: ${(await errorResponse.text()).slice(0, 600)}`);
  }
  await page.waitForFunction(() => window.kenletDev && document.getElementById('root').innerText);
}

/** Launches the app at `route`. `settings` are dev settings that apply from the launch on. */
export async function openApp(page, route = '/', settings = undefined) {
  if (settings) {
    // The script also runs at each reload, where it must keep the changes made since.
    await page.addInitScript(
      ({ launchId, json }) => {
        if (!sessionStorage.getItem(launchId)) {
          sessionStorage.setItem(launchId, 'applied');
          localStorage.setItem('dev:settings', json);
        }
      },
      { launchId: randomUUID(), json: JSON.stringify(settings) },
    );
  }
  await launchApp(page, () => page.goto(route, { waitUntil: 'commit' }));
}

/** Kills and relaunches the app at its current route. */
export async function reloadApp(page) {
  await launchApp(page, () => page.reload({ waitUntil: 'commit' }));
}

/** `changes` has the keys of dev/controlPanel/devSettings.js. They survive a reload. */
export async function setDevSettings(page, changes) {
  await page.evaluate((settings) => window.kenletDev.devSettings.setState(settings), changes);
}

export function getSamplePath(sampleName) {
  const { fileName } = SAMPLES.find((sample) => sample.name === sampleName);
  return fileURLToPath(new URL(`../../dev/samples/images/${fileName}`, import.meta.url));
}

/** Points the camera at `imageBuffer`, a JPEG or PNG that is no sample. */
export async function setCameraImage(page, imageBuffer) {
  const sampleName = randomUUID();
  await page.route(`**/samples/${sampleName}`, (route) =>
    route.fulfill({ body: imageBuffer, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await setDevSettings(page, { sampleName });
}

/** Presses `button` and picks `files`: paths, or `{ name, mimeType, buffer }` objects. */
export async function pickFiles(page, button, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(files);
}

/** Presses the camera's gallery button and picks `files`. */
export function importImages(page, files) {
  return pickFiles(page, page.getByRole('button', { name: 'Choose a photo' }), files);
}

/** Presses `button` and returns the file that the app shares, as `{ fileName, bytes }`. */
export async function readSharedFile(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Presses `button` and returns the text that the app shares. */
export async function readSharedText(page, button) {
  const { bytes } = await readSharedFile(page, button);
  return bytes.toString();
}

export function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

/** The URLs that the app has asked to open since its launch. None is really opened. */
export function getOpenedUrls(page) {
  return page.evaluate(() => window.openedUrls);
}

export function listStoredFiles(page, directoryPath = 'scans') {
  return page.evaluate((path) => window.kenletDev.services.files.listFiles(path), directoryPath);
}

export async function readStoredFile(page, filePath) {
  const bytes = await page.evaluate(
    (path) => window.kenletDev.services.files.readFile(path),
    filePath,
  );
  return Buffer.from(bytes);
}
