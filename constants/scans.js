/** Raise it only together with a migration, and keep the fixtures of earlier versions opening. */
export const FORMAT_VERSION = 1;

export const ScanStatus = Object.freeze({
  DRAFT: 'draft',
  ANALYZING: 'analyzing',
  DONE: 'done',
  FAILED: 'failed',
  CANCELLED: 'cancelled',
});

export const UNDO_TIMEOUT_MS = 6000;
export const THUMBNAIL_LONG_SIDE_PX = 256;
export const LOW_CONFIDENCE_THRESHOLD = 0.5;
