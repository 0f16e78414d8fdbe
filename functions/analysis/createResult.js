import { MAX_TITLE_CHARACTERS } from '../shared/limits.js';

function truncateLabel(label) {
  const characters = [...label.replace(/\s+/g, ' ')];
  if (characters.length <= MAX_TITLE_CHARACTERS) {
    return characters.join('');
  }
  return `${characters.slice(0, MAX_TITLE_CHARACTERS - 1).join('')}…`;
}

/** Returns an AnalysisResult. Its label fits a scan's title. */
export function createResult({ label, confidence, summary, payload, sourceLang, text = null }) {
  return {
    label: truncateLabel(label),
    confidence,
    summary,
    payload,
    sourceLang,
    targetLang: null,
    text,
    translatedText: null,
  };
}
