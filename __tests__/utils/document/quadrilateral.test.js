import {
  getArea,
  getBoundsCorners,
  getCornersProblem,
  rotateCorners,
} from '../../../utils/document/quadrilateral.js';

const SIZE = { width: 1000, height: 1000 };

function createCorners(...coordinates) {
  return [0, 2, 4, 6].map((index) => ({ x: coordinates[index], y: coordinates[index + 1] }));
}

test.each([
  ['the image bounds', getBoundsCorners(SIZE), null],
  ['a trapezoid', createCorners(300, 100, 700, 100, 900, 900, 100, 900), null],
  ['a narrow receipt', createCorners(450, 50, 530, 50, 530, 950, 450, 950), null],
  ['a concave outline', createCorners(700, 700, 900, 100, 900, 900, 100, 900), 'notConvex'],
  ['crossed sides', createCorners(900, 100, 100, 100, 900, 900, 100, 900), 'notConvex'],
  ['mirrored corners', createCorners(900, 100, 100, 100, 100, 900, 900, 900), 'notConvex'],
  ['three corners in line', createCorners(500, 500, 900, 100, 900, 900, 100, 900), 'notConvex'],
  ['two equal corners', createCorners(500, 100, 500, 100, 900, 900, 100, 900), 'notConvex'],
  ['a tiny square', createCorners(10, 10, 90, 10, 90, 90, 10, 90), 'tooSmall'],
  ['a side of 10 px', createCorners(495, 100, 505, 100, 900, 900, 100, 900), 'tooSmall'],
])('getCornersProblem classifies %s', (_name, corners, expectedProblem) => {
  expect(getCornersProblem({ ...SIZE, corners })).toBe(expectedProblem);
});

test('getArea measures a trapezoid', () => {
  expect(getArea(createCorners(1, 0, 3, 0, 4, 2, 0, 2))).toBe(6);
});

test('a clockwise quarter turn makes the bottom left corner the top left', () => {
  expect(rotateCorners(getBoundsCorners(SIZE), 90)[0]).toEqual({ x: 0, y: 1000 });
});
