import { parseProblem, parseSolutions } from '../../../functions/math/parseProblem.js';
import { verifySolutions } from '../../../functions/math/verifySolutions.js';

export function getVerification(problemText, answerText) {
  const problem = parseProblem(problemText);
  const solutions = problem && parseSolutions(answerText, problem);
  return solutions ? verifySolutions(problem, solutions) : 'unchecked';
}
