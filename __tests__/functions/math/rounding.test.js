import fc from 'fast-check';
import { getVerification } from '../support/getVerification.js';

test.each([
  ['an integer', '100*sqrt(2)', '141'],
  ['two decimals', 'pi', '3.14'],
  ['hundreds', '1000*sqrt(2)', '1400'],
  ['tens', '10*pi', '30'],
  ['a power of ten', '4567*891', '4*10^6'],
  ['an integer from a tie', '2*x = 7', 'x = 4'],
  ['integers in a system', '3*x + y = 100; x - 2*y = 5', 'x = 29, y = 12'],
  ['an integer in an exponential equation', '1.07^t = 2', 't = 10'],
  ['decimals inside an expression', 'x^2 - 2*x - 1 = 0', 'x = 1 ± 1.41'],
  ['a value beside a pole', '1/x = 13', 'x = 0.1'],
  ['a value across a pole', '1/(x - 0.9) = -10', 'x = 1'],
  ['a pole', '1/(x - 2) = 1000', 'x = 2.00'],
])('gives no verdict for an answer rounded to %s', (_name, problem, answer) => {
  expect(getVerification(problem, answer)).toBe('unchecked');
});

test.each([
  ['3.14', 'pi*12^2', '452.16'],
  ['3.14 in an equation', 'pi*r^2 = 3140000', 'r = ±1000.0'],
  ['22/7', 'pi*21^2', '1386'],
])('gives no verdict for an answer that uses %s for pi', (_name, problem, answer) => {
  expect(getVerification(problem, answer)).toBe('unchecked');
});

test.each([
  ['7*8', '60'],
  ['100*sqrt(2)', '142'],
  ['1000*sqrt(2)', '1500'],
  ['pi', '3.16'],
  ['pi*5^2', '10*pi'],
  ['2*x = 7', 'x = 5'],
  ['x^2 = 200', 'x = ±15'],
  ['2*x + 3*y = 12; x - y = 1', 'x = 4, y = 2'],
])('refutes %j with the answer "%s", which is no rounding of the solution', (problem, answer) => {
  expect(getVerification(problem, answer)).toBe('failed');
});

test('refutes no rounding of a square root', () => {
  const property = fc.property(
    fc.integer({ min: 2, max: 99_999 }),
    fc.integer({ min: 0, max: 4 }),
    (square, decimalCount) => {
      const answer = `x = ±${Math.sqrt(square).toFixed(decimalCount)}`;
      expect(getVerification(`x^2 = ${square}`, answer)).not.toBe('failed');
    },
  );

  fc.assert(property, { seed: 1 });
});
