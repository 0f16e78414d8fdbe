import BaseDecimal from 'decimal.js';

/** Doubles cannot tell a rounding error from a wrong last digit; 80 digits can. */
export const Decimal = BaseDecimal.clone({ precision: 80 });

/** A sum this small, relative to its terms, is rounding noise. */
const CANCELLATION_TOLERANCE = new Decimal('1e-70');
/** Within 1e-30 to 1e30, no term of a sum can vanish below that tolerance. */
const MAX_DECIMAL_EXPONENT = 30;
const MAX_POWER_EXPONENT = 1000;

export const CONSTANTS = { pi: Decimal.acos(-1), e: Decimal.exp(1) };

/** The expression has no value: it divides by zero. */
export class DivisionByZeroError extends Error {}
/** The value is complex, or outside the range in which the check is reliable. */
export class UnsupportedValueError extends Error {}
/** The argument of a root, a power or a logarithm is outside its real domain. */
export class NonRealValueError extends UnsupportedValueError {}

export function addTerms(left, right) {
  const sum = left.plus(right);
  return sum.abs().lte(left.abs().times(CANCELLATION_TOLERANCE)) ? new Decimal(0) : sum;
}

export function subtractTerms(left, right) {
  return addTerms(left, right.negated());
}

function divideValues(dividend, divisor) {
  if (divisor.isZero()) {
    throw new DivisionByZeroError('The divisor is 0');
  }
  return dividend.dividedBy(divisor);
}

function raiseToPower(base, exponent) {
  if (exponent.abs().gt(MAX_POWER_EXPONENT) || (base.isZero() && exponent.lte(0))) {
    throw new UnsupportedValueError('The exponent is out of range for this base');
  }
  return base.pow(exponent);
}

export function exponentiate(exponent) {
  return raiseToPower(CONSTANTS.e, exponent);
}

const OPERATIONS = {
  add: addTerms,
  subtract: subtractTerms,
  multiply: (left, right) => left.times(right),
  divide: divideValues,
  pow: raiseToPower,
  unaryMinus: (value) => value.negated(),
  unaryPlus: (value) => value,
  sqrt: (value) => value.sqrt(),
  cbrt: (value) => value.cbrt(),
  abs: (value) => value.abs(),
  exp: exponentiate,
  ln: (value) => value.ln(),
  log10: (value) => value.log(10),
};

function evaluateNode(node, variables) {
  switch (node.type) {
    case 'ConstantNode':
      return new Decimal(node.value);
    case 'SymbolNode':
      return CONSTANTS[node.name] ?? variables[node.name];
    case 'ParenthesisNode':
      return evaluateExpression(node.content, variables);
    default: {
      const operation = OPERATIONS[node.isFunctionNode ? node.name : node.fn];
      return operation(...node.args.map((argument) => evaluateExpression(argument, variables)));
    }
  }
}

/** Evaluates a tree from parseExpression. `variables` and the result hold Decimal values. */
export function evaluateExpression(node, variables = {}) {
  const value = evaluateNode(node, variables);
  if (!value.isFinite()) {
    throw new NonRealValueError(`The value of a ${node.type} is not real`);
  }
  if (Math.abs(value.e) > MAX_DECIMAL_EXPONENT) {
    throw new UnsupportedValueError(`The value of a ${node.type} is out of range`);
  }
  return value;
}

/** Maps each variable name of `solution` to the value of its tree. */
export function evaluateSolution(solution) {
  return Object.fromEntries(
    Object.entries(solution).map(([name, valueTree]) => [name, evaluateExpression(valueTree)]),
  );
}

/** Left minus right. A calculation has one side, which is compared with `variables.result`. */
export function getResidual([left, right], variables) {
  const expectedValue = right ? evaluateExpression(right, variables) : variables.result;
  return subtractTerms(evaluateExpression(left, variables), expectedValue);
}
