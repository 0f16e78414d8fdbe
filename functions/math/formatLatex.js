import { Decimal } from './evaluateExpression.js';

function isCoefficient(node) {
  return node.isConstantNode || (node.fn === 'unaryMinus' && node.args[0].isConstantNode);
}

function startsWithLetter(node) {
  return (
    node.isSymbolNode || node.isFunctionNode || (node.fn === 'pow' && node.args[0].isSymbolNode)
  );
}

/** Overrides mathjs where it differs from a textbook; undefined keeps its own output. */
function formatNode(node, options) {
  if (node.isConstantNode) {
    return new Decimal(node.value).toString().replace(/e\+?(-?\d+)$/, '\\times10^{$1}');
  }
  if (node.fn === 'multiply' && isCoefficient(node.args[0]) && startsWithLetter(node.args[1])) {
    return node.args.map((factor) => factor.toTex(options)).join(' ');
  }
  return undefined;
}

export function formatExpressionLatex(tree) {
  // mathjs writes an implicit product with a word space, ~.
  return tree.toTex({ handler: formatNode, parenthesis: 'auto' }).replaceAll('~', '');
}

export function formatProblemLatex({ statements }) {
  const lines = statements.map((sides) => sides.map(formatExpressionLatex).join(' = '));
  return lines.length === 1 ? lines[0] : `\\begin{cases}${lines.join('\\\\')}\\end{cases}`;
}

export function formatSolutionsLatex(solutions, { variableNames }) {
  if (variableNames.length === 0) {
    return formatExpressionLatex(solutions[0].result);
  }
  const lines = solutions.map((solution) => {
    const assignments = variableNames.map(
      (name) => `${name} = ${formatExpressionLatex(solution[name])}`,
    );
    return assignments.join(',\\quad ');
  });
  if (variableNames.length === 1 || lines.length === 1) {
    return lines.join(',\\quad ');
  }
  return `\\begin{array}{l}${lines.join('\\\\')}\\end{array}`;
}
