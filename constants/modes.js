import { MAX_ANALYSIS_PAGE_COUNT, MAX_DOCUMENT_PAGE_COUNT } from '../functions/shared/limits.js';

const ON_DEVICE = { isAi: false, tone: 'accent', maxPageCount: 1 };
const IDENTIFYING = { isAi: true, tone: 'success', maxPageCount: 1 };
const READING = { isAi: true, tone: 'violet', maxPageCount: 1 };

/** The ten tools, in the order of Home's tiles. Their names are in the `modes` locale namespace. */
export const MODES = {
  document: { ...ON_DEVICE, icon: 'document-text-outline', maxPageCount: MAX_DOCUMENT_PAGE_COUNT },
  barcode: { ...ON_DEVICE, icon: 'qr-code-outline' },
  food: { ...IDENTIFYING, icon: 'restaurant-outline' },
  nature: { ...IDENTIFYING, icon: 'leaf-outline' },
  product: { ...IDENTIFYING, icon: 'pricetag-outline' },
  vehicle: { ...IDENTIFYING, icon: 'car-sport-outline' },
  ocr: { ...READING, icon: 'language-outline', maxPageCount: MAX_ANALYSIS_PAGE_COUNT },
  study: { ...READING, icon: 'school-outline', maxPageCount: MAX_ANALYSIS_PAGE_COUNT },
  math: { ...READING, icon: 'calculator-outline' },
  color: { ...ON_DEVICE, icon: 'color-palette-outline' },
};

export const MODE_IDS = Object.keys(MODES);
