import { addTerms, Decimal } from './evaluateExpression.js';

// `coefficients` are the Decimal values of a non-zero polynomial, from the highest power down.

/** Narrows an interval by a factor of 1e150. */
const MAX_BISECTION_COUNT = 500;

/** Divides by x - `root`. Returns the quotient's coefficients, followed by the remainder. */
function divideByRoot(coefficients, root) {
  const results = [coefficients[0]];
  for (const coefficient of coefficients.slice(1)) {
    results.push(addTerms(results.at(-1).times(root), coefficient));
  }
  return results;
}

/** -1, 1, or 0 for a value within rounding noise. */
function getSign(coefficients, point) {
  return divideByRoot(coefficients, point).at(-1).comparedTo(0);
}

/** Keeps rounding noise, so that the root has every digit of precision. */
function bisectInterval(coefficients, interval) {
  let [start, end] = interval;
  const isStartNegative = getSign(coefficients, start) < 0;
  for (let stepIndex = 0; stepIndex < MAX_BISECTION_COUNT; stepIndex += 1) {
    const midpoint = start.plus(end).dividedBy(2);
    if (midpoint.eq(start) || midpoint.eq(end)) {
      break;
    }
    const value = coefficients.reduce((sum, coefficient) => sum.times(midpoint).plus(coefficient));
    [start, end] = value.lt(0) === isStartNegative ? [midpoint, end] : [start, midpoint];
  }
  return start;
}

/** Removes the factor x - `root` as often as it occurs. */
export function removeRoot(coefficients, root) {
  const results = divideByRoot(coefficients, root);
  return results.at(-1).isZero() ? removeRoot(results.slice(0, -1), root) : coefficients;
}

/**
 * Returns every real root, possibly with duplicates. Between the roots of its derivative a
 * polynomial is monotonic, so each root is at one of those or at a sign change between them.
 */
export function findRealRoots(coefficients) {
  const degree = coefficients.length - 1;
  if (degree === 0) {
    return [];
  }
  const derivative = coefficients.slice(0, -1).map((value, index) => value.times(degree - index));
  const ratios = coefficients.map((value) => value.dividedBy(coefficients[0]).abs());
  // Cauchy's bound on the magnitude of a root.
  const bound = Decimal.max(...ratios).times(2);
  // Bisection would only approach a root at 0.
  const points = [bound.negated(), new Decimal(0), bound, ...findRealRoots(derivative)].sort(
    (first, second) => first.comparedTo(second),
  );
  const signs = points.map((point) => getSign(coefficients, point));
  return points.flatMap((point, index) => {
    if (signs[index] === 0) {
      return point;
    }
    const hasSignChange = signs[index + 1] === -signs[index];
    return hasSignChange ? bisectInterval(coefficients, [point, points[index + 1]]) : [];
  });
}
