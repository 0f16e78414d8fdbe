import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ErrorCode } from '../../../functions/shared/errorCodes';
import { AppError } from '../../../utils/AppError';
import { getEditablePages } from '../../../utils/document/documentRecord';
import { getBoundsCorners } from '../../../utils/document/quadrilateral';
import { createFakeServices } from '../../support/createFakeServices';
import { advanceTimers, renderApp } from '../../support/renderApp';
import { createPageUri, seedDocument } from '../../support/seedDocument';
import { pressControl } from '../../support/userActions';

/** Shows the 300 x 400 photo at one point per pixel. */
const STAGE_LAYOUT = { width: 332, height: 432 };

async function openCrop(options) {
  const services = createFakeServices();
  const scan = await seedDocument(services, { createUri: createPageUri, ...options });
  const { stores } = await renderApp({ url: `/crop/${scan.id}`, services });
  fireEvent(screen.getByTestId('crop-stage'), 'layout', { nativeEvent: { layout: STAGE_LAYOUT } });
  const getScan = () => stores.scans.getScan(scan.id);
  return { services, scan, getScan, getPages: () => getEditablePages(getScan()) };
}

async function dragCorner(name, translationX, translationY) {
  act(() =>
    fireGestureHandler(getByGestureTestId(name), [
      { x: 5, y: 60 },
      { translationX, translationY },
    ]),
  );
  await advanceTimers();
}

test('field report 17: a drag that starts beside a corner moves it by the distance dragged', async () => {
  const { getPages } = await openCrop();
  const { x, y } = getPages()[0].corners[0];

  await dragCorner('topLeft', 12, -7);

  expect(getPages()[0].corners[0]).toEqual({ x: x + 12, y: y - 7 });
});

test('the arrow buttons move the selected corner', async () => {
  const { getPages } = await openCrop();
  const { x, y } = getPages()[0].corners[1];
  await pressControl('Move corners with buttons');
  await pressControl(/Next corner/);

  await pressControl('Move corner down');

  expect(getPages()[0].corners[1]).toEqual({ x, y: y + 4 });
});

test('an outline that is not convex disables Save and says why', async () => {
  await openCrop();

  await dragCorner('topLeft', 150, 200);

  expect(screen.getByRole('button', { name: 'Save PDF' })).toBeDisabled();
  expect(screen.getByText(/folds inward/)).toBeOnTheScreen();
});

test('names the page that blocks Save when another is shown', async () => {
  await openCrop({ pageCount: 2 });
  await dragCorner('topLeft', 150, 200);

  await pressControl('Page 2', 'tab');

  expect(screen.getByText('Fix the corners of page 1 to save.')).toBeOnTheScreen();
});

test('says so when no page was detected', async () => {
  await openCrop({ createUri: undefined });

  expect(screen.getByText(/No page found/)).toBeOnTheScreen();
});

test('Full selects the whole photo', async () => {
  const { getPages } = await openCrop();

  await pressControl('Full');

  expect(getPages()[0].corners).toEqual(getBoundsCorners({ width: 300, height: 400 }));
});

test('Auto restores the detected corners', async () => {
  const { scan, getPages } = await openCrop();
  await dragCorner('topLeft', 20, 20);

  await pressControl('Auto');

  expect(getPages()[0].corners).toEqual(scan.draftPages[0].corners);
});

test('choosing a filter shows its preview', async () => {
  await openCrop();

  await pressControl('Original', 'radio');

  expect(await screen.findByLabelText('Page preview, Original')).toBeOnTheScreen();
});

test('Apply to all gives every page the filter', async () => {
  const { getPages } = await openCrop({ pageCount: 2, createUri: undefined });
  await pressControl('Black & white', 'radio');

  await pressControl('Apply to all');

  expect(getPages().map((page) => page.filter)).toEqual(['bw', 'bw']);
});

test('a button moves a page down', async () => {
  const { scan, getPages } = await openCrop({ pageCount: 2 });
  await pressControl('Reorder');

  await pressControl('Move page 1 down');

  expect(getPages()).toEqual([...scan.draftPages].reverse());
});

test('shows the same page at its new index after reordering', async () => {
  await openCrop({ pageCount: 3, createUri: undefined });
  await pressControl('Page 2', 'tab');
  await pressControl('Reorder');
  await pressControl('Move page 2 down');

  await pressControl('Done');

  expect(screen.getByRole('heading', { name: 'Page 3 of 3' })).toBeOnTheScreen();
});

test('shows the next page after a deletion', async () => {
  await openCrop({ pageCount: 3, createUri: undefined });
  await pressControl('Page 2', 'tab');
  await pressControl('Delete page');

  await pressControl('Delete');

  expect(screen.getByRole('heading', { name: 'Page 2 of 2' })).toBeOnTheScreen();
});

test('deletes the page shown after asking', async () => {
  const { scan, getPages } = await openCrop({ pageCount: 2 });
  await pressControl('Delete page');

  await pressControl('Delete');

  expect(getPages()).toEqual([scan.draftPages[1]]);
});

test('deleting the only page deletes the document and leaves', async () => {
  const { getScan } = await openCrop();
  await pressControl('Delete page');

  await pressControl('Delete');

  expect(getScan()).toBeNull();
  expect(screen).toHavePathname('/');
});

test('Retake returns from the camera with the new photo', async () => {
  const { scan, getPages } = await openCrop();
  await pressControl('Retake');

  await pressControl('Take photo');

  expect(screen).toHavePathname(`/crop/${scan.id}`);
  expect(getPages().map((page) => page.width)).toEqual([64]);
});

test('Add page returns from the camera to the new page', async () => {
  await openCrop();
  await pressControl('Add page');
  await pressControl('Take photo');

  await pressControl('Done, 2 pages');

  expect(screen.getByRole('heading', { name: 'Page 2 of 2' })).toBeOnTheScreen();
});

test('Save opens the Result', async () => {
  const { scan } = await openCrop({ createUri: undefined });

  await pressControl('Save PDF');

  expect(screen).toHavePathname(`/result/${scan.id}`);
});

test('Cancel stops a save and stays on the draft', async () => {
  const { services, getScan } = await openCrop({ createUri: undefined });
  let finishWrite;
  jest.spyOn(services.files, 'writeFile').mockReturnValueOnce(
    new Promise((resolve) => {
      finishWrite = resolve;
    }),
  );
  await pressControl('Save PDF');

  await pressControl('Cancel');
  finishWrite();
  await advanceTimers(20);

  expect(getScan().status).toBe('draft');
  expect(screen.getByRole('button', { name: 'Save PDF' })).toBeEnabled();
});

test('a failed save shows its cause', async () => {
  const { services } = await openCrop({ createUri: undefined });
  jest.spyOn(services.files, 'writeFile').mockRejectedValue(new AppError(ErrorCode.STORAGE_FULL));

  await pressControl('Save PDF');

  expect(screen.getByText(/space/)).toBeOnTheScreen();
});

test('leaving a saved document can discard its edits', async () => {
  const { getPages } = await openCrop({ isSaved: true, createUri: undefined });
  await pressControl('Rotate');
  await pressControl('Back');

  await pressControl('Discard changes');

  expect(getPages()[0].rotation).toBe(0);
});
