import {
  Decimal,
  DivisionByZeroError,
  evaluateExpression,
  subtractTerms,
  UnsupportedValueError,
} from './evaluateExpression.js';
import { hasUnlistedRoot } from './hasUnlistedRoot.js';

export const Verification = Object.freeze({
  CHECKED: 'checked',
  FAILED: 'failed',
  UNCHECKED: 'unchecked',
});

/** A calculation has one side, which is compared with the answer's `result`. */
function getResidual([left, right], variables) {
  const expectedValue = right ? evaluateExpression(right, variables) : variables.result;
  return subtractTerms(evaluateExpression(left, variables), expectedValue);
}

/** Half a unit of the last digit of a decimal such as -1.41, and zero for any exact form. */
function getRoundingError(valueTree) {
  const literal = valueTree.fn === 'unaryMinus' ? valueTree.args[0] : valueTree;
  const decimalCount = literal.isConstantNode ? new Decimal(literal.value).decimalPlaces() : 0;
  return decimalCount === 0 ? new Decimal(0) : Decimal.pow(10, -decimalCount).dividedBy(2);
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

function verifyStatement(sides, solution) {
  try {
    const variables = Object.fromEntries(
      Object.entries(solution).map(([name, valueTree]) => [name, evaluateExpression(valueTree)]),
    );
    const residual = getResidual(sides, variables);
    if (residual.isZero()) {
      return Verification.CHECKED;
    }
    const isRounded = residual
      .abs()
      .lte(getRoundingAllowance(sides, { solution, variables, residual }));
    return isRounded ? Verification.UNCHECKED : Verification.FAILED;
  } catch (error) {
    if (error instanceof DivisionByZeroError) {
      return Verification.FAILED;
    }
    if (error instanceof UnsupportedValueError) {
      return Verification.UNCHECKED;
    }
    throw error;
  }
}

function isMissingSolution({ statements, variableNames }, solutions) {
  if (statements.length !== 1 || variableNames.length !== 1) {
    return false;
  }
  const [variableName] = variableNames;
  const listedRoots = solutions.map((solution) =>
    evaluateExpression(solution[variableName]).toNumber(),
  );
  return hasUnlistedRoot({ sides: statements[0], variableName, listedRoots });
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
  if (outcomes.includes(Verification.UNCHECKED) || isMissingSolution(problem, solutions)) {
    return Verification.UNCHECKED;
  }
  return Verification.CHECKED;
}
