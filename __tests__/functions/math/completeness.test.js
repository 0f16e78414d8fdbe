import fc from 'fast-check';
import { getVerification } from '../support/getVerification.js';

test.each([
  ['x^4 = 81', 'x = ±3'],
  ['x^2 = 9*10^12', 'x = ±3000000'],
  ['1/x + 1/(x + 3) = 1/2', 'x = 3 or x = -2'],
  ['x^2/(x - 1) = 1/(x - 1)', 'x = -1'],
  ['abs(x - 1) = 2*x + 4', 'x = -1'],
  ['sqrt(x + 5) - sqrt(x) = 1', 'x = 4'],
  ['sqrt(1 + sqrt(x)) = 2', 'x = 9'],
  ['cbrt(x - 1) = 2', 'x = 9'],
  ['x^(3/2) = 27', 'x = 9'],
  ['2^(x + 1) = 4^x', 'x = 1'],
  ['e^(2*x) - 3*e^x + 2 = 0', 'x = 0 or x = ln(2)'],
  ['x*exp(x) = 0', 'x = 0'],
  ['log10(x) + log10(x - 3) = 1', 'x = 5'],
  ['2*ln(x) = ln(x + 6)', 'x = 3'],
  ['y = x^2; y = x + 2', 'x = 2, y = 4 or x = -1, y = 1'],
])('confirms that %j has only the solutions "%s"', (problem, answer) => {
  expect(getVerification(problem, answer)).toBe('checked');
});

test.each([
  ['a close root', '(x - 1)*(x - 1.0001) = 0', 'x = 1'],
  ['a small root', '10000*x^2 = x', 'x = 0'],
  ['a large root', 'x^2 = 9*10^12', 'x = 3000000'],
  ['irrational double roots', '(x - 1)*(x^2 - 2)^2 = 0', 'x = 1'],
  ['a root of an absolute value', 'abs(x - 3) = 0.0001', 'x = 3.0001'],
  ['a root of a radical equation', 'sqrt(x) = x/2000', 'x = 0'],
  ['a repeating decimal at the edge of the domain', '(x - 2)*sqrt(3*x - 1) = 0', 'x = 2'],
  ['the negative root of a fractional power', 'x^(2/3) = 4', 'x = 8'],
  ['a root of an exponential equation', 'e^(2*x) - 3*e^x + 2 = 0', 'x = 0'],
  ['a root of a logarithmic equation', 'log10(x)^2 = 7*log10(x)', 'x = 1'],
  ['a root of a transcendental equation', '2^x = x^2', 'x = 2 or x = 4'],
  ['an interval', 'abs(x) = x', 'x = 0'],
  ['the other solutions of an identity', '2^x*3^x = 6^x', 'x = 1'],
  ['a curve', 'y = x^2; 2*y = 2*x^2', 'x = 0, y = 0; x = 1, y = 1; x = 2, y = 4; x = 3, y = 9'],
])('gives no verdict for an answer that omits %s', (_name, problem, answer) => {
  expect(getVerification(problem, answer)).toBe('unchecked');
});

test.each([
  ['degree', '((x^12)^12)^12 = 1', 'x = ±1'],
  ['term count', '((abs(x) + abs(x + 1) + abs(x + 2) + x - 3)^9)^9 = 0', 'x = 0'],
])('gives no verdict for an equation above the maximum %s', (_name, problem, answer) => {
  expect(getVerification(problem, answer)).toBe('unchecked');
});

test('confirms the roots of a polynomial exactly when none is omitted', () => {
  const root = fc
    .tuple(fc.integer({ min: -99, max: 99 }), fc.constantFrom('', '/7', '/10000', '*10000'))
    .filter(([numerator]) => numerator !== 0)
    .map((parts) => parts.join(''));
  const roots = fc.uniqueArray(root, {
    minLength: 2,
    maxLength: 3,
    selector: (text) => parseInt(text),
  });
  const property = fc.property(roots, fc.boolean(), (allRoots, isComplete) => {
    const factors = [allRoots[0], ...allRoots].map((value) => `(x - ${value})`);
    const listedRoots = isComplete ? allRoots : allRoots.slice(1);
    expect(getVerification(`${factors.join('*')} = 0`, listedRoots.join('; '))).toBe(
      isComplete ? 'checked' : 'unchecked',
    );
  });

  fc.assert(property, { seed: 1 });
});
