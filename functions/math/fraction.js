import {
  addPolynomials,
  createConstant,
  multiplyPolynomials,
  negatePolynomial,
  raisePolynomial,
} from './polynomial.js';

/** A quotient of two polynomials. It is never reduced. */
export function createFraction(numerator, denominator = createConstant(1)) {
  return { numerator, denominator };
}

export function addFractions(left, right) {
  return createFraction(
    addPolynomials(
      multiplyPolynomials(left.numerator, right.denominator),
      multiplyPolynomials(right.numerator, left.denominator),
    ),
    multiplyPolynomials(left.denominator, right.denominator),
  );
}

export function negateFraction({ numerator, denominator }) {
  return createFraction(negatePolynomial(numerator), denominator);
}

export function subtractFractions(left, right) {
  return addFractions(left, negateFraction(right));
}

export function multiplyFractions(left, right) {
  return createFraction(
    multiplyPolynomials(left.numerator, right.numerator),
    multiplyPolynomials(left.denominator, right.denominator),
  );
}

/** `exponent` is an integer. */
export function raiseFraction({ numerator, denominator }, exponent) {
  const parts = exponent < 0 ? [denominator, numerator] : [numerator, denominator];
  return createFraction(...parts.map((part) => raisePolynomial(part, Math.abs(exponent))));
}
