import { addTerms, Decimal, UnsupportedValueError } from './evaluateExpression.js';

// A polynomial is an array of terms, `{ coefficient, exponents }`. `exponents` maps a symbol to its
// exponent. All numbers are non-zero Decimal values.

/** These bound the work that an untrusted expression can cause. */
export const MAX_DEGREE = 10;
const MAX_TERM_COUNT = 50;
/** Real exponents that agree to this many digits differ only by rounding noise. */
const EXPONENT_DIGIT_COUNT = 40;

export function createConstant(value) {
  const coefficient = new Decimal(value);
  return coefficient.isZero() ? [] : [{ coefficient, exponents: {} }];
}

export function createSymbol(symbol, exponent = 1) {
  return [{ coefficient: new Decimal(1), exponents: { [symbol]: new Decimal(exponent) } }];
}

export function listSymbols(polynomial) {
  return [...new Set(polynomial.flatMap(({ exponents }) => Object.keys(exponents)))];
}

export function getExponent({ exponents }, symbol) {
  return exponents[symbol]?.toNumber() ?? 0;
}

export function getTermDegree({ exponents }) {
  return Decimal.sum(0, ...Object.values(exponents)).toNumber();
}

export function removeSymbol({ coefficient, exponents }, symbol) {
  const { [symbol]: removedExponent, ...otherExponents } = exponents;
  return { coefficient, exponents: otherExponents };
}

function getTermKey({ exponents }) {
  return Object.entries(exponents)
    .map(([symbol, exponent]) => `${symbol}^${exponent.toPrecision(EXPONENT_DIGIT_COUNT)}`)
    .sort()
    .join();
}

export function addPolynomials(...polynomials) {
  const termsByKey = new Map();
  for (const term of polynomials.flat()) {
    const key = getTermKey(term);
    const previousSum = termsByKey.get(key)?.coefficient ?? new Decimal(0);
    termsByKey.set(key, { ...term, coefficient: addTerms(previousSum, term.coefficient) });
  }
  return [...termsByKey.values()].filter(({ coefficient }) => !coefficient.isZero());
}

export function negatePolynomial(polynomial) {
  return polynomial.map((term) => ({ ...term, coefficient: term.coefficient.negated() }));
}

function multiplyTerms(left, right) {
  const exponents = listSymbols([left, right])
    .map((symbol) => {
      const [first, second] = [left, right].map((term) => new Decimal(term.exponents[symbol] ?? 0));
      return [symbol, addTerms(first, second)];
    })
    .filter(([, exponent]) => !exponent.isZero());
  return {
    coefficient: left.coefficient.times(right.coefficient),
    exponents: Object.fromEntries(exponents),
  };
}

export function multiplyPolynomials(left, right) {
  if (left.length * right.length > MAX_TERM_COUNT) {
    throw new UnsupportedValueError(`The product has more than ${MAX_TERM_COUNT} terms`);
  }
  return addPolynomials(left.flatMap((first) => right.map((term) => multiplyTerms(first, term))));
}

/** `exponent` is a non-negative integer. */
export function raisePolynomial(polynomial, exponent) {
  if (exponent > MAX_DEGREE) {
    throw new UnsupportedValueError(`The exponent ${exponent} is above ${MAX_DEGREE}`);
  }
  return Array(exponent).fill(polynomial).reduce(multiplyPolynomials, createConstant(1));
}

export function differentiatePolynomial(polynomial, symbol) {
  const terms = polynomial
    .filter(({ exponents }) => symbol in exponents)
    .map((term) => ({ ...term, coefficient: term.coefficient.times(term.exponents[symbol]) }));
  return multiplyPolynomials(terms, createSymbol(symbol, -1));
}

/** `values` maps each symbol of `polynomial` to a Decimal. */
export function evaluatePolynomial(polynomial, values) {
  const termValues = polynomial.map(({ coefficient, exponents }) =>
    Object.entries(exponents).reduce(
      (product, [symbol, exponent]) => product.times(values[symbol].pow(exponent)),
      coefficient,
    ),
  );
  return termValues.reduce(addTerms, new Decimal(0));
}
