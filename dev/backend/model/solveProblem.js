import {
  Decimal,
  DivisionByZeroError,
  evaluateExpression,
  UnsupportedValueError,
} from '../../../functions/math/evaluateExpression.js';
import { formatExpressionLatex } from '../../../functions/math/formatLatex.js';
import { parseExpression } from '../../../functions/math/parseExpression.js';
import { parseProblem } from '../../../functions/math/parseProblem.js';

const MAX_DENOMINATOR = 10_000;
const EPSILON = 1e-9;
/** Compared with the fitted quadratic, to reject an equation of any other kind. */
const PROBE_VALUE = 3.7;

/** Writes a fraction where a small one is exact, and six decimals otherwise. */
function formatNumber(value) {
  const [numerator, denominator] = new Decimal(value).toFraction(MAX_DENOMINATOR);
  if (Math.abs(numerator / denominator - value) > EPSILON) {
    return value.toFixed(6);
  }
  return denominator.eq(1) ? numerator.toFixed() : `${numerator}/${denominator}`;
}

function createFormula(text) {
  const formatSide = (side) => {
    const tree = parseExpression(side);
    return tree ? formatExpressionLatex(tree) : side;
  };
  const statements = text
    .split(' or ')
    .map((statement) => statement.split('=').map(formatSide).join('='));
  return { text, latex: statements.join(',\\quad ') };
}

function createStep(explanation, formulaText) {
  return { explanation, formula: createFormula(formulaText) };
}

function formatRoots(variableName, roots) {
  return roots.map((root) => `${variableName} = ${formatNumber(root)}`).join(' or ');
}

function solveArithmetic([[expression]], { phrases, offset }) {
  const answer = formatNumber(evaluateExpression(expression).toNumber() + offset);
  const steps = [createStep(phrases.evaluate, `${expression} = ${answer}`)];
  return { ...phrases.arithmetic, steps, answer };
}

function solveLinear({ b, c }, { variableName, phrases, offset }) {
  const answer = formatRoots(variableName, [-c / b + offset]);
  const steps = [
    createStep(phrases.collect, `${formatNumber(b)}*${variableName} = ${formatNumber(-c)}`),
    createStep(phrases.divide, answer),
  ];
  return { ...phrases.linear, steps, answer };
}

function solveQuadratic({ a, b, c }, { variableName, phrases, offset }) {
  const discriminant = b ** 2 - 4 * a * c;
  const discriminantStep = createStep(
    phrases.discriminant,
    `b^2 - 4ac = ${formatNumber(discriminant)}`,
  );
  if (discriminant < 0) {
    return { ...phrases.quadratic, steps: [discriminantStep], answer: phrases.noSolution };
  }
  const roots = [-1, 1]
    .map((sign) => (-b + sign * Math.sqrt(discriminant)) / (2 * a) + offset)
    .sort((x, y) => x - y);
  const factors = roots.map(
    (root) => `(${variableName} ${root < 0 ? '+' : '-'} ${formatNumber(Math.abs(root))})`,
  );
  const answer = formatRoots(variableName, [...new Set(roots)]);
  const steps = [
    discriminantStep,
    createStep(phrases.factor, `${factors.join('')} = 0`),
    createStep(phrases.setFactorsToZero, answer),
  ];
  return { ...phrases.quadratic, steps, answer };
}

/** Fits a*x^2 + b*x + c through three values of left minus right. */
function solveEquation([[left, right]], options) {
  function getResidual(value) {
    const variables = { [options.variableName]: new Decimal(value) };
    return evaluateExpression(left, variables)
      .minus(evaluateExpression(right, variables))
      .toNumber();
  }
  const c = getResidual(0);
  const b = (getResidual(1) - getResidual(-1)) / 2;
  const a = getResidual(1) - b - c;
  if (Math.abs(a * PROBE_VALUE ** 2 + b * PROBE_VALUE + c - getResidual(PROBE_VALUE)) > EPSILON) {
    return null;
  }
  if (Math.abs(a) > EPSILON) {
    return solveQuadratic({ a, b, c }, options);
  }
  return b === 0 ? null : solveLinear({ b, c }, options);
}

function findSolution({ statements, variableNames: [variableName] }, options) {
  try {
    const solveStatements = variableName ? solveEquation : solveArithmetic;
    return solveStatements(statements, { ...options, variableName });
  } catch (error) {
    if (error instanceof DivisionByZeroError || error instanceof UnsupportedValueError) {
      return null;
    }
    throw error;
  }
}

/** Solves arithmetic and one linear or quadratic equation; null otherwise. `isWrong` adds 1. */
export function solveProblem(typedText, { phrases, isWrong }) {
  // parseProblem refuses `1/2x` as ambiguous, so a model restates it as `1/2*x`.
  const text = typedText.replace(/([/÷]\s*[\d.]+)\s*(?=[a-z(])/gi, '$1*');
  const problem = parseProblem(text);
  const solution =
    problem?.statements.length === 1 && findSolution(problem, { phrases, offset: isWrong ? 1 : 0 });
  if (!solution) {
    return null;
  }
  const hasRoots = solution.answer !== phrases.noSolution;
  const answer = hasRoots ? createFormula(solution.answer) : { text: solution.answer, latex: '' };
  return { ...solution, confidence: 0.97, problem: createFormula(text), answer };
}
