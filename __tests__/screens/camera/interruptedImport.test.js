import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '../../support/createFakeServices';
import { advanceTimers, renderApp } from '../../support/renderApp';
import { createStripUri, seedDocument } from '../../support/seedDocument';
import { pressControl } from '../../support/userActions';

/** Opens the picker, destroys the activity behind it, and relaunches at Home with its result. */
async function relaunchDuringPicker(services, { imageCount = 1 } = {}) {
  services.imagePicker.pickImages.mockReturnValueOnce(new Promise(() => {}));
  await pressControl('Choose a photo');
  screen.unmount();
  services.imagePicker.getPendingImages.mockResolvedValueOnce(
    Array.from({ length: imageCount }, () => createStripUri(services)),
  );
  const app = await renderApp({ services });
  await advanceTimers(20);
  return app;
}

async function openCrop() {
  const services = createFakeServices();
  const scan = await seedDocument(services, { isSaved: true });
  await renderApp({ url: `/crop/${scan.id}`, services });
  return { services, scan };
}

test('adds the images to the document draft that was open', async () => {
  const { services } = await renderApp({ url: '/camera?mode=document' });
  await pressControl('Take photo');

  await relaunchDuringPicker(services, { imageCount: 2 });

  expect(screen.getByRole('button', { name: 'Next, 3 pages' })).toBeOnTheScreen();
});

test('adds the images to the document that Crop was editing', async () => {
  const { services } = await openCrop();
  await pressControl('Add page');

  await relaunchDuringPicker(services);
  await pressControl('Done, 2 pages');

  expect(screen.getByRole('heading', { name: 'Page 1 of 2' })).toBeOnTheScreen();
});

test('replaces the page that was being retaken', async () => {
  const { services, scan } = await openCrop();
  await pressControl('Retake');

  const { stores } = await relaunchDuringPicker(services);

  expect(stores.scans.getScan(scan.id).draftPages).toMatchObject([
    { id: scan.pages[0].id, imageUri: expect.not.stringContaining(scan.pages[0].imageUri) },
  ]);
});

test('adds the images to the multi-page Study draft that was open', async () => {
  const { services } = await renderApp({ url: '/camera?mode=study' });
  await pressControl(/pages/i, 'switch');
  await pressControl('Take photo');

  const { stores } = await relaunchDuringPicker(services);

  expect(stores.scans.getState().scans.map((scan) => scan.imageUris.length)).toEqual([2]);
});

test('stays on Home when the picker was cancelled', async () => {
  const { services } = await renderApp({ url: '/camera?mode=document' });

  await relaunchDuringPicker(services, { imageCount: 0 });

  expect(screen).toHavePathname('/');
});
