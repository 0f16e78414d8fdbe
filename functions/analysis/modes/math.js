import { z } from 'zod';
import {
  createAnswerSchema,
  createListSchema,
  nameSchema,
  optionalParagraphSchema,
  paragraphSchema,
} from '../answerSchemas.js';
import { createResult } from '../createResult.js';

const ESCAPE_LETTERS = { '\b': 'b', '\f': 'f', '\n': 'n', '\r': 'r', '\t': 't' };
const MISREAD_COMMAND = /[\b\f\r\t](?=[a-z])|\n(?=eq?\b)/g;

/** A model that does not double its backslashes sends `\frac` as a form feed and `rac`. */
function restoreBackslashes(latex) {
  return latex.replace(MISREAD_COMMAND, (character) => `\\${ESCAPE_LETTERS[character]}`);
}

const latexSchema = z.string().overwrite(restoreBackslashes).pipe(optionalParagraphSchema);
const formulaSchema = z.object({ text: paragraphSchema, latex: latexSchema });
const stepSchema = z.object({
  explanation: paragraphSchema,
  formula: formulaSchema
    .extend({ text: optionalParagraphSchema })
    .nullable()
    .overwrite((formula) => (formula?.text ? formula : null)),
});

export const mathMode = {
  maxImageCount: 1,
  instructions: [
    'Solve the math problem in the photo or in the text, step by step, for a student.',
    'Write each formula twice: latex without $ delimiters, and text in plain calculator syntax.',
    'In text, write every product with *, powers with ^, and use sqrt(), abs(), ln() and log10().',
    'For an equation or a calculation, problem.text has no words. Join a system with semicolons.',
    'For a word problem, problem.text is the full wording and problem.latex is empty.',
    'answer.text lists every solution in exact form, with a decimal point and no other words:',
    '"14", "x = 2 or x = 3", "x = 1/3, y = sqrt(2)".',
    'summary names the kind of problem. concept explains the main idea in two sentences.',
    'Keep LaTeX out of summary, concept and explanation.',
  ],
  schema: createAnswerSchema({
    problem: formulaSchema,
    summary: nameSchema,
    concept: paragraphSchema,
    steps: createListSchema(stepSchema).min(1),
    answer: formulaSchema,
  }),
  async createOutcome(answer, { data }) {
    // Imported on demand, so that other modes start without mathjs and MathJax.
    const { createMathPayload } = await import('../../math/createMathPayload.js');
    const payload = await createMathPayload(answer, data.problemText);
    const label = payload.problem.text;
    return { result: createResult({ ...answer, label, payload, sourceLang: data.lang }) };
  },
};
