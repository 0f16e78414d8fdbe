import { evaluateExpression, subtractTerms } from './evaluateExpression.js';
import { getVariableNames } from './parseExpression.js';

/** An upper bound of the polynomial degree of `node`, and Infinity for any other expression. */
function getDegree(node) {
  if (getVariableNames([node]).length === 0) {
    return 0;
  }
  if (node.isSymbolNode) {
    return 1;
  }
  if (node.isParenthesisNode) {
    return getDegree(node.content);
  }
  const [firstDegree, secondDegree = 0] = node.args.map(getDegree);
  switch (node.fn) {
    case 'add':
    case 'subtract':
    case 'unaryMinus':
    case 'unaryPlus':
      return Math.max(firstDegree, secondDegree);
    case 'multiply':
      return firstDegree + secondDegree;
    case 'divide':
      return secondDegree === 0 ? firstDegree : Infinity;
    case 'pow': {
      const exponent = node.args[1].value;
      return Number.isInteger(exponent) && exponent > 0 ? firstDegree * exponent : Infinity;
    }
    default:
      return Infinity;
  }
}

/** Gaussian elimination: every column of `rows` must yield a pivot. */
function hasFullColumnRank(rows) {
  const pivotRow = rows.find(([first]) => !first.isZero());
  if (!pivotRow) {
    return false;
  }
  const reducedRows = rows
    .filter((row) => row !== pivotRow)
    .map((row) => {
      const factor = row[0].dividedBy(pivotRow[0]);
      return row
        .map((value, index) => subtractTerms(value, pivotRow[index].times(factor)))
        .slice(1);
    });
  return pivotRow.length === 1 || hasFullColumnRank(reducedRows);
}

/** At a solution each residual is 0, so adding 1 to a variable yields its linear coefficient. */
function getCoefficients([left, right], solutionValues) {
  return Object.entries(solutionValues).map(([name, value]) => {
    const variables = { ...solutionValues, [name]: value.plus(1) };
    return subtractTerms(evaluateExpression(left, variables), evaluateExpression(right, variables));
  });
}

/**
 * Whether `solutionValues`, which each satisfy the system, are all of its solutions. A polynomial
 * system has at most the product of its degrees, unless its equations are dependent.
 */
export function isSystemSolved({ statements, variableNames }, solutionValues) {
  const maxSolutionCount = statements
    .map((sides) => Math.max(1, ...sides.map(getDegree)))
    .reduce((product, degree) => product * degree);
  if (maxSolutionCount === 1) {
    return hasFullColumnRank(statements.map((sides) => getCoefficients(sides, solutionValues[0])));
  }
  const distinctSolutions = new Set(
    solutionValues.map((values) => variableNames.map((name) => values[name].toNumber()).join()),
  );
  return distinctSolutions.size === maxSolutionCount;
}
