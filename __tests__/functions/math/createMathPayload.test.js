import {
  createMathPayload,
  MAX_TOTAL_SVG_BYTES,
} from '../../../functions/math/createMathPayload.js';
import { renderLatex } from '../../../functions/math/renderLatex.js';
import { createMathAnswer } from '../support/modelAnswers.js';

describe('createMathPayload', () => {
  test('flags a wrong answer', async () => {
    expect((await createMathPayload(createMathAnswer({ answer: 'x = 4' }))).verification).toBe(
      'failed',
    );
  });

  test('checks against the typed problem when the model solves another', async () => {
    const payload = await createMathPayload(createMathAnswer(), '2x = 8');

    expect(payload).toMatchObject({ problem: { text: '2x = 8' }, verification: 'failed' });
  });

  test("checks the model's restatement of a problem typed in words", async () => {
    const payload = await createMathPayload(createMathAnswer(), 'solve 2x = 6');

    expect(payload).toMatchObject({
      problemText: 'solve 2x = 6',
      problem: { text: '2x = 6' },
      verification: 'checked',
    });
  });

  test("typesets the checked answer, not the model's LaTeX", async () => {
    const modelAnswer = { ...createMathAnswer(), answer: { text: 'x = 3', latex: 'x = 99' } };

    expect((await createMathPayload(modelAnswer)).answer.svg).toBe(
      (await renderLatex('x = 3')).svg,
    );
  });

  test.each([
    ['x + y = 5; x*y = 6', 'x = 2, y = 3 or x = 3, y = 2'],
    ['abs(x) = sqrt(100000000)', 'x = 10000 or x = -10000'],
    ['ln(e) + log10(100) + cbrt(8) + exp(0) + 1e-7', '6.0000001'],
  ])('typesets %s and its answer', async (problem, answer) => {
    expect(await createMathPayload(createMathAnswer({ problem, answer }))).toMatchObject({
      problem: { svg: expect.stringContaining('<path') },
      answer: { svg: expect.stringContaining('<path') },
      verification: 'checked',
    });
  });

  test.each([
    ['3*x + 2.5*y', '3x + 2.5y'],
    ['1/2*x', '1/2*x'],
    ['2^3*x', '2^3*x'],
    ['2*e+1', '2*e+1'],
  ])('writes %s as %s', async (problem, expected) => {
    expect((await createMathPayload(createMathAnswer({ problem }))).problem.text).toBe(expected);
  });

  test('bounds the SVG of the longest answer that the schema allows', async () => {
    const step = { explanation: 'Expand.', formula: { text: 'long', latex: 'x+'.repeat(30) } };

    const { steps } = await createMathPayload(createMathAnswer({ steps: Array(40).fill(step) }));

    expect(steps.map(({ formula }) => formula.svg ?? '').join('').length).toBeLessThanOrEqual(
      MAX_TOTAL_SVG_BYTES,
    );
    expect(steps.at(-1).formula).toEqual({ text: 'long', svg: null, widthEm: 0, heightEm: 0 });
  });
});

test.each(['2(3)', '(2)(3)', '(2)3'])('does not typeset %s as the number 23', async (problem) => {
  const payload = await createMathPayload(createMathAnswer({ problem, answer: '6' }));

  expect(payload.problem.svg).not.toBe((await renderLatex('23')).svg);
});

describe('renderLatex', () => {
  test('returns the size in em', async () => {
    expect(await renderLatex('\\frac{1}{2}')).toMatchObject({
      widthEm: expect.closeTo(1, 0),
      heightEm: expect.closeTo(2, 0),
    });
  });

  test('draws in currentColor', async () => {
    expect((await renderLatex('x')).svg).toMatch(
      /^<svg xmlns="[^"]+" viewBox="[^"]+"><g stroke="currentColor" fill="currentColor"/,
    );
  });

  test.each([
    'x \\in \\mathbb{R}',
    '\\int_0^1 x\\,dx',
    '\\begin{pmatrix}1&2\\\\3&4\\end{pmatrix}',
    '\\text{solución}',
    '$x$',
  ])('typesets %s', async (latex) => {
    expect((await renderLatex(latex)).svg).toContain('<path');
  });

  test.each([
    ['empty input', ''],
    ['an unclosed brace', '\\frac{1}{'],
    ['a link', '\\href{https://example.com}{x}'],
    ['a link attribute', '\\mmlToken{mi}[href="https://example.com"]{x}'],
    ['a recursive macro', '\\def\\a{\\a\\a}\\a'],
    ['a lasting definition', '\\DeclareMathOperator{\\sin}{cos} x'],
    ['a billion columns', '\\begin{alignat}{999999999}x\\end{alignat}'],
    ['a billion repeated columns', '\\begin{array}{*{999999999}{c}}x\\end{array}'],
    ['exponential nesting', `${'\\pmb{'.repeat(40)}x${'}'.repeat(40)}`],
    ['a huge height', '\\begin{matrix}x\\\\[9999em]x\\end{matrix}'],
    ['text that needs a system font', 'x\\text{答}'],
  ])('returns null for %s', async (_name, latex) => {
    expect(await renderLatex(latex)).toBeNull();
  });
});
