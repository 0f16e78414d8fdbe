import { parseExpression } from '../../../functions/math/parseExpression.js';
import { getVerification } from '../support/getVerification.js';

function repeatText(text, count, separator) {
  return Array(count).fill(text).join(separator);
}

test.each([
  ['terms', `${repeatText('x', 40, '+')} = 1`, repeatText('x = 2', 12, '; ')],
  ['fractional powers', `${repeatText('x^0.7', 20, '+')} = 1`, 'x = 2'],
  ['logarithms for its solutions', 'ln(x) + ln(x) + ln(x) = 0', repeatText('x = 2', 12, '; ')],
  ['nested divisors', `${'1/('.repeat(30)}x${')'.repeat(30)} = 1`, 'x = 2'],
  ['terms in a value', 'x = 1', `x = ${repeatText('1.1', 40, '+')}`],
  ['logarithms in the answer', 'x = 1', repeatText('x = ln(2) + ln(3)', 12, '; ')],
  ['unlisted complex roots', 'x^9 = 1', 'x = 1'],
])('gives no verdict for a problem with too many %s', (_name, problem, answer) => {
  expect(getVerification(problem, answer)).toBe('unchecked');
});

test.each([
  [
    'four linear equations',
    '2*a + 3*b - 4*c + 5*d = 16; 3*a - 2*b + 5*c - 4*d = -2; 4*a + 5*b + 2*c - 3*d = 8; 5*a - 4*b - 3*c + 2*d = -4',
    'a = 1, b = 2, c = 3, d = 4',
  ],
  ['a quintic', 'x^5 - 15*x^4 + 85*x^3 - 225*x^2 + 274*x - 120 = 0', 'x = 1, 2, 3, 4, 5'],
  [
    'a system with four solutions',
    'x^2 + y^2 = 25; x*y = 12',
    'x = 3, y = 4; x = 4, y = 3; x = -3, y = -4; x = -4, y = -3',
  ],
  ['logarithms of two bases', '3^(x + 1) = 5^(x - 2)', 'x = (ln(3) + 2*ln(5))/(ln(5) - ln(3))'],
  ['a continued fraction', '1/(1 + 1/(1 + 1/(1 + 1/x))) = 5/8', 'x = 2'],
])('confirms the answer to %s', (_name, problem, answer) => {
  expect(getVerification(problem, answer)).toBe('checked');
});

test('rejects 40 nested functions, which mathjs would typeset in exponential time', () => {
  expect(parseExpression(`${'sqrt('.repeat(40)}x${')'.repeat(40)}`)).toBeNull();
});
