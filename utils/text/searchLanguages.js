import { LANGUAGES } from '../../functions/shared/languages.js';
import { foldText } from '../search/foldText.js';

/** The languages with `query` in any of their names, sorted by their name in `appLanguage`. */
export function searchLanguages(query, appLanguage) {
  const foldedQuery = foldText(query.trim());
  const getSortKey = (language) => foldText(language.names[appLanguage]);
  const matches = LANGUAGES.filter(({ names, nativeName }) =>
    [...Object.values(names), nativeName].some((name) => foldText(name).includes(foldedQuery)),
  );
  return matches.sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}
