import { createPhotoViewport, moveCorner } from '../../../utils/document/photoViewport.js';

const VIEW_SIZE = { width: 220, height: 220 };
const PAGE = { width: 1000, height: 2000, rotation: 0, corners: [{ x: 400, y: 400 }] };

test('fits the rotated photo inside the padding', () => {
  const { toViewPoint } = createPhotoViewport({ ...PAGE, rotation: 90 }, VIEW_SIZE, 10);

  expect(toViewPoint({ x: 0, y: 0 })).toEqual({ x: 210, y: 60 });
});

test.each([0, 90, 180, 270])('a corner follows the finger at a rotation of %i', (rotation) => {
  const page = { ...PAGE, rotation };
  const { toViewPoint } = createPhotoViewport(page, VIEW_SIZE, 10);
  const start = toViewPoint(page.corners[0]);

  const end = toViewPoint(moveCorner(page, 0, { x: 100, y: 50 }));

  expect(end).toEqual({ x: start.x + 10, y: start.y + 5 });
});

test('a corner stops at the edge of the photo', () => {
  expect(moveCorner(PAGE, 0, { x: -900, y: 5000 })).toEqual({ x: 0, y: 2000 });
});
