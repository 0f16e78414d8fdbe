import { createPage } from '../../../utils/document/documentRecord.js';
import { locatePage } from '../../../utils/document/locatePage.js';
import { getCornersProblem, getDistance } from '../../../utils/document/quadrilateral.js';
import { createDocumentPhoto } from '../../support/documentPhotos.js';

const STRIPES = Array.from({ length: 12 }, (_value, index) => ({
  color: 'rgba(0, 0, 0, 0.4)',
  rectangle: [-0.5 + index * 0.17, -0.3, 0.06, 1.6],
}));

test('returns the corners of a page in the pixels of the photo', () => {
  const { bytes, page } = createDocumentPhoto({ width: 1200, height: 1600, turnDegrees: 10 });

  const corners = locatePage(bytes, page);

  const distances = corners.map((corner, index) => getDistance(corner, page.corners[index]));
  expect(Math.max(...distances)).toBeLessThan(20);
});

test.each([
  ['a pale desk', { deskColor: '#e0dcd2' }],
  ['a striped scene', { deskColor: '#cccccc', overlays: STRIPES }],
  ['an empty scene', { overlays: [{ color: '#888888', rectangle: [-1, -1, 3, 3] }] }],
  ['a panorama', { width: 2048, height: 12 }],
  ['a single pixel', { width: 1, height: 1 }],
])('field report 18: a page starts with four distinct, convex corners on %s', (_name, options) => {
  const { bytes, page } = createDocumentPhoto(options);
  const photo = { width: page.width, height: page.height };

  const newPage = createPage({ id: 'page', photo, detectedCorners: locatePage(bytes, photo) });

  expect(getCornersProblem(newPage)).toBeNull();
});
