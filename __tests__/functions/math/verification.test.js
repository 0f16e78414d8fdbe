import fc from 'fast-check';
import { parseExpression } from '../../../functions/math/parseExpression.js';
import { getVerification } from '../support/getVerification.js';

test.each([
  ['2*x + 3 = 7', 'x = 2'],
  ['x² − 5x + 6 = 0', 'x = 2 or x = 3'],
  ['x(x + 1) = 6', 'x = -3, x = 2'],
  ['(x - 1)^2 = 0', 'x = 1'],
  ['x^2 = 2', 'x = sqrt(2) or x = -√2'],
  ['x^2 - x - 1 = 0', 'x = (1 + sqrt(5))/2; x = (1 - sqrt(5))/2'],
  ['1/x = 2', 'x = 0.5'],
  ['2^x = 8', 'x = 3'],
  ['2^x = 5', 'x = ln(5)/ln(2)'],
  ['sqrt(x + 2) = x', 'x = 2'],
  ['x + y = 5; x - y = 1', 'y = 2, x = 3'],
  ['x*y = 6\nx + y = 5', 'x = 2, y = 3 or x = 3, y = 2'],
  ['0.1 + 0.2', '0.3'],
  ['1/3 + 1/6 = ?', '1/2'],
  ['12 ÷ 4 × 3 =', '9'],
  ['-2^2', '-4'],
  ['2π', '2*pi'],
  ['2*x + 3 = 11', '4'],
  ['2*x = 8', '$x = 4$.'],
  ['x^2 - 5*x + 6 = 0', 'x = 2, 3'],
  ['x^2 - 5*x + 6 = 0', 'x = 2 o x = 3'],
  ['x^2 - 5*x + 6 = 0', 'x1 = 2, x_2 = 3'],
  ['x^2 = 2', 'x = ±sqrt(2)'],
  ['x^2 - 2*x - 1 = 0', 'x = 1 +/- sqrt(2)'],
  ['x^2 - 201*x + 10100 = 0', 'x = 100 or x = 101'],
  ['(x - 2)^3 = 0', 'x = 2'],
  ['x + y + z = 6; x - y = 1; z/3 = 1', 'x = 2, y = 1, z = 3'],
  ['x = 1; x + y = 3; 2*x + 2*y = 6', 'x = 1, y = 2'],
])('confirms %j with the answer "%s"', (problem, answer) => {
  expect(getVerification(problem, answer)).toBe('checked');
});

test.each([
  ['2*x + 3 = 7', 'x = 3'],
  ['x^2 - 5*x + 6 = 0', 'x = 2 or x = 4'],
  ['x + y = 5; x - y = 1', 'x = 4, y = 1'],
  ['sqrt(x + 2) = x', 'x = 2 or x = -1'],
  ['(x^2 - 1)/(x - 1) = 2', 'x = 1'],
  ['x^2 = 2', 'x = 1.45'],
  ['x + 10^20 = 10^20 + 1', 'x = 2'],
  ['x = 0.0000000000001', 'x = 0'],
  ['1234567 * 7654321', '9449772114008'],
  ['2 + 3*4', '20'],
  ['10/4', '2.4'],
  ['2*x + 3 = 11', '5'],
  ['2*x = -4', 'x = +-2'],
  ['x^2 - 5*x + 6 = 0', 'x = 2 o x = 4'],
])('refutes %j with the answer "%s"', (problem, answer) => {
  expect(getVerification(problem, answer)).toBe('failed');
});

test.each([
  ['a rounded root', 'x^2 = 2', 'x = 1.41 or x = -1.41'],
  ['a rounded quotient', '2/3', '0.667'],
  ['a truncated quotient', '2/3', '0.666'],
  ['a rounded value with trailing zeros', 'sqrt(99.99)', '10.00'],
  ['a rounded value in scientific notation', '12345*6789', '8.38*10^7'],
  ['a rounded value in E notation', '12345*6789', '8.38e7'],
  ['a mixed number', '1/2 + 3/4', '1 (1/4)'],
  ['an implicit product after a division', '6 ÷ 2(1 + 2)', '1'],
  ['a radical of unclear extent', '√2x = 4', 'x = 8'],
  ['a division of fractions', '3/4 ÷ 1/2', '3/2'],
  ['a division of fractions read from left to right', '3/4 / 1/2', '3/8'],
  ['an exponent of unclear extent', '2^3x = 64', 'x = 2'],
  ['a multiple of e that resembles E notation', 'ln(x + 1) = 1 + ln(2)', 'x = 2e-1'],
  ['separate equations in one variable', '3*x = 12; 5*x = 35', 'x = 4; x = 7'],
  ['a missing double root', 'x^3 - x^2 = 0', 'x = 1'],
  ['a missing root beside a listed one', 'x^2 - 2001*x + 1001000 = 0', 'x = 1000'],
  ['a missing root at the edge of the domain', '(x - 3)*sqrt(x - 1) = 0', 'x = 3'],
  ['a missing solution of a system', 'x^2 + y^2 = 25; x - y = 1', 'x = 4, y = 3'],
  ['a solution listed twice', 'x*y = 6; x + y = 5', 'x = 2, y = 3 or x = 2, y = 3'],
  ['one solution of a dependent system', 'x + y = 3; 2*x + 2*y = 6', 'x = 1, y = 2'],
  ['a missing root', 'x^2 - 5*x + 6 = 0', 'x = 2'],
  ['a missing root at zero', 'x^2 = x', 'x = 1'],
  ['one value for an identity', '2*x = x + x', 'x = 1'],
  ['an underdetermined system', 'x + y = 5', 'x = 2, y = 3'],
  ['a missing variable', 'x + y = 5; x - y = 1', 'x = 3'],
  ['another variable', '2*x = 4', 'y = 2'],
  ['an answer that repeats the variable', '2*x = 4', 'x = x'],
  ['a complex root', 'x^2 = -1', 'x = i or x = -i'],
  ['an inequality', '2*x > 4', 'x = 3'],
  ['an ambiguous angle unit', 'sin(30)', '0.5'],
  ['a decimal comma', '2*x = 5', 'x = 2,5'],
  ['a word problem', 'Ann has 2 apples and buys 3', '5'],
  ['a literal beyond double precision', '9007199254740993 - 9007199254740992', '0'],
  ['a value that only approaches zero', 'exp(x) = 0', 'x = -900'],
  ['a power tower', '9^9^9^9', '1'],
  ['zero to the power of zero', '0^0', '1'],
])('gives no verdict for %s', (_name, problem, answer) => {
  expect(getVerification(problem, answer)).toBe('unchecked');
});

test.each([
  'sum(1:1e9)',
  'zeros(1e9, 1e9)',
  'ones(99999)',
  '99999999!',
  'factorial(99999999)',
  'import({}, {override: true})',
  'evaluate("1")',
  'f(x) = f(x)',
  'sqrt.constructor',
  'constructor(1)',
  '[1, 2][1]',
  'true ? 1 : 2',
  '1 to cm',
  'Infinity',
  '1e999',
])('rejects the hostile expression %j before evaluating it', (text) => {
  expect(parseExpression(text)).toBeNull();
});

test('rejects 240 nested parentheses', () => {
  expect(parseExpression(`${'('.repeat(240)}1${')'.repeat(240)}`)).toBeNull();
});

test('confirms a linear equation exactly when the answer is its root', () => {
  const integer = fc.integer({ min: -999, max: 999 });
  const property = fc.property(
    integer.filter(Boolean),
    integer,
    integer,
    fc.integer({ min: -1, max: 1 }),
    (a, b, root, error) => {
      // A multiple of 10 can be a rounded root.
      fc.pre(error === 0 || (root + error) % 10 !== 0);
      const verification = getVerification(
        `${a}*x + ${b} = ${a * root + b}`,
        `x = ${root + error}`,
      );
      expect(verification).toBe(error === 0 ? 'checked' : 'failed');
    },
  );

  fc.assert(property, { seed: 1 });
});

test('never throws for a sequence of math tokens', () => {
  const tokens = [...'xye012.+-*/^()=;, ', 'pi', 'sqrt', 'ln(', 'exp(', 'abs(', '999', ' or '];
  const text = fc
    .array(fc.constantFrom(...tokens), { maxLength: 7 })
    .map((parts) => parts.join(''));
  const property = fc.property(text, text, (left, value) => {
    expect(['checked', 'failed', 'unchecked']).toContain(
      getVerification(`${left} = x`, `x = ${value}`),
    );
  });

  fc.assert(property, { seed: 1, numRuns: 5000 });
});
