const MAX_LATEX_CHARACTERS = 1000;

// An allowlist, because MathJax has commands that keep state between formulas (\DeclareMathOperator),
// set arbitrary attributes (\mmlToken) or expand exponentially when nested (\pmb).
const ALLOWED_COMMANDS = new Set(
  `begin end left right big Big bigg Bigg bigl bigr Bigl Bigr quad qquad displaystyle limits
  frac dfrac tfrac sqrt binom boxed overline underline overbrace underbrace overset underset
  overrightarrow vec hat bar dot ddot tilde text textbf textit mathrm mathbf mathit mathbb mathcal
  operatorname sin cos tan cot sec csc arcsin arccos arctan sinh cosh tanh ln log lg exp lim max min
  det gcd deg arg mod bmod pmod sum prod int iint iiint oint partial nabla infty prime circ
  cdot times div pm mp ast ne neq le leq leqslant ge geq geqslant lt gt approx equiv sim cong propto
  in notin not subset subseteq supset cup cap setminus emptyset varnothing forall exists
  land lor wedge vee neg to mapsto rightarrow leftarrow Rightarrow Leftarrow Leftrightarrow
  longrightarrow Longrightarrow implies iff therefore because checkmark
  angle triangle perp parallel mid vert lvert rvert langle rangle lfloor rfloor lceil rceil
  dots ldots cdots vdots ddots ell alpha beta gamma delta epsilon varepsilon zeta eta theta kappa
  lambda mu nu xi pi rho sigma tau phi varphi chi psi omega Gamma Delta Theta Lambda Pi Sigma Phi
  Omega`.split(/\s+/),
);

/** Other environments and column specifiers, such as `*{999999999}{c}`, allocate by a given count. */
const FORBIDDEN_ENVIRONMENT =
  /\\begin(?!\{(cases|aligned|gathered|align\*?|[pbv]?matrix)\}|\{array\}\{[lcr]+\})/;

/** Tells whether MathJax can typeset untrusted `latex` in bounded time and without side effects. */
export function isSafeLatex(latex) {
  if (latex.length > MAX_LATEX_CHARACTERS || FORBIDDEN_ENVIRONMENT.test(latex)) {
    return false;
  }
  const commands = [...latex.matchAll(/\\(?:([a-zA-Z]+)|.)/gs)].map((match) => match[1]);
  return commands.every((command) => command === undefined || ALLOWED_COMMANDS.has(command));
}
