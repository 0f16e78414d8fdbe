import { canBeRounded } from './canBeRounded.js';
import {
  DivisionByZeroError,
  evaluateSolution,
  getResidual,
  UnsupportedValueError,
} from './evaluateExpression.js';
import { isEquationSolved } from './isEquationSolved.js';
import { isWithinSizeLimits } from './isWithinSizeLimits.js';
import { isSystemSolved } from './polynomialSystem.js';

export const Verification = Object.freeze({
  CHECKED: 'checked',
  FAILED: 'failed',
  UNCHECKED: 'unchecked',
});

function isExactSolution({ statements }, solution) {
  try {
    const variables = evaluateSolution(solution);
    return statements.every((sides) => getResidual(sides, variables).isZero());
  } catch (error) {
    if (error instanceof DivisionByZeroError) {
      return false;
    }
    throw error;
  }
}

function verifySolution(problem, solution) {
  if (isExactSolution(problem, solution)) {
    return Verification.CHECKED;
  }
  // More equations than variables can be separate exercises.
  const isOverdetermined = problem.statements.length > Math.max(1, problem.variableNames.length);
  return isOverdetermined || canBeRounded(problem, solution)
    ? Verification.UNCHECKED
    : Verification.FAILED;
}

function listDistinctValues(solutions, variableNames) {
  const entries = solutions
    .map(evaluateSolution)
    .map((values) => [variableNames.map((name) => values[name].toNumber()).join(), values]);
  return [...new Map(entries).values()];
}

function verifyCompleteness(problem, solutions) {
  const { statements, variableNames } = problem;
  const isSolved = statements.length > 1 ? isSystemSolved : isEquationSolved;
  const isComplete =
    variableNames.length === 0 || isSolved(problem, listDistinctValues(solutions, variableNames));
  return isComplete ? Verification.CHECKED : Verification.UNCHECKED;
}

/** Returns the Verification from `verify`, and UNCHECKED if it meets an unsupported value. */
function runVerification(verify) {
  try {
    return verify();
  } catch (error) {
    if (error instanceof UnsupportedValueError) {
      return Verification.UNCHECKED;
    }
    throw error;
  }
}

/**
 * Substitutes each solution into each statement of the problem. An answer that is complex, can be
 * rounded, is not provably complete or is too large to check is neither confirmed nor refuted.
 */
export function verifySolutions(problem, solutions) {
  if (!isWithinSizeLimits(problem, solutions)) {
    return Verification.UNCHECKED;
  }
  const outcomes = solutions.map((solution) =>
    runVerification(() => verifySolution(problem, solution)),
  );
  if (outcomes.includes(Verification.FAILED)) {
    return Verification.FAILED;
  }
  if (outcomes.includes(Verification.UNCHECKED)) {
    return Verification.UNCHECKED;
  }
  return runVerification(() => verifyCompleteness(problem, solutions));
}
