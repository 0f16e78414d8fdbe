const SEARCH_STEP_COUNT = 60;
const ROOT_TOLERANCE = 5e-4;
/** At a root, the search reduces the residual by at least this factor. */
const MIN_REDUCTION_FACTOR = 1e6;

/** Distances from 0.001 to about a million, in steps of 3%. */
const OFFSETS = Array.from({ length: 700 }, (_, index) => 0.001 * 1.03 ** index);

/** Points on both sides of `center`, densest beside it. */
function createGrid(center) {
  const lowerPoints = OFFSETS.map((offset) => center - offset).reverse();
  return [...lowerPoints, center, ...OFFSETS.map((offset) => center + offset)];
}

/** Moves from `start` to the nearby minimum of `getDistance`, in steps that halve. */
function findMinimum(getDistance, start, firstStep) {
  let point = start;
  for (let stepIndex = 0; stepIndex < SEARCH_STEP_COUNT; stepIndex += 1) {
    const step = firstStep / 2 ** stepIndex;
    const candidates = [point, point - step, point + step];
    const distances = candidates.map(getDistance);
    point = candidates[distances.indexOf(Math.min(...distances))];
  }
  return point;
}

/** A root is a minimum at zero, which includes a double root and one at the edge of the domain. */
function findRoots(getDistance, grid) {
  const distances = grid.map(getDistance);
  const roots = [];
  for (let index = 1; index < grid.length - 1; index += 1) {
    const [previous, current, next] = distances.slice(index - 1, index + 2);
    if (current === 0) {
      roots.push(grid[index]);
    } else if (current < previous && current <= next) {
      const point = findMinimum(getDistance, grid[index], (grid[index + 1] - grid[index - 1]) / 2);
      const scale = Math.max(...[previous, current, next].filter(Number.isFinite));
      if (getDistance(point) * MIN_REDUCTION_FACTOR <= scale) {
        roots.push(point);
      }
    }
  }
  return roots;
}

/**
 * Searches an equation in one variable for a real root that is not among `listedRoots`, since
 * substitution alone accepts `x = 2` for `x^2 = 4`. The search is numeric, so it can miss one.
 */
export function hasUnlistedRoot({ sides, variableName, listedRoots }) {
  const [left, right] = sides.map((side) => side.compile());

  /** The distance between the sides, and Infinity outside their domain. */
  function getDistance(value) {
    const scope = { [variableName]: value, ln: Math.log };
    const distance = Math.abs(left.evaluate(scope) - right.evaluate(scope));
    return Number.isNaN(distance) ? Infinity : distance;
  }

  function isListed(root) {
    return listedRoots.some((listedRoot) => Math.abs(listedRoot - root) <= ROOT_TOLERANCE);
  }

  return [...new Set([0, ...listedRoots])].some(
    (center) => !findRoots(getDistance, createGrid(center)).every(isListed),
  );
}
