import { expect } from '@playwright/test';
import sharp from 'sharp';
import { pressButton } from './actions.js';
import { importImages, openApp, setDevSettings } from './device.js';

export const DOCUMENT_CAMERA_ROUTE = '/camera?mode=document';
const SAMPLE_NAMES = ['document', 'documentSecondPage'];

/** Photographs the two sample pages in turn, in the open document camera. */
export async function capturePages(page, pageCount) {
  for (let index = 0; index < pageCount; index += 1) {
    await setDevSettings(page, { sampleName: SAMPLE_NAMES[index % SAMPLE_NAMES.length] });
    await pressButton(page, 'Take photo');
    await expect(page.getByRole('button', { name: `Next, ${index + 1} page` })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Take photo' })).toHaveAttribute(
      'aria-busy',
      'false',
    );
  }
}

/** Imports images of an empty desk, in the open document camera. */
export async function importEmptyPhotos(page, photoCount) {
  const create = { width: 300, height: 400, channels: 3, background: '#8a7158' };
  const buffer = await sharp({ create }).png().toBuffer();
  const file = { name: 'desk.png', mimeType: 'image/png', buffer };
  await importImages(page, Array(photoCount).fill(file));
}

/** Launches the app and opens Crop on `pageCount` captured pages. */
export async function openCrop(page, pageCount) {
  await openApp(page, DOCUMENT_CAMERA_ROUTE);
  await capturePages(page, pageCount);
  await page.getByRole('button', { name: /^Next/ }).click();
  await expect(page.getByRole('heading', { name: `Page 1 of ${pageCount}` })).toBeVisible();
}

/** Returns the center of the handle of a corner, such as 'Top left'. */
export async function getCornerCenter(page, cornerName) {
  const { x, y, width, height } = await page
    .getByRole('img', { name: `${cornerName} corner` })
    .boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses at `start` and moves by `offset`, without releasing. */
export async function startDrag(page, start, offset) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offset.x, start.y + offset.y, { steps: 10 });
}
