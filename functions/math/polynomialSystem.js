import { Decimal, subtractTerms, UnsupportedValueError } from './evaluateExpression.js';
import { expandEquation } from './expandEquation.js';
import {
  differentiatePolynomial,
  evaluatePolynomial,
  getTermDegree,
  listSymbols,
} from './polynomial.js';

/** Returns one polynomial for each equation, or null if any equation is not polynomial. */
function expandSystem({ statements, variableNames }) {
  try {
    const fractions = statements.map(expandEquation);
    const isPolynomial = fractions.every(
      ({ numerator, denominator }) =>
        listSymbols(denominator).length === 0 &&
        listSymbols(numerator).every((symbol) => variableNames.includes(symbol)),
    );
    return isPolynomial ? fractions.map(({ numerator }) => numerator) : null;
  } catch (error) {
    if (error instanceof UnsupportedValueError) {
      return null;
    }
    throw error;
  }
}

/** Bézout's bound on the number of isolated solutions. */
function getMaxSolutionCount(polynomials) {
  return polynomials
    .map((polynomial) => Math.max(1, ...polynomial.map(getTermDegree)))
    .reduce((product, degree) => product * degree);
}

/** Each row holds the partial derivatives of a polynomial at `values`, followed by its value. */
function linearizeSystem(polynomials, values) {
  return polynomials.map((polynomial) => {
    const derivatives = Object.keys(values).map((name) =>
      differentiatePolynomial(polynomial, name),
    );
    return [...derivatives, polynomial].map((entry) => evaluatePolynomial(entry, values));
  });
}

/** Gaussian elimination of rows [a, b, c] for a*x + b*y + c = 0. Null if a column has no pivot. */
function solveRows(rows) {
  const pivotRow = rows.find(([first]) => !first.isZero());
  if (!pivotRow) {
    return null;
  }
  const scaledRow = pivotRow.slice(1).map((value) => value.dividedBy(pivotRow[0]));
  const reducedRows = rows
    .filter((row) => row !== pivotRow)
    .map(([first, ...row]) =>
      row.map((value, index) => subtractTerms(value, scaledRow[index].times(first))),
    );
  const otherValues = scaledRow.length === 1 ? [] : solveRows(reducedRows);
  if (!otherValues) {
    return null;
  }
  const firstValue = otherValues.reduce(
    (difference, value, index) => subtractTerms(difference, scaledRow[index].times(value)),
    scaledRow.at(-1).negated(),
  );
  return [firstValue, ...otherValues];
}

/** Maps each variable name to its value. Null unless the system is linear with one solution. */
export function solveLinearSystem(problem) {
  const polynomials = expandSystem(problem);
  if (!polynomials || getMaxSolutionCount(polynomials) > 1) {
    return null;
  }
  const { variableNames } = problem;
  const origin = Object.fromEntries(variableNames.map((name) => [name, new Decimal(0)]));
  const values = solveRows(linearizeSystem(polynomials, origin));
  return values && Object.fromEntries(variableNames.map((name, index) => [name, values[index]]));
}

/**
 * Whether the distinct `solutionValues`, which each satisfy the system, are provably all of its
 * solutions. A solution at which the linearized system has full rank is isolated.
 */
export function isSystemSolved(problem, solutionValues) {
  const polynomials = expandSystem(problem);
  return (
    polynomials !== null &&
    solutionValues.length === getMaxSolutionCount(polynomials) &&
    solutionValues.every((values) => solveRows(linearizeSystem(polynomials, values)) !== null)
  );
}
