/** Relative to the median distance between two baselines. */
const MIN_PARAGRAPH_GAP_RATIO = 1.3;
/** Relative to the widest line. A shorter line ended by choice, not at the margin. */
const MIN_WRAPPED_WIDTH_RATIO = 0.7;

function getWidth({ bbox }) {
  return bbox.x1 - bbox.x0;
}

function getGap(line, nextLine) {
  return nextLine.baseline.y0 - line.baseline.y0;
}

/** Joins tesseract.js lines into paragraphs by their geometry; its own paragraphs are unreliable. */
export function joinTextLines(lines) {
  const gaps = lines.slice(1).map((line, index) => getGap(lines[index], line));
  const medianGap = gaps.sort((a, b) => a - b)[Math.floor((gaps.length - 1) / 2)];
  const maxWidth = Math.max(...lines.map(getWidth));

  function getSeparator(line, nextLine) {
    if (getGap(line, nextLine) > medianGap * MIN_PARAGRAPH_GAP_RATIO) {
      return '\n\n';
    }
    const reachesMargin = getWidth(line) >= maxWidth * MIN_WRAPPED_WIDTH_RATIO;
    const isTableRow = /\d\s*$/.test(line.text);
    return reachesMargin && !isTableRow ? ' ' : '\n';
  }

  return lines
    .map(
      (line, index) => (index === 0 ? '' : getSeparator(lines[index - 1], line)) + line.text.trim(),
    )
    .join('');
}
