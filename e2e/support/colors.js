import { pressButton } from './actions.js';
import { importImages, openApp } from './device.js';

/** Opens the Color camera on its sample, a pure red sheet, and waits for the live value. */
export async function openColorCamera(page, settings) {
  await openApp(page, '/camera?mode=color', settings);
  await page.getByRole('button', { name: 'Tap to freeze' }).waitFor();
}

/** Opens `file` in the color picker and returns the locator of the photo. */
export async function openColorPicker(page, file) {
  await importImages(page, [file]);
  const photo = page.getByRole('img', { name: /^Your photo/ });
  await photo.waitFor();
  return photo;
}

export async function submitNewPalette(page, name) {
  await page.getByLabel('Palette name').fill(name);
  await pressButton(page, 'Create');
}
