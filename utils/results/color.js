import { listColorCodes } from '../color/colorSample.js';
import { getColorName } from '../color/getColorName.js';
import { joinLines } from '../text/joinText.js';

function getCodesText({ result }) {
  return joinLines(listColorCodes(result).map(({ code }) => code));
}

export const colorResult = {
  getSubtitle: ({ result }) => result.hex,
  getSearchText: getCodesText,
  getShareText: (scan, t) => joinLines([getColorName(scan.result.hex, t), getCodesText(scan)]),
};
