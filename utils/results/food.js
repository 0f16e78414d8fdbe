import { formatBulletList, formatNumberedList } from '../text/formatList.js';
import { joinDetails, joinLines, joinParagraphs, joinWords } from '../text/joinText.js';

const MINUTES_PER_HOUR = 60;

export function formatIngredient({ amount, name }) {
  return joinWords([amount, name]);
}

export function formatDuration(totalMinutes, t) {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return joinWords([
    hours > 0 && t('food.hours', { hours }),
    minutes > 0 && t('food.minutes', { minutes }),
  ]);
}

function formatTimeAndServings({ totalMinutes, servings }, t) {
  return joinDetails([
    totalMinutes && formatDuration(totalMinutes, t),
    servings && t('food.servings', { count: servings }),
  ]);
}

/** Returns the changed fields of `scan`. The checklist is part of the result it indexes into. */
export function toggleIngredient(scan, ingredientIndex) {
  const indexes = scan.result.checkedIngredientIndexes ?? [];
  const checkedIngredientIndexes = indexes.includes(ingredientIndex)
    ? indexes.filter((index) => index !== ingredientIndex)
    : [...indexes, ingredientIndex];
  return { result: { ...scan.result, checkedIngredientIndexes }, hasUserEdits: true };
}

export const foodResult = {
  getSubtitle({ result }, t) {
    return formatTimeAndServings(result.payload, t) || result.summary;
  },

  getSearchText({ result }) {
    const { ingredients, steps } = result.payload;
    return joinLines([
      result.label,
      result.summary,
      ...ingredients.map(formatIngredient),
      ...steps,
    ]);
  },

  getShareText({ result }, t) {
    const { ingredients, steps } = result.payload;
    return joinParagraphs([
      joinLines([result.label, formatTimeAndServings(result.payload, t)]),
      result.summary,
      formatBulletList(t('food.ingredients'), ingredients.map(formatIngredient)),
      formatNumberedList(t('food.recipe'), steps),
      t('food.allergyNote'),
    ]);
  },
};
