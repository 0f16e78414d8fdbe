import { ScanStatus } from '../../constants/scans.js';
import { createFlashcards } from '../flashcards/createFlashcards.js';
import { createScanTitle } from './scanRecord.js';

/** The fields of `scan` that change when `result` replaces its previous result. */
export function applyAnalysisResult(scan, result, createId) {
  const { flashcards, ...payload } = result.payload;
  const keepsTitle = scan.hasCustomTitle || result.label.trim() === '';
  return {
    status: ScanStatus.DONE,
    errorCode: null,
    hasUserEdits: undefined,
    title: keepsTitle ? scan.title : createScanTitle(result.label),
    result: { ...result, payload },
    flashcards: flashcards && createFlashcards(flashcards, createId),
  };
}
