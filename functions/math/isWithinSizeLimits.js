import { listDivisors, listNodes } from './parseExpression.js';

// A check evaluates the problem a few times for each assigned value, and a value once for each of
// its decimal literals. These limits keep that below about 0.2 s.
const MAX_SUBSTITUTED_NODE_COUNT = 300;
const MAX_SUBSTITUTED_SLOW_NODE_COUNT = 16;
const MAX_VALUE_NODE_COUNT = 30;
const MAX_ANSWER_SLOW_NODE_COUNT = 6;

const SLOW_FUNCTIONS = ['cbrt', 'exp', 'ln', 'log10'];

/** At 80 digits these take about a millisecond, hundreds of times as long as a product. */
function isSlowNode(node) {
  if (node.fn === 'pow') {
    return !Number.isInteger(node.args[1].value);
  }
  return node.isFunctionNode && SLOW_FUNCTIONS.includes(node.name);
}

function countSlowNodes(trees) {
  return listNodes(trees).filter(isSlowNode).length;
}

/** Whether the check of an untrusted `problem` and its `solutions` is small enough to run. */
export function isWithinSizeLimits({ statements }, solutions) {
  const sides = statements.flat();
  // The search for a pole evaluates each divisor again.
  const problemTrees = [...sides, ...listDivisors(sides)];
  const valueTrees = solutions.flatMap(Object.values);
  return (
    listNodes(problemTrees).length * solutions.length <= MAX_SUBSTITUTED_NODE_COUNT &&
    countSlowNodes(problemTrees) * valueTrees.length <= MAX_SUBSTITUTED_SLOW_NODE_COUNT &&
    valueTrees.every((tree) => listNodes([tree]).length <= MAX_VALUE_NODE_COUNT) &&
    countSlowNodes(valueTrees) <= MAX_ANSWER_SLOW_NODE_COUNT
  );
}
