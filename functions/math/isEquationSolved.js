import { eliminateFunctions } from './eliminateFunctions.js';
import {
  Decimal,
  DivisionByZeroError,
  getResidual,
  NonRealValueError,
} from './evaluateExpression.js';
import { expandEquation, getExponentialSymbol } from './expandEquation.js';
import { findRealRoots, removeRoot } from './findRealRoots.js';
import { getExponent, listSymbols, MAX_DEGREE, removeSymbol } from './polynomial.js';

/** The time of findRealRoots grows with the cube of the degree. */
const MAX_UNLISTED_DEGREE = 6;

/** By Descartes' rule of signs, a sum of exponentials has at most this many real roots. */
function countSignChanges(polynomial, symbol) {
  const signs = [...polynomial]
    .sort((first, second) => getExponent(first, symbol) - getExponent(second, symbol))
    .map(({ coefficient }) => coefficient.isNegative());
  return signs.slice(1).filter((sign, index) => sign !== signs[index]).length;
}

/** Divides by the power of `symbol` that all terms share, if there is one. */
function removeCommonFactor(polynomial, symbol) {
  const exponents = new Set(polynomial.map((term) => getExponent(term, symbol)));
  return exponents.size === 1 ? polynomial.map((term) => removeSymbol(term, symbol)) : polynomial;
}

/** From the highest power down. Null above MAX_DEGREE. */
function listCoefficients(polynomial, variableName) {
  const exponents = polynomial.map((term) => getExponent(term, variableName));
  const degree = Math.max(...exponents);
  if (degree > MAX_DEGREE) {
    return null;
  }
  return Array.from(
    { length: degree + 1 },
    (_, index) => polynomial[exponents.indexOf(degree - index)]?.coefficient ?? new Decimal(0),
  );
}

function isExtraneousRoot(sides, variables) {
  try {
    return !getResidual(sides, variables).isZero();
  } catch (error) {
    if (error instanceof DivisionByZeroError || error instanceof NonRealValueError) {
      return true;
    }
    throw error;
  }
}

/**
 * Whether the distinct `solutionValues`, which each satisfy the equation, are provably all of its
 * real roots. Substitution alone accepts `x = 2` for `x^2 = 4`.
 */
export function isEquationSolved({ statements: [sides], variableNames: [name] }, solutionValues) {
  const exponentialSymbol = getExponentialSymbol(name);
  const polynomial = removeCommonFactor(
    eliminateFunctions(expandEquation(sides)),
    exponentialSymbol,
  );
  const symbols = listSymbols(polynomial);
  if (symbols.length !== 1) {
    return false;
  }
  if (symbols[0] === exponentialSymbol) {
    return countSignChanges(polynomial, exponentialSymbol) === solutionValues.length;
  }
  const coefficients = symbols[0] === name && listCoefficients(polynomial, name);
  if (!coefficients) {
    return false;
  }
  // Division loses the fewest digits when it begins with the smallest root.
  const listedRoots = solutionValues
    .map((values) => values[name])
    .sort((first, second) => first.abs().comparedTo(second.abs()));
  const quotient = listedRoots.reduce(removeRoot, coefficients);
  return (
    quotient.length - 1 <= MAX_UNLISTED_DEGREE &&
    findRealRoots(quotient).every((root) => isExtraneousRoot(sides, { [name]: root }))
  );
}
