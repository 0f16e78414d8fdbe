import { MODES } from '../../constants/modes.js';
import { LOW_CONFIDENCE_THRESHOLD } from '../../constants/scans.js';
import { joinDetails, joinParagraphs } from '../text/joinText.js';
import { barcodeResult } from './barcode.js';
import { colorResult } from './color.js';
import { documentResult } from './document.js';
import { getExtractedText } from './extractions.js';
import { foodResult } from './food.js';
import { mathResult } from './math.js';
import { natureResult } from './nature.js';
import { ocrResult } from './ocr.js';
import { productResult } from './product.js';
import { studyResult } from './study.js';
import { vehicleResult } from './vehicle.js';

const DESCRIBERS = {
  barcode: barcodeResult,
  color: colorResult,
  document: documentResult,
  food: foodResult,
  math: mathResult,
  nature: natureResult,
  ocr: ocrResult,
  product: productResult,
  study: studyResult,
  vehicle: vehicleResult,
};

/** A scan of an on-device tool always has content; a scan of an AI tool once it has a result. */
export function hasScanContent(scan) {
  return !MODES[scan.mode].isAi || Boolean(scan.result);
}

/** The tool's name and the mode's details. A barcode's details already name its type. */
export function getScanSubtitle(scan, t) {
  const toolName = scan.mode !== 'barcode' && t(`modes.${scan.mode}.name`);
  return joinDetails([
    toolName,
    hasScanContent(scan) && DESCRIBERS[scan.mode].getSubtitle(scan, t),
  ]);
}

/** The result's text, and the text that the Text tool extracted from this scan's images. */
export function getScanSearchText(scan) {
  const resultText = hasScanContent(scan) ? DESCRIBERS[scan.mode].getSearchText(scan) : '';
  const extractedText = getExtractedText(scan);
  return extractedText ? `${resultText}\n${extractedText}` : resultText;
}

/** Empty for a scan that has no text to copy or share. */
export function getScanShareText(scan, t) {
  const text = (hasScanContent(scan) && DESCRIBERS[scan.mode].getShareText?.(scan, t)) || '';
  const isGuess = text !== '' && scan.result?.confidence < LOW_CONFIDENCE_THRESHOLD;
  return isGuess ? joinParagraphs([t('result.lowConfidence'), text]) : text;
}

export function getScanIcon(scan) {
  return (hasScanContent(scan) && DESCRIBERS[scan.mode].getIcon?.(scan)) || MODES[scan.mode].icon;
}
