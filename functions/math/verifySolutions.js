import {
  Decimal,
  DivisionByZeroError,
  evaluateExpression,
  subtractTerms,
  UnsupportedValueError,
} from './evaluateExpression.js';
import { hasUnlistedRoot } from './hasUnlistedRoot.js';
import { isSystemSolved } from './isSystemSolved.js';

export const Verification = Object.freeze({
  CHECKED: 'checked',
  FAILED: 'failed',
  UNCHECKED: 'unchecked',
});

/** Such as -1.40, 8.38e7 or 8.38*10^7. */
const DECIMAL_NUMBER = /^-?\d*\.(?<decimals>\d+)(?:(?:e|\*10\^)\(?(?<exponent>[+-]?\d+)\)?)?$/;

function evaluateSolution(solution) {
  return Object.fromEntries(
    Object.entries(solution).map(([name, valueTree]) => [name, evaluateExpression(valueTree)]),
  );
}

/** A calculation has one side, which is compared with the answer's `result`. */
function getResidual([left, right], variables) {
  const expectedValue = right ? evaluateExpression(right, variables) : variables.result;
  return subtractTerms(evaluateExpression(left, variables), expectedValue);
}

/** One unit of the last digit of a decimal, which may be truncated; zero for any exact form. */
function getRoundingError({ sourceText }) {
  const { decimals, exponent = 0 } =
    DECIMAL_NUMBER.exec(sourceText.replaceAll(' ', ''))?.groups ?? {};
  return decimals ? Decimal.pow(10, exponent - decimals.length) : new Decimal(0);
}

/** How far the rounding of the solution's decimals can move the residual. */
function getRoundingAllowance(sides, { solution, variables, residual }) {
  const shifts = Object.entries(solution).map(([name, valueTree]) => {
    const roundingError = getRoundingError(valueTree);
    const values = [variables[name].plus(roundingError), variables[name].minus(roundingError)];
    const residuals = values.map((value) => getResidual(sides, { ...variables, [name]: value }));
    return Decimal.max(
      ...residuals.map((shiftedResidual) => shiftedResidual.minus(residual).abs()),
    );
  });
  return Decimal.sum(...shifts);
}

/** Maps the errors of evaluateExpression to a Verification. */
function getErrorVerification(error) {
  if (error instanceof DivisionByZeroError) {
    return Verification.FAILED;
  }
  if (error instanceof UnsupportedValueError) {
    return Verification.UNCHECKED;
  }
  throw error;
}

function verifyStatement(sides, solution) {
  try {
    const variables = evaluateSolution(solution);
    const residual = getResidual(sides, variables);
    if (residual.isZero()) {
      return Verification.CHECKED;
    }
    const allowance = getRoundingAllowance(sides, { solution, variables, residual });
    return residual.abs().lt(allowance) ? Verification.UNCHECKED : Verification.FAILED;
  } catch (error) {
    return getErrorVerification(error);
  }
}

function hasEverySolution(problem, solutionValues) {
  const { statements, variableNames } = problem;
  if (variableNames.length === 0) {
    return true;
  }
  if (statements.length > 1) {
    return isSystemSolved(problem, solutionValues);
  }
  const [variableName] = variableNames;
  const listedRoots = solutionValues.map((values) => values[variableName].toNumber());
  return !hasUnlistedRoot({ sides: statements[0], variableName, listedRoots });
}

function verifyCompleteness(problem, solutions) {
  try {
    const isComplete = hasEverySolution(problem, solutions.map(evaluateSolution));
    return isComplete ? Verification.CHECKED : Verification.UNCHECKED;
  } catch (error) {
    return getErrorVerification(error);
  }
}

/**
 * Substitutes each solution into each statement of the problem. A rounded, complex or incomplete
 * answer is neither confirmed nor refuted.
 */
export function verifySolutions(problem, solutions) {
  const outcomes = solutions.flatMap((solution) => {
    return problem.statements.map((sides) => verifyStatement(sides, solution));
  });
  if (outcomes.includes(Verification.FAILED)) {
    return Verification.FAILED;
  }
  if (outcomes.includes(Verification.UNCHECKED)) {
    return Verification.UNCHECKED;
  }
  return verifyCompleteness(problem, solutions);
}
