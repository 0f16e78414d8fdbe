import { formatProblemLatex, formatSolutionsLatex } from './formatLatex.js';
import { parseProblem, parseSolutions } from './parseProblem.js';
import { renderLatex } from './renderLatex.js';
import { Verification, verifySolutions } from './verifySolutions.js';

/** The SVG of one result. Formulas past it keep only their text. */
export const MAX_TOTAL_SVG_BYTES = 200_000;
const NO_IMAGE = { svg: null, widthEm: 0, heightEm: 0 };

/** Shortens `5*x` to `5x`, except in `1/2*x`, `2^3*x` and `2*e`, which would read differently. */
function removeCoefficientStars(text) {
  return text.replace(/(?<![/^\w.]|[/^] ?-?)([\d.]+) ?\* ?(?=[a-df-z])/g, '$1');
}

/**
 * Checks the answer where the problem allows. The typeset problem and answer then come from the
 * expressions that were checked, so that a verdict never sits beside different LaTeX from the model.
 */
function checkAnswer({ problem, answer }, typedText) {
  const problemText = typedText && parseProblem(typedText) ? typedText : problem.text;
  const parsedProblem = parseProblem(problemText);
  if (!parsedProblem) {
    return { problem, answer, verification: Verification.UNCHECKED };
  }
  const shownProblem = { text: problemText, latex: formatProblemLatex(parsedProblem) };
  const solutions = parseSolutions(answer.text, parsedProblem);
  if (!solutions) {
    return { problem: shownProblem, answer, verification: Verification.UNCHECKED };
  }
  return {
    problem: shownProblem,
    answer: { text: answer.text, latex: formatSolutionsLatex(solutions, parsedProblem) },
    verification: verifySolutions(parsedProblem, solutions),
  };
}

function createFormulaRenderer() {
  let remainingByteCount = MAX_TOTAL_SVG_BYTES;

  return async function renderFormula({ text, latex }) {
    const image = await renderLatex(latex);
    const isWithinLimit = image !== null && image.svg.length <= remainingByteCount;
    if (isWithinLimit) {
      remainingByteCount -= image.svg.length;
    }
    return { text: removeCoefficientStars(text), ...(isWithinLimit ? image : NO_IMAGE) };
  };
}

/** Turns the model's math answer into the result's payload. `typedText` is the user's correction. */
export async function createMathPayload(modelAnswer, typedText) {
  const checkedAnswer = checkAnswer(modelAnswer, typedText);
  const renderFormula = createFormulaRenderer();
  const problem = await renderFormula(checkedAnswer.problem);
  const answer = await renderFormula(checkedAnswer.answer);
  const steps = [];
  for (const { explanation, formula } of modelAnswer.steps) {
    steps.push({ explanation, formula: formula && (await renderFormula(formula)) });
  }
  return {
    problemText: typedText ?? problem.text,
    problem,
    concept: modelAnswer.concept,
    steps,
    answer,
    verification: checkedAnswer.verification,
  };
}
