import { joinLines } from './joinText.js';

/** Returns `heading` above its bulleted `items`, or null when `items` is empty. */
export function formatBulletList(heading, items) {
  if (items.length === 0) {
    return null;
  }
  return joinLines([heading, ...items.map((item) => `• ${item}`)]);
}

/** Returns `heading` above its numbered `items`, or null when `items` is empty. */
export function formatNumberedList(heading, items) {
  if (items.length === 0) {
    return null;
  }
  return joinLines([heading, ...items.map((item, index) => `${index + 1}. ${item}`)]);
}
