import fc from 'fast-check';
import { dilateGrid } from '../../../../utils/document/illumination/morphology.js';

const sideArbitrary = fc.integer({ min: 1, max: 12 });
const gridArbitrary = fc.tuple(sideArbitrary, sideArbitrary).chain(([width, height]) => {
  const cellCount = width * height;
  return fc
    .uint8Array({ minLength: cellCount, maxLength: cellCount })
    .map((values) => ({ values, width, height }));
});

function findMaximumAround({ values, width }, centerIndex, radius) {
  const neighbors = values.filter(
    (_value, index) =>
      Math.abs((index % width) - (centerIndex % width)) <= radius &&
      Math.abs(Math.floor(index / width) - Math.floor(centerIndex / width)) <= radius,
  );
  return Math.max(...neighbors);
}

test('dilateGrid gives each cell the maximum of the square around it', () => {
  const property = fc.property(gridArbitrary, fc.nat(5), (grid, radius) => {
    const values = grid.values.map((_value, index) => findMaximumAround(grid, index, radius));

    expect(dilateGrid(grid, radius)).toEqual({ ...grid, values });
  });

  fc.assert(property, { seed: 1 });
});
