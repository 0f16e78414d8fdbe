import { formatBulletList } from '../text/formatList.js';
import { joinLines, joinParagraphs } from '../text/joinText.js';

export const natureResult = {
  getSubtitle({ result }) {
    return result.payload.scientificName || result.summary;
  },

  getSearchText({ result }) {
    const { scientificName, category, facts, lookAlikes } = result.payload;
    const names = [result.label, scientificName, category];
    return joinLines([...names, result.summary, ...facts, ...lookAlikes]);
  },

  getShareText({ result }, t) {
    const { scientificName, facts, lookAlikes } = result.payload;
    return joinParagraphs([
      joinLines([result.label, scientificName]),
      t('nature.safetyNote'),
      result.summary,
      formatBulletList(t('nature.facts'), facts),
      formatBulletList(t('nature.lookAlikes'), lookAlikes),
    ]);
  },
};
