import { MAX_PROBLEM_CHARACTERS } from '../shared/limits.js';
import { normalizeAnswer } from './normalizeAnswer.js';
import { getVariableNames, parseExpression } from './parseExpression.js';

const MAX_STATEMENT_COUNT = 12;
/** A comma between digits can be a decimal mark, a thousands separator or a list separator. */
const AMBIGUOUS_COMMA = /\d,\d/;

/** Splits `text` into statements, each an array of the expressions around its equals signs. */
function parseStatements(text) {
  if (text.length > MAX_PROBLEM_CHARACTERS || AMBIGUOUS_COMMA.test(text)) {
    return null;
  }
  const parts = text.split(/[;,\n]|\bor\b|\band\b/).filter((part) => part.trim() !== '');
  if (parts.length === 0 || parts.length > MAX_STATEMENT_COUNT) {
    return null;
  }
  const statements = parts.map((part) => part.split('=').map(parseExpression));
  return statements.flat().includes(null) ? null : statements;
}

function isCalculation(statements) {
  const expressions = statements.flat();
  return expressions.length === 1 && getVariableNames(expressions).length === 0;
}

/**
 * Returns `{ statements, variableNames }` for a calculation (no variables) or for equations that can
 * determine all of their variables. Returns null for any other problem.
 */
export function parseProblem(text) {
  const statements = /\bor\b/.test(text) ? null : parseStatements(text.replace(/=[\s?]*$/, ''));
  if (!statements) {
    return null;
  }
  const variableNames = getVariableNames(statements.flat());
  const isSystem =
    statements.every((sides) => sides.length === 2) &&
    variableNames.length > 0 &&
    variableNames.length <= statements.length;
  return isSystem || isCalculation(statements) ? { statements, variableNames } : null;
}

function isAssignment(sides) {
  return sides.length === 2 && sides[0].isSymbolNode && getVariableNames([sides[1]]).length === 0;
}

/** Groups `x = 1, y = 2, x = 3, y = 4` into solutions that each assign every variable once. */
function groupSolutions(statements, variableNames) {
  const solutions = [];
  for (let index = 0; index < statements.length; index += variableNames.length) {
    const assignments = statements.slice(index, index + variableNames.length);
    solutions.push(Object.fromEntries(assignments.map(([symbol, value]) => [symbol.name, value])));
  }
  const isComplete = solutions.every((solution) => variableNames.every((name) => name in solution));
  return isComplete ? solutions : null;
}

/**
 * Returns the answer as solutions, each mapping a variable name to the syntax tree of its value, or
 * null if it has another form. The value of a calculation has the name `result`.
 */
export function parseSolutions(text, { variableNames }) {
  const statements = parseStatements(normalizeAnswer(text, variableNames));
  if (!statements) {
    return null;
  }
  if (variableNames.length === 0) {
    return isCalculation(statements) ? [{ result: statements[0][0] }] : null;
  }
  return statements.every(isAssignment) ? groupSolutions(statements, variableNames) : null;
}
