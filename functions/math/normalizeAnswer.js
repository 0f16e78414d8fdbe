const SOLUTION_SEPARATOR = /;|, |\s(?:or|o|and)\s/;
const PLUS_MINUS = /±|\+\/?-/;

function expandPlusMinus(text) {
  return PLUS_MINUS.test(text) ? ['+', '-'].map((sign) => text.replace(PLUS_MINUS, sign)) : [text];
}

/** Rewrites `3`, `x1 = 3` and `x = ±3` as assignments of the form `x = 3`. */
function listAssignments(text, variableName) {
  const leftSide = new RegExp(`^\\s*${variableName}(_?\\d|[₁-₉])?\\s*=`);
  return text
    .split(SOLUTION_SEPARATOR)
    .filter((part) => part.trim() !== '')
    .flatMap(expandPlusMinus)
    .map((part) => part.replace(leftSide, `${variableName} =`))
    .map((part) => (part.includes('=') ? part : `${variableName} = ${part}`));
}

/** Rewrites the forms in which models state an answer, whatever the prompt asks for. */
export function normalizeAnswer(text, variableNames) {
  const bareText = text.replaceAll('$', '').replace(/(?<!\.)\.\s*$/, '');
  if (variableNames.length === 1) {
    return listAssignments(bareText, variableNames[0]).join('; ');
  }
  // mathjs would read `+-2` as -2.
  return bareText.replace(PLUS_MINUS, '±').replaceAll(' o ', ' or ');
}
