export const FREE_DAILY_ANALYSIS_COUNT = 10;
export const PREMIUM_DAILY_ANALYSIS_COUNT = 200;
export const PREMIUM_PRODUCT_ID = 'kenlet.premium.monthly';

export const CLIENT_TIMEOUT_MS = 45_000;
/** Shorter than CLIENT_TIMEOUT_MS, so that the server's refund reaches the app. */
export const SERVER_TIMEOUT_MS = 40_000;

export const MAX_IMAGE_LONG_SIDE_PX = 2048;
export const MAX_IMAGE_BYTES = 5 * 1024 * 1024;
/** All images of one analysis. As base64 they stay below the 32 MB limit of a request. */
export const MAX_ANALYSIS_BYTES = 20 * 1024 * 1024;
export const JPEG_QUALITY = 0.8;

export const MAX_DOCUMENT_PAGE_COUNT = 30;
export const MAX_ANALYSIS_PAGE_COUNT = 5;

export const MAX_TITLE_CHARACTERS = 80;
export const MAX_PALETTE_NAME_CHARACTERS = 40;
export const MAX_TRANSLATION_CHARACTERS = 10_000;
export const MAX_PROBLEM_CHARACTERS = 500;

export const MIN_FLASHCARD_COUNT = 5;
export const MAX_FLASHCARD_COUNT = 20;

export const EMAIL_CODE_DIGIT_COUNT = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;
