import { openColorCamera, openColorPicker, submitNewPalette } from '../support/colors.js';
import {
  captureState,
  getSamplePath,
  openApp,
  pressButton,
  reloadApp,
  setDevSettings,
  test,
} from '../support/index.js';
import { holdToasts } from '../support/stalls.js';

const PALETTES = {
  'Warm kitchen': ['#D8432F', '#F2A65A', '#FAEDC8', '#68893F', '#452B1C'],
  'Living room ideas for the summer cottage': ['#124D5C', '#7CC6F0', '#FFFFFF'],
  Garden: [],
};

async function seedPalettes(page) {
  await page.evaluate(async (palettes) => {
    const { keyValueStorage } = window.kenletDev.services;
    for (const [index, [name, hexValues]] of Object.entries(palettes).entries()) {
      const colors = hexValues.map((hex) => ({ id: hex, scanId: null, hex }));
      const createdAt = Date.now() - index * 60_000;
      const palette = {
        formatVersion: 1,
        id: `seed-${index}`,
        name,
        createdAt,
        updatedAt: createdAt,
        colors,
      };
      await keyValueStorage.setItem(`palette:${palette.id}`, JSON.stringify(palette));
    }
  }, PALETTES);
  await reloadApp(page);
}

test('color camera', async ({ page }) => {
  await openColorCamera(page);
  await captureState(page, 'color-camera');
  await pressButton(page, 'Tap to freeze');
  await captureState(page, 'color-frozen');
});

test('color camera without a sample', async ({ page }) => {
  await openColorCamera(page);
  await page.evaluate(() => {
    OffscreenCanvas.prototype.convertToBlob = () => Promise.reject(new Error('No frame'));
  });
  await page.getByRole('button', { name: /tap to retry/ }).waitFor();
  await captureState(page, 'color-failed');
  await setDevSettings(page, { cameraPermission: 'denied' });
  await reloadApp(page);
  await page.getByRole('button', { name: 'Open Settings' }).waitFor();
  await captureState(page, 'color-denied');
});

test('color from a photo', async ({ page }) => {
  await openColorCamera(page);
  await openColorPicker(page, getSamplePath('food'));
  await captureState(page, 'color-picker');
  await pressButton(page, 'Save color');
  await page.getByRole('button', { name: 'Add to palette' }).waitFor();
  await captureState(page, 'color-result-photo');
});

test('color result and palette choice', async ({ page }) => {
  await openColorCamera(page);
  await seedPalettes(page);
  await pressButton(page, 'Save color');
  await pressButton(page, 'Add to palette');
  await captureState(page, 'color-add-to-palette');
  await page.getByRole('button', { name: /^New palette/ }).click();
  await submitNewPalette(page, 'Reds');
  await page.getByRole('button', { name: /^Reds/ }).waitFor();
  await captureState(page, 'color-result');
});

test('no palettes', async ({ page }) => {
  await openApp(page, '/palettes');
  await page.getByText('No palettes yet').waitFor();
  await captureState(page, 'palettes-empty');
  await pressButton(page, 'New palette');
  await captureState(page, 'palettes-create');
  await openApp(page, '/palettes/unknown');
  await page.getByText('Palette not found').waitFor();
  await captureState(page, 'palette-missing');
});

test('palettes', async ({ page }) => {
  await openApp(page, '/palettes');
  await seedPalettes(page);
  await page.getByText('Garden').waitFor();
  await captureState(page, 'palettes-list');
  await page.getByRole('button', { name: /^Garden/ }).click();
  await captureState(page, 'palette-empty');
  await holdToasts(page);
  await pressButton(page, 'Delete palette');
  await captureState(page, 'palette-deleted');
});

test('one palette', async ({ page }) => {
  await openApp(page, '/palettes/seed-0');
  await seedPalettes(page);
  await page.getByText('Warm kitchen').waitFor();
  await captureState(page, 'palette');
  await pressButton(page, 'Rename palette');
  await page.getByLabel('Palette name').fill('A name that is longer than forty characters');
  await captureState(page, 'palette-rename');
});
