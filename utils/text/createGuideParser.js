import MarkdownIt from 'markdown-it';

const OPERAND_END = /[\p{L}\p{N})]/u;
const OPERAND_START = /[\p{L}\p{N}(]/u;

/** An inline rule that keeps an asterisk between two operands, as in 2*3*4, out of emphasis. */
function parseMultiplicationSign(state, isSilent) {
  const { src, pos } = state;
  const isMultiplicationSign =
    src[pos] === '*' &&
    OPERAND_END.test(src.charAt(pos - 1)) &&
    OPERAND_START.test(src.charAt(pos + 1));
  if (!isMultiplicationSign) {
    return false;
  }
  if (!isSilent) {
    state.pending += '*';
  }
  state.pos += 1;
  return true;
}

/** Returns a parser for model-written Markdown: HTML stays text and "(c)" stays "(c)". */
export function createGuideParser() {
  const parser = new MarkdownIt({ html: false, linkify: false, typographer: false });
  parser.inline.ruler.before('emphasis', 'multiplication_sign', parseMultiplicationSign);
  return parser;
}
