import {
  CONSTANTS,
  Decimal,
  evaluateExpression,
  exponentiate,
  UnsupportedValueError,
} from './evaluateExpression.js';
import {
  addFractions,
  createFraction,
  multiplyFractions,
  negateFraction,
  raiseFraction,
  subtractFractions,
} from './fraction.js';
import { getVariableNames } from './parseExpression.js';
import {
  createConstant,
  createSymbol,
  getTermDegree,
  listSymbols,
  multiplyPolynomials,
  raisePolynomial,
} from './polynomial.js';

const LN_10 = Decimal.ln(10);

/** The symbol that stands for e to the power of `variableName`. Its exponents are real. */
export function getExponentialSymbol(variableName) {
  return `exp(${variableName})`;
}

function isConstant(node) {
  return getVariableNames([node]).length === 0;
}

/** Writes the root of N/D as s/D, where s^index = N*D^(index - 1). */
function expandRadical({ numerator, denominator }, { symbol, index, radicals }) {
  const radicand = multiplyPolynomials(numerator, raisePolynomial(denominator, index - 1));
  radicals.set(symbol, { index, radicand });
  return createFraction(createSymbol(symbol), denominator);
}

function expandLogarithm(argument, { symbol, divisor, logarithms }) {
  logarithms.set(symbol, argument);
  return createFraction(createSymbol(symbol), createConstant(divisor));
}

/** Writes base^(a*x + b) as base^b * exp(x)^(a*ln(base)). */
function expandExponential(base, { numerator, denominator }) {
  const hasConstantDenominator = denominator.length === 1 && listSymbols(denominator).length === 0;
  const isLinear = numerator.every(
    (term) => listSymbols([term]).length <= 1 && [0, 1].includes(getTermDegree(term)),
  );
  if (base.lte(0) || base.eq(1) || !hasConstantDenominator || !isLinear) {
    throw new UnsupportedValueError('The base is 1 or not positive, or the exponent is not linear');
  }
  const scale = base.ln().dividedBy(denominator[0].coefficient);
  const factors = numerator.map((term) => {
    const [symbol] = listSymbols([term]);
    const rate = term.coefficient.times(scale);
    return symbol
      ? createSymbol(getExponentialSymbol(symbol), rate)
      : createConstant(exponentiate(rate));
  });
  return createFraction(factors.reduce(multiplyPolynomials, createConstant(1)));
}

function expandPower([baseNode, exponentNode], context) {
  if (isConstant(baseNode)) {
    return expandExponential(evaluateExpression(baseNode), expandNode(exponentNode, context));
  }
  const exponent = isConstant(exponentNode) && evaluateExpression(exponentNode);
  if (!exponent || !exponent.times(2).isInteger()) {
    throw new UnsupportedValueError('The exponent of a variable base is not a multiple of 1/2');
  }
  const base = expandNode(baseNode, context);
  if (exponent.isInteger()) {
    return raiseFraction(base, exponent.toNumber());
  }
  const squareRoot = expandRadical(base, { ...context, symbol: `sqrt(${baseNode})`, index: 2 });
  return raiseFraction(squareRoot, exponent.times(2).toNumber());
}

const OPERATORS = {
  add: addFractions,
  subtract: subtractFractions,
  multiply: multiplyFractions,
  divide: (dividend, divisor) => multiplyFractions(dividend, raiseFraction(divisor, -1)),
  unaryMinus: negateFraction,
  unaryPlus: (fraction) => fraction,
};

const FUNCTIONS = {
  sqrt: (argument, context) => expandRadical(argument, { ...context, index: 2 }),
  cbrt: (argument, context) => expandRadical(argument, { ...context, index: 3 }),
  abs: (argument, context) => FUNCTIONS.sqrt(raiseFraction(argument, 2), context),
  exp: (argument) => expandExponential(CONSTANTS.e, argument),
  ln: (argument, context) => expandLogarithm(argument, { ...context, divisor: 1 }),
  log10: (argument, context) => expandLogarithm(argument, { ...context, divisor: LN_10 }),
};

function expandNode(node, context) {
  if (isConstant(node)) {
    return createFraction(createConstant(evaluateExpression(node)));
  }
  if (node.isSymbolNode) {
    return createFraction(createSymbol(node.name));
  }
  if (node.isParenthesisNode) {
    return expandNode(node.content, context);
  }
  if (node.fn === 'pow') {
    return expandPower(node.args, context);
  }
  const operands = node.args.map((argument) => expandNode(argument, context));
  return node.isFunctionNode
    ? FUNCTIONS[node.name](operands[0], { ...context, symbol: String(node) })
    : OPERATORS[node.fn](...operands);
}

/**
 * Returns `{ numerator, denominator, radicals, logarithms }` for left minus right. Each radical and
 * logarithm becomes a symbol, which the two maps define, innermost first. A radical's sign is not
 * kept. Throws UnsupportedValueError for an equation that has no such form or is too large.
 */
export function expandEquation([left, right]) {
  const context = { radicals: new Map(), logarithms: new Map() };
  return {
    ...subtractFractions(expandNode(left, context), expandNode(right, context)),
    ...context,
  };
}
