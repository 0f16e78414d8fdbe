import { parse } from 'mathjs/number';

const MAX_NODE_COUNT = 200;
/** The time of mathjs's toTex doubles with each nested function. */
const MAX_FUNCTION_DEPTH = 4;
/** mathjs reads a literal as a double, which holds 15 digits exactly. */
const INEXACT_LITERAL = /[\d.]{16,}/;
/** Readers disagree on each of these. */
const AMBIGUOUS_NOTATIONS = [
  // 6/2(1 + 2) and 1/2x
  /[/÷]\s*[\d.]+\s*[a-zπ√(]/i,
  // 3/4 ÷ 1/2, 3/4 / 1/2 and 3/4/1/2
  /(?:÷|\/\s|\/[\d.]+\/)\s*-?[\d.]+\/[\d.]/,
  // √2x
  /√\s*[\d.]+[a-zπ]/i,
  // 2^3x and e^2x
  /[\de]\^-?[\d.]+[a-zπ]/i,
  // 1 (1/4)
  /\d \(\d+\/\d+\)/,
  // 2e-1, as 0.2 or as 2*e - 1
  /(?<![\d.])[2-9]e[+-]\d/,
];
const ALLOWED_CHARACTERS = /^[a-zA-Z0-9+\-*/^(). ]+$/;
const ALLOWED_OPERATORS = [
  'add',
  'subtract',
  'multiply',
  'divide',
  'pow',
  'unaryMinus',
  'unaryPlus',
];
// No log and no trigonometry: the base and the angle unit depend on the textbook.
const ALLOWED_FUNCTIONS = ['sqrt', 'cbrt', 'abs', 'exp', 'ln', 'log10'];
const CONSTANT_NAMES = ['pi', 'e'];
/** Any one letter but i, the imaginary unit. */
const VARIABLE_NAME = /^[a-hj-zA-Z]$/;

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Rewrites what people type or paste into mathjs syntax. */
function normalizeNotation(text) {
  return text
    .replace(/\s+/g, ' ')
    .replace(
      /[⁰¹²³⁴-⁹]+/g,
      (digits) => `^${[...digits].map((digit) => SUPERSCRIPT_DIGITS.indexOf(digit)).join('')}`,
    )
    .replace(/[−–]/g, '-')
    .replace(/[×·⋅]/g, '*')
    .replace(/÷/g, '/')
    .replace(/\*\*/g, '^')
    .replace(/π/g, ' pi ')
    .replace(/√\s*([\d.]+|[a-z])/g, ' sqrt($1)')
    .replace(/√/g, ' sqrt')
    .replace(/(?<![a-zA-Z])([a-zA-Z]) ?\(/g, '$1*(');
}

function isAllowedNode(node, path) {
  switch (node.type) {
    case 'ConstantNode':
      return Number.isFinite(node.value);
    case 'ParenthesisNode':
      return true;
    case 'OperatorNode':
      return ALLOWED_OPERATORS.includes(node.fn);
    case 'FunctionNode':
      return ALLOWED_FUNCTIONS.includes(node.name) && node.args.length === 1;
    case 'SymbolNode':
      return path === 'fn' || CONSTANT_NAMES.includes(node.name) || VARIABLE_NAME.test(node.name);
    default:
      return false;
  }
}

function getFunctionDepth(node) {
  const children = node.isParenthesisNode ? [node.content] : (node.args ?? []);
  return Math.max(0, ...children.map(getFunctionDepth)) + (node.isFunctionNode ? 1 : 0);
}

function isTooLarge(tree) {
  return listNodes([tree]).length > MAX_NODE_COUNT || getFunctionDepth(tree) > MAX_FUNCTION_DEPTH;
}

function parseSyntax(source) {
  try {
    return parse(source);
  } catch {
    // Text that is not an expression, such as a word problem, is a normal input here.
    return null;
  }
}

/**
 * Returns the mathjs syntax tree of untrusted `text`, or null unless it is plain algebra. The root
 * has a `sourceText`, because a tree drops the trailing zeros that show a value's precision.
 */
export function parseExpression(text) {
  const source = normalizeNotation(text).trim();
  if (
    !ALLOWED_CHARACTERS.test(source) ||
    INEXACT_LITERAL.test(source) ||
    AMBIGUOUS_NOTATIONS.some((pattern) => pattern.test(text))
  ) {
    return null;
  }
  const tree = parseSyntax(source);
  if (!tree || isTooLarge(tree)) {
    return null;
  }
  const forbiddenNodes = tree.filter((node, path) => !isAllowedNode(node, path));
  return forbiddenNodes.length === 0 ? Object.assign(tree, { sourceText: source }) : null;
}

export function listNodes(trees) {
  return trees.flatMap((tree) => tree.filter(() => true));
}

export function listDivisors(trees) {
  return listNodes(trees)
    .filter((node) => node.fn === 'divide')
    .map(({ args: [, divisor] }) => divisor);
}

export function getVariableNames(trees) {
  const symbols = trees.flatMap((tree) =>
    tree.filter((node, path) => node.isSymbolNode && path !== 'fn'),
  );
  const names = symbols
    .map((symbol) => symbol.name)
    .filter((name) => !CONSTANT_NAMES.includes(name));
  return [...new Set(names)];
}
