import { createAmazonSearchUrl } from '../links/createAmazonSearchUrl.js';
import { joinLines, joinParagraphs } from '../text/joinText.js';

export function getProductSearchQuery(result) {
  return result.payload.searchQuery || result.label;
}

export const productResult = {
  getSubtitle({ result }) {
    return result.payload.productBrand || result.summary;
  },

  getSearchText({ result }) {
    return joinLines([result.label, result.payload.productBrand, result.summary]);
  },

  getShareText({ result }) {
    return joinParagraphs([
      joinLines([result.label, result.payload.productBrand]),
      result.summary,
      createAmazonSearchUrl(getProductSearchQuery(result)),
    ]);
  },
};
