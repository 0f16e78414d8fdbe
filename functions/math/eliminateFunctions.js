import { Decimal, exponentiate, UnsupportedValueError } from './evaluateExpression.js';
import { createFraction, multiplyFractions, raiseFraction, subtractFractions } from './fraction.js';
import {
  addPolynomials,
  createConstant,
  getExponent,
  getTermDegree,
  listSymbols,
  multiplyPolynomials,
  negatePolynomial,
  raisePolynomial,
  removeSymbol,
} from './polynomial.js';

/** A ratio of coefficients is rounded to this many digits, to remove rounding noise. */
const RATIO_DIGIT_COUNT = 70;

/** Rewrites k*(m*ln(u) + n*ln(v)) + c = 0 as u^m * v^n - exp(-c/k) = 0, for integers m and n. */
function eliminateLogarithms(polynomial, logarithms) {
  const variableTerms = polynomial.filter((term) => listSymbols([term]).length > 0);
  const constantTerm = polynomial.find((term) => !variableTerms.includes(term));
  const scale = Decimal.min(...variableTerms.map(({ coefficient }) => coefficient.abs()));
  const factors = variableTerms.map((term) => {
    const [symbol, ...otherSymbols] = listSymbols([term]);
    const isLogarithm =
      logarithms.has(symbol) && otherSymbols.length === 0 && getTermDegree(term) === 1;
    const exponent = term.coefficient.dividedBy(scale).toSignificantDigits(RATIO_DIGIT_COUNT);
    if (!isLogarithm || !exponent.isInteger()) {
      throw new UnsupportedValueError('A term is not an integer multiple of a logarithm');
    }
    return raiseFraction(logarithms.get(symbol), exponent.toNumber());
  });
  const expectedProduct = exponentiate(
    Decimal.div(constantTerm?.coefficient ?? 0, scale.negated()),
  );
  return subtractFractions(
    factors.reduce(multiplyFractions),
    createFraction(createConstant(expectedProduct)),
  ).numerator;
}

/** Rewrites a + b*s = 0 as (-a)^index - b^index * radicand = 0, where s^index is `radicand`. */
function eliminateRadical(polynomial, [symbol, { index, radicand }]) {
  const coefficients = Array(index).fill([]);
  for (const term of polynomial) {
    const exponent = getExponent(term, symbol);
    const reducedTerms = multiplyPolynomials(
      [removeSymbol(term, symbol)],
      raisePolynomial(radicand, Math.floor(exponent / index)),
    );
    coefficients[exponent % index] = addPolynomials(coefficients[exponent % index], reducedTerms);
  }
  const [constantPart, linearPart, squarePart = []] = coefficients;
  if (squarePart.length > 0) {
    throw new UnsupportedValueError(`The polynomial contains the square of ${symbol}`);
  }
  if (linearPart.length === 0) {
    return constantPart;
  }
  return addPolynomials(
    raisePolynomial(negatePolynomial(constantPart), index),
    negatePolynomial(multiplyPolynomials(raisePolynomial(linearPart, index), radicand)),
  );
}

/**
 * Takes the result of expandEquation. Returns a polynomial without radicals that is 0 at every root
 * of the equation, and possibly at extraneous ones. A nested logarithm remains as a symbol.
 */
export function eliminateFunctions({ numerator, radicals, logarithms }) {
  const hasLogarithm = listSymbols(numerator).some((symbol) => logarithms.has(symbol));
  const polynomial = hasLogarithm ? eliminateLogarithms(numerator, logarithms) : numerator;
  return [...radicals].reduceRight(eliminateRadical, polynomial);
}
