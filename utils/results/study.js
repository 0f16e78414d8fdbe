import { formatNumberedList } from '../text/formatList.js';
import { joinLines, joinParagraphs } from '../text/joinText.js';
import { removeMarkdownSyntax } from '../text/removeMarkdownSyntax.js';

function formatCard({ question, answer }) {
  return joinLines([question, answer]);
}

// The scan's own cards carry the user's edits; those in the payload are as the model wrote them.
export const studyResult = {
  getSubtitle({ flashcards = [] }, t) {
    return t('study.cardCount', { count: flashcards.length });
  },

  getSearchText({ result, flashcards = [] }) {
    const guideText = removeMarkdownSyntax(result.payload.guide);
    return joinLines([result.label, result.summary, guideText, ...flashcards.map(formatCard)]);
  },

  getShareText({ result, flashcards = [] }, t) {
    return joinParagraphs([
      result.label,
      removeMarkdownSyntax(result.payload.guide),
      formatNumberedList(t('study.flashcards'), flashcards.map(formatCard)),
    ]);
  },
};
