import { ConstantNode } from 'mathjs/number';
import {
  Decimal,
  DivisionByZeroError,
  evaluateExpression,
  evaluateSolution,
  getResidual,
  subtractTerms,
} from './evaluateExpression.js';
import { getRoundingError, listDecimalLiterals } from './getRoundingError.js';
import { listDivisors } from './parseExpression.js';
import { solveLinearSystem } from './polynomialSystem.js';

/** Slightly further from pi than 3.14 and 22/7, which textbooks prescribe. */
const COARSE_PI = 3.1399;
/** An exact integer below this is never rounded: 60 for 7*8 is an error. */
const MIN_ROUNDED_INTEGER = 100;
/** Removes the rounding noise of an exact value. */
const EXACT_DIGIT_COUNT = 60;

function approximatePi(sides) {
  return sides.map((side) =>
    side.transform((node) => (node.name === 'pi' ? new ConstantNode(COARSE_PI) : node)),
  );
}

/** Returns the values of a calculation or a linear system, and null for any other problem. */
function findExactValues({ statements, variableNames }) {
  return variableNames.length === 0
    ? { result: evaluateExpression(statements[0][0]) }
    : solveLinearSystem({ statements, variableNames });
}

/** `coarseValue` is the exact value with COARSE_PI for pi. */
function isRoundedValue(valueTree, { exactValue, coarseValue }) {
  const isSmallInteger =
    exactValue.toSignificantDigits(EXACT_DIGIT_COUNT).isInteger() &&
    exactValue.abs().lt(MIN_ROUNDED_INTEGER);
  const isExactExpected = isSmallInteger && listDecimalLiterals(valueTree).length === 0;
  const piError = subtractTerms(coarseValue, exactValue).abs();
  const allowance = piError.plus(isExactExpected ? 0 : getRoundingError(valueTree));
  const distance = subtractTerms(evaluateExpression(valueTree), exactValue).abs();
  return distance.isZero() || distance.lt(allowance);
}

/** For each variable, returns the pair of points at the two ends of its rounding interval. */
function listIntervalEnds(solution, variables) {
  return Object.entries(solution).map(([name, valueTree]) => {
    const roundingError = getRoundingError(valueTree);
    const values = [variables[name].minus(roundingError), variables[name].plus(roundingError)];
    return values.map((value) => ({ ...variables, [name]: value }));
  });
}

/** A divisor that changes its sign lets the residual take any value between the two points. */
function hasPoleBetween(sides, points) {
  return listDivisors(sides).some((divisor) => {
    const [start, end] = points.map((point) => evaluateExpression(divisor, point));
    return start.isNegative() !== end.isNegative();
  });
}

/** Whether the rounding of `solution` and of pi can move the residual as far as it is from 0. */
function isResidualExplained(sides, solution) {
  const variables = evaluateSolution(solution);
  const residual = getResidual(sides, variables);
  const intervalEnds = listIntervalEnds(solution, variables);
  const shifts = intervalEnds.map((points) =>
    Decimal.max(...points.map((point) => getResidual(sides, point).minus(residual).abs())),
  );
  const piShift = getResidual(approximatePi(sides), variables).minus(residual).abs();
  return (
    residual.isZero() ||
    residual.abs().lt(Decimal.sum(piShift, ...shifts)) ||
    intervalEnds.some((points) => hasPoleBetween(sides, points))
  );
}

function isWithinRoundingError(problem, solution) {
  const exactValues = findExactValues(problem);
  const coarseValues =
    exactValues &&
    findExactValues({ ...problem, statements: problem.statements.map(approximatePi) });
  if (!coarseValues) {
    return problem.statements.every((sides) => isResidualExplained(sides, solution));
  }
  return Object.entries(solution).every(([name, valueTree]) =>
    isRoundedValue(valueTree, { exactValue: exactValues[name], coarseValue: coarseValues[name] }),
  );
}

/** Whether `solution`, which does not satisfy `problem`, can be a rounding of one that does. */
export function canBeRounded(problem, solution) {
  try {
    return isWithinRoundingError(problem, solution);
  } catch (error) {
    if (error instanceof DivisionByZeroError) {
      // Decimals can be rounded onto a pole. Any other value there is an extraneous root.
      return Object.values(solution).some((tree) => listDecimalLiterals(tree).length > 0);
    }
    throw error;
  }
}
