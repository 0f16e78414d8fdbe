import { formatNumberedList } from '../text/formatList.js';
import { joinLines, joinParagraphs } from '../text/joinText.js';

function formatStep({ explanation, formula }) {
  return joinLines([explanation, formula?.text]);
}

export const mathResult = {
  getSubtitle({ result }, t) {
    const { answer, verification } = result.payload;
    return verification === 'failed' ? t('math.failedTitle') : answer.text;
  },

  getSearchText({ result }) {
    const { problem, answer, concept, steps } = result.payload;
    return joinLines([result.label, problem.text, answer.text, concept, ...steps.map(formatStep)]);
  },

  getShareText({ result }, t) {
    const { problem, answer, concept, steps, verification } = result.payload;
    return joinParagraphs([
      joinLines([t('math.problem'), problem.text]),
      joinLines([t('math.answer'), answer.text]),
      verification === 'checked' && t('math.checkedMessage'),
      verification === 'failed' && joinLines([t('math.failedTitle'), t('math.failedMessage')]),
      joinLines([t('math.concept'), concept]),
      formatNumberedList(t('math.steps'), steps.map(formatStep)),
    ]);
  },
};
