import { ConstantNode } from 'mathjs/number';
import { Decimal, evaluateExpression } from './evaluateExpression.js';

/** The lookbehind skips the digits of `log10`. */
const LITERAL = /(?<!log1?)(?=\.?\d)\d*(?:\.(?<decimals>\d*))?(?:e(?<exponent>[+-]?\d+))?/gi;
/** Such as 141, 1400, 8e7 or 8*10^7. */
const INTEGER_NOTATION = /^[+-]?\d+(?:(?:e|\*10\^)\(?[+-]?\d+\)?)?$/i;
/** Half a unit, with a margin that includes a tie. */
const INTEGER_ERROR_UNITS = 0.51;

/** Returns `{ node, unit }` for each literal with decimals. `unit` is that of its last digit. */
export function listDecimalLiterals(tree) {
  const nodes = tree.filter((node) => node.isConstantNode);
  return [...tree.sourceText.matchAll(LITERAL)].flatMap(({ groups }, index) => {
    const { decimals, exponent = 0 } = groups;
    return decimals
      ? { node: nodes[index], unit: Decimal.pow(10, exponent - decimals.length) }
      : [];
  });
}

/**
 * How far the value of `tree`, from parseExpression, can be from the value that it approximates.
 * Decimals may be truncated; an integer is rounded at its last non-zero digit. Any other form, and
 * 0, is exact.
 */
export function getRoundingError(tree) {
  const value = evaluateExpression(tree);
  if (INTEGER_NOTATION.test(tree.sourceText.replaceAll(' ', '')) && !value.isZero()) {
    return Decimal.pow(10, value.e - value.precision() + 1).times(INTEGER_ERROR_UNITS);
  }
  const errors = listDecimalLiterals(tree).map(({ node: literal, unit }) => {
    const shiftedLiteral = new ConstantNode(unit.plus(literal.value));
    const shiftedTree = tree.transform((node) => (node === literal ? shiftedLiteral : node));
    return evaluateExpression(shiftedTree).minus(value).abs();
  });
  return Decimal.sum(0, ...errors);
}
