const BISECTION_STEP_COUNT = 60;
const ROOT_TOLERANCE = 1e-3;

/** From 0.001 to about a million in steps of 3%, on both sides of zero. */
const POSITIVE_GRID = Array.from({ length: 700 }, (_, index) => 0.001 * 1.03 ** index);
const GRID = [...POSITIVE_GRID.map((point) => -point).reverse(), ...POSITIVE_GRID];

/** Narrows a sign change down to a root. Returns null for a pole, where the residual grows. */
function findRoot(getResidual, start, end) {
  let [low, high] = [start, end];
  for (let stepIndex = 0; stepIndex < BISECTION_STEP_COUNT; stepIndex += 1) {
    const middle = (low + high) / 2;
    if (getResidual(low) * getResidual(middle) <= 0) {
      high = middle;
    } else {
      low = middle;
    }
  }
  return Math.abs(getResidual(high)) <= Math.abs(getResidual(start) - getResidual(end))
    ? high
    : null;
}

/**
 * Searches an equation in one variable for a real root that is not among `listedRoots`, since
 * substitution alone accepts `x = 2` for `x^2 = 4`. It finds only roots where the sign changes.
 */
export function hasUnlistedRoot({ sides, variableName, listedRoots }) {
  const [left, right] = sides.map((side) => side.compile());

  function getResidual(value) {
    const scope = { [variableName]: value, ln: Math.log };
    return left.evaluate(scope) - right.evaluate(scope);
  }

  function isListed(root) {
    const tolerance = ROOT_TOLERANCE * Math.max(1, Math.abs(root));
    return listedRoots.some((listedRoot) => Math.abs(listedRoot - root) <= tolerance);
  }

  const residuals = GRID.map(getResidual);
  return GRID.slice(1).some((end, index) => {
    const hasSignChange = residuals[index] * residuals[index + 1] <= 0;
    const root = hasSignChange ? findRoot(getResidual, GRID[index], end) : null;
    return root !== null && !isListed(root);
  });
}
